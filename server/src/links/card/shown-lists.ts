import type { Line } from '../html/text-lines';
import { closest } from '../html/tree';
import type { Entry } from '../page/page-recipe';
import { usesMostOf } from '../page/words';
import { entriesOf, isAboutCooking } from './entries';
import type { Runs } from './named-runs';
import { partHeadedBy } from './page-words';
import { pickIngredients } from './pick-ingredients';
import { pickSteps } from './pick-steps';
import { shownOnce } from './shown-once';
import { headedRuns, measuredRuns, runFrom } from './unnamed-runs';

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
    named.ingredients.find(isBareList);
  return listOf(guessed ?? [], false);
}

/** A few recipes give no amounts at all. Unlike a site's menu, their rows are no links. */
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
  const guessed = headed.length ? headed : stepsBelow(ingredients.rows, lines);
  return inCard.length > guessed.length / 2
    ? listOf(inCard, true)
    : listOf(guessed, false);
}

/** A method with no heading that we know follows the ingredients, and speaks of cooking or of them. */
function stepsBelow(ingredients: Line[], lines: Line[]): Line[] {
  const last = ingredients.at(-1);
  const end = lines.findLastIndex(line => line.element === last?.element);
  const steps = end < 0 ? [] : pickSteps([runFrom(end + 1, lines)]);
  const needed = Math.max(2, steps.length / 2);
  const isMethod =
    steps.filter(isAboutCooking).length >= needed ||
    usesMostOf(ingredients, steps);
  return isMethod ? steps : [];
}
