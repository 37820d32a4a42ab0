import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';

const LONGEST_TAP_MS = 500;

/** Reads a recipe while the finger is still down, so that its screen has it in the first frame. */
export function useReadAhead(id: string) {
  const { recipes } = useAccount();
  const client = useQueryClient();
  return () =>
    void client.prefetchQuery({
      queryKey: queryKeys.recipe(id),
      queryFn: () => recipes.one(id),
      gcTime: LONGEST_TAP_MS,
    });
}
