import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';

export function useCategories() {
  const { categories } = useAccount();
  return useOwnQuery(queryKeys.categories, () => categories.all());
}
