import { readAmount } from '../../../../shared/ingredients/readAmount';
import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import type { Entry } from '../page/page-recipe';
import { shareAmong, wordsOf } from '../page/words';
import type { Place } from './locate-entries';

/** An ingredient, and what only the page says after it. */
export interface ShownEntry extends Entry {
  remark?: string;
}

/** Where more amounts than this differ, the page is showing other servings. */
const MOST_MISSTATED = 0.2;
/** "0.33" and "⅓" are one amount. */
const ROUNDING = 0.05;

const withoutCheckbox = ({ text }: Line) =>
  text.replace(/^[^\p{L}\p{N}(]+/u, '');

/** Corrects and completes the data's ingredients from the rows that the page shows. */
export function asShown(
  entries: Entry[],
  places: Place[],
  lines: Line[],
): ShownEntry[] {
  const rows = new Map<number, string>();
  for (const { entry, line } of places) {
    const row = lines[line];
    if (row?.isListItem) rows.set(entry, withoutCheckbox(row));
  }
  const misstated = entries.filter(({ text }, at) =>
    differsOnlyInAmount(text, rows.get(at) ?? text),
  );
  const areFew = misstated.length <= MOST_MISSTATED * rows.size;

  return entries.map((entry, at) => {
    const row = rows.get(at);
    if (!row) return entry;
    return areFew && misstated.includes(entry)
      ? { ...entry, text: row }
      : { ...entry, ...fuller(entry.text, row) };
  });
}

/** Some sites round their data's amounts, or correct only the page. */
function differsOnlyInAmount(data: string, shown: string) {
  if (shown.startsWith(data)) return false;
  const [stated, seen] = [readAmount(data), readAmount(shown)];
  return (
    stated?.quantity &&
    seen?.quantity &&
    Math.abs(stated.quantity / seen.quantity - 1) > ROUNDING &&
    stated.unit?.id === seen.unit?.id &&
    shareAmong(wordsOf(stated.rest), wordsOf(seen.rest)) === 1
  );
}

/** Where a row has all of the data's words and more, such as a unit or "beaten", takes the row. */
function fuller(data: string, shown: string) {
  if (shown.startsWith(data))
    return { text: data, remark: shown.slice(data.length) };
  const [dataWords, shownWords] = [wordsOf(data), wordsOf(shown)];
  const saysMore =
    shareAmong(dataWords, shownWords) === 1 && shownWords.size > dataWords.size;
  const isFuller =
    saysMore && beginsWithAmount(shown) && !saysTwice(shown, dataWords);
  return { text: isFuller ? shown : data };
}

/** A row may hold a hidden twin, for another screen size or for the plural. */
function saysTwice(row: string, words: Set<string>) {
  const said = row.toLowerCase().match(/\p{L}+/gu) ?? [];
  const own = said.filter(word => words.has(word));
  return own.length >= 1.5 * new Set(own).size;
}
