import { Injectable, ServiceUnavailableException } from '@nestjs/common';
import { Any } from 'typeorm';
import { type PhotoSize, photoSizeSchema } from '../../../shared/schemas/media';
import { Database } from '../database/database';
import { DiscardedMediaEntity } from './entities/discarded-media.entity';
import { MediaStore } from './media-store';
import type { PreparedPhoto } from './prepare-photo';

const SIZES = photoSizeSchema.options;
const ERASE_BATCH = 500;

const fileName = (id: string, size: PhotoSize) => `${id}.${size}.jpg`;

/** A photo's files in the store, one for each size. */
@Injectable()
export class PhotoFiles {
  constructor(
    private readonly db: Database,
    private readonly store: MediaStore,
  ) {}

  async write(id: string, photo: PreparedPhoto) {
    await Promise.all(
      SIZES.map(size => this.store.write(fileName(id, size), photo[size])),
    ).catch(failAsUnavailable);
  }

  read(id: string, size: PhotoSize) {
    return this.store.read(fileName(id, size)).catch(failAsUnavailable);
  }

  eraseAfterCommit(photos: { id: string }[]) {
    this.db.afterCommit(() => this.erase(photos.map(({ id }) => id)));
  }

  /** For photos whose rows are gone. If this fails, they stay listed for the sweep. */
  async erase(ids: string[]) {
    for (let start = 0; start < ids.length; start += ERASE_BATCH) {
      const batch = ids.slice(start, start + ERASE_BATCH);
      await this.store.remove(
        batch.flatMap(id => SIZES.map(size => fileName(id, size))),
      );
      await this.db.privileged(() =>
        this.db.repository(DiscardedMediaEntity).delete({ id: Any(batch) }),
      );
    }
  }
}

function failAsUnavailable(cause: unknown): never {
  throw new ServiceUnavailableException('The media store failed', { cause });
}
