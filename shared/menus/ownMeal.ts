import { scaleRecipe } from '../recipes/scaleRecipe';
import type { MenuItem } from '../schemas/menu';
import { draftSchema, type Draft } from '../schemas/recipe';
import type { Slot } from './slots';

/** A recipe's content for so many people, unrounded. */
export function recipeFor(people: number, recipe: Draft): Draft {
  // Photos are deleted with their recipe, and the copy has to outlive it.
  const content = { ...recipe, photoUrl: null, sourceImageUrl: null };
  // An amount scaled past the limit can't be stored. Readers scale that copy themselves.
  return (
    draftSchema.safeParse(scaleRecipe(content, people)).data ??
    draftSchema.parse(content)
  );
}

/** One of the cook's own recipes as a meal. What it costs isn't known yet. */
export const ownMeal = (
  { day, meal }: Slot,
  recipe: Draft & { id: string },
  people: number,
): MenuItem => ({
  day,
  meal,
  title: recipe.title,
  estCost: null,
  recipeId: recipe.id,
  recipe: recipeFor(people, recipe),
  locked: false,
});
