import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';
import { withJobs } from './menuView';

/** Saved and unsaved menus, newest first. */
export function useMenus() {
  const { menuBook, planner } = useAccount();
  return useOwnQuery(queryKeys.menus, async () =>
    (await menuBook.all()).map(entry => withJobs(entry, planner)),
  );
}
