import {
  commandShare,
  isFurniture,
  isInHeadingTag,
  isSentence,
} from '../card/line-kinds';
import type { Runs } from '../card/named-runs';
import { type ShownList, shownListOf } from '../card/shown-list';
import { buildOf, type Line, placeOf } from '../html/line';
import { countUsed } from '../page/words';
import { type Candidate, methodCandidates } from './method-candidates';

/** How much each sign speaks for a list being the method. */
const WEIGHTS = {
  markup: 2,
  heading: 1.5,
  wording: 0,
  numbers: 0.5,
  followsIngredients: 3,
  usesIngredients: 4,
  commands: 3,
};
const MOST_LINES_BETWEEN = 12;

/** A page may tell its method in the story, in a card and among the tips. This picks the likeliest. */
export function shownSteps(
  lines: Line[],
  named: Runs,
  ingredients: ShownList,
): ShownList {
  const foods = ingredients.entries;
  const lastFood = placeOf(ingredients.rows.at(-1), lines);
  const follows = (rows: Line[]) =>
    placeOf(rows[0], lines) <= lastFood + MOST_LINES_BETWEEN &&
    placeOf(rows.at(-1), lines) > lastFood;
  const meritOf = ({ rows, foundBy, isNumbered }: Candidate) =>
    WEIGHTS[foundBy] +
    (isNumbered ? WEIGHTS.numbers : 0) +
    (follows(rows) ? WEIGHTS.followsIngredients : 0) +
    (WEIGHTS.usesIngredients * countUsed(foods, rows)) / (foods.length || 1) +
    WEIGHTS.commands * meanOf(rows.filter(isSentence).map(commandShare));

  const [best] = methodCandidates(lines, named, ingredients)
    .map(candidate => ({ ...candidate, merit: meritOf(candidate) }))
    .sort((a, b) => b.merit - a.merit);
  if (!best) return shownListOf([], false);

  const { rows, foundBy } = best;
  const between = follows(rows)
    ? lines.slice(lastFood + 1, placeOf(rows[0], lines))
    : [];
  return shownListOf(
    [...groundworkIn(between, rows), ...rows],
    foundBy === 'markup',
  );
}

/** Under a heading of its own, such as "The day before", work may begin above the method. */
function groundworkIn(above: Line[], method: Line[]): Line[] {
  const build = buildOf(method.find(isSentence));
  const start = above.findIndex(
    (line, at) =>
      isInHeadingTag(line) &&
      !isFurniture(line) &&
      buildOf(above[at + 1]) === build,
  );
  const passage = start < 0 ? [] : above.slice(start);
  const isWork = passage.every(
    line => isInHeadingTag(line) || commandShare(line) >= 0.5,
  );
  return isWork ? passage : [];
}

const meanOf = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
