import { useAccount } from '../contexts/AccountContext';
import { queryKeys } from '../services/queryKeys';
import { useOwnQuery } from './useOwnQuery';

export function useShelf<Value>(name: string) {
  const { shelves } = useAccount();
  return useOwnQuery(queryKeys.shelf(name), () =>
    shelves.open<Value>(name).all(),
  );
}

export function useShelfRecord<Value>(name: string, id: string) {
  const { shelves } = useAccount();
  return useOwnQuery(queryKeys.shelfRecord(name, id), () =>
    shelves.open<Value>(name).get(id),
  );
}
