import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { SyncChangeEntity, type SyncKind } from './entities/sync-change.entity';

interface Tombstone {
  deletedAt: Date;
  lastRevision?: number;
}

/** What writers need to know of the past: which things were deleted, and which writes were seen. */
@Injectable()
export class SyncLog {
  constructor(private readonly db: Database) {}

  async tombstone(
    ownerId: string,
    kind: SyncKind,
    id: string,
  ): Promise<Tombstone | null> {
    const [tombstone] = await this.db.prepared<Tombstone>(
      `SELECT deleted_at AS "deletedAt", last_revision AS "lastRevision" FROM sync_changes
       WHERE owner_id = $1 AND kind = $2 AND id = $3 AND deleted_at IS NOT NULL`,
      [ownerId, kind, id],
    );
    return tombstone ?? null;
  }

  /** Deleting a row leaves a tombstone dated now, and inserting it removes that. This sets another. */
  async bury(
    ownerId: string,
    kind: SyncKind,
    id: string,
    { deletedAt, lastRevision }: Tombstone,
  ) {
    await this.db.rows('SELECT record_change($1, $2, $3, $4)', [
      ownerId,
      kind,
      id,
      deletedAt,
    ]);
    if (lastRevision) {
      await this.db
        .repository(SyncChangeEntity)
        .update({ ownerId, kind, id }, { lastRevision });
    }
  }

  /** Notes a write's id, and tells whether it was noted before. */
  async isReplay(
    ownerId: string,
    writeId: string | undefined,
  ): Promise<boolean> {
    if (!writeId) return false;
    const noted = await this.db.prepared(
      'INSERT INTO applied_writes (owner_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id',
      [ownerId, writeId],
    );
    return noted.length === 0;
  }
}
