import { useEffect, useState } from 'react';
import { useToast } from '../../components/overlays/Toast';
import type { DraftKeeper } from '../../hooks/editor/useDraftKeeper';
import type { EditorStart } from '../../hooks/editor/useEditorStart';
import { useLatePagePhoto } from '../../hooks/editor/usePagePhoto';
import { useSaveRecipe } from '../../hooks/recipes/useSaveRecipe';
import { useStack } from '../../navigation/types';
import type { CheckedRecipe } from '../../services/editor/recipeForm';

/** Saves the checked form, drops its draft, and goes to the recipe. */
export function useSaveAndLeave(
  { recipeId, base }: EditorStart,
  keeper: DraftKeeper,
) {
  const navigation = useStack();
  const toast = useToast();
  const { mutate, error, isPending, isSuccess } = useSaveRecipe();
  const addLatePhoto = useLatePagePhoto();
  const [isSaved, setSaved] = useState(false);

  // In an effect, so that the discard guard has stood down by then.
  useEffect(() => {
    if (!isSaved) return;
    if (base) navigation.popTo('RecipeDetail', { recipeId });
    else navigation.replace('RecipeDetail', { recipeId });
  }, [base, isSaved, navigation, recipeId]);

  async function finish(imageUrl: string | null) {
    await keeper.forget();
    setSaved(true);
    if (imageUrl)
      await addLatePhoto(recipeId, imageUrl).catch(() =>
        toast('Saved without the page’s photo'),
      );
  }

  function save({
    visibility,
    categoryIds,
    imageUrl,
    ...draft
  }: CheckedRecipe) {
    mutate(
      { id: recipeId, draft, base, visibility, categoryIds },
      { onSuccess: () => void finish(imageUrl) },
    );
  }

  return { save, error, isSaving: isPending || isSuccess, isSaved };
}
