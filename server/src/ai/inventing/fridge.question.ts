import type { Diet } from '../../../../shared/diet/findForbidden';
import { formatIngredient } from '../../../../shared/ingredients/formatIngredient';
import type { FridgeRequest } from '../../../../shared/schemas/ai';
import type { Draft } from '../../../../shared/schemas/recipe';
import type { Question } from '../model/question';
import { dietFault, inventionFor, RECIPE_RULES } from './invention';
import { isSameDish } from './same-dish';

const INSTRUCTIONS = `You are a practical home cook. Write one good recipe from what is left in "fridge".
- Use as many of those foods as go well together, and no more of one than the cook has.
- Add only store-cupboard basics, such as oil, salt, spices and one staple.
- Make a clearly different kind of dish from any in "alreadyOffered".
- Write in the language of "fridge" and "note".
${RECIPE_RULES}`;

export const fridgeQuestion = (
  { ingredients, servings, note, seenTitles }: FridgeRequest,
  diet: Diet,
): Question<Draft> => ({
  task: 'fridge',
  instructions: INSTRUCTIONS,
  data: {
    fridge: ingredients,
    servings,
    ...diet,
    note,
    alreadyOffered: seenTitles,
  },
  ...inventionFor('ai_fridge'),
  answerTokens: 400,
  // The first dish should be the obvious one, and later ones less so.
  temperature: seenTitles.length > 0 ? 0.9 : 0.6,
  check: recipe =>
    seenTitles.some(seen => isSameDish(seen, recipe.title))
      ? `The cook has already seen this dish: ${recipe.title}`
      : dietFault(recipe.ingredients.map(formatIngredient), { ...diet, note }),
});
