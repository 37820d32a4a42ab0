import { useMemo } from 'react';
import {
  filterAndSort,
  isWholeList,
  type RecipeFilter,
} from '../../services/search/listRecipes';
import { searchRecipes } from '../../services/search/searchRecipes';
import { useCollection } from './useCollection';

/** Filters in the render itself, so a keystroke and its results are one frame. */
export function useRecipeList(filter: RecipeFilter = {}) {
  const { search = '', categoryId, favorites, visibility, sort } = filter;
  const newest = useCollection('newest');
  const all = useCollection('all');

  // While a large collection is still being read, its first screenful is already right.
  const source = all.data ?? (isWholeList(filter) ? newest.data : undefined);
  // Apart from the search, so that a keystroke sorts nothing.
  const chosen = useMemo(
    () =>
      filterAndSort(source ?? [], { categoryId, favorites, visibility, sort }),
    [source, categoryId, favorites, visibility, sort],
  );
  const data = useMemo(
    () => source && searchRecipes(chosen, search, source),
    [chosen, search, source],
  );
  const { error, refetch } = all;
  return { data, error, refetch, isPending: !data && !error };
}
