import { readAmount } from '../../../../shared/ingredients/readAmount';
import {
  hasStepNumber,
  sectionOpenedBy,
} from '../../../../shared/recipes/lineMarks';
import {
  countWords,
  hasBullet,
  withoutBullet,
} from '../../../../shared/text/cleanText';
import type { Line } from '../html/text-lines';
import { closest, kindOf, parentOf } from '../html/tree';
import { isAboutCooking, isInHeadingTag } from './entries';
import { type Part, partHeadedBy, partMentionedBy } from './page-words';

const MAX_RUNS = 20;
const LONGEST_LIST = 150;
const FEWEST_MEASURES = 3;

/** The runs of lines under headings such as "Ingredients" and "Method". */
export function headedRuns(lines: Line[], part: Part): Line[][] {
  const runs: Line[][] = [];
  lines.forEach((line, at) => {
    const opensRun =
      runs.length < MAX_RUNS &&
      partOpenedBy(line) === part &&
      !runs.at(-1)?.includes(line);
    if (opensRun) runs.push(runFrom(at, lines));
  });
  return runs;
}

function partOpenedBy({ text, element, standsOut, isListItem }: Line) {
  // A table of contents has the headings' words too.
  if (isListItem && element?.name === 'a') return undefined;
  return partHeadedBy(text) ?? (standsOut ? partMentionedBy(text) : undefined);
}

/** The line at `start` and those that belong under it. */
function runFrom(start: number, lines: Line[]): Line[] {
  const [heading, ...below] = lines.slice(start, start + LONGEST_LIST);
  if (!heading) return [];
  const holds = (box: unknown, line = heading) =>
    closest(line.element, each => each === box);
  const box = closest(heading.element, each => holds(each, below[1]));
  const end = below.findIndex(
    line =>
      (opensNextTopic(line, heading) && !repeats(line, heading)) ||
      (box && !holds(box, line)),
  );
  return [heading, ...(end < 0 ? below : below.slice(0, end))];
}

/** The text that follows a list. A page builder may spread it over several boxes of a kind. */
export function runBelow(rows: Line[], lines: Line[]): Line[] {
  const { element } = rows.at(-1) ?? {};
  const start = lines.findLastIndex(line => line.element === element) + 1;
  if (start === 0) return [];
  const run = runFrom(start, lines);
  const box = parentOf(run.at(-1)?.block);
  const goesOn = (line: Line) =>
    parentOf(line.block) !== box &&
    kindOf(parentOf(line.block)) === kindOf(box) &&
    !partHeadedBy(line.text) &&
    (isInHeadingTag(line) || isAboutCooking(line));
  const rest = lines.slice(start + run.length, start + LONGEST_LIST);
  const end = rest.findIndex(line => !goesOn(line));
  return [...run, ...(end < 0 ? rest : rest.slice(0, end))];
}

/** A recipe in parts heads each alike: "How to make the base", "How to make the icing". */
function repeats(line: Line, heading: Line) {
  const [these, those] = [line, heading].map(({ block, text }) =>
    [partHeadedBy(text), kindOf(block), text.split(' ', 2)].join(),
  );
  return partHeadedBy(line.text) && these === those;
}

/** Another part's heading ends a list. So does one of the same rank, unless it is like "For the sauce". */
function opensNextTopic({ block, text }: Line, heading: Line) {
  if (partHeadedBy(text)) return true;
  const isPeer = isInHeadingTag(heading) && block?.name === heading.block?.name;
  return (
    isPeer &&
    countWords(text) > 2 &&
    !sectionOpenedBy(text) &&
    !hasStepNumber(text) &&
    !partMentionedBy(text)
  );
}

const isBulleted = (line?: Line) =>
  line && (line.isListItem || hasBullet(line.text));

/** Lists that nothing names or heads, but whose rows begin with measures. */
export function measuredRuns(lines: Line[]): Line[][] {
  const runs: Line[][] = [[]];
  lines.forEach((line, at) => {
    const isListed =
      isBulleted(line) || (line.standsOut && isBulleted(lines[at + 1]));
    if (isListed && !line.text.endsWith('.') && !hasStepNumber(line.text))
      runs.at(-1)?.push(line);
    else runs.push([]);
  });
  const counted = (run: Line[]) =>
    run
      .slice(0, LONGEST_LIST)
      .map(({ text }) => withoutBullet(text))
      .filter(text => /^\p{N}/u.test(text));
  return runs
    .filter(run => counted(run).length >= FEWEST_MEASURES)
    .slice(0, MAX_RUNS)
    .filter(
      run =>
        counted(run).filter(text => readAmount(text)?.unit).length >=
        FEWEST_MEASURES,
    );
}
