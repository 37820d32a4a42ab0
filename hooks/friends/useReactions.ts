import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { paths } from '../../services/api/paths';
import { messageOf } from '../../services/AppError';
import { queryKeys } from '../../services/queryKeys';
import type { Recipe } from '../../shared/schemas/recipe';

/** The heart and stars on a friend's recipe. A tap shows at once, and is taken back if it fails. */
export function useReactions(recipe: Recipe) {
  const { id, rating, favorite } = recipe;
  const { api } = useAccount();
  const client = useQueryClient();
  const toast = useToast();
  const queryKey = queryKeys.friendRecipe(id);

  const inTurn = {
    // Quick taps reach the server in the order in which they were made.
    scope: { id },
    async onSuccess(updated: Recipe) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, (shown?: Recipe) => shown && updated);
      void client.invalidateQueries({ queryKey: queryKeys.friendFavorites });
    },
    onError(error: Error) {
      toast(messageOf(error));
      void client.invalidateQueries({ queryKey });
    },
  };
  const stars = useMutation({
    ...inTurn,
    mutationFn: (given: number | null) =>
      given
        ? api.put<Recipe>(paths.rating(id), { stars: given })
        : api.delete<Recipe>(paths.rating(id)),
  });
  const heart = useMutation({
    ...inTurn,
    mutationFn: (on: boolean) =>
      on
        ? api.put<Recipe>(paths.favorite(id))
        : api.delete<Recipe>(paths.favorite(id)),
  });

  return {
    shown: {
      ...recipe,
      favorite: heart.isPending ? heart.variables : favorite,
      rating: stars.isPending ? { ...rating, mine: stars.variables } : rating,
    },
    rate: stars.mutate,
    setFavorite: heart.mutate,
  };
}
