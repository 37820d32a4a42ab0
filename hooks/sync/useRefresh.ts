import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';

// On a connection that hangs the sync goes on, but the spinner doesn't.
const LONGEST_SPIN_MS = 4000;

/** For pull to refresh. */
export function useRefresh() {
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    const timer = setTimeout(() => setRefreshing(false), LONGEST_SPIN_MS);
    void sync.now().then(() => {
      clearTimeout(timer);
      setRefreshing(false);
    });
  }

  return { refreshing, refresh };
}
