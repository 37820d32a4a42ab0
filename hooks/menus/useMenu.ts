import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';
import { withJobs } from './menuView';

/** The data is null once the menu has been deleted. */
export function useMenu(id: string) {
  const { menuBook, planner } = useAccount();
  return useOwnQuery(queryKeys.menu(id), async () => {
    const entry = await menuBook.one(id);
    return entry && withJobs(entry, planner);
  });
}
