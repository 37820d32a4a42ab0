import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useCollectionQuery } from '../recipes/useCollectionQuery';

/** How many recipes each category has, by its id. */
export function useCategoryCounts() {
  const { recipes } = useAccount();
  return useCollectionQuery(queryKeys.categoryCounts, async () => {
    const byCategory: Record<string, number> = {};
    for (const { categoryIds } of await recipes.all()) {
      for (const id of categoryIds) byCategory[id] = (byCategory[id] ?? 0) + 1;
    }
    return byCategory;
  });
}
