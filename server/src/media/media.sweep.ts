import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Database } from '../database/database';
import { DiscardedMediaEntity } from './entities/discarded-media.entity';
import { IS_IN_USE } from './is-in-use.sql';
import { PhotoFiles } from './photo-files.service';

/** Long enough for a draft, or an edit on a phone that is offline, to come and name the photo. */
const GRACE = '30 days';

@Injectable()
export class MediaSweep {
  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
  ) {}

  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  discardAbandoned() {
    return this.db.sweep('abandoned media', async () => {
      await this.db.rows(
        `UPDATE media SET unused_since = NULL WHERE unused_since IS NOT NULL AND ${IS_IN_USE}`,
      );
      await this.db.rows(
        `UPDATE media SET unused_since = now() WHERE unused_since IS NULL AND NOT ${IS_IN_USE}`,
      );
      // A photo that a save is attaching just now is locked.
      await this.db.rows(
        `DELETE FROM media WHERE id IN (
           SELECT id FROM media WHERE unused_since < now() - $1::interval AND NOT ${IS_IN_USE}
           FOR UPDATE SKIP LOCKED)`,
        [GRACE],
      );
    });
  }

  /** Also finishes what a request couldn't, because it crashed or the store was away. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  eraseDiscarded() {
    return this.db.sweep('discarded media', async () => {
      const discarded = await this.db.repository(DiscardedMediaEntity).find();
      this.files.eraseAfterCommit(discarded);
    });
  }
}
