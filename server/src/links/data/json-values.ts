import { plainText } from '../html/plain-text';

export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Any field may hold one value or a list of them. */
export const listOf = (value: unknown): unknown[] =>
  [value].flat(4).filter(item => item != null);

export const hasType = (node: JsonObject, type: string) =>
  listOf(node['@type']).some(
    name =>
      typeof name === 'string' &&
      name.split(/[/:]/).at(-1)?.toLowerCase() === type.toLowerCase(),
  );

/** What JavaScript and PHP print in place of a value that they couldn't. */
const MISPRINT = /^(?:\[object Object\]|Array|undefined|null)$/;

/** A list's items. PHP writes a list with gaps as an object, keyed by number. */
export const itemsOf = (value: unknown): unknown[] =>
  listOf(value)
    .flatMap(item =>
      isObject(item) && Object.keys(item).every(key => /^\d+$/.test(key))
        ? listOf(Object.values(item))
        : [item],
    )
    .filter(item => typeof item !== 'string' || !MISPRINT.test(item));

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
