import { Injectable } from '@nestjs/common';
import type {
  Recipe,
  VisibilityWrite,
} from '../../../../shared/schemas/recipe';
import { ApiError } from '../../common/api-error';
import { Database } from '../../database/database';
import { SyncLog } from '../../sync/sync-log.service';
import { RecipeEntity } from '../entities/recipe.entity';
import { RecipeReader } from '../reading/recipe-reader.service';
import { clampToNow, mayPublish, switchTo } from './conflicts';
import { RecipeStore } from './recipe-store.service';

@Injectable()
export class VisibilityService {
  constructor(
    private readonly db: Database,
    private readonly log: SyncLog,
    private readonly store: RecipeStore,
    private readonly reader: RecipeReader,
  ) {}

  async set(
    ownerId: string,
    id: string,
    write: VisibilityWrite,
  ): Promise<Recipe> {
    const stored = await this.store.find(ownerId, id);
    if (!stored) throw ApiError.notFound('Recipe');

    const time = clampToNow(write.updatedAt);
    const isReplay = await this.log.isReplay(ownerId, write.writeId);
    // A second hiding counts too: a publishing from between the two must lose to it.
    const counts =
      write.visibility === 'private' ||
      (stored.visibility === 'private' && mayPublish(stored, write, time));
    if (counts && !isReplay) {
      await this.db
        .repository(RecipeEntity)
        .update({ id }, switchTo(write.visibility, stored, time));
    }
    return this.reader.get(ownerId, id);
  }
}
