import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import { kindOf, parentOf } from '../html/tree';
import { bestLists, contentOf, type ListKind } from './best-list';
import { isSentence } from './entries';

const LEADING_NUMBER = /^\d{1,2}-? ?(?=\p{Lu}|$)/u;

function styleOf({ block }: Line) {
  if (block?.name !== 'li') return kindOf(block);
  return parentOf(block)?.name === 'ol' ? 'ol' : 'ul';
}

const STEPS: ListKind = { styleOf, fits: isSentence };

/** Of the runs that may be the recipe's method, the lines that read most like it. */
export function pickSteps(runs: Line[][]): Line[] {
  return (
    bestLists(contentOf(runs).map(withoutNumbers), STEPS)
      .flatMap(list => list.rows)
      // Some cards repeat each step's ingredients beside it.
      .filter(
        row =>
          styleOf(row) === 'ol' ||
          isSentence(row) ||
          !beginsWithAmount(row.text),
      )
  );
}

/** A number in a box of its own has no full stop. Unlike amounts, such numbers count up. */
function withoutNumbers(run: Line[]): Line[] {
  const numbered = new Set<Line>();
  let count = 0;
  for (const line of run) {
    const number = parseInt(LEADING_NUMBER.exec(line.text)?.[0] ?? '');
    if (number !== count + 1 && number !== 1) continue;
    numbered.add(line);
    count = number;
  }
  const sentences = run.filter(({ text }) => text.endsWith('.'));
  if (count < 2 || numbered.size <= sentences.length / 2) return run;
  return run
    .map(line =>
      numbered.has(line)
        ? { ...line, text: line.text.replace(LEADING_NUMBER, '') }
        : line,
    )
    .filter(line => line.text);
}
