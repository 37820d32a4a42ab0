import { Controller, Get, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/caller.decorator';
import { SyncPageDto, SyncQueryDto } from './dto/sync.dto';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @ZodResponse({ status: 200, type: SyncPageDto })
  pull(@CurrentUserId() userId: string, @Query() query: SyncQueryDto) {
    return this.sync.page(userId, query);
  }
}
