import {
  beginsWithAmount,
  readsAsSentence,
} from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import {
  canNameSection,
  entriesOf,
  isFurniture,
  looksLikeHeading,
} from './entries';
import type { Entry, PageRecipe } from './page-recipe';
import type { Runs } from './recipe-card';
import { shareAmong, wordsOf } from './words';

const MAX_RUNS = 20;
const MAX_RUN_LINES = 300;

const isSentence = ({ text }: Line | Entry) =>
  /^\p{Lu}.{40,}[.!]$/u.test(text) || readsAsSentence(text);

export const hasAmount = (row: Line | Entry) =>
  /\p{N}/u.test(row.text) && /\p{L}/u.test(row.text) && !isSentence(row);

/** Of the runs of lines that may be the recipe's lists, picks those that read most like them. */
export function pickLists(runs: Runs): PageRecipe {
  const ingredients = bestList(runs.ingredients, hasAmount).filter(
    line => line.isListItem || !isSentence(line) || beginsWithAmount(line.text),
  );
  // Some cards repeat each step's ingredients beside it.
  const steps = bestList(runs.steps, isSentence).filter(
    line => isSentence(line) || !beginsWithAmount(line.text),
  );
  return {
    ingredients: shownOnce(entriesOf(ingredients)),
    steps: withoutNumbers(shownOnce(entriesOf(steps))),
  };
}

function bestList(runs: Line[][], fits: (line: Line) => boolean): Line[] {
  const lists = runs.slice(0, MAX_RUNS).map(run =>
    listWithin(
      run.slice(0, MAX_RUN_LINES).filter(line => !isFurniture(line)),
      fits,
    ),
  );
  return lists.sort((a, b) => a.score - b.score).at(-1)?.lines ?? [];
}

const rowStyle = ({ block }: Line) =>
  block?.name === 'li'
    ? `li.${block.parent && 'name' in block.parent && block.parent.name}`
    : `${block?.name}.${block?.attribs.class?.split(' ')[0]}`;

/** A list's rows are built alike, which tells them from the buttons and remarks around them. */
function listWithin(run: Line[], fits: (line: Line) => boolean) {
  const counts = new Map<string, number>();
  for (const style of run.filter(fits).map(rowStyle)) {
    counts.set(style, (counts.get(style) ?? 0) + 1);
  }
  const weight = ([style, count]: [string, number]) =>
    count * (style.startsWith('li.') ? 2 : 1);
  const [commonest] = [...counts].sort((a, b) => weight(b) - weight(a));
  if (!commonest) return { lines: [], score: 0 };

  const isRow = (line: Line) => rowStyle(line) === commonest[0];
  const first = run.findIndex(isRow);
  const above = run[first - 1];
  const start =
    above &&
    (looksLikeHeading(above) ||
      (above.block?.name === 'p' && canNameSection(above)))
      ? first - 1
      : first;
  return {
    lines: run.slice(start, run.findLastIndex(isRow) + 1),
    score: weight(commonest),
  };
}

/** Pages repeat a list for print, for another screen size or in other units. */
function shownOnce(entries: Entry[]): Entry[] {
  const words = entries.map(({ text }) =>
    wordsOf(text.replace(/\p{N}/gu, ' ')),
  );
  const repeatsAfter = (length: number) =>
    Number.isInteger(length) &&
    length > 2 &&
    words
      .slice(length)
      .every((again, at) => shareAmong(again, words[at] ?? new Set()) >= 0.3);
  return entries.slice(
    0,
    [3, 2].map(copies => entries.length / copies).find(repeatsAfter),
  );
}

const LEADING_NUMBER = /^\d{1,2}-? (?=\p{Lu})/u;

function withoutNumbers(steps: Entry[]): Entry[] {
  const numbered = steps.filter(({ text }) => LEADING_NUMBER.test(text));
  return numbered.length > Math.max(1, steps.length / 2)
    ? steps.map(step => ({
        ...step,
        text: step.text.replace(LEADING_NUMBER, ''),
      }))
    : steps;
}
