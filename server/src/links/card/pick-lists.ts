import { readAmount } from '../../../../shared/ingredients/readAmount';
import {
  beginsWithAmount,
  readsAsSentence,
} from '../../../../shared/recipes/pasted/lineKinds';
import { type Line, parentOf } from '../html/text-lines';
import {
  canNameSection,
  entriesOf,
  isFurniture,
  looksLikeHeading,
} from './entries';
import type { Entry, PageRecipe } from '../page/page-recipe';
import { MAX_RUNS, type Runs } from './recipe-card';
import { shownOnce } from './shown-once';

const MAX_RUN_LINES = 300;
const LEADING_NUMBER = /^\d{1,2}-? (?=\p{Lu})/u;

const isSentence = ({ text }: Line | Entry) =>
  /^\p{Lu}.{40,}[.!]$/u.test(text) || readsAsSentence(text);

export const hasAmount = (row: Line | Entry) =>
  /\p{N}/u.test(row.text) && /\p{L}/u.test(row.text) && !isSentence(row);

/** Of the runs of lines that may be the recipe's lists, picks those that read most like them. */
export function pickLists(runs: Runs): PageRecipe {
  const ingredients = withoutOtherLists(
    bestList(
      runs.ingredients.slice(0, MAX_RUNS).map(joinLoneAmounts),
      hasAmount,
    ),
  ).filter(
    line => line.isListItem || !isSentence(line) || beginsWithAmount(line.text),
  );
  // Some cards repeat each step's ingredients beside it.
  const steps = bestList(runs.steps, isSentence).filter(
    line =>
      rowStyle(line) === 'ol' ||
      isSentence(line) ||
      !beginsWithAmount(line.text),
  );
  // A menu of "recipes by ingredient" is named like a list of ingredients too.
  const amounts = ingredients.filter(hasAmount).length;
  const isList = amounts >= Math.max(2, ingredients.length / 4);
  return {
    ingredients: isList ? shownOnce(entriesOf(ingredients)) : [],
    steps: withoutNumbers(shownOnce(entriesOf(steps))),
  };
}

/** In a grid, "40 g" and "bacon" are neighbours with no row around them. */
function joinLoneAmounts(run: Line[]): Line[] {
  const isLone = run.map(
    ({ text }) =>
      /^\p{N}.{0,12}$/u.test(text) &&
      readAmount(`${text} food`)?.rest === 'food',
  );
  return run.flatMap((line, at) => {
    if (isLone[at]) return [];
    return isLone[at - 1] && !beginsWithAmount(line.text)
      ? { ...line, text: `${run[at - 1]?.text} ${line.text}` }
      : line;
  });
}

/** A further list with neither amounts nor a heading is of tools or links. */
function withoutOtherLists(rows: Line[]): Line[] {
  const last = rows.findLastIndex(hasAmount);
  const list = rows[last]?.block?.parent;
  const next = rows.findIndex(
    (row, at) => at > last && row.block?.parent !== list,
  );
  const isUnheaded =
    next > 0 && rows[last]?.block?.name === 'li' && !opensGroup(rows[next]);
  return isUnheaded ? rows.slice(0, next) : rows;
}

function bestList(runs: Line[][], fits: (line: Line) => boolean): Line[] {
  const lists = runs.slice(0, MAX_RUNS).map(run => {
    const content = run
      .slice(0, MAX_RUN_LINES)
      .filter(line => !isFurniture(line));
    return listWithin(content, fits);
  });
  return lists.sort((a, b) => a.score - b.score).at(-1)?.lines ?? [];
}

function rowStyle({ block, isListItem }: Line): string {
  if (isListItem) return block && parentOf(block)?.name === 'ol' ? 'ol' : 'ul';
  return `${block?.name}.${block?.attribs.class?.split(' ')[0]}`;
}

/** A list's rows are built alike, which tells them from the buttons and remarks around them. */
function listWithin(run: Line[], fits: (line: Line) => boolean) {
  const scores = new Map<string, number>();
  for (const line of run.filter(fits)) {
    const style = rowStyle(line);
    scores.set(style, (scores.get(style) ?? 0) + (line.isListItem ? 2 : 1));
  }
  const [style = '', score = 0] =
    [...scores].sort((a, b) => b[1] - a[1])[0] ?? [];
  if (!score) return { lines: [], score: 0 };

  const styles = run.map(rowStyle);
  const [first, last] = [styles.indexOf(style), styles.lastIndexOf(style)];
  const start = opensGroup(run[first - 1]) ? first - 1 : first;
  return { lines: run.slice(start, last + 1), score };
}

const opensGroup = (line?: Line) =>
  line &&
  (looksLikeHeading(line) ||
    (line.block?.name === 'p' && canNameSection(line)));

/** A number in a box of its own has no full stop to tell it by. */
function withoutNumbers(steps: Entry[]): Entry[] {
  const numbered = steps.filter(({ text }) => LEADING_NUMBER.test(text));
  return numbered.length > Math.max(1, steps.length / 2)
    ? steps.map(step => ({
        ...step,
        text: step.text.replace(LEADING_NUMBER, ''),
      }))
    : steps;
}
