import pluralize from 'pluralize';
import { foldText } from './foldText';

/** Thai, Lao, Burmese, Khmer, kana, Chinese and Korean, whose words may begin anywhere. */
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'g');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`);
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** The folded words of a text, in order. They hold only letters, digits and marks. */
export function searchWords(text: string): string[] {
  return foldText(text).replace(UNSPACED_RUN, ' $& ').match(WORD) ?? [];
}

/** What to store for searching: each distinct word once, with a space before it. */
export function searchText(text: string): string {
  return ['', ...new Set(searchWords(text))].join(' ');
}

// Shorter, and "peas" would find peaches.
const MIN_STEM = 4;

/** "tomato" for "tomatoes", which as a word's beginning finds both. */
function withoutPluralEnding(word: string) {
  const stem = pluralize.singular(word);
  return stem.length >= MIN_STEM && word.startsWith(stem) ? stem : word;
}

/** A stored `searchText` matches a query when it contains every one of these. */
export function searchNeedles(query: string): string[] {
  return [...new Set(searchWords(query).map(withoutPluralEnding))].map(word =>
    STARTS_UNSPACED.test(word) ? word : ` ${word}`,
  );
}
