import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useCollectionQuery } from './useCollectionQuery';

export function useRecipeCounts() {
  const { recipes } = useAccount();
  return useCollectionQuery(queryKeys.recipeCounts, async () => {
    const all = await recipes.all();
    return {
      recipes: all.length,
      favorites: all.filter(recipe => recipe.favorite).length,
      public: all.filter(recipe => recipe.visibility === 'public').length,
    };
  });
}
