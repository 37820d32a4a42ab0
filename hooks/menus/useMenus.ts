import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';

/** Saved and unsaved menus, newest first. */
export function useMenus() {
  const { menuBook } = useAccount();
  return useOwnQuery(queryKeys.menus, () => menuBook.all());
}
