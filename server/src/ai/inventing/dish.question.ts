import type { Diet } from '../../../../shared/diet/findForbidden';
import { formatIngredient } from '../../../../shared/ingredients/formatIngredient';
import type { DishRequest } from '../../../../shared/schemas/ai';
import type { Draft } from '../../../../shared/schemas/recipe';
import type { Question } from '../model/question';
import { dietFault, inventionFor, RECIPE_RULES } from './invention';

const INSTRUCTIONS = `You are a practical home cook. Write a reliable recipe for the dish named in "dish".
- Use what an ordinary supermarket sells. If there is a "budget", the amounts used should cost about that in all.
- Write in the language of "dish".
${RECIPE_RULES}`;

export const dishQuestion = (
  { title, servings, note, budget, currency }: DishRequest,
  diet: Diet,
): Question<Draft> => ({
  task: 'recipe',
  instructions: INSTRUCTIONS,
  data: {
    dish: title,
    servings,
    ...diet,
    note,
    budget: budget && currency ? `${budget} ${currency}` : null,
  },
  ...inventionFor('ai_menu'),
  answerTokens: 400,
  temperature: 0.4,
  check: recipe =>
    dietFault(recipe.ingredients.map(formatIngredient), { ...diet, note }),
});
