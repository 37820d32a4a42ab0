import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../services/queryKeys';

/** Fetches again all that is on show of friends, their recipes and comments. */
export function useRefreshSocial() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: queryKeys.social });
}
