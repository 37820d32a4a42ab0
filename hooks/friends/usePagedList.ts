import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { Page } from '../../shared/schemas/common';
import { useSocialOptions } from './useSocialOptions';

const PAGE_SIZE = 20;

export type PagedList<Item> = ReturnType<typeof usePagedList<Item>>;

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>) =>
  pages.flatMap(page => page.items);

/** A list of the server's that grows a page at a time. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  path: string,
  filter?: object,
) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    ...useSocialOptions(),
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Item>>(path, {
        params: { ...filter, cursor, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: itemsOf<Item>,
  });

  return {
    items: query.data,
    error: query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    refetch: query.refetch,
    loadMore: async () => {
      // Cutting a refresh short would leave rows on show that it was about to remove.
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      if (query.hasNextPage)
        await query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
