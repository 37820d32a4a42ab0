import type { Element } from 'domhandler';
import { entriesOf } from '../card/entries';
import { plainLines } from '../html/plain-text';
import { linesOf, textOf } from '../html/text-lines';
import { closest, parentOf } from '../html/tree';
import type { Page } from '../page/page';
import {
  type Entry,
  type PageRecipe,
  withoutSecondCopy,
} from '../page/page-recipe';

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
  const foods = ingredientsIn(named(/\b(?:recipe)?ingredients?\b/i));
  return {
    title: first(own(/\bname\b/)),
    // A starter may be fed the same flour and water twice.
    ingredients: foods.length > 4 ? withoutSecondCopy(foods) : foods,
    steps: withoutSecondCopy(
      named(/\b(?:recipe)?instructions?\b/i).flatMap(entriesIn),
    ),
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
  return marked.filter(
    element => !closest(parentOf(element), outer => all.has(outer)),
  );
}

function belongsToRecipe(element: Element): boolean {
  const owner = closest(parentOf(element), typeOf);
  return owner !== null && isRecipe(owner);
}

const valueOf = (element: Element) =>
  plainLines(
    element.attribs.content ?? element.attribs.datetime ?? textOf(element),
  ).join(' ');

function entriesIn(element: Element): Entry[] {
  const { content } = element.attribs;
  return content
    ? plainLines(content)
        .filter(text => /\p{L}/u.test(text))
        .map(text => ({ text, section: null }))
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
