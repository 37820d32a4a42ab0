import { hasBullet } from '../../text/cleanText';
import { hasStepNumber, markedHeading, sectionOpenedBy } from '../lineMarks';
import { mentionsCooking } from './lineKinds';
import { hasAmount, isInstruction, stepLikeness } from './stepLikeness';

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
  while (start > 1 && isFood(lines[start - 1])) start--;
  return withItsHeading(lines, start);
}

/** Where steps begin that stand right under the title, or have none above them. */
export function stepsAfterTitle(lines: readonly string[], isAll: boolean) {
  const start = lines.findIndex((line, at) => {
    if (at === 0 && line.length <= LONGEST_TITLE && !hasStepNumber(line))
      return false;
    if (isInstruction(line) && !line.endsWith('!')) return true;
    // Above a list of ingredients, other prose is an introduction.
    return (
      isAll &&
      (hasStepNumber(line) || (stepLikeness(line) > 0 && mentionsCooking(line)))
    );
  });
  return start < 0 ? lines.length : withItsHeading(lines, start);
}
