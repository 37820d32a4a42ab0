import { createContext } from 'react';
import type { Account } from '../services/session/openAccount';
import { useProvided } from './useProvided';

export const AccountContext = createContext<Account | null>(null);

export const useAccount = () =>
  useProvided(AccountContext, 'useAccount needs a signed-in cook');
