import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';

// On a connection that hangs the sync goes on, but the spinner doesn't.
const LONGEST_SPIN_MS = 4000;

/** For pull to refresh. */
export function useRefresh() {
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.race([
      sync.now(),
      new Promise<void>(giveUp => setTimeout(giveUp, LONGEST_SPIN_MS)),
    ]);
    setRefreshing(false);
  }

  return { refreshing, refresh };
}
