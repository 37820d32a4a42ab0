import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';

export function useSetRating() {
  const { recipes } = useAccount();
  return useMutation({
    mutationFn: ({ id, stars }: { id: string; stars: number | null }) =>
      recipes.setRating(id, stars),
  });
}
