import { findUnit } from '../../../../shared/ingredients/units';
import type { Entry } from '../page/page-recipe';
import { shareAmong, wordsOf } from '../page/words';

const SHORTEST_REPEAT = 2;

/** Pages repeat a list, or each of its groups, for print, for another screen size or in other units. */
export function shownOnce(entries: Entry[]): Entry[] {
  const rows = entries.map(entry => ({ entry, words: withoutAmounts(entry) }));
  const groups: Row[][] = [];
  for (const row of beforeItRepeats(rows)) {
    const open = groups.at(-1);
    if (open?.[0]?.entry.section === row.entry.section) open.push(row);
    else groups.push([row]);
  }
  return groups.flatMap(beforeItRepeats).map(row => row.entry);
}

interface Row {
  entry: Entry;
  words: Set<string>;
}

const withoutAmounts = ({ text }: Entry) =>
  new Set(
    [...wordsOf(text)].filter(word => /\p{L}/u.test(word) && !findUnit(word)),
  );

function beforeItRepeats(rows: Row[]): Row[] {
  const restart = rows.findIndex(
    (row, at) =>
      at >= SHORTEST_REPEAT &&
      areAlike(row, rows[0]) &&
      // Under a heading of its own, a crumble may take the same foods as the pastry.
      [rows[0], rows[at - 1]].some(
        above => above?.entry.section === row.entry.section,
      ) &&
      repeats(rows.slice(at), rows.slice(0, at)),
  );
  return restart < 0 ? rows : rows.slice(0, restart);
}

const areAlike = ({ words }: Row, other?: Row) =>
  other &&
  Math.max(shareAmong(words, other.words), shareAmong(other.words, words)) >=
    0.6;

/** Row for row, and with no row that is all new. */
function repeats(rest: Row[], list: Row[]) {
  const known = new Set(list.flatMap(row => [...row.words]));
  return (
    list.filter((row, at) => areAlike(row, rest[at])).length >=
      0.7 * list.length && rest.every(row => shareAmong(row.words, known) > 0)
  );
}
