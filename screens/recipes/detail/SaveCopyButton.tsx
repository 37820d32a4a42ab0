import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { Button } from '../../../components/controls/Button';
import { useToast, useToastOnError } from '../../../components/overlays/Toast';
import { useSaveCopy } from '../../../hooks/friends/useSaveCopy';
import { useRecipeList } from '../../../hooks/recipes/useRecipeList';
import { useOnline } from '../../../hooks/sync/useOnline';
import { useStack } from '../../../navigation/types';

export function SaveCopyButton({ originId }: { originId: string }) {
  const stack = useStack();
  const online = useOnline();
  const toast = useToast();
  const toastOnError = useToastOnError();
  const saveCopy = useSaveCopy(originId);
  const saved = useRecipeList().data?.find(
    recipe => recipe.copiedFromId === originId,
  );
  const open = ({ id }: { id: string }) =>
    stack.push('RecipeDetail', { recipeId: id });

  function onSuccess(copy: { id: string }) {
    toast('Saved to your recipes, as private');
    if (stack.isFocused()) open(copy);
  }

  return saved && !saveCopy.isPending ? (
    <Button
      label="Open your copy"
      variant="tinted"
      icon={BookOpenCheck}
      onPress={() => open(saved)}
    />
  ) : (
    <Button
      label="Save a copy"
      busyLabel="Saving…"
      icon={CopyPlus}
      busy={saveCopy.isPending}
      disabled={!online}
      onPress={() => saveCopy.mutate(undefined, { onSuccess, ...toastOnError })}
    />
  );
}
