import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';
import type { Account } from './session/openAccount';
import type { Topic } from './store/topics';

/** Nothing pauses while offline: own data needs no network, and the rest fails with a message. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

function keysOf(topic: Topic): QueryKey[] {
  if (typeof topic === 'object') return [queryKeys.shelf(topic.shelf)];
  return topic === 'recipes'
    ? [queryKeys.recipes, queryKeys.categories]
    : [queryKeys[topic]];
}

export function refetchFromServer(client: QueryClient) {
  void client.invalidateQueries({
    predicate: ({ queryKey, state }) =>
      queryKey[0] === queryKeys.social[0] || state.status === 'error',
  });
}

/** Reads own data again when it changes, and the server's on coming back online. */
export function keepQueriesFresh(client: QueryClient, account: Account) {
  // Invalidating alone would let a first read, begun before the change, stand as fresh.
  // 'all' takes in a recipe that was read ahead of its screen.
  const readAgain = (queryKey: QueryKey) =>
    client
      .cancelQueries({ queryKey })
      .then(() => client.invalidateQueries({ queryKey, refetchType: 'all' }));
  const stopOwn = account.onChange(topic =>
    keysOf(topic).forEach(key => void readAgain(key)),
  );

  let wasOnline = account.sync.state.get().online;
  const stopSocial = account.sync.state.subscribe(({ online }) => {
    if (online && !wasOnline) refetchFromServer(client);
    wasOnline = online;
  });

  return () => {
    stopOwn();
    stopSocial();
  };
}
