import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { Recipe } from '../../shared/schemas/recipe';
import { nullIfGone } from './nullIfGone';
import { useSocialOptions } from './useSocialOptions';

// Nothing is pushed to the phone, and a recipe that is hidden must not stay open.
const RECHECK_MS = 10_000;

/** Its data is null if the recipe may not be read. */
export function useFriendRecipe(id: string) {
  const { api } = useAccount();
  return useQuery({
    ...useSocialOptions(),
    refetchInterval: RECHECK_MS,
    queryKey: queryKeys.friendRecipe(id),
    queryFn: ({ signal }) =>
      api.get<Recipe>(paths.recipe(id), { signal }).catch(nullIfGone),
  });
}
