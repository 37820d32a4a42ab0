import { useSyncExternalStore } from 'react';
import { useAccount } from '../../contexts/AccountContext';

/** False with no network, and also while the server isn't answering. */
export function useOnline() {
  const { subscribe, get } = useAccount().sync.state;
  return useSyncExternalStore(subscribe, () => get().online);
}
