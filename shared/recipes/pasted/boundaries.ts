import { hasBullet } from '../../text/cleanText';
import { hasStepNumber, markedHeading, sectionOpenedBy } from '../lineMarks';
import { mentionsCooking } from './lineKinds';
import type { Run } from './runsByLook';
import {
  hasAmount,
  isInstruction,
  namesHeat,
  stepLikeness,
} from './stepLikeness';

/** This many short lines in a row are a list of foods, even with no amounts. */
const FEWEST_BARE_FOODS = 3;
/** "3 ingredient cookies", "Pancakes (8 pieces)" */
const COUNT_IN_A_TITLE =
  /^\d[ -](?:ingr[eé]di|zutaten|cheese |bean |layer )|^\D+ \(\d\d? \D{4,}\)$/i;
const LONGEST_TITLE = 60;

/** Moves a boundary up, so that a section's heading stays with the lines under it. */
function withItsHeading(lines: readonly string[], start: number) {
  let above = start - 1;
  while (lines[above] === '') above--;
  return above > 0 && sectionOpenedBy(lines[above] ?? '') ? above : start;
}

const isFood = (line = '') => line !== '' && stepLikeness(line) < 0;

/** Next to an amount, one word like a verb says too little: "Cake mix". */
const mayBeFood = (line = '') =>
  isFood(line) || (/[^.!?:]$/.test(line) && stepLikeness(line) < 1);

const isItem = (line: string) =>
  (hasAmount(line) || (hasBullet(line) && !markedHeading(line))) &&
  isFood(line);

/** Where a list of ingredients that has no heading begins. */
export function ingredientsStart(lines: readonly string[]) {
  const [first = '', second] = lines;
  // A first line that stands alone is the title, even "2 egg omelette".
  const hasTitle =
    second === '' || !isItem(first) || COUNT_IN_A_TITLE.test(first);
  let start = lines.findIndex(
    (line, at) => (at > 0 || !hasTitle) && isItem(line),
  );
  if (start < 0) {
    start = lines.findIndex(
      (_line, at) =>
        at > 0 &&
        lines.slice(at, at + FEWEST_BARE_FOODS).filter(isFood).length ===
          FEWEST_BARE_FOODS,
    );
  }
  if (start < 0) return lines.length;
  // Foods without an amount may stand above the first one that has one.
  while (start > 1 && mayBeFood(lines[start - 1])) start--;
  return withItsHeading(lines, start);
}

/** Where steps begin that stand right under the title, or have none above them. */
export function stepsAfterTitle(
  lines: readonly string[],
  below: readonly Run[],
) {
  const isAll = below.length === 0;
  const stepsFollow = below.some(({ part }) => part === 'steps');
  const start = lines.findIndex((line, at) => {
    const isProse =
      line.length > LONGEST_TITLE && (isAll || line.endsWith('.'));
    if (at === 0 && !isProse && !hasStepNumber(line)) return false;
    // Only the oven comes before the other steps. "Serve with rice" doesn't.
    if (isInstruction(line) && !line.endsWith('!'))
      return !stepsFollow || namesHeat(line);
    // Above a list of ingredients, other prose is an introduction.
    return (
      isAll &&
      (hasStepNumber(line) || (stepLikeness(line) > 0 && mentionsCooking(line)))
    );
  });
  return start < 0 ? lines.length : withItsHeading(lines, start);
}
