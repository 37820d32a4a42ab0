import type { Recipe, RecipeSummary } from '../../shared/schemas/recipe';
import { searchText } from '../../shared/search/searchText';

export const INGREDIENT_SEPARATOR = ' |';

/** All that lists, search and the photo cache need of a recipe. */
export interface ListedRecipe
  extends
    RecipeSummary,
    Pick<Recipe, 'sourceUrl' | 'sourceImageUrl' | 'copiedFromId'> {
  hasLostVersions: boolean;
  titleWords: string;
  ingredientWords: string;
}

export const toListed = (recipe: Recipe): ListedRecipe => ({
  id: recipe.id,
  ownerId: recipe.ownerId,
  title: recipe.title,
  photoUrl: recipe.photoUrl,
  sourceType: recipe.sourceType,
  sourceUrl: recipe.sourceUrl,
  sourceImageUrl: recipe.sourceImageUrl,
  copiedFromId: recipe.copiedFromId,
  servings: recipe.servings,
  prepMin: recipe.prepMin,
  cookMin: recipe.cookMin,
  visibility: recipe.visibility,
  categoryIds: recipe.categoryIds,
  favorite: recipe.favorite,
  rating: recipe.rating,
  createdAt: recipe.createdAt,
  updatedAt: recipe.updatedAt,
  hasLostVersions: recipe.lostVersions.length > 0,
  titleWords: searchText(recipe.title),
  ingredientWords: recipe.ingredients
    .map(({ name }) => searchText(name))
    .join(INGREDIENT_SEPARATOR),
});

/** The times are all ISO 8601 in UTC, so they sort as text. */
export function newestFirst(a: RecipeSummary, b: RecipeSummary) {
  if (a.createdAt === b.createdAt) return a.id < b.id ? 1 : -1;
  return a.createdAt < b.createdAt ? 1 : -1;
}
