import { useAccount } from '../contexts/AccountContext';
import { shelfKey } from '../services/queryClient';
import { useOwnQuery } from './useOwnQuery';

export function useShelf<Value>(name: string) {
  const { shelves } = useAccount();
  return useOwnQuery(shelfKey(name), () => shelves.open<Value>(name).all());
}

export function useShelfRecord<Value>(name: string, id: string) {
  const { shelves } = useAccount();
  return useOwnQuery([...shelfKey(name), id], () =>
    shelves.open<Value>(name).get(id),
  );
}
