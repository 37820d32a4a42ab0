import type { Element } from 'domhandler';
import { textContent } from 'domutils';
import { jsonrepair } from 'jsonrepair';
import type { Page } from '../page/page';
import { isWhole, type PageRecipe } from '../page/page-recipe';
import { hasType, nodesIn, readSchemaRecipe } from './schema-org';

// Repair gets slow on long input, and no recipe is this long.
const LONGEST_RECIPE = 50_000;
// Reviews can make a sound block far longer than its recipe.
const LONGEST_BLOCK = 1_000_000;
const MAX_BLOCKS = 15;
const MAX_RECIPES = 20;

export function readJsonLd({ elements }: Page): PageRecipe | undefined {
  const scripts = elements.filter(({ name }) => name === 'script');
  return (
    recipeIn(scripts.filter(isJsonLd).map(contentOf)) ??
    recipeIn(scripts.flatMap(script => jsonLdInCode(contentOf(script)) ?? []))
  );
}

const isJsonLd = ({ attribs }: Element) => /ld\+json/i.test(attribs.type ?? '');

// Some frameworks render a script's content as this attribute by mistake.
const contentOf = (script: Element) =>
  textContent(script) || (script.attribs.children ?? '');

function recipeIn(blocks: string[]): PageRecipe | undefined {
  let length = 0;
  const nodes = blocks
    .filter(block => /recipe/i.test(block))
    .slice(0, MAX_BLOCKS)
    .map(block => block.slice(0, LONGEST_BLOCK))
    .filter(block => (length += block.length) <= 2 * LONGEST_BLOCK)
    .flatMap(block => nodesIn(parseForgivingly(block)));
  const recipes = nodes
    .filter(node => hasType(node, 'Recipe'))
    .slice(0, MAX_RECIPES)
    .map(node => readSchemaRecipe(node, nodes));
  return recipes.find(isWhole) ?? recipes[0];
}

function parseForgivingly(block: string): unknown {
  // Leaves out the comment marks, CDATA marks and semicolons around the data.
  const end = Math.max(
    block.lastIndexOf('}'),
    block.replace(']]>', '   ').lastIndexOf(']'),
  );
  const json = block.slice(block.search(/\{|\[\s*\{/), end + 1);
  try {
    return JSON.parse(json);
  } catch {
    return repaired(json);
  }
}

function repaired(json: string): unknown {
  try {
    return JSON.parse(jsonrepair(json.slice(0, LONGEST_RECIPE)));
  } catch {
    return null;
  }
}

/** Pages that add their JSON-LD from JavaScript carry it in the code, often inside a string. */
function jsonLdInCode(code: string): string | undefined {
  const ingredientsAt = code.indexOf('recipeIngredient');
  const contextAt =
    ingredientsAt < 0 ? -1 : code.lastIndexOf('@context', ingredientsAt);
  if (contextAt < 0) return undefined;

  const start = code.lastIndexOf('{', contextAt);
  const written = code.slice(start, start + LONGEST_RECIPE);
  const json = written.startsWith('{\\"')
    ? written.replace(/\\(["\\])/g, '$1')
    : written;
  let depth = 0;
  for (const { 0: token, index } of json.matchAll(/"(?:[^"\\]|\\.)*"?|[{}]/g)) {
    if (token === '{') depth++;
    if (token === '}' && --depth === 0) return json.slice(0, index + 1);
  }
  return undefined;
}
