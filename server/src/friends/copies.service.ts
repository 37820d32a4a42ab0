import { Injectable } from '@nestjs/common';
import type { Draft, Recipe } from '../../../shared/schemas/recipe';
import { Database } from '../database/database';
import { mediaIdIn } from '../media/media-url';
import { MediaService } from '../media/media.service';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import { RecipeStore } from '../recipes/writing/recipe-store.service';

@Injectable()
export class CopiesService {
  constructor(
    private readonly db: Database,
    private readonly reader: RecipeReader,
    private readonly store: RecipeStore,
    private readonly media: MediaService,
  ) {}

  /** Makes a private recipe with a photo of its own, so that it outlives the original. */
  async copy(userId: string, originId: string, id: string): Promise<Recipe> {
    const earlier = await this.earlierTry(userId, id);
    if (earlier) return earlier;

    const origin = await this.db.readAs(userId, () =>
      this.reader.get(userId, originId),
    );
    const photoId = mediaIdIn(origin.photoUrl, 'photoUrl');
    const photo = photoId ? await this.media.duplicate(userId, photoId) : null;
    try {
      return await this.save(userId, originId, id, {
        ...origin,
        sourceType: 'copy',
        sourceImageUrl: null,
        photoUrl: photo?.url ?? null,
      });
    } finally {
      // It is unused if the original was hidden meanwhile, or another try came first.
      if (photo)
        await this.db.writeAs(userId, () => this.media.release([photo.id]));
    }
  }

  private save(userId: string, originId: string, id: string, draft: Draft) {
    const saveOnce = async () => {
      const copy = { id, draft, copiedFromId: originId };
      if (!(await this.earlierTry(userId, id)))
        await this.store.create(userId, [copy]);
      return this.reader.get(userId, id);
    };
    return this.db.writeAs(userId, saveOnce, { reaching: [originId] });
  }

  private async earlierTry(userId: string, id: string) {
    const [recipe] = await this.db.readAs(userId, () =>
      this.reader.own(userId, [id]),
    );
    return recipe?.sourceType === 'copy' ? recipe : null;
  }
}
