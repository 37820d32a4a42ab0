import { formatIngredient } from '../ingredients/formatIngredient';
import { RECIPE_LIMITS, type Draft, type Step } from '../schemas/recipe';
import { joinPresent } from '../text/cleanText';
import { cutIntoPieces, cutText } from '../text/cutText';
import { RecipeTooLongError } from './RecipeTooLongError';

const inPieces = ({ text, section }: Step): Step[] =>
  cutIntoPieces(text, RECIPE_LIMITS.stepText).map(piece => ({
    text: piece,
    section,
  }));

/** Joins neighbouring steps, from the last backwards, until there are few enough. */
function fewEnough(steps: Step[]) {
  let excess = steps.length - RECIPE_LIMITS.steps;
  const joined: Step[] = [];
  for (const step of [...steps].reverse()) {
    const next = joined[joined.length - 1];
    const heading = next?.section !== step.section && next?.section;
    const text = joinPresent([step.text, heading, next?.text], '\n');
    if (next && excess > 0 && text.length <= RECIPE_LIMITS.stepText) {
      joined[joined.length - 1] = { text, section: step.section };
      excess--;
    } else {
      joined.push(step);
    }
  }
  if (excess > 0) throw new RecipeTooLongError();
  return joined.reverse();
}

/**
 * Brings a draft within every limit and drops nothing. What a field can't hold
 * moves to the tips, and what the tips can't hold becomes further steps.
 */
export function fitToLimits<Recipe extends Draft>(draft: Recipe): Recipe {
  const moved = new Set<string>();
  const fit = (text: string, limit: number) => {
    if (text.length > limit) moved.add(text);
    return cutText(text, limit).head;
  };
  const fitOptional = (text: string | null, limit: number) =>
    text && fit(text, limit);

  const title = fit(draft.title, RECIPE_LIMITS.title);
  const yieldText = fitOptional(draft.yieldText, RECIPE_LIMITS.yieldText);
  const ingredients = draft.ingredients
    .slice(0, RECIPE_LIMITS.ingredients)
    .map(ingredient => ({
      ...ingredient,
      note: fitOptional(ingredient.note, RECIPE_LIMITS.ingredientNote),
      section: fitOptional(ingredient.section, RECIPE_LIMITS.section),
    }));
  const moreIngredients = draft.ingredients
    .slice(RECIPE_LIMITS.ingredients)
    .map(ingredient =>
      joinPresent([ingredient.section, formatIngredient(ingredient)], ': '),
    );
  const steps = draft.steps.map(step => ({
    ...step,
    section: fitOptional(step.section, RECIPE_LIMITS.section),
  }));
  const tips = cutText(
    joinPresent([...moved, draft.tips], '\n\n'),
    RECIPE_LIMITS.tips,
  );

  const allSteps = [
    { text: moreIngredients.join('\n'), section: 'More ingredients' },
    ...steps,
    { text: tips.overflow, section: 'More tips' },
  ];
  return {
    ...draft,
    title,
    yieldText,
    ingredients,
    steps: fewEnough(allSteps.flatMap(inPieces)),
    tips: tips.head || null,
  };
}
