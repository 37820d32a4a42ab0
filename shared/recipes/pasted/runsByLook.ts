import { hasStepNumber, sectionOpenedBy } from '../lineMarks';
import { hasAmount, stepLikeness } from './stepLikeness';

export type ListPart = 'ingredients' | 'steps';

/** Neighbouring lines of one list. */
export interface Run {
  part: ListPart;
  lines: string[];
}

/** Going back to ingredients takes about as much as one plain amount shows. */
const COST_OF_GOING_BACK = 3;
/** Where steps have a paragraph of their own, "Dip" at the end of the one above is a food. */
const COST_OF_STARTING_EARLY = 2;

/** A line, with the blank lines and headings above it. */
function entriesOf(lines: readonly string[]) {
  const entries: { line: string; lines: string[] }[] = [];
  let from = 0;
  for (const [at, line] of lines.entries()) {
    if ((!line || sectionOpenedBy(line)) && at < lines.length - 1) continue;
    entries.push({ line, lines: lines.slice(from, at + 1) });
    from = at + 1;
  }
  return entries;
}

/** A way to sort the entries so far, as a chain from the last one back. */
interface Sorting {
  score: number;
  last?: Run & { before: Sorting };
}

/**
 * Sorts lines that no heading sorts. Of all ways to do so it takes the one that
 * suits the lines best, so that one odd line goes with its neighbours.
 */
export function runsByLook(lines: readonly string[], first: ListPart): Run[] {
  const best: Record<ListPart, Sorting> = {
    ingredients: { score: first === 'ingredients' ? 0 : -Infinity },
    steps: { score: 0 },
  };
  const entries = entriesOf(lines);
  const scores = entries.map(({ line }) => (line ? stepLikeness(line) : 0));
  const paragraphOfSteps = entries.findIndex(
    (entry, at) => entry.lines.length > 1 && (scores[at] ?? 0) > 0,
  );
  let isInNumberedStep = false;

  for (const [at, entry] of entries.entries()) {
    const opensParagraph = entry.lines.length > 1;
    const isAmount = hasAmount(entry.line);
    isInNumberedStep =
      hasStepNumber(entry.line) || (isInNumberedStep && !opensParagraph);
    // An unknown heading belongs to the steps right under it.
    const headsSteps =
      at > 0 &&
      entry.lines[0] === '' &&
      !isAmount &&
      entries[at + 1]?.lines.length === 1 &&
      (scores[at + 1] ?? 0) > 2;
    const likeness = headsSteps ? 1 : (scores[at] ?? 0);
    const mayGoBack =
      !isInNumberedStep && (isAmount || entry.lines.filter(Boolean).length > 1);

    const { ingredients, steps } = best;
    const afterSteps = mayGoBack ? steps.score - COST_OF_GOING_BACK : -Infinity;
    const afterIngredients =
      ingredients.score -
      (at < paragraphOfSteps && !opensParagraph ? COST_OF_STARTING_EARLY : 0);
    const extend = (part: ListPart, before: Sorting, score: number) => {
      best[part] = { score, last: { part, lines: entry.lines, before } };
    };
    extend(
      'ingredients',
      afterSteps > ingredients.score ? steps : ingredients,
      Math.max(afterSteps, ingredients.score),
    );
    extend(
      'steps',
      steps.score > afterIngredients ? steps : ingredients,
      Math.max(steps.score, afterIngredients) + likeness,
    );
  }

  const runs: Run[] = [];
  let { last } =
    best.steps.score > best.ingredients.score ? best.steps : best.ingredients;
  for (; last; last = last.before.last) {
    if (runs[0]?.part === last.part) runs[0].lines.unshift(...last.lines);
    else runs.unshift({ part: last.part, lines: [...last.lines] });
  }
  return runs;
}
