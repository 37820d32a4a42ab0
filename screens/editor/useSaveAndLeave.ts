import { useEffect, useState } from 'react';
import { useToast } from '../../components/overlays/Toast';
import type { DraftKeeper } from '../../hooks/editor/useDraftKeeper';
import type { EditorStart } from '../../hooks/editor/useEditorStart';
import { useLatePagePhoto } from '../../hooks/editor/usePagePhoto';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';
import { useSaveRecipe } from '../../hooks/recipes/useSaveRecipe';
import { useStack } from '../../navigation/types';
import {
  recipeFormSchema,
  type CheckedRecipe,
} from '../../services/editor/recipeForm';

/** Checks and saves the form, drops its draft, and goes to the recipe. */
export function useSaveAndLeave(
  form: RecipeForm,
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

  function store({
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

  // `handleSubmit` redraws every field twice, which is worth it only to show faults.
  function save() {
    const { data } = recipeFormSchema.safeParse(form.getValues());
    if (data) store(data);
    else void form.handleSubmit(store)();
  }

  return { save, error, isSaving: isPending || isSuccess, isSaved };
}
