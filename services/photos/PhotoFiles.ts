import { storageFullError } from '../AppError';
import type { Files } from '../device/Device';
import type { Records } from '../store/Records';
import { RecordSet } from '../store/RecordSet';
import { fileNameOf, type PhotoSize } from './photoNames';

/** The photo named `id` was uploaded, and the server calls it `url`. */
interface Upload {
  id: string;
  url: string;
}

/**
 * One account's photos on disk. A photo gains a name with each upload, but its
 * file never moves: it is found by following the uploads back.
 */
export class PhotoFiles {
  private readonly uploads: RecordSet<Upload>;

  constructor(
    private readonly files: Files,
    private readonly folder: string,
    records: Records,
  ) {
    this.uploads = new RecordSet(records, 'upload/');
  }

  pathOf(photo: string, size: PhotoSize) {
    return `${this.folder}/${fileNameOf(photo, size)}`;
  }

  async keep(uri: string, photo: string) {
    await this.files
      .keep(uri, this.pathOf(photo, 'full'))
      .catch(() => Promise.reject(storageFullError()));
  }

  /** The photo's file in the first of these sizes that the phone has. */
  async find(photo: string, sizes: PhotoSize[]) {
    const names = await this.withEarlierNames([photo]);
    for (const size of sizes) {
      for (const name of names) {
        const path = this.pathOf(name, size);
        const uri = await this.files.uri(path);
        if (uri) return { uri, uploadPart: () => this.files.uploadPart(path) };
      }
    }
    return null;
  }

  recordUpload(photo: string, url: string) {
    return this.uploads.update([{ id: photo, url }]);
  }

  async latestName(photo: string): Promise<string> {
    const upload = await this.uploads.one(photo);
    return upload ? this.latestName(upload.url) : photo;
  }

  async withoutThumbnail(photos: string[]) {
    const stored = new Set(await this.files.list(this.folder));
    return photos.filter(photo => !stored.has(fileNameOf(photo, 'thumb')));
  }

  /** Looks at the disk before asking what is in use, so a photo taken meanwhile is safe. */
  async removeAllBut(photosInUse: () => Promise<string[]>) {
    const stored = await this.files.list(this.folder);
    const uploads = await this.uploads.all();
    const used = await this.withEarlierNames(await photosInUse());
    const needed = new Set(
      [...used].flatMap(photo => [
        fileNameOf(photo, 'full'),
        fileNameOf(photo, 'thumb'),
      ]),
    );
    for (const fileName of stored.filter(name => !needed.has(name))) {
      await this.files.remove(`${this.folder}/${fileName}`);
    }
    const unused = uploads.map(({ id }) => id).filter(id => !used.has(id));
    await this.uploads.update([], unused);
  }

  private async withEarlierNames(photos: string[]) {
    const uploads = await this.uploads.all();
    const earlierName = new Map(uploads.map(({ id, url }) => [url, id]));
    const names = new Set(photos);
    // The loop also visits the names that it adds.
    for (const name of names) names.add(earlierName.get(name) ?? name);
    return names;
  }
}
