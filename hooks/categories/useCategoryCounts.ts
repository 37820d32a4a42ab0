import { useMemo } from 'react';
import { useCollection } from '../recipes/useCollection';

/** How many recipes each category has, by its id. */
export function useCategoryCounts() {
  const { data: all } = useCollection('all');
  return useMemo(() => {
    const byCategory: Record<string, number> = {};
    for (const { categoryIds } of all ?? []) {
      for (const id of categoryIds) byCategory[id] = (byCategory[id] ?? 0) + 1;
    }
    return byCategory;
  }, [all]);
}
