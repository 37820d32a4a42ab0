import type { SqlParameters } from '../../database/sql';

/** A word to find: as it was typed or, given a pattern, with a typo forgiven. */
export interface Term {
  needle: string;
  pattern?: string | null;
}

/** SQL for whether a search column has the term. */
export function contains(
  column: string,
  { needle, pattern }: Term,
  bind: SqlParameters['bind'],
): string {
  const has = (text: string) => `strpos(${column}, ${bind(text)}) > 0`;
  if (!pattern) return has(needle);

  // One slip spares the letters on one side of the middle one, and those are far quicker to find.
  const letters = [...needle];
  const middle = letters.length >> 1;
  const sides = [letters.slice(0, middle), letters.slice(middle + 1)];
  return `CASE WHEN ${sides.map(side => has(side.join(''))).join(' OR ')}
    THEN ${column} ~ ${bind(pattern)} ELSE false END`;
}
