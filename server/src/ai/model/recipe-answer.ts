import { z } from 'zod';
import {
  RecipeTooLongError,
  tidyRecipe,
} from '../../../../shared/recipes/tidyRecipe';
import {
  type CapturedDraft,
  draftSchema,
  ingredientSchema,
  type SourceType,
  stepSchema,
} from '../../../../shared/schemas/recipe';
import { withGapsInPlace } from './gaps';
import { UnusableAnswer } from './model-error';

const { servings, yieldText, prepMin, cookMin } = draftSchema.shape;
const text = z.string();

// Strict, because an amount under an unknown key would be lost silently.
const ingredient = ingredientSchema.extend({ name: text.min(1) }).strict();
const step = stepSchema.extend({ text });

/**
 * A recipe as a model may answer: in the Draft's fields, or with the plain
 * lines and words that we ask for in their place. Text has no limits here,
 * since `toDraft` moves what overflows.
 */
export const recipeAnswerSchema = z.object({
  title: text.nullish(),
  servings: servings.or(text).nullish(),
  yieldText,
  prepMin,
  cookMin,
  prepTime: text.nullish(),
  cookTime: text.nullish(),
  ingredients: z.array(text.or(ingredient)),
  steps: z.array(text.or(step)),
  tips: text.nullish(),
});

export function toDraft(
  answer: z.infer<typeof recipeAnswerSchema>,
  sourceType: SourceType,
): CapturedDraft {
  const prepTime = answer.prepMin ?? answer.prepTime;
  const cookTime = answer.cookMin ?? answer.cookTime;
  const ingredients = answer.ingredients.map(withGapsInPlace);
  try {
    return tidyRecipe({
      ...answer,
      ingredients,
      prepTime,
      cookTime,
      sourceType,
    });
  } catch (error) {
    if (!(error instanceof RecipeTooLongError)) throw error;
    throw new UnusableAnswer(error.message);
  }
}
