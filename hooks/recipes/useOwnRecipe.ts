import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';

/** Its data is null if the recipe is another cook's, or gone. */
export function useOwnRecipe(id: string) {
  const { recipes } = useAccount();
  return useOwnQuery(queryKeys.recipe(id), () => recipes.one(id));
}
