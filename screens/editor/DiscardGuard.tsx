import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { DraftKeeper } from '../../hooks/editor/useDraftKeeper';
import type { EditorStart } from '../../hooks/editor/useEditorStart';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';
import { useStack } from '../../navigation/types';

interface Props {
  form: RecipeForm;
  start: EditorStart;
  keeper: DraftKeeper;
}

/** Asks before the cook leaves unsaved work, by whichever way they leave. */
export function DiscardGuard({ form, start: { origin, base }, keeper }: Props) {
  const navigation = useStack();
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(
    isDirty || origin === 'captured' || origin === 'resumed',
    ({ data }) => {
      if (keeper.isForgotten.current) navigation.dispatch(data.action);
      else setLeaving(data.action);
    },
  );

  async function leaveAfter(settleDraft: () => Promise<boolean>) {
    const isSettled = await settleDraft();
    setLeaving(null);
    if (isSettled && leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null}
      title={base ? 'Discard your changes?' : 'Discard this recipe?'}
      message="It isn’t saved yet. You can also keep it as a draft on this phone and finish it later."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leaveAfter(keeper.forget)}
      onClose={() => setLeaving(null)}
    >
      <Button
        label="Finish later"
        variant="tinted"
        onPress={() => leaveAfter(keeper.keep)}
      />
    </ConfirmDialog>
  );
}
