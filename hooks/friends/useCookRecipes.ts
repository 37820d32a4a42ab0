import { useEffect, useState } from 'react';
import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { RecipeSummary } from '../../shared/schemas/recipe';
import { usePagedList } from './usePagedList';

const TYPING_PAUSE_MS = 150;

/** A friend's public recipes. The server is asked when the typing pauses. */
export function useCookRecipes(username: string, search: string) {
  const [q, setQ] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setQ(search.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return usePagedList<RecipeSummary>(
    queryKeys.cookRecipes(username, q),
    paths.profileRecipes(username),
    { q },
  );
}
