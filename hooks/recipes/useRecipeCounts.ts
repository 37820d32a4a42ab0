import { useMemo } from 'react';
import { useCollection } from './useCollection';

export function useRecipeCounts() {
  const { data: all } = useCollection('all');
  const data = useMemo(
    () =>
      all && {
        recipes: all.length,
        favorites: all.filter(recipe => recipe.favorite).length,
        public: all.filter(recipe => recipe.visibility === 'public').length,
      },
    [all],
  );
  return { data };
}
