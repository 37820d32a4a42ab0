import { readAmount } from '../ingredients/readAmount';
import { countWords, withoutBullet } from '../text/cleanText';
import { anyOf, pattern, WORD_END } from '../text/patterns';
import { hasStepNumber, sectionOpenedBy } from './lineMarks';
import { readFacts, type Facts } from './pasted/facts';
import {
  beginsWithAmount,
  mentionsCooking,
  readsAsSentence,
} from './pasted/lineKinds';
import { readHeading } from './pasted/outline';
import { pastedLines } from './pasted/pastedLines';
import type { RawRecipe } from './rawRecipe';
import { AFTER_THE_RECIPE } from './vocabulary/headings';

const MOST_CANDIDATES = 20;
const MOST_LINES_IN_A_LIST = 120;
const LINES_OF_FACTS = 25;
const FEWEST_AMOUNTS = 2;
/** This many short lines in a row are a menu or a footer, and no longer steps. */
const MOST_FRAGMENTS = 3;

const PAGE_GOES_ON = pattern`^[# ]{0,7}${anyOf(AFTER_THE_RECIPE)}${WORD_END}`;

const endsTheRecipe = (line: string) =>
  PAGE_GOES_ON.test(line) && countWords(line) <= 8;

function takeSteps(lines: readonly string[]) {
  let end = 0;
  for (const [at, line] of lines.entries()) {
    const part = readHeading(line)?.part;
    const isOver =
      endsTheRecipe(line) ||
      (part && part !== 'steps') ||
      at - end >= MOST_FRAGMENTS;
    if (end > 0 && isOver) break;
    if (readsAsSentence(line)) end = at + 1;
  }
  const start = lines.findIndex(
    line =>
      readsAsSentence(line) || hasStepNumber(line) || sectionOpenedBy(line),
  );
  return lines.slice(start, end);
}

/** Parts the lines below a list's start into ingredients and steps. */
function takeLists(lines: readonly string[]) {
  const near = lines.slice(0, MOST_LINES_IN_A_LIST);
  const heading = near.findIndex(line => readHeading(line)?.part === 'steps');
  const isHeaded = heading >= 0;
  const end = isHeaded
    ? heading
    : near.findIndex(line => readsAsSentence(line) && mentionsCooking(line));
  if (end < 0) return null;

  const listed = lines.slice(0, end);
  const cutOff = listed.findIndex(endsTheRecipe);
  return {
    isHeaded,
    end,
    ingredients: listed
      .slice(0, cutOff < 0 ? end : cutOff)
      .filter(line => !readFacts(line)),
    steps: takeSteps(lines.slice(isHeaded ? end + 1 : end)),
  };
}

/** With no heading over its steps, a recipe must look like one. An index counts things too ("10 best soups"). */
function looksLikeARecipe(ingredients: string[], steps: string[]) {
  const beforeAmounts = ingredients.slice(
    0,
    ingredients.findIndex(beginsWithAmount),
  );
  return (
    !beforeAmounts.some(readsAsSentence) &&
    ingredients.filter(readsAsSentence).length <= ingredients.length / 5 &&
    ingredients.some(
      line => countWords(line) <= 8 && readAmount(withoutBullet(line))?.unit,
    ) &&
    steps.some(mentionsCooking)
  );
}

const factsIn = (lines: readonly string[]) =>
  lines
    .map(line => readFacts(readHeading(line)?.more ?? line))
    .reduce<Facts>((all, facts) => ({ ...all, ...facts }), {});

/** The recipe whose ingredients begin at line `start`, if steps follow them. */
function recipeAt(lines: readonly string[], start: number) {
  const lists = takeLists(lines.slice(start, start + 2 * MOST_LINES_IN_A_LIST));
  if (!lists) return null;

  const { ingredients, steps, isHeaded, end } = lists;
  const amounts = ingredients.filter(beginsWithAmount).length;
  const isList = amounts >= Math.max(FEWEST_AMOUNTS, ingredients.length / 3);
  const hasSteps = isHeaded
    ? steps.length > 0
    : looksLikeARecipe(ingredients, steps);
  if (!isList || !hasSteps) return null;

  const facts = factsIn(
    lines.slice(Math.max(0, start - LINES_OF_FACTS), start + end),
  );
  return {
    recipe: { ...facts, sourceUrl: null, ingredients, steps },
    // A long list with little else in it is the best.
    score: amounts ** 2 / ingredients.length,
  };
}

/** Lines after an "Ingredients" heading, then those where three amounts follow one another. */
function listStarts(lines: readonly string[]) {
  const where = (test: (line: string, at: number) => unknown) =>
    lines
      .flatMap((line, at) => (test(line, at) ? at : []))
      .slice(0, MOST_CANDIDATES);
  const isAmount = lines.map(
    line => beginsWithAmount(line) && !readsAsSentence(line),
  );
  return {
    headed: where(line => readHeading(line)?.part === 'ingredients').map(
      at => at + 1,
    ),
    bare: where(
      (_line, at) =>
        !isAmount[at - 1] &&
        isAmount[at] &&
        isAmount[at + 1] &&
        isAmount[at + 2],
    ),
  };
}

/**
 * Picks a recipe out of a whole page's text, and leaves the rest of the page.
 * Null unless there is both a list of ingredients and steps. It gives no title.
 */
export function findRecipeInText(text: string): RawRecipe | null {
  const lines = pastedLines(text).filter(Boolean);
  const bestOf = (starts: number[]) =>
    starts
      .flatMap(start => recipeAt(lines, start) ?? [])
      .sort((a, b) => b.score - a.score)[0]?.recipe;
  const { headed, bare } = listStarts(lines);
  return bestOf(headed) ?? bestOf(bare) ?? null;
}
