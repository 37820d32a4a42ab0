import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import {
  createQueryClient,
  keepQueriesFresh,
  refetchFromServer,
} from '../services/queryClient';
import type { Account } from '../services/session/openAccount';
import { AccountContext } from './AccountContext';

export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account | null }>) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    if (!account) return;
    const stopRefreshing = keepQueriesFresh(queryClient, account);
    const foreground = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      account.sync.afresh();
      refetchFromServer(queryClient);
    });
    return () => {
      stopRefreshing();
      foreground.remove();
    };
  }, [account, queryClient]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
