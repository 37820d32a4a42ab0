import { useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';

/** The names come at once. The counts follow when the whole collection has been read. */
export function useCategories() {
  const { categories, recipes } = useAccount();
  const names = useOwnQuery(queryKeys.categories, () => categories.all());
  const counts = useOwnQuery(queryKeys.categoryCounts, async () => {
    const byCategory: Record<string, number> = {};
    for (const { categoryIds } of await recipes.all()) {
      for (const id of categoryIds) byCategory[id] = (byCategory[id] ?? 0) + 1;
    }
    return byCategory;
  });

  const data = useMemo(
    () =>
      names.data?.map(category => ({
        ...category,
        count: counts.data?.[category.id] ?? 0,
      })),
    [names.data, counts.data],
  );
  const { error, refetch, isPending } = names;
  return { data, error, refetch, isPending };
}
