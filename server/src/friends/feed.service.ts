import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import type { RecipeSummary } from '../../../shared/schemas/recipe';
import { placeBefore } from '../common/newest-first';
import { toPage } from '../common/paging';
import { Database } from '../database/database';
import {
  OWNER_COLUMN,
  SUMMARY_COLUMNS,
} from '../recipes/reading/recipe-columns';

// Both select the `time` and `id` of recipes that sort below ($1, $2). A page needs $3 of them.

const newestOfFriend = (count: string) => `LATERAL (
  SELECT created_at AS time, id FROM recipes
  WHERE owner_id = friend_id AND visibility = 'public' AND (created_at, id) < ($1, $2)
  ORDER BY created_at DESC, id DESC LIMIT ${count})`;

/** A page of n can only come from the n friends who shared last, so the others aren't read further. */
const NEWEST = `
  WITH recent AS (
    SELECT friend_id FROM friend_ids() friend_id, ${newestOfFriend('1')} latest
    ORDER BY time DESC, id DESC LIMIT $3)
  SELECT shared.* FROM recent, ${newestOfFriend('$3')} shared`;

/** The subquery gives null for a recipe that can no longer be read. */
const FAVORITES = `
  SELECT created_at AS time, recipe_id AS id FROM favorites
  WHERE user_id = (SELECT current_user_id()) AND (created_at, recipe_id) < ($1, $2)
    AND user_id <> (SELECT owner_id FROM recipes WHERE id = recipe_id)`;

/** Lists that mix the recipes of several friends. */
@Injectable()
export class FeedService {
  constructor(private readonly db: Database) {}

  newest(query: PageQuery) {
    return this.page(NEWEST, query);
  }

  favorites(query: PageQuery) {
    return this.page(FAVORITES, query);
  }

  private async page(
    candidates: string,
    { limit, cursor }: PageQuery,
  ): Promise<Page<RecipeSummary>> {
    const rows = await this.db.rows<RecipeSummary & { time: Date }>(
      `SELECT ${SUMMARY_COLUMNS}, ${OWNER_COLUMN}, page.time
       FROM (${candidates} ORDER BY time DESC, id DESC LIMIT $3) page
       JOIN recipes r ON r.id = page.id
       ORDER BY page.time DESC, page.id DESC`,
      [...placeBefore(cursor), limit + 1],
    );
    const page = toPage(rows, limit, last => [last.time, last.id]);
    return { ...page, items: page.items.map(({ time, ...recipe }) => recipe) };
  }
}
