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
    const [earlier] = await this.db.readAs(userId, () =>
      this.reader.own(userId, [id]),
    );
    if (earlier?.sourceType === 'copy') return earlier;

    const draft = await this.draftOfCopy(userId, originId);
    const save = async () => {
      await this.store.create(userId, [{ id, draft, copiedFromId: originId }]);
      return this.reader.get(userId, id);
    };
    return this.db.writeAs(userId, save, { reaching: [originId] });
  }

  private async draftOfCopy(userId: string, originId: string): Promise<Draft> {
    const origin = await this.db.readAs(userId, () =>
      this.reader.get(userId, originId),
    );
    const photoId = mediaIdIn(origin.photoUrl, 'photoUrl');
    const photo = photoId ? await this.media.duplicate(userId, photoId) : null;
    return {
      ...origin,
      sourceType: 'copy',
      sourceImageUrl: null,
      photoUrl: photo?.url ?? null,
    };
  }
}
