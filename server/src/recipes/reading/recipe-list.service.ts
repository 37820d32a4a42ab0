import { Injectable } from '@nestjs/common';
import type { Page } from '../../../../shared/schemas/common';
import type { RecipeSummary } from '../../../../shared/schemas/recipe';
import { placeBefore } from '../../common/newest-first';
import { Database } from '../../database/database';
import type { RecipeQueryDto } from '../dto/recipes.dto';
import {
  type JsonRow,
  type JsonText,
  timeAndIdOf,
  toJsonPage,
} from './json-text';
import { summaryColumn } from './recipe-columns';
import { RecipeSearch } from './recipe-search.service';

@Injectable()
export class RecipeList {
  constructor(
    private readonly db: Database,
    private readonly search: RecipeSearch,
  ) {}

  /** One cook's recipes, as far as they may be read, newest first. */
  async page(
    ownerId: string,
    { q, limit, cursor }: RecipeQueryDto,
    { withOwner = false } = {},
  ): Promise<JsonText<Page<RecipeSummary>>> {
    if (q) return this.search.page(ownerId, q, { limit, cursor, withOwner });
    // One plan suits every cook here: reading `recipes_newest` in order.
    const rows = await this.db.prepared<JsonRow<RecipeSummary>>(
      `SELECT ${summaryColumn(withOwner ? '$1' : undefined)} FROM recipes r
       WHERE r.owner_id = $1 AND (r.created_at, r.id) < ($2, $3)
       ORDER BY r.created_at DESC, r.id DESC LIMIT $4`,
      [ownerId, ...placeBefore(cursor), limit + 1],
    );
    return toJsonPage(rows, limit, timeAndIdOf);
  }
}
