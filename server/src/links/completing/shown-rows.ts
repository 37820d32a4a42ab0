import { readAmount } from '../../../../shared/ingredients/readAmount';
import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/line';
import { withoutGlossary } from '../ingredients/ingredient-rows';
import type { Entry } from '../page/page-recipe';
import { shareAmong, wordsOf } from '../page/words';
import type { Place } from './locate-entries';

/** Where more amounts than this differ, the page is showing other servings. */
const MOST_MISSTATED = 0.2;
/** "0.33" and "⅓" are one amount. */
const LEAST_CORRECTION = 1.05;
/** From ⅛ to 1. Beyond that we have misread the page, say a fraction that its style draws. */
const MOST_CORRECTION = 8;
const LONGEST_PLAIN_REMARK = 30;
/** How far beyond the rows that were found the list may reach. */
const ROWS_AROUND = 3;

const withoutCheckbox = ({ text }: Line) =>
  text.replace(/^(?:[^\p{L}\p{N}(.]|\.(?!\d))+/u, '');

/** Corrects and completes the data's ingredients from the rows that the page shows. */
export function asShown(
  entries: Entry[],
  places: Place[],
  lines: Line[],
): Entry[] {
  const rows = withoutRowNumbers(rowsOf(entries, places, lines));
  const misstated = entries.filter(({ text }, at) =>
    differsOnlyInAmount(text, rows.get(at) ?? text),
  );
  const areFew = misstated.length <= MOST_MISSTATED * rows.size;
  // Some data adds up a food that the page lists twice.
  const isSum = ({ text }: Entry) =>
    rowsLeftOver(places, lines).some(row => differsOnlyInAmount(text, row));

  return entries.map((entry, at) => {
    const row = rows.get(at);
    if (!row) return entry;
    if (!misstated.includes(entry))
      return { ...entry, text: fuller(entry.text, row) };
    return areFew && !isSum(entry) ? { ...entry, text: row } : entry;
  });
}

/** The text of each entry's own row, by the entry's number. */
function rowsOf(entries: Entry[], places: Place[], lines: Line[]) {
  const rows = new Map<number, string>();
  for (const { entry, line } of places) {
    const row = lines[line];
    const next = entries[entry + 1]?.text ?? '';
    const isShared = /\p{N}/u.test(next) && row?.text.includes(` ${next}`);
    // Outside a list, a much longer line is prose.
    const longest = (entries[entry]?.text.length ?? 0) + LONGEST_PLAIN_REMARK;
    if (row && !isShared && (row.isListItem || row.text.length <= longest))
      rows.set(entry, withoutCheckbox(withoutGlossary(row)));
  }
  return rows;
}

/** In a list that counts its rows, "14 salt" has no amount. */
function withoutRowNumbers(rows: Map<number, string>) {
  const numbers = [...rows.values()].map(row =>
    Number(/^\d+(?=\.? )/.exec(row)?.[0]),
  );
  const countsUp =
    rows.size > 3 &&
    [...rows.keys()].every((entry, at) => numbers[at] === entry + 1);
  return countsUp
    ? new Map(
        [...rows].map(([entry, row]) => [entry, row.replace(/^\S+ /, '')]),
      )
    : rows;
}

/** The list's rows that stand for none of the data's entries. */
function rowsLeftOver(places: Place[], lines: Line[]) {
  const near = new Set(
    places.flatMap(({ line }) =>
      lines.slice(Math.max(0, line - ROWS_AROUND), line + ROWS_AROUND + 1),
    ),
  );
  const found = new Set(places.map(({ line }) => lines[line]));
  return [...near]
    .filter(row => row.isListItem && !found.has(row))
    .map(withoutCheckbox);
}

const numbersIn = (text: string) => text.replace(/\P{N}+/gu, '');

/** Some sites round their data's amounts, or correct only the page. */
function differsOnlyInAmount(data: string, shown: string) {
  if (shown.startsWith(data)) return false;
  const [stated, seen] = [readAmount(data), readAmount(shown)];
  if (!stated?.quantity || !seen?.quantity) return false;
  const ratio = stated.quantity / seen.quantity;
  const correction = Math.max(ratio, 1 / ratio);
  return (
    correction > LEAST_CORRECTION &&
    correction <= MOST_CORRECTION &&
    stated.unit?.id === seen.unit?.id &&
    numbersIn(stated.rest) === numbersIn(seen.rest) &&
    shareAmong(wordsOf(stated.rest), wordsOf(seen.rest)) === 1
  );
}

/** Where a row has all of the data's words and more, such as a unit or "beaten", takes the row. */
function fuller(data: string, shown: string): string {
  if (shown === `${data} ${data}`) return data;
  // On the page, only its type may set a remark off from the food.
  if (shown.startsWith(data))
    return data + shown.slice(data.length).replace(/^ (?=\p{L})/u, ', ');
  const [dataWords, shownWords] = [wordsOf(data), wordsOf(shown)];
  const saysMore =
    shareAmong(dataWords, shownWords) === 1 && shownWords.size > dataWords.size;
  const isFuller =
    saysMore && beginsWithAmount(shown) && !saysTwice(shown, dataWords);
  return isFuller ? shown : data;
}

/** A row may hold a hidden twin, for another screen size or for the plural. */
function saysTwice(row: string, words: Set<string>) {
  const said = row.toLowerCase().match(/\p{L}+/gu) ?? [];
  const own = said.filter(word => words.has(word));
  return own.length >= 1.5 * new Set(own).size;
}
