import { z } from 'zod';
import {
  type Diet,
  findForbidden,
} from '../../../../shared/diet/findForbidden';
import {
  draftSchema,
  type SourceType,
} from '../../../../shared/schemas/recipe';
import { recipeAnswerSchema, toDraft } from '../model/recipe-answer';

const { title, servings } = draftSchema.shape;
const lines = z.array(z.string().min(1)).min(1);
const minutes = z.int().min(0).max(9999).nullable().default(null);

/**
 * A recipe of the model's own. It writes in this order, so it has restated the
 * servings before the amounts, and knows the steps before it times them.
 */
const inventionSchema = z.object({
  title,
  servings,
  ingredients: lines.describe('each as "amount unit food, preparation"'),
  steps: lines.describe('in order, without numbers'),
  prepMin: minutes,
  cookMin: minutes,
  tips: z.string().nullable().default(null).describe('one useful sentence'),
});

export type Invention = z.infer<typeof inventionSchema>;

export const inventionFor = (source: SourceType) => ({
  askFor: inventionSchema,
  schema: recipeAnswerSchema
    .extend({ title, servings })
    .transform(answer => toDraft(answer, source))
    .refine(
      ({ ingredients, steps }) => ingredients.length > 0 && steps.length > 0,
      'It needs ingredients and steps',
    ),
});

export const DIET_RULE =
  '- Keep strictly to "diet", and use nothing from "avoidFoods", not even inside a stock or a sauce.';

export const RECIPE_RULES = `${DIET_RULE}
- Follow the wishes in "note".
- Give amounts for exactly "servings" people, in metric units and spoons.
- List every ingredient that the steps use, and use every one that you list.
- Write 3 to 8 short steps, with heat, minutes and how to tell that it is done.`;

/** Tells the model which of its ingredients the cook doesn't eat. */
export function dietFault(ingredients: string[], diet: Diet) {
  const forbidden = findForbidden(ingredients, diet);
  return (
    forbidden &&
    `The cook eats no ${forbidden.food}, but it had: ${forbidden.text}`
  );
}
