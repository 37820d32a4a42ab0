import type { Line } from '../html/text-lines';
import { EntryLocator } from './locate-entries';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { hasAmount } from '../card/pick-lists';
import { asShown } from './shown-rows';
import { withSections } from './sections';
import { shareAmong, wordsOf } from '../page/words';

const MAX_ENTRIES = 300;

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
  if (data.ingredients.length + data.steps.length > MAX_ENTRIES) return {};
  const locator = new EntryLocator(lines);
  const ingredients = fullerIngredients(data.ingredients, shown.ingredients);
  const steps = fullerSteps(data.steps, shown.steps);
  const places = locator.locate(ingredients);
  return {
    ingredients: withSections(
      asShown(ingredients, places, lines),
      places,
      lines,
    ),
    steps: withoutLoneSection(
      withSections(steps, locator.locate(steps), lines),
    ),
  };
}

/** How much of the data's wording is in the list as shown, from 0 to 1. */
const overlap = (data: Entry[], shown: Entry[]) =>
  shareAmong(allWords(data), allWords(shown));

function fullerIngredients(data: Entry[], shown: Entry[]) {
  const lacksAmounts =
    shown.filter(hasAmount).length > 1.5 * data.filter(hasAmount).length + 1;
  return data.length === 0 || (lacksAmounts && overlap(data, shown) >= 0.75)
    ? shown
    : data;
}

function fullerSteps(data: Entry[], shown: Entry[]) {
  const held = overlap(data, shown);
  const isCutShort =
    held >= 0.75 && allWords(shown).size > 1.6 * allWords(data).size;
  const isRunTogether = held >= 0.95 && data.length === 1;
  return data.length === 0 || isCutShort || isRunTogether ? shown : data;
}

/** One heading over all of the steps divides nothing: it is the title again, or a placeholder. */
const withoutLoneSection = (steps: Entry[]) =>
  steps.every(({ section }) => section === steps[0]?.section)
    ? steps.map(({ text }) => ({ text, section: null }))
    : steps;
