import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { DRAFTS_SHELF, type KeptDraft } from '../../services/editor/keptDraft';
import type { EditorStart } from './useEditorStart';
import type { RecipeForm } from './useRecipeForm';

const WRITE_EVERY_MS = 400;

/** Keeps the form on the phone as it is typed, so that it survives the app being killed. */
export function useDraftKeeper(form: RecipeForm, start: EditorStart) {
  const { shelves } = useAccount();
  const [error, setError] = useState<unknown>(null);
  const isForgotten = useRef(false);

  /** Resolves to whether the draft is safe. */
  const keep = useCallback(async () => {
    const { recipeId, base, origin } = start;
    const drafts = shelves.open<KeptDraft>(DRAFTS_SHELF);
    const values = form.getValues();
    const hasNothingToLose =
      (origin === 'empty' || origin === 'saved') &&
      JSON.stringify(values) === JSON.stringify(start.values);
    try {
      if (isForgotten.current || hasNothingToLose)
        await drafts.remove(recipeId);
      else
        await drafts.put(recipeId, {
          recipeId,
          base,
          values,
          keptAt: Date.now(),
        });
      setError(null);
      return true;
    } catch (failure) {
      setError(failure);
      return false;
    }
  }, [form, shelves, start]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const keepNow = () => {
      clearTimeout(timer);
      timer = undefined;
      void keep();
    };
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => (timer ??= setTimeout(keepNow, WRITE_EVERY_MS)),
    });
    const leaving = AppState.addEventListener(
      'change',
      () => timer && keepNow(),
    );
    if (start.origin === 'captured') keepNow();

    return () => {
      clearTimeout(timer);
      unsubscribe();
      leaving.remove();
    };
  }, [form, keep, start]);

  function forget() {
    isForgotten.current = true;
    return keep();
  }

  return { keep, forget, error };
}

export type DraftKeeper = ReturnType<typeof useDraftKeeper>;
