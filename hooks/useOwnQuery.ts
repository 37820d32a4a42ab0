import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

type Options<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'structuralSharing'
>;

/** Reads from the phone's store. The store says when to read again, so a screen never opens on an outdated copy. */
export function useOwnQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
  options?: Options<Data>,
) {
  return useQuery({
    queryKey,
    queryFn,
    staleTime: Infinity,
    gcTime: 0,
    ...options,
  });
}
