/** An ingredient line or a step, with the heading that it stands under. */
export interface Entry {
  text: string;
  section: string | null;
}

/** What one kind of markup says about the recipe, still in the page's words. */
export interface PageRecipe {
  title?: string;
  ingredients: Entry[];
  steps: Entry[];
  yieldText?: string[];
  prepTime?: string;
  cookTime?: string;
  totalTime?: string;
  imageUrl?: string;
  tips?: string;
}

export const isWhole = ({ ingredients, steps }: PageRecipe) =>
  ingredients.length > 0 && steps.length > 0;

/** Takes each field from `trusted`, and from `other` where `trusted` is silent. */
export function mergeRecipes(
  trusted: PageRecipe | undefined,
  other: PageRecipe,
): PageRecipe {
  const stated = Object.entries<string | unknown[] | undefined>({
    ...trusted,
  }).filter(([, value]) => value?.length);
  return { ...other, ...Object.fromEntries(stated) };
}

/** A page may hold its card twice, for print or for another screen size, and its data both copies. */
export function withoutSecondCopy(entries: Entry[]): Entry[] {
  const half = entries.length / 2;
  const first = entries.slice(0, Math.ceil(half));
  const isCopied = ({ text, section }: Entry, at: number) =>
    text === entries[half + at]?.text &&
    section === entries[half + at]?.section;
  return first.every(isCopied) ? first : entries;
}
