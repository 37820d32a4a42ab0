import { canNameSection } from '../card/entries';
import { headedRuns, runBelow } from '../card/headed-runs';
import { isLink } from '../card/line-kinds';
import type { Runs } from '../card/named-runs';
import { partMentionedBy } from '../card/page-words';
import { type ShownList, shownListOf } from '../card/shown-list';
import { type Line, linesBelow } from '../html/line';
import { countUsed } from '../page/words';
import { groupsIn, namesStaples } from './food-groups';
import { AT_HOME } from './food-words';
import { measuredRuns } from './measured-runs';
import { pickIngredients } from './pick-ingredients';

const LONGEST_BARE_LIST = 30;
const PANTRY_WITHIN_LINES = 25;

export function shownIngredients(lines: Line[], named: Runs): ShownList {
  const inCard = pickIngredients(named.ingredients);
  const rows = inCard ?? guessedRows(lines, named);
  return shownListOf([...rows, ...pantryBelow(rows, lines)], Boolean(inCard));
}

function guessedRows(lines: Line[], named: Runs): Line[] {
  const headed = headedRuns(lines, 'ingredients');
  return (
    pickIngredients(headed) ??
    pickIngredients(measuredRuns(lines)) ??
    bareList(named.ingredients, rows => [
      ...named.steps,
      runBelow(rows, lines),
    ]) ??
    bareList(headed, () => [...named.steps, ...headedRuns(lines, 'steps')]) ??
    []
  );
}

/** A few recipes give no amounts at all. Unlike a product's ingredients, theirs are then used. */
function bareList(runs: Line[][], methodsOf: (rows: Line[]) => Line[][]) {
  const rows = runs
    .filter(
      ([heading]) => partMentionedBy(heading?.text ?? '') === 'ingredients',
    )
    .map(run => groupsIn(run.slice(1))[0] ?? [])
    .find(isBareList);
  return rows && countUsed(rows, methodsOf(rows).flat()) > 1 ? rows : undefined;
}

/** Unlike a site's menu, its rows are no links. */
const isBareList = (rows: Line[]) =>
  rows.length > 1 &&
  rows.length <= LONGEST_BARE_LIST &&
  rows.filter(row => row.isListItem && !isLink(row)).length > rows.length / 2;

/** A meal kit lists what is in the box, and then what the cook must have at home. */
function pantryBelow(rows: Line[], lines: Line[]): Line[] {
  const near = linesBelow(rows, lines, PANTRY_WITHIN_LINES);
  const at = near.findIndex(
    line => AT_HOME.test(line.text) && canNameSection(line),
  );
  const [foods = []] = at < 0 ? [] : groupsIn(near.slice(at + 1));
  const areNew = countUsed(foods, rows) < foods.length / 2;
  return areNew && namesStaples(foods)
    ? [...near.slice(at, at + 1), ...foods]
    : [];
}
