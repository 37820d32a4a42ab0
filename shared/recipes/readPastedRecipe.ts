import type { CapturedDraft } from '../schemas/recipe';
import { anyOf, pattern } from '../text/patterns';
import { markedHeading } from './lineMarks';
import { joinIngredients } from './pasted/joinIngredients';
import { joinSteps } from './pasted/joinSteps';
import { outlineOf } from './pasted/outline';
import { pastedLines } from './pasted/pastedLines';
import { readSharedText } from './pasted/sharedText';
import { fewEnoughLines } from './RecipeTooLongError';
import { tidyRecipe } from './tidyRecipe';
import { SERVINGS } from './vocabulary/yieldWords';

/** "Crêpes pour 4 personnes", "Dal (serves 2)" */
const SERVINGS_IN_A_TITLE = pattern`[ (](\d{1,2} ${anyOf(SERVINGS)}|serves \d{1,2})\)?$`;

function readOpening(opening: readonly string[]) {
  const lines = opening.join('\n').trim().split('\n');
  // "Here is the recipe:" only leads up to the title.
  const leadsUp = /[:.!]$/.test(lines[0] ?? '');
  const [line = ''] = lines.splice(
    leadsUp ? Math.max(lines.findIndex(markedHeading), 0) : 0,
    1,
  );
  const title = (markedHeading(line) ?? line).replace(
    /^(?:title|recipe): /i,
    '',
  );
  return {
    title,
    servings: SERVINGS_IN_A_TITLE.exec(title)?.[1],
    introduction: lines
      .filter(other => markedHeading(other) !== title)
      .join('\n'),
  };
}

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
  const { title, servings, introduction } = readOpening(opening);
  return tidyRecipe({
    servings,
    ...facts,
    title,
    ingredients: joinIngredients(ingredients),
    steps: joinSteps(steps),
    tips: [introduction, tips.join('\n')],
  });
}
