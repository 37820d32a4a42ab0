import { beginsWithAmount } from '../../../../shared/recipes/pasted/lineKinds';
import type { Line } from '../html/text-lines';
import { kindOf, parentOf } from '../html/tree';
import { bestLists, contentOf, type ListKind } from './best-list';
import { isAboutCooking, isSentence, looksLikeHeading } from './entries';
import { OPENS_A_TIP, partHeadedBy } from './page-words';

const LEADING_NUMBER = /^\d{1,2}-? ?(?=\p{Lu}|$)/u;

function styleOf({ block }: Line) {
  if (block?.name !== 'li') return kindOf(block);
  return parentOf(block)?.name === 'ol' ? 'ol' : 'ul';
}

const STEPS: ListKind = { styleOf, fits: isSentence };

/** Of the runs that may be the recipe's method, the lines that read most like it. */
export function pickSteps(runs: Line[][]): Line[] {
  const asides = new Set(runs.flatMap(afterTheMethod));
  return (
    bestLists(contentOf(runs).map(withoutNumbers), STEPS)
      .flatMap(({ style, above, rows, below }) =>
        // What stands outside a numbered list is a note.
        style === 'ol'
          ? rows
          : [
              ...moreSteps(above.toReversed()).reverse(),
              ...rows,
              ...moreSteps(below.filter(line => !asides.has(line))),
            ],
      )
      // Some cards repeat each step's ingredients beside it.
      .filter(
        row =>
          styleOf(row) === 'ol' ||
          isSentence(row) ||
          !beginsWithAmount(row.text),
      )
  );
}

function afterTheMethod(run: Line[]): Line[] {
  const at = run.findIndex(
    ({ text }) => (partHeadedBy(text) ?? 'steps') !== 'steps',
  );
  return at < 0 ? [] : run.slice(at);
}

/** The instructions that adjoin a list but are built otherwise, such as a closing paragraph. */
function moreSteps(nearestFirst: Line[]): Line[] {
  const isStep = (line: Line) =>
    isSentence(line) && isAboutCooking(line) && !OPENS_A_TIP.test(line.text);
  const end = nearestFirst.findIndex(
    (line, at) =>
      !isStep(line) &&
      !(
        looksLikeHeading(line) &&
        nearestFirst.slice(at + 1, at + 2).some(isStep)
      ),
  );
  return end < 0 ? nearestFirst : nearestFirst.slice(0, end);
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
