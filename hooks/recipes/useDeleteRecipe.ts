import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

export function useDeleteRecipe() {
  const { recipes } = useAccount();
  return useMutation({ mutationFn: (id: string) => recipes.remove(id) });
}
