import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { queryKeys } from '../../services/queryKeys';
import type { Friendship } from '../../shared/schemas/friends';
import { fetchWholeList } from './fetchWholeList';
import { useSocialOptions } from './useSocialOptions';

function byStanding(all: Friendship[]) {
  const pending = all.filter(({ status }) => status === 'pending');
  return {
    friends: all
      .filter(({ status }) => status === 'accepted')
      .map(({ cook }) => cook),
    incoming: pending.filter(({ direction }) => direction === 'incoming'),
    outgoing: pending.filter(({ direction }) => direction === 'outgoing'),
  };
}

/** Friends and open requests, each the newest first. */
export function useFriendships(options?: { refetchInterval: number }) {
  const { api } = useAccount();
  return useQuery({
    ...useSocialOptions(),
    ...options,
    queryKey: queryKeys.friendships,
    queryFn: ({ signal }) =>
      fetchWholeList<Friendship>(api, paths.friendships, signal),
    select: byStanding,
  });
}
