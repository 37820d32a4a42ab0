import type { Line } from '../html/text-lines';
import { EntryLocator, type Place } from './locate-entries';
import type { Entry, PageRecipe } from './page-recipe';
import { hasAmount } from './pick-lists';
import { withSections } from './sections';
import { shareAmong, wordsOf } from './words';

const allWords = (entries: Entry[]) =>
  wordsOf(entries.map(({ text }) => text).join(' '));

/**
 * A page's data is written for search engines, and is often poorer than what its
 * readers see: cut short, without amounts, or without groups. This fills it in.
 */
export function completeLists(
  data: PageRecipe,
  shown: PageRecipe,
  lines: Line[],
) {
  const locator = new EntryLocator(lines);
  const ingredients = fullerIngredients(data.ingredients, shown.ingredients);
  const steps = fullerSteps(data.steps, shown.steps);
  const places = locator.locate(ingredients);
  return {
    ingredients: withSections(
      withRemarks(ingredients, places, lines),
      places,
      lines,
    ),
    steps: withSections(steps, locator.locate(steps), lines),
  };
}

function fullerIngredients(data: Entry[], shown: Entry[]) {
  const held = shareAmong(allWords(data), allWords(shown));
  const amounts = data.filter(hasAmount).length;
  const moreAmounts = shown.filter(hasAmount).length - amounts;
  const isFuller =
    (held >= 0.75 && moreAmounts > amounts / 2 + 1) ||
    (held >= 0.95 && moreAmounts > 0);
  return data.length === 0 || isFuller ? shown : data;
}

function fullerSteps(data: Entry[], shown: Entry[]) {
  const [dataWords, shownWords] = [allWords(data), allWords(shown)];
  const isRunTogether = data.length === 1 && shown.length > 1;
  const isFuller =
    shareAmong(dataWords, shownWords) >= 0.75 &&
    (isRunTogether || shownWords.size > 1.6 * dataWords.size);
  return data.length === 0 || isFuller ? shown : data;
}

/** Where a row goes on after the data's words end, as in "2 eggs, beaten", takes the row. */
function withRemarks(
  entries: Entry[],
  places: Place[],
  lines: Line[],
): Entry[] {
  const rows = new Map(places.map(({ entry, line }) => [entry, lines[line]]));
  return entries.map((entry, index) => {
    const row = rows.get(index);
    const text = row?.isListItem
      ? row.text.replace(/^[^\p{L}\p{N}]+/u, '')
      : '';
    if (!text.startsWith(entry.text)) return entry;
    const remark = text.slice(entry.text.length).replace(/^ (?=\p{L})/u, ', ');
    return { ...entry, text: entry.text + remark };
  });
}
