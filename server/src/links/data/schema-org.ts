import { plainLines, plainText } from '../html/plain-text';
import {
  firstText,
  isObject,
  type JsonObject,
  listOf,
  textsOf,
} from './json-values';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { usesMostOf } from '../page/words';

const MAX_NESTING = 20;
const MAX_VALUES = 10;
const LONGEST_STEP_NAME = 100;
/** How a site's database prints an amount that was left empty. */
const NO_AMOUNT = /^(?:0(?:[.,]0+)?|null|undefined|NaN) (?=\p{L}{2})/u;

export const hasType = (node: JsonObject, type: string) =>
  listOf(node['@type']).some(
    name =>
      typeof name === 'string' &&
      name.split(/[/:]/).at(-1)?.toLowerCase() === type.toLowerCase(),
  );

/** Every object in the data, outermost first. */
export function nodesIn(data: unknown, depth = 0): JsonObject[] {
  if (typeof data !== 'object' || data === null || depth > MAX_NESTING)
    return [];
  const inner = Object.values(data).flatMap(value => nodesIn(value, depth + 1));
  return isObject(data) ? [data, ...inner] : inner;
}

/** Reads a schema.org Recipe. `graph` holds the nodes that it may point at by id. */
export function readSchemaRecipe(
  recipe: JsonObject,
  graph: JsonObject[] = [],
): PageRecipe {
  const yieldText = textsOf(recipe.recipeYield ?? recipe.yield).slice(
    0,
    MAX_VALUES,
  );
  const ingredients = ingredientsOf(
    recipe.recipeIngredient ?? recipe.recipeIngredients ?? recipe.ingredients,
  );
  return {
    title: firstText(recipe.name) ?? firstText(recipe.headline),
    ingredients,
    steps: methodOf(recipe, ingredients),
    yieldText: yieldText.length > 0 ? yieldText : undefined,
    prepTime: firstText(recipe.prepTime),
    cookTime: firstText(recipe.cookTime),
    totalTime: firstText(recipe.totalTime),
    imageUrl: imagesOf(recipe.image ?? recipe.thumbnailUrl, graph)[0],
  };
}

function ingredientsOf(field: unknown): Entry[] {
  const items = listOf(field).map(item =>
    isObject(item)
      ? textsOf([
          item.value ?? item.amount,
          item.unitText,
          item.name ?? item.text,
        ]).join(' ')
      : String(item),
  );
  const lines =
    items.length === 1 ? items.flatMap(listedInOne) : items.map(plainText);
  return lines
    .filter(Boolean)
    .map(line => ({ text: line.replace(NO_AMOUNT, ''), section: null }));
}

/** A line break divides a lone string, though it is only layout inside a list's item. */
function listedInOne(field: string): string[] {
  const lines = plainLines(field);
  const pieces = lines.flatMap(line => line.split(/ ?[;|•] /));
  const amounts = pieces.filter(piece => /\p{N}/u.test(piece));
  // "1 kg plums; halved; stoned" is one ingredient.
  const isOne = amounts.length === 1 && amounts[0] === pieces[0];
  return lines.length === 1 && pieces.length > 2 && !isOne ? pieces : lines;
}

function methodOf(recipe: JsonObject, ingredients: Entry[]): Entry[] {
  const steps = stepsOf(recipe.recipeInstructions ?? recipe.step);
  // Some sites copy the blurb into the method, and others the method into the blurb.
  const isBlurb =
    steps.length === 1 &&
    steps[0]?.text === firstText(recipe.description) &&
    !usesMostOf(ingredients, steps);
  return isBlurb ? [] : steps;
}

function stepsOf(
  field: unknown,
  section: string | null = null,
  depth = 0,
): Entry[] {
  return listOf(field).flatMap(item => {
    if (typeof item === 'string')
      return plainLines(item).map(text => ({ text, section }));
    if (!isObject(item) || depth > MAX_NESTING) return [];

    const name = firstText(item.name);
    const children = listOf(item.itemListElement ?? item.item);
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

export function imagesOf(field: unknown, graph: JsonObject[] = []): string[] {
  const addressOf = (image?: JsonObject) => image?.url ?? image?.contentUrl;
  const withId = (id: unknown) =>
    graph.find(node => id && node['@id'] === id && addressOf(node));
  return listOf(field)
    .slice(0, MAX_VALUES)
    .flatMap(image =>
      textsOf(
        isObject(image)
          ? (addressOf(image) ?? addressOf(withId(image['@id'])))
          : image,
      ),
    );
}
