import { dataAsJson } from './data-as-json';

const PIECE = /[a-zA-Z]{1,4}|[^ ]/gu;

/**
 * We don't have the model's tokenizer, so this errs high: a token for every
 * four letters of a word, for each digit and sign, and for every two bytes of
 * other scripts.
 */
export function estimateTokens(text: string): number {
  let tokens = 0;
  for (const [piece] of text.matchAll(PIECE)) {
    tokens += piece < '\x80' ? 1 : Buffer.byteLength(piece) / 2;
  }
  return Math.ceil(tokens);
}

export const estimateDataTokens = (data: unknown) =>
  estimateTokens(dataAsJson(data));

/** The first items of a list that fit into `tokens` as prompt data. */
export function takeWithin<Item>(items: Item[], tokens: number): Item[] {
  let left = tokens;
  const end = items.findIndex(
    item => (left -= estimateDataTokens(item) + 1) < 0,
  );
  return end === -1 ? items : items.slice(0, end);
}
