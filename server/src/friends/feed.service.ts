import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import type { RecipeSummary } from '../../../shared/schemas/recipe';
import { placeBefore } from '../common/newest-first';
import { Database } from '../database/database';
import {
  type JsonRow,
  type JsonText,
  parseRow,
  toJsonPage,
} from '../recipes/reading/json-text';
import { summaryColumn } from '../recipes/reading/recipe-columns';

// Both select the `time` and `id` of recipes that sort below ($1, $2). A page needs $3 of them.

const newestOfFriend = (count: string, condition = 'true') => `LATERAL (
  SELECT created_at AS time, id FROM recipes
  WHERE owner_id = friend_id AND visibility = 'public' AND (created_at, id) < ($1, $2)
    AND ${condition}
  ORDER BY created_at DESC, id DESC LIMIT ${count})`;

/**
 * A page of n can only come from the n friends who shared last, and can hold nothing older than
 * the latest of the nth, so the rest isn't read.
 */
const NEWEST = `
  WITH recent AS (
    SELECT friend_id, time FROM friend_ids() friend_id, ${newestOfFriend('1')} latest
    ORDER BY time DESC, id DESC LIMIT $3),
  oldest AS (SELECT CASE count(*) WHEN $3 THEN min(time) ELSE '-infinity' END FROM recent)
  SELECT shared.* FROM recent, ${newestOfFriend('$3', 'created_at >= (TABLE oldest)')} shared`;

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
  ): Promise<JsonText<Page<RecipeSummary>>> {
    const rows = await this.db.prepared<
      JsonRow<RecipeSummary> & { time: Date }
    >(
      `SELECT ${summaryColumn('r.owner_id')}, page.time
       FROM (${candidates} ORDER BY time DESC, id DESC LIMIT $3) page
       JOIN recipes r ON r.id = page.id
       ORDER BY page.time DESC, page.id DESC`,
      [...placeBefore(cursor), limit + 1],
    );
    return toJsonPage(rows, limit, last => [last.time, parseRow(last).id]);
  }
}
