import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import {
  listRecipes,
  type RecipeFilter,
} from '../../services/search/listRecipes';
import type { ListedRecipe } from '../../services/store/listedRecipe';
import type { RecipeSummary } from '../../shared/schemas/recipe';
import { searchText } from '../../shared/search/searchText';
import { useOnline } from '../sync/useOnline';
import { fetchWholeList } from './fetchWholeList';
import { useSocialOptions } from './useSocialOptions';

const asListed = (recipes: RecipeSummary[]) =>
  recipes.map((recipe): ListedRecipe => ({
    ...recipe,
    sourceUrl: null,
    sourceImageUrl: null,
    copiedFromId: null,
    hasLostVersions: false,
    titleWords: searchText(recipe.title),
    ingredientWords: '',
  }));

/** Under Favorites and while online, adds the friends' recipes that the cook has marked. */
export function useWithFriendFavorites(
  own: ListedRecipe[] | undefined,
  filter: RecipeFilter,
  search: string,
) {
  const { api } = useAccount();
  const wanted = useOnline() && Boolean(filter.favorites);
  const { data: friends } = useQuery({
    ...useSocialOptions(wanted),
    // Another key while unwanted drops the list, so that it never opens on a recipe hidden since.
    queryKey: [...queryKeys.friendFavorites, wanted],
    queryFn: ({ signal }) =>
      fetchWholeList<RecipeSummary>(api, paths.friendFavorites, signal),
    select: asListed,
  });

  return useMemo(
    () =>
      own && friends
        ? listRecipes([...own, ...friends], { ...filter, search })
        : own,
    [own, friends, filter, search],
  );
}
