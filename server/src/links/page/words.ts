import type { Entry } from './page-recipe';

export const everyWordOf = (text: string): string[] =>
  text.toLowerCase().match(/\p{L}+|\p{N}+/gu) ?? [];

export const wordsOf = (text: string) => new Set(everyWordOf(text));

export const wordsIn = (entries: Entry[]) =>
  wordsOf(entries.map(({ text }) => text).join(' '));

/** How much of `words` is among `others`, from 0 to 1. */
export const shareAmong = (words: Set<string>, others: Set<string>) =>
  [...words].filter(word => others.has(word)).length / Math.max(1, words.size);

type Worded = Pick<Entry, 'text'>;

// Most languages inflect the ends of words.
const stemsOf = ({ text }: Worded) =>
  text.toLowerCase().match(/(?<!\p{L})\p{L}{4}/gu) ?? [];

/** How many of the ingredients the prose speaks of. */
export function countUsed(ingredients: Worded[], prose: Worded[]) {
  const said = new Set(prose.flatMap(stemsOf));
  return ingredients.filter(row => stemsOf(row).some(stem => said.has(stem)))
    .length;
}

/** Tells a method from other prose, in any language. */
export const usesMostOf = (ingredients: Worded[], prose: Worded[]) =>
  countUsed(ingredients, prose) >= Math.max(2, 0.6 * ingredients.length);
