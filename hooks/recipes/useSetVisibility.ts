import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { Recipe } from '../../shared/schemas/recipe';

export function useSetVisibility() {
  const { recipes } = useAccount();
  return useMutation({
    mutationFn: ({ id, visibility }: Pick<Recipe, 'id' | 'visibility'>) =>
      recipes.setVisibility(id, visibility),
  });
}
