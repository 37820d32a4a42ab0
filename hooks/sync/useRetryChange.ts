import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { UnsentChange } from '../../services/collection/unsentChanges';

export function useRetryChange() {
  const { queue } = useAccount();
  return useMutation({
    mutationFn: ({ entries }: UnsentChange) => queue.retry(entries),
  });
}
