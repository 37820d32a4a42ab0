import { useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import {
  isWholeList,
  listRecipes,
  type RecipeFilter,
} from '../../services/search/listRecipes';
import { useCollectionQuery } from './useCollectionQuery';

// The store hands back the same objects for unchanged recipes, so comparing thousands is wasted.
const AS_GIVEN = { structuralSharing: false };

/** Filters in the render itself, so a keystroke and its results are one frame. */
export function useRecipeList(filter: RecipeFilter = {}) {
  const { recipes } = useAccount();
  const { search, categoryId, favorites, visibility, sort } = filter;
  const newest = useCollectionQuery(
    queryKeys.newestRecipes,
    () => recipes.newest(),
    AS_GIVEN,
  );
  const all = useCollectionQuery(
    queryKeys.allRecipes,
    () => recipes.all(),
    AS_GIVEN,
  );

  // While a large collection is still being read, its first screenful is already right.
  const source = all.data ?? (isWholeList(filter) ? newest.data : undefined);
  const data = useMemo(
    () =>
      source &&
      listRecipes(source, { search, categoryId, favorites, visibility, sort }),
    [source, search, categoryId, favorites, visibility, sort],
  );
  const { error, refetch } = all;
  return { data, error, refetch, isPending: !data && !error };
}
