import type { AnyNode } from 'domhandler';
import {
  hasStepNumber,
  sectionOpenedBy,
} from '../../../../shared/recipes/lineMarks';
import { countWords } from '../../../../shared/text/cleanText';
import type { Line } from '../html/text-lines';
import { partHeadedBy } from './page-words';
import { MAX_RUNS, type Runs } from './recipe-card';

const LONGEST_LIST = 150;

/** The runs of lines under headings such as "Ingredients" and "Method". */
export function headedRuns(lines: Line[]): Runs {
  const runs: Runs = { ingredients: [], steps: [], tips: [], other: [] };
  lines.forEach((heading, index) => {
    const part = partHeadedBy(heading.text);
    if (!part || runs[part].length >= MAX_RUNS) return;
    const below = lines.slice(index + 1, index + LONGEST_LIST);
    const box = commonBox(heading, below[1]);
    const end = below.findIndex(
      line =>
        partHeadedBy(line.text) ||
        opensNextTopic(line, heading) ||
        !isInside(line.element, box),
    );
    runs[part].push(end < 0 ? below : below.slice(0, end));
  });
  return runs;
}

/** A heading of the same rank ends a list, unless it is one like "For the sauce". */
function opensNextTopic({ block, text }: Line, heading: Line) {
  const isPeer =
    /^h\d$/.test(block?.name ?? '') && block?.name === heading.block?.name;
  return (
    isPeer &&
    countWords(text) > 2 &&
    !sectionOpenedBy(text) &&
    !hasStepNumber(text)
  );
}

function isInside(node: AnyNode | null, box: AnyNode | null): boolean {
  return node !== null && (node === box || isInside(node.parent, box));
}

function commonBox(heading: Line, line?: Line) {
  let box: AnyNode | null = heading.element;
  while (box && line && !isInside(line.element, box)) box = box.parent;
  return box;
}
