import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { Recipe } from '../../shared/schemas/recipe';
import { nullIfGone } from './nullIfGone';
import { useSocialOptions } from './useSocialOptions';

/** Its data is null if the recipe may not be read. */
export function useFriendRecipe(id: string) {
  const { api } = useAccount();
  return useQuery({
    ...useSocialOptions(),
    queryKey: queryKeys.friendRecipe(id),
    queryFn: ({ signal }) =>
      api.get<Recipe>(paths.recipe(id), { signal }).catch(nullIfGone),
  });
}
