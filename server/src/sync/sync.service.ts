import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { idSchema } from '../../../shared/schemas/common';
import type { Profile } from '../../../shared/schemas/profile';
import type { SyncPage } from '../../../shared/schemas/sync';
import { ownProfileJson } from '../auth/own-profile.sql';
import { CategoriesService } from '../categories/categories.service';
import { ApiError } from '../common/api-error';
import { decodeCursor, encodeCursor } from '../common/paging';
import { Database } from '../database/database';
import { MenusService } from '../menus/menus.service';
import { type JsonText, jsonWithList } from '../recipes/reading/json-text';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import type { SyncQueryDto } from './dto/sync.dto';
import type { SyncKind } from './entities/sync-change.entity';

/** The last version that the phone has, and the checkpoint at which it was told so. */
const cursorSchema = z.tuple([z.int().nonnegative(), idSchema]);

interface Head {
  version: number;
  /** Null if no phone has synced since the last change. */
  checkpointId: string | null;
  knowsCursor: boolean;
  profile: Profile;
}

interface Change {
  kind: SyncKind;
  id: string;
  version: number;
  deleted: boolean;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly db: Database,
    private readonly recipes: RecipeReader,
    private readonly categories: CategoriesService,
    private readonly menus: MenusService,
  ) {}

  async page(
    ownerId: string,
    { cursor, limit }: SyncQueryDto,
  ): Promise<JsonText<SyncPage>> {
    const [seenVersion = 0, seenCheckpointId] =
      decodeCursor(cursor, cursorSchema) ?? [];
    const head = await this.head(ownerId, seenCheckpointId);
    const since = head.knowsCursor ? seenVersion : 0;

    const changes =
      since < head.version
        ? await this.changes(ownerId, since, head.version, limit + 1)
        : [];
    const more = changes.splice(limit).length > 0;
    const reached = more ? changes.at(-1)?.version : head.version;
    const checkpointId =
      head.checkpointId ?? (await this.addCheckpoint(ownerId, head.version));

    const load = <Row>(
      kind: SyncKind,
      read: (ids: string[]) => Promise<Row[]>,
    ) => {
      const ids = changes
        .filter(change => change.kind === kind && !change.deleted)
        .map(({ id }) => id);
      return ids.length > 0 ? read(ids) : [];
    };
    const recipes = await load('recipe', ids =>
      this.recipes.ownAsJson(ownerId, ids),
    );
    return jsonWithList('recipes', recipes, {
      categories: await load('category', ids =>
        this.categories.own(ownerId, ids),
      ),
      menus: await load('menu', ids => this.menus.own(ownerId, ids)),
      deleted: changes
        .filter(({ deleted }) => deleted)
        .map(({ kind, id }) => ({ kind, id })),
      profile: head.profile,
      cursor: encodeCursor([reached, checkpointId]),
      more,
      restarted: seenCheckpointId !== undefined && !head.knowsCursor,
      now: new Date().toISOString(),
    });
  }

  private async head(
    ownerId: string,
    seenCheckpointId?: string,
  ): Promise<Head> {
    const [head] = await this.db.prepared<Head>(
      `SELECT counter.version::float8, ${ownProfileJson('$1')} AS profile,
         (SELECT id FROM sync_checkpoints
          WHERE owner_id = $1 AND version = counter.version) AS "checkpointId",
         EXISTS (SELECT FROM sync_checkpoints WHERE id = $2) AS "knowsCursor"
       FROM sync_counters counter WHERE owner_id = $1`,
      [ownerId, seenCheckpointId],
    );
    // The account was deleted a moment ago.
    if (!head) throw ApiError.sessionEnded();
    return head;
  }

  /** What changes while a page is read moves past `until`, and so comes with the next one. */
  private changes(
    ownerId: string,
    since: number,
    until: number,
    limit: number,
  ) {
    return this.db.rows<Change>(
      `SELECT kind, id, version::float8, deleted_at IS NOT NULL AS deleted FROM sync_changes
       WHERE owner_id = $1 AND version > $2 AND version <= $3
       ORDER BY sync_changes.version LIMIT $4`,
      [ownerId, since, until, limit],
    );
  }

  private async addCheckpoint(
    ownerId: string,
    version: number,
  ): Promise<string> {
    const { id } = await this.db.one<{ id: string }>(
      `INSERT INTO sync_checkpoints (owner_id, version) VALUES ($1, $2)
       ON CONFLICT (owner_id, version) DO UPDATE SET expires_at = excluded.expires_at
       RETURNING id`,
      [ownerId, version],
    );
    return id;
  }
}
