import { parseIngredient } from '../../ingredients/parseIngredient';
import { hasBullet } from '../../text/cleanText';
import { hasStepNumber, markedHeading, sectionOpenedBy } from '../lineMarks';
import {
  beginsWithAmount,
  mentionsCooking,
  readsAsSentence,
} from './lineKinds';

const LONGEST_LATE_AMOUNT = 60;

/** "2 leeks" and "Leeks, 300 g" have one. */
const hasAmount = (line: string) =>
  beginsWithAmount(line) ||
  (/^\D/.test(line) &&
    line.length < LONGEST_LATE_AMOUNT &&
    parseIngredient(line).quantity !== null);

/** Moves a boundary up, so that a section's heading stays with the lines under it. */
function withItsHeading(lines: readonly string[], start: number) {
  let above = start - 1;
  while (lines[above] === '') above--;
  return above > 0 && sectionOpenedBy(lines[above] ?? '') ? above : start;
}

/** Where a list of ingredients that has no heading begins. */
export function ingredientsStart(lines: readonly string[]) {
  const isItem = (line: string) =>
    (hasAmount(line) || (hasBullet(line) && !markedHeading(line))) &&
    !readsAsSentence(line);
  // A first line that stands alone is the title, even "3 bean chilli".
  const hasTitle = lines[1] === '' || !isItem(lines[0] ?? '');
  let start = lines.findIndex(
    (line, at) => (at > 0 || !hasTitle) && isItem(line),
  );
  if (start < 0) return lines.length;
  // Foods without an amount may stand above the first one that has one.
  const isFood = (line = '') => line && !readsAsSentence(line);
  while (start > 1 && isFood(lines[start - 1])) start--;
  return withItsHeading(lines, start);
}

/**
 * Where ingredients give way to steps that have no heading: at the sentence
 * with the most amounts and the fewest sentences above it.
 */
export function stepsAfterIngredients(lines: readonly string[]) {
  let best = { start: lines.length, score: -Infinity };
  let score = 0;
  for (const [at, line] of lines.entries()) {
    const above = lines[at - 1] ?? '';
    const isInABulletList = hasBullet(line) && hasBullet(above);
    if (!readsAsSentence(line) || sectionOpenedBy(line) || isInABulletList) {
      if (hasAmount(line)) score++;
      continue;
    }
    if (score > best.score) best = { start: at, score };
    score--;
  }

  const { start } = best;
  if (start === lines.length) return start;
  const hasOwnTitle =
    start > 2 && lines[start - 2] === '' && !hasAmount(lines[start - 1] ?? '');
  return hasOwnTitle ? start - 1 : withItsHeading(lines, start);
}

/** Where steps begin in a text that lists no ingredients. */
export function stepsAfterTitle(lines: readonly string[]) {
  const start = lines.findIndex(
    (line, at) =>
      at > 0 &&
      (hasStepNumber(line) || (readsAsSentence(line) && mentionsCooking(line))),
  );
  return start < 0 ? lines.length : withItsHeading(lines, start);
}
