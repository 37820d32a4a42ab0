import { Injectable } from '@nestjs/common';
import type {
  Recipe,
  Visibility,
  VisibilityWrite,
} from '../../../../shared/schemas/recipe';
import { ApiError } from '../../common/api-error';
import { Database } from '../../database/database';
import { SyncLog } from '../../sync/sync-log.service';
import { RecipeEntity } from '../entities/recipe.entity';
import { RecipeReader } from '../reading/recipe-reader.service';
import { clampToNow, mayPublish } from './conflicts';

/** The columns to write for a switch of visibility, or null if it is none. */
export function visibilityChanges(
  stored: RecipeEntity,
  visibility: Visibility | undefined,
  time: Date,
): Partial<RecipeEntity> | null {
  if (!visibility || visibility === stored.visibility) return null;
  return {
    visibility,
    hiddenAt: visibility === 'private' ? time : null,
    revision: stored.revision + 1,
  };
}

@Injectable()
export class VisibilityService {
  constructor(
    private readonly db: Database,
    private readonly log: SyncLog,
    private readonly reader: RecipeReader,
  ) {}

  async set(
    ownerId: string,
    id: string,
    write: VisibilityWrite,
  ): Promise<Recipe> {
    const recipes = this.db.repository(RecipeEntity);
    const stored = await recipes.findOneBy({ id, ownerId });
    if (!stored) throw ApiError.notFound('Recipe');

    const time = clampToNow(write.updatedAt);
    const isReplay = await this.log.isReplay(ownerId, write.writeId);
    const isAllowed =
      write.visibility === 'private' || mayPublish(stored, write, time);
    const changes = visibilityChanges(stored, write.visibility, time);
    if (changes && isAllowed && !isReplay)
      await recipes.update({ id }, changes);
    return this.reader.get(ownerId, id);
  }
}
