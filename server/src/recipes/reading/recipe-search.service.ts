import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import {
  idSchema,
  type Page,
  type PageQuery,
  timestampSchema,
} from '../../../../shared/schemas/common';
import type { RecipeSummary } from '../../../../shared/schemas/recipe';
import { searchNeedles } from '../../../../shared/search/searchText';
import { typoPattern } from '../../../../shared/search/typoPattern';
import { decodeCursor, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { SqlParameters } from '../../database/sql';
import { SUMMARY_COLUMNS } from './recipe-columns';
import { contains, type Term } from './search-term';

/** Compiling a pattern is slow, and more slips than this are no longer a typo. */
const MAX_TYPOS = 3;
/** Each number of words is another statement, and a connection keeps all that it prepares. */
const MAX_PREPARED_WORDS = 2;

/** Whether the last recipe matched by its title, then its time and id. */
const placeSchema = z.tuple([z.boolean(), timestampSchema, idSchema]);

interface Scope {
  ownerId: string;
  limit: number;
  after: z.infer<typeof placeSchema> | null;
}

type Match = RecipeSummary & { inTitle: boolean };

@Injectable()
export class RecipeSearch {
  constructor(private readonly db: Database) {}

  /** Title matches come first, and within each group the newest. */
  async page(
    ownerId: string,
    text: string,
    { limit, cursor }: PageQuery,
  ): Promise<Page<RecipeSummary>> {
    const scope = { ownerId, limit, after: decodeCursor(cursor, placeSchema) };
    const matches = await this.find(scope, searchNeedles(text));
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
  private async find(scope: Scope, needles: string[]): Promise<Match[]> {
    if (needles.length === 0) return [];
    const matches = await this.select(
      scope,
      needles.map(needle => ({ needle })),
    );
    if (matches.length > 0) return matches;

    const typos =
      needles.length === 1
        ? needles
        : await this.unknownAmong(scope.ownerId, needles);
    const isForgivable =
      typos.length > 0 && typos.length <= MAX_TYPOS && typos.every(typoPattern);
    if (!isForgivable) return [];
    return this.select(
      scope,
      needles.map(needle => ({
        needle,
        pattern: typos.includes(needle) ? typoPattern(needle) : null,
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

  private select({ ownerId, limit, after }: Scope, terms: Term[]) {
    const { bind, values } = new SqlParameters();
    const allIn = (column: string) =>
      terms.map(term => contains(column, term, bind)).join(' AND ');

    // Each group reads the index in order, and so stops as soon as the page is full.
    const group = (inTitle: boolean) => `(
      SELECT id, ${inTitle} AS in_title FROM recipes WHERE owner_id = ${bind(ownerId)}
        AND ${inTitle ? '' : `${allIn('search_text')} AND NOT`} (${allIn('search_title')})
        ${after?.[0] === inTitle ? `AND (created_at, id) < (${bind(after[1])}, ${bind(after[2])})` : ''}
      ORDER BY created_at DESC, id DESC LIMIT ${bind(limit + 1)})`;
    const groupsLeft = after?.[0] === false ? [false] : [true, false];

    const sql = `SELECT ${SUMMARY_COLUMNS}, in_title AS "inTitle"
       FROM (SELECT * FROM (${groupsLeft.map(group).join(' UNION ALL ')}) found
             LIMIT ${bind(limit + 1)}) page
       JOIN recipes r ON r.id = page.id
       ORDER BY in_title DESC, r.created_at DESC, r.id DESC`;
    return terms.length <= MAX_PREPARED_WORDS
      ? this.db.prepared<Match>(sql, values)
      : this.db.rows<Match>(sql, values);
  }
}
