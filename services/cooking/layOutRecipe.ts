import type { IngredientText } from '../../shared/ingredients/formatIngredient';
import { displayRecipe } from '../../shared/recipes/displayRecipe';
import type { UnitSystem } from '../../shared/schemas/profile';
import type { Draft } from '../../shared/schemas/recipe';

export interface CookStep {
  text: string;
  section: string | null;
}

export interface CookIngredient extends IngredientText {
  /** Stays the same at any servings, and doesn't pass to another food in an edit. */
  key: string;
  section: string | null;
}

/** A recipe as two flat lists, at the chosen servings and in the chosen units. */
export function layOutRecipe(
  recipe: Draft,
  servings: number,
  unitSystem: UnitSystem,
): {
  yieldText: string | null;
  steps: CookStep[];
  ingredients: CookIngredient[];
} {
  const { yieldText, steps, ingredients } = displayRecipe(recipe, {
    servings,
    unitSystem,
  });
  return {
    yieldText,
    steps: steps.flatMap(({ title, items }) =>
      items.map(({ text }) => ({ text, section: title })),
    ),
    ingredients: ingredients.flatMap(({ title, items }) =>
      items.map(({ index, ...line }) => ({
        ...line,
        key: `${index} ${recipe.ingredients[index]?.name}`,
        section: title,
      })),
    ),
  };
}
