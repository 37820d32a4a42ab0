import { hasBullet } from '../../text/cleanText';
import {
  hasStepNumber,
  partOpenedBy,
  sectionOpenedBy,
  withoutStepMark,
} from '../lineMarks';

/** Mail programs and PDFs wrap lines at about this width or wider. */
const WRAPPED_WIDTH = 40;

const isWrapped = (above: string, line: string) =>
  above.length >= WRAPPED_WIDTH &&
  !/[.!?:。]$/.test(above) &&
  /^[a-zà-ÿ\d(]/.test(line);

/**
 * Gathers lines into steps. In a numbered list, a step runs to the next number.
 * Otherwise each line is a step, unless it only goes on with a wrapped sentence.
 */
export function joinSteps(lines: readonly string[]) {
  const steps: { text: string }[] = [];
  // Without full stops, as in a chat message, a wrapped line can't be told from a new one.
  const isPunctuated = lines.some(line => line.endsWith('.'));
  let open: { text: string } | null = null;
  let isNumbered = false;

  for (const [at, line] of lines.entries()) {
    if (!line) continue;
    const above = lines[at - 1] ?? '';
    const below = lines[at + 1] || lines[at + 2] || '';
    const isHeading =
      partOpenedBy(line) === 'steps' ||
      (sectionOpenedBy(line) !== null &&
        !(isNumbered && above && !hasStepNumber(below)));

    if (open && !isHeading && !hasStepNumber(line)) {
      const wraps = isPunctuated && !hasBullet(line) && isWrapped(above, line);
      const isOnlyANumber =
        open.text.length < WRAPPED_WIDTH && !withoutStepMark(open.text);
      if (wraps || isOnlyANumber || (isNumbered && above)) {
        open.text += (wraps || isOnlyANumber ? ' ' : '\n') + line;
        continue;
      }
    }
    const step = { text: line };
    steps.push(step);
    open = isHeading ? null : step;
    isNumbered = hasStepNumber(line);
  }
  return steps;
}
