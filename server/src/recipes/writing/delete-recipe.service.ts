import { Injectable } from '@nestjs/common';
import type { RecipeDeletion } from '../../../../shared/schemas/recipe';
import { ApiError } from '../../common/api-error';
import { Database } from '../../database/database';
import { MediaService } from '../../media/media.service';
import { SyncLog } from '../../sync/sync-log.service';
import { LostVersionEntity } from '../entities/lost-version.entity';
import { RecipeEntity } from '../entities/recipe.entity';
import { clampToNow, judge, latest } from './conflicts';
import { RecipeStore } from './recipe-store.service';

@Injectable()
export class DeleteRecipeService {
  constructor(
    private readonly db: Database,
    private readonly log: SyncLog,
    private readonly store: RecipeStore,
    private readonly media: MediaService,
  ) {}

  delete(ownerId: string, id: string, deletion: RecipeDeletion): Promise<void> {
    return this.db.writeAs(
      ownerId,
      () => this.deleteUnlessOutdated(ownerId, id, deletion),
      {
        reaching: [id],
      },
    );
  }

  private async deleteUnlessOutdated(
    ownerId: string,
    id: string,
    deletion: RecipeDeletion,
  ) {
    if (await this.log.isReplay(ownerId, deletion.writeId)) return;
    const time = clampToNow(deletion.deletedAt);
    const stored = await this.store.find(ownerId, id);
    if (!stored) return this.deleteAgain(ownerId, id, time);
    if (!judge(stored, deletion, time).wins) return;

    const lostVersions = await this.db
      .repository(LostVersionEntity)
      .findBy({ recipeId: id });
    await this.db.repository(RecipeEntity).delete({ id });
    await this.media.release(
      [stored, ...lostVersions].flatMap(version => [
        version.photoId,
        version.sourceImageId,
      ]),
    );
    await this.log.bury(ownerId, 'recipe', id, {
      deletedAt: latest(time, stored.updatedAt),
      lastRevision: stored.revision,
    });
  }

  /** An edit made between two phones' deletions must lose to the second. */
  private async deleteAgain(ownerId: string, id: string, time: Date) {
    const tombstone = await this.log.tombstone(ownerId, 'recipe', id);
    if (!tombstone) throw ApiError.notFound('Recipe');
    if (time > tombstone.deletedAt) {
      await this.log.bury(ownerId, 'recipe', id, {
        ...tombstone,
        deletedAt: time,
      });
    }
  }
}
