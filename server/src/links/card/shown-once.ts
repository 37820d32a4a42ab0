import { findUnit } from '../../../../shared/ingredients/units';
import type { Entry } from '../page/page-recipe';
import { shareAmong, wordsOf } from '../page/words';

const SHORTEST_REPEAT = 3;

const withoutAmounts = ({ text }: Entry) =>
  new Set(
    [...wordsOf(text)].filter(word => /\p{L}/u.test(word) && !findUnit(word)),
  );

/** Pages repeat a whole list for print, for another screen size or in other units. */
export function shownOnce(entries: Entry[]): Entry[] {
  const rows = entries.map(withoutAmounts);
  const repeatsEvery = (length: number) =>
    rows
      .slice(length)
      .every((row, at) => shareAmong(row, rows[at] ?? row) >= 0.6);
  const length = [3, 2]
    .map(copies => entries.length / copies)
    .find(
      each =>
        Number.isInteger(each) && each >= SHORTEST_REPEAT && repeatsEvery(each),
    );
  return entries.slice(0, length);
}
