import type { Element } from 'domhandler';
import { textContent } from 'domutils';
import type { Page } from '../page/page';
import { isWhole, type PageRecipe } from '../page/page-recipe';
import { jsonInCode, parseForgivingly } from './json-in-code';
import { hasType } from './json-values';
import { nodesIn, readSchemaRecipe } from './schema-org';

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
    .flatMap(block => nodesIn(parseForgivingly(dataIn(block))));
  const recipes = nodes
    .filter(node => hasType(node, 'Recipe'))
    .slice(0, MAX_RECIPES)
    .map(node => readSchemaRecipe(node, nodes));
  return recipes.find(isWhole) ?? recipes[0];
}

/** Without the comment marks, CDATA marks and semicolons around it. */
function dataIn(block: string) {
  const end = Math.max(
    block.lastIndexOf('}'),
    block.replace(']]>', '   ').lastIndexOf(']'),
  );
  return block.slice(block.search(/\{|\[\s*\{/), end + 1);
}

/** Pages that add their JSON-LD from JavaScript carry it in the code, often inside a string. */
function jsonLdInCode(code: string): string | undefined {
  const ingredientsAt = code.indexOf('recipeIngredient');
  const contextAt =
    ingredientsAt < 0 ? -1 : code.lastIndexOf('@context', ingredientsAt);
  if (contextAt < 0) return undefined;

  return jsonInCode(code, code.lastIndexOf('{', contextAt));
}
