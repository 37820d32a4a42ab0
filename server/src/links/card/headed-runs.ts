import {
  hasStepNumber,
  sectionOpenedBy,
} from '../../../../shared/recipes/lineMarks';
import { countWords } from '../../../../shared/text/cleanText';
import { type Line, oncePerLine, placeOf } from '../html/line';
import { closest, holds, kindOf, parentOf } from '../html/tree';
import { isAboutCooking, isInHeadingTag, mayLabelOneTip } from './line-kinds';
import { type Part, partHeadedBy, partMentionedBy } from './page-words';

const MAX_RUNS = 20;
const LONGEST_LIST = 150;
const LONGEST_PART = 20;

/** The runs of lines under headings such as "Ingredients" and "Method". */
export function headedRuns(lines: Line[], part: Part): Line[][] {
  const runs: Line[][] = [];
  let [headings, end] = [0, 0];
  lines.forEach((line, at) => {
    if (at < end || partOpenedBy(line) !== part || ++headings > MAX_RUNS)
      return;
    const run = runFrom(at, lines);
    const open = runs.at(-1);
    if (open && isNextPart(line, open[0], lines.slice(end, at)))
      open.push(...run);
    else runs.push(run);
    end = at + run.length;
  });
  return runs;
}

/** "Ingredients for the icing" goes on with a recipe, unless another topic or title came between. */
const isNextPart = (heading: Line, first: Line | undefined, between: Line[]) =>
  kindOf(heading.block) === kindOf(first?.block) &&
  between.length <= (opensAlike(heading, first) ? LONGEST_PART : 0) &&
  between.every(line => !line.standsOut || partOpenedBy(line));

const opensAlike = (one: Line, other?: Line) =>
  one.text.slice(0, 5) === other?.text.slice(0, 5);

const partOpenedBy = oncePerLine(({ text, element, standsOut, isListItem }) => {
  // A table of contents has the headings' words too.
  if (isListItem && element?.name === 'a') return undefined;
  return partHeadedBy(text) ?? (standsOut ? partMentionedBy(text) : undefined);
});

/** The line at `start` and those that belong under it. */
function runFrom(start: number, lines: Line[]): Line[] {
  const [heading, ...below] = lines.slice(start, start + LONGEST_LIST);
  if (!heading) return [];
  const box = closest(heading.element, each =>
    holds(each, below[1] ?? below[0] ?? heading),
  );
  const end = below.findIndex(
    line =>
      (opensNextTopic(line, heading) && !repeats(line, heading)) ||
      (box && !holds(box, line)),
  );
  return [heading, ...(end < 0 ? below : below.slice(0, end))];
}

/** The text that follows a list. A page builder may spread it over several boxes of a kind. */
export function runBelow(rows: Line[], lines: Line[]): Line[] {
  const start = placeOf(rows.at(-1), lines) + 1;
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
function opensNextTopic(line: Line, heading: Line) {
  const { block, text } = line;
  if (partHeadedBy(text)) return !mayLabelOneTip(line);
  const isPeer = isInHeadingTag(heading) && block?.name === heading.block?.name;
  return (
    isPeer &&
    countWords(text) > 2 &&
    !sectionOpenedBy(text) &&
    !hasStepNumber(text) &&
    !/^(?:make|prepare|cook|bake|assemble) the /i.test(text) &&
    !partMentionedBy(text)
  );
}
