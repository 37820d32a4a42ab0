import { useAccount } from '../../contexts/AccountContext';
import { unsentChanges } from '../../services/collection/unsentChanges';
import { queryKeys } from '../../services/queryKeys';
import { useOwnQuery } from '../useOwnQuery';

export function useUnsentChanges() {
  const account = useAccount();
  return useOwnQuery(queryKeys.queue, () => unsentChanges(account));
}
