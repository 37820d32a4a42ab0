import type { Diet } from '../../../../shared/diet/findForbidden';
import type { DishRequest } from '../../../../shared/schemas/ai';
import type { Question } from '../model/question';
import {
  dietFault,
  type Invention,
  inventionSchema,
  RECIPE_RULES,
} from './invention';

const INSTRUCTIONS = `You are a practical home cook. Write a reliable recipe for the dish named in "dish".
- Use what an ordinary supermarket sells. If there is a "budget", the amounts used should cost about that in all.
- Write in the language of "dish".
${RECIPE_RULES}`;

export const dishQuestion = (
  { title, servings, note, budget, currency }: DishRequest,
  diet: Diet,
): Question<Invention> => ({
  task: 'recipe',
  instructions: INSTRUCTIONS,
  data: {
    dish: title,
    servings,
    ...diet,
    note,
    budget: budget && currency ? `${budget} ${currency}` : null,
  },
  schema: inventionSchema,
  answerTokens: 400,
  temperature: 0.4,
  check: recipe => dietFault(recipe.ingredients, { ...diet, note }),
});
