import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../components/overlays/Toast';
import { useDeleteRecipe } from '../../../hooks/recipes/useDeleteRecipe';
import { useStack } from '../../../navigation/types';
import { messageOf } from '../../../services/AppError';
import type { Recipe } from '../../../shared/schemas/recipe';

export function DeleteButton({ recipe }: { recipe: Recipe }) {
  const stack = useStack();
  const toast = useToast();
  const deleteRecipe = useDeleteRecipe();
  const [asking, setAsking] = useState(false);

  // Leaves first, so that the screen never shows its recipe as gone.
  async function leaveAndDelete() {
    setAsking(false);
    stack.goBack();
    toast(
      await deleteRecipe
        .mutateAsync(recipe.id)
        .then(() => 'Recipe deleted', messageOf),
    );
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        title="Delete this recipe?"
        message={`“${recipe.title}” goes for good, with its photos, ratings and comments.`}
        confirmLabel="Delete recipe"
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={leaveAndDelete}
      />
    </>
  );
}
