import { hasStepNumber } from '../../../../shared/recipes/lineMarks';
import { instructs, isSentence } from '../card/line-kinds';
import { opensTip, STEP_NUMBER } from '../card/page-words';
import type { Line } from '../html/line';
import { closest, holds, kindOf } from '../html/tree';

const BARE_NUMBER = /^(\d{1,2})-? ?(?=\p{Lu}|$)/u;
/** "1 Ei trennen" may be followed by "2 Äpfel schälen". */
const MOST_BY_CHANCE = 3;

export const numberOf = ({ text }: Line) =>
  hasStepNumber(text) || BARE_NUMBER.test(text)
    ? parseInt(/\d+/.exec(text)?.[0] ?? '')
    : NaN;

/** Unlike amounts, the numbers of steps count up. Each part may begin again. */
function countingUp(run: Line[]): Line[] {
  const counts: Line[][] = [];
  for (const line of run) {
    const number = numberOf(line);
    if (number === 1) counts.push([line]);
    else counts.findLast(count => count.length + 1 === number)?.push(line);
  }
  const counted = new Set(counts.filter(count => count.length > 1).flat());
  const first = run.findIndex(line => counted.has(line));
  return run.filter(
    (line, at) =>
      counted.has(line) ||
      (first >= 0 && at > first && hasStepNumber(line.text)),
  );
}

const isMarked = ({ text }: Line) =>
  hasStepNumber(text) || STEP_NUMBER.test(text);

/** Where the numbered steps begin and end, if they are most of the run's method. */
export function numberedSpan(run: Line[]) {
  const numbered = countingUp(run.filter(isMarked));
  const [first, beforeLast, last] = [0, -2, -1].map(at => numbered.at(at));
  if (!first || !beforeLast || !last) return undefined;

  const [start, lastAt] = [run.indexOf(first), run.indexOf(last)];
  const box = closest(last.block, ({ parent }) => holds(parent, beforeLast));
  const hasOwnBox = !holds(box, beforeLast) && holds(box, run[lastAt + 1]);
  const furtherKinds = new Set(
    run
      .slice(start, lastAt)
      .filter(line => !numbered.includes(line) && isSentence(line))
      .map(({ block }) => kindOf(block)),
  );
  const goesOn = (line: Line) =>
    (box?.name === 'li' && holds(box.parent, line)) ||
    (hasOwnBox
      ? holds(box, line)
      : furtherKinds.has(kindOf(line.block)) && !opensTip(line.text));
  const after = run.findIndex(
    (line, at) =>
      at > lastAt && !goesOn(line) && !(at === lastAt + 1 && !isSentence(last)),
  );
  const end = after < 0 ? run.length : after;
  const inside = run.slice(start, end);
  const isMethod =
    inside.filter(isSentence).length >= numbered.length / 2 &&
    inside.filter(instructs).length >= run.filter(instructs).length / 2;
  return isMethod ? { start, end } : undefined;
}

/** A number in a box of its own has no full stop, so "2 Whisk well" would read as an amount. */
export function withNumbersMarked(run: Line[]): Line[] {
  const numbered = countingUp(run);
  const sentences = run.filter(({ text }) => text.endsWith('.'));
  if (numbered.length <= Math.min(MOST_BY_CHANCE, sentences.length / 2))
    return run;
  return run.map(line =>
    numbered.includes(line) && !hasStepNumber(line.text)
      ? { ...line, text: line.text.replace(BARE_NUMBER, '$1. ').trim() }
      : line,
  );
}
