import { headsGroup, partHeadedBy, partMentionedBy } from '../card/page-words';
import type { Line } from '../html/line';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { EntryLocator } from './locate-entries';
import { withSections } from './sections';
import { asShown } from './shown-rows';

const MAX_ENTRIES = 300;
/** Around a heading: "{Pastry}", "— Pastry —", "→ Pastry". */
const ORNAMENTS = /^[{→~–— -]{1,9}(?=\p{L})|(?<=\p{L})[}~–— -]{1,9}:?$/gu;

/** Adds the groups, sections and remarks that the page shows around the entries. */
export function completeLists(
  { ingredients: listed, steps }: PageRecipe,
  lines: Line[],
): PageRecipe {
  const ingredients = withoutOwnHeading(listed);
  if (ingredients.length + steps.length > MAX_ENTRIES)
    return { ingredients, steps };

  const locator = new EntryLocator(lines, [...ingredients, ...steps]);
  const places = locator.locate(ingredients);
  return {
    ingredients: withoutListHeading(
      withSections(asShown(ingredients, places, lines), places, lines),
    ).map(withPlainSection),
    steps: withoutLoneSection(
      withSections(steps, locator.locate(steps), lines),
    ).map(withPlainSection),
  };
}

const withPlainSection = ({ text, section }: Entry): Entry => ({
  text,
  section: section && section.replace(ORNAMENTS, ''),
});

const withoutOwnHeading = (ingredients: Entry[]) =>
  ingredients.flatMap(entry => {
    const { text } = entry;
    if (/\p{N}/u.test(text) || partHeadedBy(text) !== 'ingredients')
      return entry;
    return headsGroup(text) ? { ...entry, text: `# ${text}` } : [];
  });

/** "Ingredients for plum tart" above them all is the list's own heading. */
const withoutListHeading = (ingredients: Entry[]) =>
  partMentionedBy(ingredients[0]?.section ?? '') === 'ingredients'
    ? withoutLoneSection(ingredients)
    : ingredients;

/** One heading over all of the steps divides nothing: it is the title again, or a placeholder. */
const withoutLoneSection = (steps: Entry[]) =>
  steps.every(({ section }) => section === steps[0]?.section)
    ? steps.map(({ text }) => ({ text, section: null }))
    : steps;
