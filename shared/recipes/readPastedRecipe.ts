import type { CapturedDraft } from '../schemas/recipe';
import { anyOf, pattern } from '../text/patterns';
import { joinIngredients } from './pasted/joinIngredients';
import { joinSteps } from './pasted/joinSteps';
import { withoutChatter } from './pasted/message/chatter';
import { withoutEnvelope } from './pasted/message/envelope';
import { withPlainHeading } from './pasted/message/plainHeadings';
import { splitRunTogether } from './pasted/message/runTogether';
import { outlineOf } from './pasted/outline';
import { pastedLines } from './pasted/pastedLines';
import { readSharedText } from './pasted/sharedText';
import { dishNamedBy, readOpening } from './pasted/title';
import { wholeLines } from './pasted/wholeLines';
import { fewEnoughLines } from './RecipeTooLongError';
import { tidyRecipe } from './tidyRecipe';
import { SERVINGS } from './vocabulary/yieldWords';

/** "Crêpes pour 4 personnes", "Dal (serves 2)" */
const SERVINGS_IN_A_TITLE = pattern`[ (](\d{1,2} ${anyOf(SERVINGS)}|serves \d{1,2})\)?$`;

/**
 * Reads a recipe from a message or a note, with or without headings. What a
 * person wrote that is neither title, fact, ingredient nor step goes to the tips.
 */
export function readPastedRecipe(text: string): CapturedDraft {
  const shared = readSharedText(text);
  if (shared) return { ...shared, servingsAssumed: false };

  const { lines, subjects } = withoutEnvelope(
    fewEnoughLines(pastedLines(text)),
  );
  const parts = fewEnoughLines(splitRunTogether(lines));
  const { recipe, greeting, remarks } = withoutChatter(
    fewEnoughLines(wholeLines(parts.flatMap(withPlainHeading))),
  );
  const namedDish = dishNamedBy(greeting, subjects[0]);
  // After "Here's the recipe for pancakes", "butter" is no title.
  if (namedDish && /^[a-zß-ÿ]/.test(recipe[0] ?? '') && recipe[1])
    recipe.unshift(namedDish, '');

  const { opening, ingredients, steps, tips, facts } = outlineOf(recipe);
  const { title, introduction } = readOpening(opening, namedDish);
  return tidyRecipe({
    servings: SERVINGS_IN_A_TITLE.exec(title)?.[1],
    ...facts,
    title,
    ingredients: joinIngredients(ingredients),
    steps: joinSteps(steps),
    tips: [
      ...subjects.filter(
        subject => subject.toLowerCase() !== title.toLowerCase(),
      ),
      greeting.join('\n'),
      introduction,
      tips.join('\n'),
      remarks.join('\n'),
    ],
  });
}
