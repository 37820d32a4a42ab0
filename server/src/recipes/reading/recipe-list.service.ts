import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import {
  idSchema,
  type Page,
  timestampSchema,
} from '../../../../shared/schemas/common';
import type { RecipeSummary } from '../../../../shared/schemas/recipe';
import { searchNeedles } from '../../../../shared/search/searchText';
import { typoPattern } from '../../../../shared/search/typoPattern';
import { decodeCursor, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { SqlParameters } from '../../database/sql';
import type { RecipeQueryDto } from '../dto/recipes.dto';
import { SUMMARY_COLUMNS } from './recipe-columns';
import { contains, type Term } from './search-term';

/** Compiling a pattern is slow, and more slips than this are no longer a typo. */
const MAX_TYPOS = 3;

const placeSchema = z.tuple([z.boolean(), timestampSchema, idSchema]);

interface Listing {
  ownerId: string;
  limit: number;
  after: z.infer<typeof placeSchema> | null;
}

type Match = RecipeSummary & { inTitle: boolean };

@Injectable()
export class RecipeList {
  constructor(private readonly db: Database) {}

  /** One cook's recipes, as far as they may be read: title matches first, then the newest. */
  async page(
    ownerId: string,
    { q = '', limit, cursor }: RecipeQueryDto,
  ): Promise<Page<RecipeSummary>> {
    const listing = {
      ownerId,
      limit,
      after: decodeCursor(cursor, placeSchema),
    };
    const matches = q
      ? await this.search(listing, searchNeedles(q))
      : await this.select(listing, []);
    const { items, nextCursor } = toPage(matches, limit, last => [
      last.inTitle,
      last.createdAt,
      last.id,
    ]);
    return {
      items: items.map(({ inTitle, ...summary }) => summary),
      nextCursor,
    };
  }

  /** A word counts as a typo only if no recipe has it as typed. */
  private async search(listing: Listing, needles: string[]): Promise<Match[]> {
    if (needles.length === 0) return [];
    const matches = await this.select(
      listing,
      needles.map(needle => ({ needle })),
    );
    if (matches.length > 0) return matches;

    const unknown =
      needles.length === 1
        ? needles
        : await this.unknownAmong(listing.ownerId, needles);
    if (
      unknown.length === 0 ||
      unknown.length > MAX_TYPOS ||
      !unknown.every(typoPattern)
    )
      return [];
    return this.select(
      listing,
      needles.map(needle => ({
        needle,
        pattern: unknown.includes(needle) ? typoPattern(needle) : null,
      })),
    );
  }

  private async unknownAmong(ownerId: string, needles: string[]) {
    const rows = await this.db.rows<{ needle: string }>(
      `SELECT needle FROM unnest($2::text[]) needle WHERE (
         SELECT true FROM recipes
         WHERE owner_id = $1 AND strpos(search_text, needle) > 0 LIMIT 1) IS NULL`,
      [ownerId, needles],
    );
    return rows.map(({ needle }) => needle);
  }

  private select({ ownerId, limit, after }: Listing, terms: Term[]) {
    const { bind, values } = new SqlParameters();
    const allIn = (column: string) =>
      terms.map(term => contains(column, term, bind)).join(' AND ') || 'true';
    const inTitle = `(${allIn('r.search_title')})`;

    const conditions = [
      `r.owner_id = ${bind(ownerId)}`,
      allIn('r.search_text'),
    ];
    if (after) {
      const [wasInTitle, createdAt, id] = after;
      const isOlder = `(r.created_at, r.id) < (${bind(createdAt)}, ${bind(id)})`;
      conditions.push(
        `(NOT ${inTitle} ${wasInTitle ? 'OR' : 'AND'} ${isOlder})`,
      );
    }
    return this.db.rows<Match>(
      `SELECT ${SUMMARY_COLUMNS}, ${inTitle} AS "inTitle"
       FROM recipes r WHERE ${conditions.join(' AND ')}
       ORDER BY "inTitle" DESC, r.created_at DESC, r.id DESC LIMIT ${bind(limit + 1)}`,
      values,
    );
  }
}
