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
import { decodeCursor } from '../../common/paging';
import { Database } from '../../database/database';
import { SqlParameters } from '../../database/sql';
import {
  type JsonRow,
  type JsonText,
  timeAndIdOf,
  toJsonPage,
} from './json-text';
import { summaryColumn } from './recipe-columns';
import { contains } from './search-term';
import { type KnownTerm, Vocabulary } from './vocabulary.service';

/** Each number of words is another statement, and a connection keeps all that it prepares. */
const MAX_PREPARED_WORDS = 2;

/** `search_text`, from the index wherever it fits there. */
const INDEXED_TEXT =
  'coalesce(short_search_text, (SELECT search_text FROM recipes WHERE id = scanned.id))';

/** Whether the last recipe matched by its title, then its time and id. */
const placeSchema = z.tuple([z.boolean(), timestampSchema, idSchema]);

interface Scope {
  ownerId: string;
  withOwner: boolean;
  limit: number;
  after: z.infer<typeof placeSchema> | null;
}

type Match = JsonRow<RecipeSummary> & { inTitle: boolean };

@Injectable()
export class RecipeSearch {
  constructor(
    private readonly db: Database,
    private readonly vocabulary: Vocabulary,
  ) {}

  /** Title matches come first, and within each group the newest. */
  async page(
    ownerId: string,
    text: string,
    { limit, cursor, withOwner }: PageQuery & Pick<Scope, 'withOwner'>,
  ): Promise<JsonText<Page<RecipeSummary>>> {
    const after = decodeCursor(cursor, placeSchema);
    const terms = await this.vocabulary.termsFor(ownerId, searchNeedles(text));
    const matches =
      terms.length > 0
        ? await this.select({ ownerId, withOwner, limit, after }, terms)
        : [];
    return toJsonPage(matches, limit, last => [
      last.inTitle,
      ...timeAndIdOf(last),
    ]);
  }

  private select(
    { ownerId, withOwner, limit, after }: Scope,
    terms: KnownTerm[],
  ) {
    const { bind, values } = new SqlParameters();
    const owner = bind(ownerId);
    const count = bind(limit + 1);
    const allIn = (column: string) =>
      terms.map(term => contains(column, term, bind)).join(' AND ');
    const [rarest] = terms
      .flatMap(({ rare }) => rare ?? [])
      .sort((a, b) => a.uses - b.uses);

    // LIMIT keeps this a look-up for each id: a join would read the whole collection.
    const amongListed = (words: string[]) => `
      SELECT id, in_title FROM (
        SELECT DISTINCT unnest(recipe_ids) AS listed_id FROM search_words
        WHERE owner_id = ${owner} AND word = ANY (${bind(words)})) listed,
      LATERAL (
        SELECT id, created_at, ${allIn('search_title')} AS in_title FROM recipes
        WHERE id = listed_id AND ${allIn('search_text')} LIMIT 1) found
      ${after ? `WHERE (in_title, created_at, id) < (${after.map(bind).join()})` : ''}
      ORDER BY in_title DESC, created_at DESC, id DESC`;

    // Each group reads the index in order, and so stops as soon as the page is full.
    const group = (inTitle: boolean) => `(
      SELECT id, ${inTitle} AS in_title FROM recipes scanned WHERE owner_id = ${owner}
        AND ${inTitle ? '' : `${allIn(INDEXED_TEXT)} AND NOT`} (${allIn('search_title')})
        ${after?.[0] === inTitle ? `AND (created_at, id) < (${bind(after[1])}, ${bind(after[2])})` : ''}
      ORDER BY created_at DESC, id DESC LIMIT ${count})`;
    const groupsLeft = after?.[0] === false ? [false] : [true, false];

    const matches = rarest
      ? amongListed(rarest.words)
      : `SELECT * FROM (${groupsLeft.map(group).join(' UNION ALL ')}) found`;
    const sql = `SELECT ${summaryColumn(withOwner ? owner : undefined)}, in_title AS "inTitle"
       FROM (${matches} LIMIT ${count}) page
       JOIN recipes r ON r.id = page.id
       ORDER BY in_title DESC, r.created_at DESC, r.id DESC`;
    return terms.length <= MAX_PREPARED_WORDS
      ? this.db.prepared<Match>(sql, values)
      : this.db.rows<Match>(sql, values);
  }
}
