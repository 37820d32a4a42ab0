export const wordsOf = (text: string) =>
  new Set(text.toLowerCase().match(/\p{L}+|\p{N}+/gu));

/** How much of `words` is among `others`, from 0 to 1. */
export const shareAmong = (words: Set<string>, others: Set<string>) =>
  [...words].filter(word => others.has(word)).length / Math.max(1, words.size);
