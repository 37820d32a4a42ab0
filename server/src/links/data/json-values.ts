import { plainText } from '../html/plain-text';

export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Any field may hold one value or a list of them. */
export const listOf = (value: unknown): unknown[] =>
  [value].flat(4).filter(item => item != null);

/** The words of a field, whether it holds text, numbers or things with a name. */
export const textsOf = (value: unknown): string[] =>
  listOf(value)
    .map(item =>
      isObject(item)
        ? (item['@value'] ??
          item.name ??
          item.text ??
          item.value ??
          item.maxValue)
        : item,
    )
    .filter(item => typeof item === 'string' || typeof item === 'number')
    .map(item => plainText(String(item)))
    .filter(Boolean);

export const firstText = (value: unknown): string | undefined =>
  textsOf(value)[0];
