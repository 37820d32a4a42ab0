import { plainLines } from '../html/plain-text';
import type { Entry } from '../page/page-recipe';
import { firstText, hasType, isObject, itemsOf } from './json-values';

const MAX_NESTING = 20;
const LONGEST_STEP_NAME = 100;

export function stepsOf(
  field: unknown,
  section: string | null = null,
  depth = 0,
): Entry[] {
  return itemsOf(field).flatMap(item => {
    if (typeof item === 'string')
      return plainLines(item).map(text => ({ text, section }));
    if (!isObject(item) || depth > MAX_NESTING) return [];

    const name = firstText(item.name);
    const children = itemsOf(item.itemListElement ?? item.item);
    if (hasType(item, 'HowToSection')) {
      if (children.length > 0)
        return stepsOf(children, name ?? section, depth + 1);
      // With nothing inside, it heads the steps that follow it.
      if (!name || !item.text)
        return stepsOf(asHeading(name ?? firstText(item.text)), section);
    }
    const content =
      children.length > 0
        ? children
        : withCommas(item.text) || item.description || name;
    return withName(stepsOf(content, section, depth + 1), name);
  });
}

/** Some sites turn a step's text into a list by parting it at its commas. */
const withCommas = (text: unknown) =>
  Array.isArray(text) && text.every(piece => typeof piece === 'string')
    ? text.join('\n').replace(/(?<=[\p{L}\d])\n(?=\p{Ll})/gu, ', ')
    : text;

const asHeading = (words?: string) =>
  words?.replace(/^\[? ?(.*?) ?\]?$/, '[$1]');

/** A step's name is mostly its number or its own first words, but some are real titles. */
function withName(steps: Entry[], name = ''): Entry[] {
  const [first, ...rest] = steps;
  const start = (text: string) =>
    text.toLowerCase().replace(/\P{L}/gu, '').slice(0, 20);
  if (
    !first ||
    name.length > LONGEST_STEP_NAME ||
    start(first.text).startsWith(start(name)) ||
    name.endsWith('…') ||
    /\d\W*$/.test(name)
  )
    return steps;
  return first.section
    ? [
        { ...first, text: `${name.replace(/[.:]$/, '')}: ${first.text}` },
        ...rest,
      ]
    : steps.map(({ text }) => ({ text, section: name }));
}
