import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';

/** The data is null once the menu has been deleted. */
export function useMenu(id: string) {
  const { menuBook } = useAccount();
  return useOwnQuery(queryKeys.menu(id), () => menuBook.one(id));
}
