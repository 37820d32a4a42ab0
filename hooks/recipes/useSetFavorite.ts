import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

export function useSetFavorite() {
  const { recipes } = useAccount();
  return useMutation({
    mutationFn: ({ id, favorite }: { id: string; favorite: boolean }) =>
      recipes.setFavorite(id, favorite),
  });
}
