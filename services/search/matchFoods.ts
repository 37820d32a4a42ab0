import { INGREDIENT_SEPARATOR, type ListedRecipe } from '../store/listedRecipe';
import { leftoverOf } from './leftover';

const MOST_MATCHES = 5;

export interface FoodMatch {
  recipe: ListedRecipe;
  /** The foods that the recipe uses, as the cook wrote them. */
  matched: string[];
  /** How many other ingredients it needs. */
  missing: number;
}

/** The recipes that use the most of these foods, and then need the least besides. */
export function matchFoods(
  recipes: ListedRecipe[],
  foods: string[],
): FoodMatch[] {
  const wanted = foods.flatMap(name => leftoverOf(name) ?? []);

  return recipes
    .filter(recipe =>
      wanted.some(food => food.isNamedIn(recipe.ingredientWords)),
    )
    .map(recipe => {
      const ingredients = recipe.ingredientWords.split(INGREDIENT_SEPARATOR);
      const used = wanted.filter(food => ingredients.some(food.servesAs));
      const others = ingredients.filter(
        ingredient => !used.some(food => food.servesAs(ingredient)),
      );
      const matched = used.map(food => food.name);
      return { recipe, matched, missing: others.length };
    })
    .filter(({ matched }) => matched.length > 0)
    .sort(
      (a, b) => b.matched.length - a.matched.length || a.missing - b.missing,
    )
    .slice(0, MOST_MATCHES);
}
