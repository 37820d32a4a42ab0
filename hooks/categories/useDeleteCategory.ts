import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

export function useDeleteCategory() {
  const { categories } = useAccount();
  return useMutation({ mutationFn: (id: string) => categories.remove(id) });
}
