import type { Entry } from './page-recipe';

export const wordsOf = (text: string) =>
  new Set(text.toLowerCase().match(/\p{L}+|\p{N}+/gu));

export const wordsIn = (entries: Entry[]) =>
  wordsOf(entries.map(({ text }) => text).join(' '));

/** How much of `words` is among `others`, from 0 to 1. */
export const shareAmong = (words: Set<string>, others: Set<string>) =>
  [...words].filter(word => others.has(word)).length / Math.max(1, words.size);
