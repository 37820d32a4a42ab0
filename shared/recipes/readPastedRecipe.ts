import type { CapturedDraft } from '../schemas/recipe';
import { hasStepNumber, markedHeading, withoutStepMark } from './lineMarks';
import { joinSteps } from './pasted/joinSteps';
import { outlineOf } from './pasted/outline';
import { pastedLines } from './pasted/pastedLines';
import { readSharedText } from './pasted/sharedText';
import { fewEnoughLines } from './RecipeTooLongError';
import { tidyRecipe } from './tidyRecipe';

/**
 * Reads a recipe from a message or a note, with or without headings.
 * Lines that are neither title, fact, ingredient nor step go to the tips.
 */
export function readPastedRecipe(text: string): CapturedDraft {
  const shared = readSharedText(text);
  if (shared) return { ...shared, servingsAssumed: false };

  const { opening, ingredients, steps, tips, facts } = outlineOf(
    fewEnoughLines(pastedLines(text)),
  );
  const [title = '', ...introduction] = opening.join('\n').trim().split('\n');
  return tidyRecipe({
    ...facts,
    title: (markedHeading(title) ?? title).replace(/^(?:title|recipe): /i, ''),
    ingredients: ingredients.map(line =>
      hasStepNumber(line) ? withoutStepMark(line) : line,
    ),
    steps: joinSteps(steps),
    tips: [introduction.join('\n'), tips.join('\n')],
  });
}
