import { scaleIngredient, type Scale } from '../ingredients/scaleIngredient';
import type { Draft } from '../schemas/recipe';
import { scaleYield } from './scaleYield';

export type Scalable = Pick<Draft, 'servings' | 'yieldText' | 'ingredients'>;

/** The recipe for other servings: exact, unless `round` is given. At its own, it stays as written. */
export function scaleRecipe<Recipe extends Scalable>(
  recipe: Recipe,
  servings: number,
  round: Scale = quantity => quantity,
): Recipe {
  if (servings === recipe.servings) return recipe;
  const scale: Scale = quantity =>
    round((quantity * servings) / recipe.servings);
  return {
    ...recipe,
    servings,
    yieldText: recipe.yieldText && scaleYield(recipe.yieldText, scale),
    ingredients: recipe.ingredients.map(ingredient =>
      scaleIngredient(ingredient, scale),
    ),
  };
}
