import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useToastOnError } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { PROGRESS_SHELF, type Progress } from '../../services/cooking/progress';
import { useShelfRecord } from '../useShelf';

export const useSavedProgress = (recipeId: string) =>
  useShelfRecord<Progress>(PROGRESS_SHELF, recipeId);

/** Each change shows at once, and is stored for the next visit. */
export function useProgress(recipeId: string, initial: Progress) {
  const shelf = useAccount().shelves.open<Progress>(PROGRESS_SHELF);
  const [progress, setProgress] = useState(initial);
  const store = useMutation({
    ...useToastOnError(),
    mutationFn: (next: Progress | null) =>
      next ? shelf.put(recipeId, next) : shelf.remove(recipeId),
  });

  function change(changes: Partial<Progress>) {
    const next = { ...progress, ...changes };
    setProgress(next);
    store.mutate(next);
  }

  return { progress, change, forget: () => store.mutate(null) };
}
