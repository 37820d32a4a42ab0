import { Injectable } from '@nestjs/common';
import type { Menu } from '../../../shared/schemas/menu';

@Injectable()
export class MenusService {
  own(_ownerId: string, _ids: string[]): Promise<Menu[]> {
    return Promise.resolve([]);
  }
}
