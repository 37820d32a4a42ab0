import pluralize from 'pluralize';
import { foldText } from '../search/foldText';

const singular = (word: string) => pluralize.singular(word) || word;

/** Folded, singular words with a space on each side: " 2 red onion ". */
function toWords(text: string): string {
  const words = foldText(text)
    // In the singular they would be the spice.
    .replace(/^[^a-z]*(?=peppers\b)/, '$&bell ')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return ` ${(words ?? []).map(singular).join(' ')} `;
}

const CLAUSE_START =
  /[,;:()+&/]| (?=(?:and|or|with|plus|und|oder|mit|et|ou|avec|y|o|con|e|en|met|com) )/i;

/** A line's parts, each as `toWords` gives it: "butter", "or oil", "for the tin". */
export const toClauses = (line: string) =>
  line
    .split(CLAUSE_START)
    .map(toWords)
    .filter(words => words.trim());

export const joinClauses = (clauses: string[]) =>
  clauses.join('').replace(/ +/g, ' ');

/**
 * Makes a pattern over `toWords` from a comma-separated list without accents,
 * in which a `*` stands for the rest of a word.
 */
export function wordPattern(list: string): string {
  const options = list
    .replace(/[a-z]+\b(?!\*)/g, singular)
    .replace(/\*/g, '\\S*')
    .replace(/,\s*/g, '|');
  return `(?:${options})`;
}
