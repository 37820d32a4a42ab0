import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { PhotoSize, StoredPhoto } from '../../../shared/schemas/media';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { MediaEntity } from './entities/media.entity';
import { IS_IN_USE } from './is-in-use.sql';
import { mediaUrl } from './media-url';
import { PhotoFiles } from './photo-files.service';
import { type PreparedPhoto, preparePhoto } from './prepare-photo';

/** `store`, `read` and `duplicate` wait on the store, so call them outside a transaction. */
@Injectable()
export class MediaService {
  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
  ) {}

  private get media() {
    return this.db.repository(MediaEntity);
  }

  async store(ownerId: string, upload: Buffer): Promise<StoredPhoto> {
    return this.keep(ownerId, await preparePhoto(upload));
  }

  /** An upright JPEG. What may not be read is a 404. */
  async read(
    readerId: string,
    id: string,
    size: PhotoSize = 'full',
  ): Promise<Buffer> {
    const bytes =
      (await this.canRead(readerId, id)) && (await this.files.read(id, size));
    if (!bytes) throw ApiError.notFound('Photo');
    return bytes;
  }

  /** Gives the reader a photo of their own with the same bytes, or null if it has gone. */
  async duplicate(readerId: string, id: string): Promise<StoredPhoto | null> {
    if (!(await this.canRead(readerId, id))) return null;
    const [full, thumb] = await Promise.all([
      this.files.read(id, 'full'),
      this.files.read(id, 'thumb'),
    ]);
    return full && thumb && this.keep(readerId, { full, thumb });
  }

  /** Deletes those of the photos that nothing names any more. Their files go after the commit. */
  async release(ids: (string | null)[]) {
    if (!ids.some(Boolean)) return;
    const released = await this.db.rows<{ id: string }>(
      `DELETE FROM media WHERE id = ANY ($1) AND NOT ${IS_IN_USE} RETURNING id`,
      [ids],
    );
    this.files.eraseAfterCommit(released);
  }

  /** For the transaction that deletes an account, which takes the rows along. */
  async eraseAllAfterCommit(ownerId: string) {
    this.files.eraseAfterCommit(
      await this.media.find({ select: { id: true }, where: { ownerId } }),
    );
  }

  private canRead(readerId: string, id: string) {
    return this.db.readAs(readerId, () => this.media.existsBy({ id }));
  }

  private async keep(ownerId: string, photo: PreparedPhoto) {
    const id = randomUUID();
    // The row comes first, so that a crash leaves no file that the sweep doesn't know of.
    await this.db.writeAs(ownerId, () => this.media.insert({ id, ownerId }));
    await this.files.write(id, photo);

    if (!(await this.canRead(ownerId, id))) {
      // The account was deleted while the files were on their way.
      await this.files.erase([id]);
      throw ApiError.sessionEnded();
    }
    return { id, url: mediaUrl(id) };
  }
}
