import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { RecipeEdit } from '../../services/collection/saveOf';

export function useSaveRecipe() {
  const { recipes } = useAccount();
  return useMutation({ mutationFn: (edit: RecipeEdit) => recipes.save(edit) });
}
