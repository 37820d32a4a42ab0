import { findUnit } from '../../../../shared/ingredients/units';
import type { Entry } from './page-recipe';

/** Of a line. A whole method in one is shorter. */
const LONGEST_COMPARED = 10_000;

export const everyWordOf = (text: string): string[] =>
  text.toLowerCase().match(/\p{L}+|\p{N}+/gu) ?? [];

export const wordsOf = (text: string) => new Set(everyWordOf(text));

/** Without numbers and units. */
export const foodWordsOf = (text: string) =>
  new Set(
    everyWordOf(text).filter(word => /\p{L}/u.test(word) && !findUnit(word)),
  );

export const wordsIn = (entries: Worded[]) =>
  wordsOf(entries.map(({ text }) => text).join(' '));

/** Pairs of neighbouring words. Two tellings of a method share most words, but few of these. */
export const phrasesIn = (entries: Worded[]) =>
  new Set(
    entries.flatMap(({ text }) =>
      everyWordOf(text.slice(0, LONGEST_COMPARED)).flatMap((word, at, words) =>
        at > 0 || words.length === 1 ? `${words[at - 1] ?? ''} ${word}` : [],
      ),
    ),
  );

/** How much of `words` is among `others`, from 0 to 1. */
export function shareAmong(words: Set<string>, others: Set<string>) {
  let shared = 0;
  for (const word of words) if (others.has(word)) shared++;
  return shared / Math.max(1, words.size);
}

export type Worded = Pick<Entry, 'text'>;

// Most languages inflect the ends of words.
const stemsOf = ({ text }: Worded) =>
  text
    .slice(0, LONGEST_COMPARED)
    .toLowerCase()
    .match(/(?<!\p{L})\p{L}{4}/gu) ?? [];

/** How many of the ingredients the prose speaks of. */
export function countUsed(ingredients: Worded[], prose: Worded[]) {
  const said = new Set(prose.flatMap(stemsOf));
  return ingredients.filter(row => stemsOf(row).some(stem => said.has(stem)))
    .length;
}

/** Tells a method from other prose, in any language. */
export const usesMostOf = (ingredients: Worded[], prose: Worded[]) =>
  countUsed(ingredients, prose) >= Math.max(2, 0.6 * ingredients.length);
