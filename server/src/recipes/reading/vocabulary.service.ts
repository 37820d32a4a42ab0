import { Injectable } from '@nestjs/common';
import {
  typoBeginnings,
  typoPattern,
} from '../../../../shared/search/typoPattern';
import { Database } from '../../database/database';
import { SqlParameters } from '../../database/sql';
import { contains, type Term } from './search-term';

/** Compiling a pattern is slow, and more slips than this are no longer a typo. */
const MAX_TYPOS = 3;
/** With this many words or recipes, reading the collection in order soon fills a page. */
const MANY_WORDS = 40;
const MANY_RECIPES = 300;
const LAST_CHARACTER = '\u{10ffff}';

export interface KnownTerm extends Term {
  /** Where few recipes have the term: the rows of `search_words` that list them all. */
  rare?: { words: string[]; uses: number };
}

interface Word {
  word: string;
  uses: number;
  isListed: boolean;
}

/** The words of one cook's recipes, as far as those may be read. */
@Injectable()
export class Vocabulary {
  constructor(private readonly db: Database) {}

  /** Empty if nothing can match. A word counts as a typo only if no recipe has it as typed. */
  async termsFor(ownerId: string, needles: string[]): Promise<KnownTerm[]> {
    const terms = [];
    let typos = 0;
    for (const needle of needles) {
      let term = await this.lookUp(ownerId, { needle });
      const pattern = !term && ++typos <= MAX_TYPOS && typoPattern(needle);
      if (pattern) term = await this.lookUp(ownerId, { needle, pattern });
      if (!term) return [];
      terms.push(term);
    }
    return terms;
  }

  private async lookUp(ownerId: string, term: Term): Promise<KnownTerm | null> {
    const found = await this.wordsWith(ownerId, term);
    if (found.length === 0) return null;
    if (found.length === MANY_WORDS) return term;

    const words = found.map(({ word }) => word);
    const uses = found.reduce((sum, word) => sum + word.uses, 0);
    const isRare =
      uses < MANY_RECIPES && found.every(({ isListed }) => isListed);
    // Most typos can mean only one word, which is quicker to find than their pattern.
    const meant =
      term.pattern &&
      words.find(stem => words.every(word => word.startsWith(stem)));
    return {
      ...(meant ? { needle: meant } : term),
      rare: isRare ? { words, uses } : undefined,
    };
  }

  private wordsWith(ownerId: string, term: Term) {
    const { bind, values } = new SqlParameters();
    const owner = bind(ownerId);
    const hasTerm = contains('word', term, bind);
    // Under a policy, an index serves only plain comparisons: no LIKE, and no `||` in a bound.
    const bounds = (beginning: string) =>
      `(${bind(beginning)}, ${bind(beginning + LAST_CHARACTER)})`;
    const ranges = Object.entries(beginningsByColumn(term)).map(
      ([column, beginnings]) => `
        SELECT found.* FROM (VALUES ${beginnings.map(bounds).join()}) range (low, high), LATERAL (
          SELECT word, uses, recipe_ids IS NOT NULL AS "isListed" FROM search_words
          WHERE owner_id = ${owner} AND ${hasTerm} AND ${column} BETWEEN low AND high
          LIMIT ${MANY_WORDS}) found`,
    );
    return this.db.prepared<Word>(
      `${ranges.join(' UNION ALL ')} LIMIT ${MANY_WORDS}`,
      values,
    );
  }
}

function beginningsByColumn({
  needle,
  pattern,
}: Term): Record<string, string[]> {
  // A needle of a script without spaces may stand anywhere in a word.
  if (!pattern) return { word: [needle.startsWith(' ') ? needle : ''] };
  const { whole, withoutFirst, withoutSecond } = typoBeginnings(needle);
  return {
    word: whole,
    without_first: withoutFirst,
    without_second: withoutSecond,
  };
}
