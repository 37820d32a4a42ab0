import type { ApiClient } from '../api/ApiClient';
import { hasStatus } from '../AppError';
import { coalesced, inSlices } from '../pacing';
import type { Mirror } from '../store/Mirror';
import type { PhotoFiles } from './PhotoFiles';
import { isLocal, urlOf, type PhotoSize } from './photoNames';

const DOWNLOADS_AT_ONCE = 3;

const toDataUri = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('Unreadable photo'));
    reader.readAsDataURL(blob);
  });

/** Gets photos ready to show. The cook's own are kept on disk; all others never touch it. */
export class PhotoCache {
  private tidiedFor?: { recipes: unknown; avatarUrl: string | null };

  constructor(
    private readonly files: PhotoFiles,
    private readonly api: ApiClient,
    private readonly mirror: Mirror,
    /** The photos of drafts and of queued writes. */
    private readonly unsyncedPhotos: () => Promise<string[]>,
  ) {}

  async uri(photo: string, size: PhotoSize, signal?: AbortSignal) {
    const stored = await this.files.find(photo, [size, 'full']);
    if (stored || isLocal(photo)) return stored?.uri ?? null;
    if (await this.isOwn(photo)) {
      await this.download(photo, size, signal);
      return this.storedUri(photo, size);
    }
    const url = urlOf(photo, size);
    return toDataUri(
      await this.api.request({ url, responseType: 'blob', signal }),
    );
  }

  async storedUri(photo: string, size: PhotoSize) {
    return (await this.files.find(photo, [size]))?.uri ?? null;
  }

  /** Removes the photos that nothing names, and fetches missing thumbnails. What fails waits for the next sync. */
  readonly catchUp = coalesced(() => this.tidy().catch(() => {}));

  private async tidy() {
    const { avatarUrl } = this.mirror.state.profile;
    const recipes = await this.mirror.recipes.all();
    const { tidiedFor } = this;
    if (tidiedFor?.recipes === recipes && tidiedFor.avatarUrl === avatarUrl)
      return;

    await this.files.removeAllBut(() => this.photosInUse());
    await this.fetchThumbnails([
      avatarUrl,
      ...recipes.map(recipe => recipe.photoUrl),
    ]);
    this.tidiedFor = { recipes, avatarUrl };
  }

  private async fetchThumbnails(wanted: (string | null)[]) {
    const missing = await this.files.withoutThumbnail(
      wanted.filter(photo => photo !== null),
    );
    const fetchOne = (photo: string) =>
      this.download(photo, 'thumb').catch((error: unknown) => {
        // These concern one photo, so the others are still worth fetching.
        if (!hasStatus(error, 404) && !hasStatus(error, 500)) throw error;
      });
    await inSlices(missing, DOWNLOADS_AT_ONCE, async photos => {
      await Promise.all(photos.map(fetchOne));
    });
  }

  /** A photo passes from draft to queue to mirror. Asking in that order can't miss one on its way. */
  private async photosInUse() {
    const unsynced = await this.unsyncedPhotos();
    const recipes = await this.mirror.recipes.all();
    return [
      ...unsynced,
      this.mirror.state.profile.avatarUrl,
      ...recipes.map(recipe => recipe.photoUrl),
      ...recipes.map(recipe => recipe.sourceImageUrl),
    ].filter(photo => photo !== null);
  }

  private async isOwn(photo: string) {
    if (photo === this.mirror.state.profile.avatarUrl) return true;
    return (await this.mirror.recipes.all()).some(
      recipe => recipe.photoUrl === photo || recipe.sourceImageUrl === photo,
    );
  }

  private download(photo: string, size: PhotoSize, signal?: AbortSignal) {
    const path = this.files.pathOf(photo, size);
    return this.api.download(urlOf(photo, size), path, { signal });
  }
}
