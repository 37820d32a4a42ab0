import { partHeadedBy } from '../card/page-words';
import type { Line } from '../html/text-lines';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { EntryLocator } from './locate-entries';
import { placeRemarks } from './remarks';
import { withSections } from './sections';
import { asShown } from './shown-rows';

const MAX_ENTRIES = 300;

/** Adds the groups, sections and remarks that the page shows around the entries. */
export function completeLists(
  { ingredients: listed, steps }: PageRecipe,
  lines: Line[],
) {
  const ingredients = withoutOwnHeading(listed);
  if (ingredients.length + steps.length > MAX_ENTRIES)
    return { ingredients, steps, advice: [] };

  const locator = new EntryLocator(lines, [...ingredients, ...steps]);
  const places = locator.locate(ingredients);
  const shown = placeRemarks(asShown(ingredients, places, lines));
  return {
    advice: shown.advice,
    ingredients: withSections(shown.ingredients, places, lines),
    steps: withoutLoneSection(
      withSections(steps, locator.locate(steps), lines),
    ),
  };
}

const withoutOwnHeading = (ingredients: Entry[]) =>
  ingredients.filter(
    ({ text }) => /\p{N}/u.test(text) || partHeadedBy(text) !== 'ingredients',
  );

/** One heading over all of the steps divides nothing: it is the title again, or a placeholder. */
const withoutLoneSection = (steps: Entry[]) =>
  steps.every(({ section }) => section === steps[0]?.section)
    ? steps.map(({ text }) => ({ text, section: null }))
    : steps;
