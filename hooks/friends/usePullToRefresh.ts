import { useAccount } from '../../contexts/AccountContext';
import { useRefreshSocial } from './useRefreshSocial';

/** Also syncs, which is how a phone that gave the server up finds it again. */
export function usePullToRefresh() {
  const { sync } = useAccount();
  const refreshSocial = useRefreshSocial();
  return () => Promise.all([sync.now(), refreshSocial()]);
}
