import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import type { LostVersionChoice } from '../../services/collection/Recipes';
import type { LostVersion, Recipe } from '../../shared/schemas/recipe';

export function useSettleLostVersion(recipe: Recipe, version: LostVersion) {
  const { recipes } = useAccount();
  return useMutation({
    mutationFn: (choice: LostVersionChoice) =>
      recipes.settleLostVersion(recipe, version, choice),
  });
}
