import {
  hasStepNumber,
  partOpenedBy,
  sectionOpenedBy,
  withoutStepMark,
} from '../lineMarks';

const LONGEST_NUMBER = 20;

/** Gathers lines into steps. In a numbered list, a step runs to the next number. */
export function joinSteps(lines: readonly string[]) {
  const steps: { text: string }[] = [];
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
      const isOnlyANumber =
        open.text.length < LONGEST_NUMBER && !withoutStepMark(open.text);
      if (isOnlyANumber || (isNumbered && above)) {
        open.text += (isOnlyANumber ? ' ' : '\n') + line;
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
