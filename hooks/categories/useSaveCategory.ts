import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

export function useSaveCategory() {
  const { categories } = useAccount();
  return useMutation({
    mutationFn: (category: { id?: string; name: string }) =>
      categories.save(category),
  });
}
