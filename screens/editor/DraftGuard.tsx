import { useFormState } from 'react-hook-form';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import type { DraftKeeper } from '../../hooks/editor/useDraftKeeper';
import type { EditorStart } from '../../hooks/editor/useEditorStart';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';

interface Props {
  form: RecipeForm;
  start: EditorStart;
  keeper: DraftKeeper;
  isSaved: boolean;
}

/** Asks before unsaved work is left. Apart from the form, so that the first key re-renders only this. */
export function DraftGuard({
  form,
  start: { origin, base },
  keeper,
  isSaved,
}: Props) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <DiscardGuard
      active={
        !isSaved && (isDirty || origin === 'captured' || origin === 'resumed')
      }
      title={base ? 'Discard your changes?' : 'Discard this recipe?'}
      message="Nothing is saved yet. You can also keep a draft on this phone and finish later."
      onDiscard={keeper.forget}
      onKeep={keeper.keep}
    />
  );
}
