import type { Element } from 'domhandler';
import { plainLines } from '../html/plain-text';
import { linesOf, parentOf, textOf } from '../html/text-lines';
import { entriesOf } from '../card/entries';
import type { Page } from '../page/page';
import type { Entry, PageRecipe } from '../page/page-recipe';

const MAX_PROPERTIES = 3000;

const typeOf = ({ attribs }: Element) => attribs.itemtype ?? attribs.typeof;
const isRecipe = (element: Element) =>
  /\brecipe\/?$/i.test(typeOf(element) ?? '');

/** Reads schema.org properties written as attributes: microdata and RDFa. */
export function readMicrodata({ elements }: Page): PageRecipe {
  const marked = elements
    .filter(({ attribs }) => attribs.itemprop ?? attribs.property)
    .slice(0, MAX_PROPERTIES);
  const named = (name: RegExp) =>
    outermost(
      marked.filter(({ attribs }) =>
        name.test(attribs.itemprop ?? attribs.property ?? ''),
      ),
    );
  // Authors and reviews have names and images too.
  const own = (name: RegExp) => named(name).filter(belongsToRecipe);
  const first = (found: Element[]) => found.map(valueOf).find(Boolean);

  const recipeYield = first(named(/\b(?:recipe)?yield\b/i));
  return {
    title: first(own(/\bname\b/)),
    ingredients: ingredientsIn(named(/\b(?:recipe)?ingredients?\b/i)),
    steps: named(/\b(?:recipe)?instructions?\b/i).flatMap(entriesIn),
    yieldText: recipeYield ? [recipeYield] : undefined,
    prepTime: first(named(/\bprepTime\b/i)),
    cookTime: first(named(/\bcookTime\b/i)),
    totalTime: first(named(/\btotalTime\b/i)),
    imageUrl: own(/\bimage\b/)
      .map(({ attribs }) => attribs.content ?? attribs.src ?? attribs.href)
      .find(address => address && !address.startsWith('data:')),
  };
}

/** Where both a list and its items are marked, the items would be read twice. */
function outermost(marked: Element[]): Element[] {
  const all = new Set(marked);
  const isInsideAnother = (element: Element): boolean => {
    const parent = parentOf(element);
    return parent !== null && (all.has(parent) || isInsideAnother(parent));
  };
  return marked.filter(element => !isInsideAnother(element));
}

function belongsToRecipe(element: Element): boolean {
  const parent = parentOf(element);
  if (!parent) return false;
  return typeOf(parent) ? isRecipe(parent) : belongsToRecipe(parent);
}

const valueOf = (element: Element) =>
  plainLines(
    element.attribs.content ?? element.attribs.datetime ?? textOf(element),
  ).join(' ');

function entriesIn(element: Element): Entry[] {
  const { content } = element.attribs;
  return content
    ? plainLines(content).map(text => ({ text, section: null }))
    : entriesOf(linesOf(element));
}

/** Most sites mark each ingredient, but some mark the whole list. */
const ingredientsIn = (marked: Element[]): Entry[] =>
  marked.length > 2
    ? marked
        .map(valueOf)
        .filter(Boolean)
        .map(text => ({ text, section: null }))
    : marked.flatMap(entriesIn);
