import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Recipe } from '../../../../shared/schemas/recipe';
import { CategoriesService } from '../../categories/categories.service';
import { ApiError } from '../../common/api-error';
import type { Caller } from '../../common/caller.decorator';
import { Database } from '../../database/database';
import { violatedConstraint } from '../../database/database-errors';
import { photoMissing } from '../../media/media-url';
import { SyncLog } from '../../sync/sync-log.service';
import type { RecipeWriteDto } from '../dto/recipes.dto';
import { RecipeEntity } from '../entities/recipe.entity';
import { RecipeReader } from '../reading/recipe-reader.service';
import {
  clampToNow,
  hasSeen,
  judge,
  justAfter,
  latest,
  namesBase,
  type Save,
  switchBySave,
  writeIdOf,
} from './conflicts';
import { isSameDraft, LostVersionsService } from './lost-versions.service';
import { RecipeStore, type StoredRecipe } from './recipe-store.service';

@Injectable()
export class SaveRecipeService {
  constructor(
    private readonly db: Database,
    private readonly log: SyncLog,
    private readonly reader: RecipeReader,
    private readonly store: RecipeStore,
    private readonly lostVersions: LostVersionsService,
    private readonly categories: CategoriesService,
  ) {}

  /** Resolves to the stored recipe, which is another version if this write lost. */
  async save(
    { userId: ownerId, sessionId }: Caller,
    id: string,
    sent: RecipeWriteDto,
  ): Promise<Recipe> {
    const isReplay = await this.log.isReplay(ownerId, writeIdOf(id, sent));
    const write = {
      ...sent,
      baselessSessionId: namesBase(sent) ? null : sessionId,
    };
    const stored = await this.store.find(ownerId, id);
    try {
      if (!stored) await this.create(ownerId, id, write, isReplay);
      else if (!isReplay) await this.update(stored, write);
    } catch (error) {
      throw explain(error);
    }
    return this.reader.get(ownerId, id);
  }

  private async create(
    ownerId: string,
    id: string,
    write: Save,
    isReplay: boolean,
  ) {
    const updatedAt = clampToNow(write.updatedAt);
    const tombstone = await this.log.tombstone(ownerId, 'recipe', id);
    if (tombstone && (isReplay || updatedAt <= tombstone.deletedAt)) {
      throw new ApiError(410, 'recipe_deleted', 'This recipe has been deleted');
    }
    await this.store.create(ownerId, [
      {
        id,
        draft: write,
        categoryIds: write.categoryIds,
        visibility: tombstone ? 'private' : write.visibility,
        // So that this very save, sent again, can't publish it.
        hiddenAt: tombstone && justAfter(updatedAt),
        revision: (tombstone?.lastRevision ?? 0) + 1,
        lastWriteId: write.writeId,
        baselessSessionId: write.baselessSessionId,
        createdAt: clampToNow(write.createdAt),
        updatedAt,
      },
    ]);
  }

  private async update(stored: StoredRecipe, write: Save) {
    const time = clampToNow(write.updatedAt);
    const { wins, base } = judge(stored, write, time);
    if (base === 'current') {
      // With the old version's time, a late copy of that version's save would win.
      const later = { ...stored, updatedAt: justAfter(stored.updatedAt) };
      return this.apply(later, write, time, { withContent: true });
    }

    const rival = await this.reader.get(stored.ownerId, stored.id);
    const differs = !isSameDraft(rival, write);
    if (differs && !wins) await this.lostVersions.keep(rival, write, time);
    if (differs && wins && (base === 'stale' || !hasSeen(stored, write)))
      await this.lostVersions.keep(rival, rival, stored.updatedAt);
    if (wins) await this.apply(stored, write, time, { withContent: differs });
  }

  private async apply(
    stored: StoredRecipe,
    write: Save,
    time: Date,
    { withContent }: { withContent: boolean },
  ) {
    const { id, ownerId } = stored;
    const changes = {
      // A slow clock must not move the time back, or an older edit could then win.
      updatedAt: latest(time, stored.updatedAt),
      baselessSessionId: write.baselessSessionId,
      ...switchBySave(stored, write, time),
    };
    if (withContent) {
      const next = {
        ...stored,
        ...changes,
        revision: stored.revision + 1,
        contentRevision: stored.revision + 1,
        lastWriteId: write.writeId ?? randomUUID(),
      };
      await this.store.replace(next, write);
    } else {
      await this.db.repository(RecipeEntity).update({ id }, changes);
    }
    if (write.categoryIds)
      await this.categories.refile(ownerId, id, write.categoryIds);
  }
}

function explain(error: unknown): unknown {
  const constraint = violatedConstraint(error) ?? '';
  // The id is taken by a recipe of someone else's.
  if (constraint === 'recipes_pkey') return ApiError.notFound('Recipe');
  if (constraint.endsWith('_photo_fkey')) return photoMissing('photoUrl');
  if (constraint.endsWith('_source_image_fkey'))
    return photoMissing('sourceImageUrl');
  return error;
}
