import type { Runs } from '../card/named-runs';
import { shownIngredients, shownSteps } from '../card/shown-lists';
import type { Line } from '../html/text-lines';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { shareAmong, wordsIn, wordsOf } from '../page/words';

/**
 * A page's data is written for search engines, and may be cut short or lack
 * amounts. This takes each list from the data, unless the page shows a fuller one.
 */
export function fullerLists(data: PageRecipe, lines: Line[], named: Runs) {
  const ingredients = shownIngredients(lines, named);
  const steps = mayBeCutShort(data.steps)
    ? shownSteps(lines, named, ingredients)
    : { entries: [], isNamed: false };
  const hasSureIngredients = data.ingredients.length > 0 || ingredients.isNamed;
  return {
    lists: {
      ingredients: fullerIngredients(data.ingredients, ingredients.entries),
      steps: fullerSteps(data.steps, steps.entries),
    },
    hasSureIngredients,
    isMarkedUp: hasSureIngredients && (data.steps.length > 0 || steps.isNamed),
  };
}

const mayBeCutShort = (steps: Entry[]) =>
  steps.length <= 3 || steps.some(({ text }) => /(?:…|\.{3})$/.test(text));

const countAmounts = (entries: Entry[]) =>
  entries.filter(({ text }) => /\p{N}/u.test(text)).length;

function fullerIngredients(data: Entry[], shown: Entry[]) {
  // A lone line without an amount holds keywords: "Leek, Lentil".
  if (data.length <= 1 && countAmounts(data) === 0 && shown.length > 0)
    return shown;
  const isSameRecipe = shareAmong(wordsIn(data), wordsIn(shown)) >= 0.75;
  const isFuller = countAmounts(shown) > 1.5 * countAmounts(data) + 1;
  return isSameRecipe && (isFuller || isShuffled(data, shown)) ? shown : data;
}

/** Data in another order than the page would put foods under the wrong headings. */
function isShuffled(data: Entry[], shown: Entry[]) {
  if (data.length !== shown.length) return false;
  const rows = shown.map(({ text }) => wordsOf(text));
  const moved = data.filter(({ text }, at) => {
    const words = wordsOf(text);
    const isRow = rows.map(row => shareAmong(words, row) > 0.5);
    return !isRow[at] && isRow.includes(true);
  });
  return moved.length > data.length / 3;
}

function fullerSteps(data: Entry[], shown: Entry[]) {
  const [dataWords, shownWords] = [wordsIn(data), wordsIn(shown)];
  const held = shareAmong(dataWords, shownWords);
  const isCutShort = held >= 0.75 && shownWords.size > 1.6 * dataWords.size;
  const isRunTogether = held >= 0.95 && data.length === 1;
  return data.length === 0 || isCutShort || isRunTogether ? shown : data;
}
