import { useId } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import {
  DRAFTS_SHELF,
  withPresentVisibility,
  type KeptDraft,
} from '../../services/editor/keptDraft';
import { valuesOf } from '../../services/editor/recipeForm';
import { newId } from '../../services/newId';
import type { CapturedDraft } from '../../shared/schemas/recipe';
import { useOwnQuery } from '../useOwnQuery';

export interface EditorStart extends Omit<KeptDraft, 'keptAt'> {
  /** A captured or resumed draft has something to lose before a key is pressed. */
  origin: 'empty' | 'saved' | 'captured' | 'resumed';
}

/** What the Editor opens with. Its data is null if the recipe is gone. */
export function useEditorStart(recipeId?: string, draft?: CapturedDraft) {
  const { recipes, shelves } = useAccount();

  return useOwnQuery(
    ['editorStart', useId()],
    async (): Promise<EditorStart | null> => {
      if (!recipeId) {
        return {
          recipeId: newId(),
          base: null,
          values: valuesOf(draft),
          origin: draft ? 'captured' : 'empty',
        };
      }
      const kept = await shelves.open<KeptDraft>(DRAFTS_SHELF).get(recipeId);
      const base = await recipes.one(recipeId);
      if (kept) {
        return { ...withPresentVisibility(kept, base), origin: 'resumed' };
      }
      return (
        base && { recipeId, base, values: valuesOf(base), origin: 'saved' }
      );
    },
  );
}
