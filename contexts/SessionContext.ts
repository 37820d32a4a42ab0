import { createContext } from 'react';
import type { Session } from '../services/session/Session';
import { useProvided } from './useProvided';

export const SessionContext = createContext<Session | null>(null);

export const useSession = () =>
  useProvided(SessionContext, 'useSession needs a DataProvider');
