import { mentionsCooking } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import type { Entry } from '../page/page-recipe';
import { entriesOf } from './entries';
import type { Runs } from './named-runs';
import { pickIngredients } from './pick-ingredients';
import { pickSteps } from './pick-steps';
import { shownOnce } from './shown-once';
import { headedRuns, measuredRuns, runFrom } from './unnamed-runs';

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
    pickIngredients(measuredRuns(lines));
  return listOf(guessed ?? [], false);
}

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

const isAboutCooking = ({ text }: Line) => mentionsCooking(text);

/** A method with no heading that we know follows the ingredients, and speaks of cooking. */
function stepsBelow(ingredients: Line[], lines: Line[]): Line[] {
  const last = ingredients.at(-1);
  const end = lines.findLastIndex(line => line.element === last?.element);
  const steps = end < 0 ? [] : pickSteps([runFrom(end + 1, lines)]);
  const needed = Math.max(2, steps.length / 2);
  return steps.filter(isAboutCooking).length >= needed ? steps : [];
}
