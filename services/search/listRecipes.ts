import type { Visibility } from '../../shared/schemas/recipe';
import type { ListedRecipe } from '../store/listedRecipe';
import { searchRecipes } from './searchRecipes';

type RecipeSort = 'newest' | 'title' | 'rating';

export interface RecipeFilter {
  search?: string;
  categoryId?: string | null;
  favorites?: boolean;
  visibility?: Visibility | null;
  sort?: RecipeSort;
}

const ORDERS = {
  // The folded words sort well enough, and `localeCompare` takes seconds on a phone.
  title: (a: ListedRecipe, b: ListedRecipe) =>
    Number(a.titleWords > b.titleWords) - Number(a.titleWords < b.titleWords),
  rating: ({ rating: a }: ListedRecipe, { rating: b }: ListedRecipe) =>
    (b.average ?? 0) - (a.average ?? 0) || b.count - a.count,
};

/** Takes the recipes newest first. */
export function filterAndSort(
  recipes: ListedRecipe[],
  filter: Omit<RecipeFilter, 'search'>,
) {
  const { categoryId, favorites, visibility, sort = 'newest' } = filter;
  const chosen = recipes.filter(
    recipe =>
      (!categoryId || recipe.categoryIds.includes(categoryId)) &&
      (!favorites || recipe.favorite) &&
      (!visibility || recipe.visibility === visibility),
  );
  return sort === 'newest' ? chosen : chosen.sort(ORDERS[sort]);
}

export const listRecipes = (recipes: ListedRecipe[], filter: RecipeFilter) =>
  searchRecipes(filterAndSort(recipes, filter), filter.search ?? '', recipes);

export const isWholeList = ({ sort = 'newest', ...limits }: RecipeFilter) =>
  sort === 'newest' && !Object.values(limits).some(Boolean);
