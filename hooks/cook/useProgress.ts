import { useId, useState } from 'react';
import { useToastOnError } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { PROGRESS_SHELF, type Progress } from '../../services/cooking/progress';
import { useOwnQuery } from '../useOwnQuery';

const useProgressShelf = () =>
  useAccount().shelves.open<Progress>(PROGRESS_SHELF);

/** Read once for each visit, since `useProgress` holds it from then on. */
export function useSavedProgress(recipeId: string) {
  const shelf = useProgressShelf();
  return useOwnQuery(['savedProgress', recipeId, useId()], () =>
    shelf.get(recipeId),
  );
}

/** Each change shows at once, and is stored for the next visit. */
export function useProgress(recipeId: string, initial: Progress) {
  const shelf = useProgressShelf();
  const { onError } = useToastOnError();
  const [progress, setProgress] = useState(initial);

  function change(changes: Partial<Progress>) {
    const next = { ...progress, ...changes };
    setProgress(next);
    shelf.put(recipeId, next).catch(onError);
  }

  return {
    progress,
    change,
    forget: () => void shelf.remove(recipeId).catch(onError),
  };
}
