import type { Element } from 'domhandler';
import { textContent } from 'domutils';
import { parseIngredient } from '../../../../shared/ingredients/parseIngredient';
import { mentionsCooking } from '../../../../shared/recipes/pasted/lineKinds';
import { finderOf } from '../../../../shared/text/patterns';
import { plainLines } from '../html/plain-text';
import type { Entry } from '../page/page-recipe';
import { usesMostOf } from '../page/words';
import { jsonInCode, parseStrictly } from './json-in-code';

const findMethodKeys = finderOf(
  /"\w{0,20}(?:instruction|direction|step|method|preparation)\w{0,20}\\?":\s*(?=[[{"\\])/i,
);
const OTHER_RECIPES = /"(?:related|similar|recommended)\w*\\?":\s*\[\s*\{/i;
const MAX_FOODS = 150;
const MAX_KEYS = 30;
const MAX_NESTING = 8;

/** A page that draws its method from JavaScript, say in a tab, carries it in its state. */
export function stepsInState(elements: Element[], foods: Entry[]): Entry[] {
  if (
    foods.length > MAX_FOODS ||
    !foods.some(({ text }) => parseIngredient(text).unit)
  )
    return [];
  const [method = [], ...others] = elements
    .flatMap(element => [...findMethodKeys(stateIn(element))])
    .slice(0, MAX_KEYS)
    .filter(
      ({ index, input }) =>
        !OTHER_RECIPES.test(input.slice(0, index).slice(-1000)),
    )
    .flatMap(
      ({ 0: key, index, input }) => jsonInCode(input, index + key.length) ?? [],
    )
    .flatMap(json => [...textsByPath(parseStrictly(json)).values()])
    .map(texts =>
      texts.flatMap(plainLines).map(text => text.replaceAll('**', '')),
    )
    .filter(texts => areSentences(texts) && texts.some(mentionsCooking));
  // With related recipes in the state, or a key for each part or step, we can't tell the whole method.
  if (others.some(other => other.join() !== method.join())) return [];
  const steps = method.map(text => ({ text, section: null }));
  return usesMostOf(foods, steps) ? steps : [];
}

const stateIn = (element: Element) =>
  element.name === 'script'
    ? textContent(element)
    : (element.attribs['data-page'] ?? '');

/** Rich text is cut at its links, whose words are in another field. */
const areSentences = (texts: string[]) =>
  !texts.some(text => /^\p{Ll}/u.test(text)) &&
  texts.filter(text => /[.!]$/.test(text)).length > 0.75 * texts.length;

/** State follows no standard, but whatever field holds one step's text holds them all. */
function textsByPath(
  value: unknown,
  path: string[] = [],
  found = new Map<string, string[]>(),
) {
  if (typeof value === 'string') {
    const texts = found.get(path.join()) ?? [];
    texts.push(value);
    found.set(path.join(), texts);
  } else if (value && typeof value === 'object' && path.length < MAX_NESTING) {
    for (const [key, inner] of Object.entries(value))
      textsByPath(inner, [...path, Array.isArray(value) ? '' : key], found);
  }
  return found;
}
