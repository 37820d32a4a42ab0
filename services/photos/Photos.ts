import type { StoredPhoto } from '../../shared/schemas/media';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import { AppError, hasCode, hasStatus } from '../AppError';
import type { PhotoFiles } from './PhotoFiles';
import { isLocal, newLocalName, urlOf } from './photoNames';

interface Options {
  signal?: AbortSignal;
}

/** Takes photos in and gets them to the server. */
export class Photos {
  /** Taken since the app started: a screen may hold them though no record does yet. */
  readonly recent = new Set<string>();

  constructor(
    private readonly files: PhotoFiles,
    private readonly api: ApiClient,
  ) {}

  /** Takes over a photo from the camera or the gallery, and returns its name. */
  async keep(uri: string) {
    const photo = this.newName();
    await this.files.keep(uri, photo);
    return photo;
  }

  /** Copies a photo that only the server has, so that a draft outlives the server's sweep. */
  async adopt(url: string, options?: Options) {
    const photo = this.newName();
    await this.api.download(url, this.files.pathOf(photo, 'full'), options);
    await this.files.recordUpload(photo, url);
    return photo;
  }

  /** Uploads the best copy that the phone has. */
  async upload(photo: string, options?: Options) {
    const name = await this.files.latestName(photo);
    const file = await this.files.find(name, ['full', 'thumb']);
    if (!file) {
      throw new AppError(
        'photo_gone',
        'That photo is no longer on this phone.',
      );
    }
    const part = await file.uploadPart();
    const stored = await this.api.upload<StoredPhoto>(
      paths.media,
      part,
      options,
    );
    await this.files.recordUpload(name, stored.url);
    return stored;
  }

  /**
   * The server's name for a photo, uploading it if need be. With `verify`, the
   * server is asked whether it still has it. Null if it exists nowhere.
   */
  async onServer(
    photo: string,
    { verify, signal }: Options & { verify: boolean },
  ): Promise<string | null> {
    const name = await this.files.latestName(photo);
    const missing =
      isLocal(name) || (verify && (await this.swept(name, signal)));
    if (!missing) return name;
    try {
      return (await this.upload(name, { signal })).url;
    } catch (error) {
      if (hasCode(error, 'photo_gone')) return null;
      throw error;
    }
  }

  private async swept(photo: string, signal?: AbortSignal) {
    try {
      const url = urlOf(photo, 'thumb');
      await this.api.request({ method: 'HEAD', url, signal });
      return false;
    } catch (error) {
      if (hasStatus(error, 404)) return true;
      throw error;
    }
  }

  private newName() {
    const photo = newLocalName();
    this.recent.add(photo);
    return photo;
  }
}
