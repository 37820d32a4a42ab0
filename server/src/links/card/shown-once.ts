import type { Entry } from '../page/page-recipe';
import { foodWordsOf, shareAmong } from '../page/words';

const SHORTEST_REPEAT = 2;

/** Pages repeat a list, or each of its groups, for print, for another screen size or in other units. */
export function shownOnce(entries: Entry[]): Entry[] {
  const rows = entries.map(entry => ({
    entry,
    words: foodWordsOf(entry.text),
  }));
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

function beforeItRepeats(rows: Row[]): Row[] {
  const restart = rows.findIndex(
    (row, at) =>
      at >= SHORTEST_REPEAT &&
      areAlike(row, rows[0]) &&
      // Under a heading of its own, a crumble may take the same foods as the pastry.
      ([rows[0], rows[at - 1]].some(
        above => above?.entry.section === row.entry.section,
      ) ||
        isCopyOfGroups(rows, at)) &&
      repeats(rows.slice(at), rows.slice(0, at)),
  );
  return restart < 0 ? rows : rows.slice(0, restart);
}

/** Several groups, word for word. */
const isCopyOfGroups = (rows: Row[], start: number) =>
  rows[0]?.entry.section !== rows[start - 1]?.entry.section &&
  rows
    .slice(0, start)
    .every((row, at) => row.entry.text === rows[start + at]?.entry.text);

/** A food may be named more briefly the second time. Steps have many small words in common. */
function areAlike({ entry, words }: Row, other?: Row) {
  if (!other) return false;
  const shares = [
    shareAmong(words, other.words),
    shareAmong(other.words, words),
  ];
  return entry.text.endsWith('.')
    ? Math.min(...shares) >= 0.75
    : Math.max(...shares) >= 0.6;
}

/** Row for row, and with no row that is all new. */
function repeats(rest: Row[], list: Row[]) {
  const known = new Set(list.flatMap(row => [...row.words]));
  return (
    list.filter((row, at) => areAlike(row, rest[at])).length >=
      0.7 * list.length && rest.every(row => shareAmong(row.words, known) > 0)
  );
}
