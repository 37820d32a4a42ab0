import type { Line } from '../html/text-lines';
import { closest } from '../html/tree';
import type { Entry } from '../page/page-recipe';
import { countUsed, usesMostOf } from '../page/words';
import { entriesOf, isAboutCooking } from './entries';
import type { Runs } from './named-runs';
import { partHeadedBy } from './page-words';
import { pickIngredients } from './pick-ingredients';
import { pickSteps } from './pick-steps';
import { shownOnce } from './shown-once';
import { headedRuns, measuredRuns, runBelow } from './unnamed-runs';

const LONGEST_BARE_LIST = 15;

/** One of the recipe's lists, as a reader sees it. */
export interface ShownList {
  rows: Line[];
  entries: Entry[];
  /** The markup says what it is, so nothing was guessed from the words around it. */
  isNamed: boolean;
}

const listOf = (rows: Line[], isNamed: boolean): ShownList => ({
  rows,
  entries: shownOnce(entriesOf(rows)),
  isNamed,
});

export function shownIngredients(lines: Line[], named: Runs): ShownList {
  const inCard = pickIngredients(named.ingredients);
  if (inCard) return listOf(inCard, true);
  const guessed =
    pickIngredients(headedRuns(lines, 'ingredients')) ??
    pickIngredients(measuredRuns(lines)) ??
    bareList(lines, named);
  return listOf(guessed, false);
}

/** A few recipes give no amounts at all. Unlike a product's ingredients, theirs are then used. */
function bareList(lines: Line[], named: Runs): Line[] {
  const rows = named.ingredients.find(isBareList)?.slice(1) ?? [];
  const method = [...named.steps.flat(), ...runBelow(rows, lines)];
  return countUsed(rows, method) > 1 ? rows : [];
}

/** Unlike a site's menu, its rows are no links. */
const isBareList = ([heading, ...rows]: Line[]) =>
  partHeadedBy(heading?.text ?? '') === 'ingredients' &&
  rows.length > 1 &&
  rows.length <= LONGEST_BARE_LIST &&
  rows.every(
    ({ isListItem, element }) =>
      isListItem && !closest(element, ({ name }) => name === 'a'),
  );

export function shownSteps(
  lines: Line[],
  named: Runs,
  ingredients: ShownList,
): ShownList {
  const inCard = pickSteps(named.steps);
  // A sign-up form has a step or two as well.
  if (inCard.length > 2 || inCard.some(isAboutCooking))
    return listOf(inCard, true);
  const headed = pickSteps(headedRuns(lines, 'steps'));
  const guessed = headed.length ? headed : stepsBelow(ingredients, lines);
  return inCard.length > guessed.length / 2
    ? listOf(inCard, true)
    : listOf(guessed, false);
}

/** A method with no heading that we know follows the ingredients, and speaks of cooking or of them. */
function stepsBelow({ rows, isNamed }: ShownList, lines: Line[]): Line[] {
  const steps = pickSteps([runBelow(rows, lines)]);
  const needed = Math.max(2, steps.length / 2);
  if (steps.filter(isAboutCooking).length >= needed) return steps;
  // A news story speaks of what it lists too, but doesn't call it ingredients.
  const isMethod =
    usesMostOf(rows, steps) &&
    (isNamed || headedRuns(lines, 'ingredients').length > 0);
  return isMethod ? steps : [];
}
