import type { ComponentProps } from 'react';
import { Button } from '../../components/controls/Button';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useDraftKeeper } from '../../hooks/editor/useDraftKeeper';
import { useReadyParser } from '../../hooks/editor/useReadyParser';
import { useRecipeForm } from '../../hooks/editor/useRecipeForm';
import { DraftGuard } from './DraftGuard';
import { EditorFields } from './EditorFields';
import { PinnedNote } from './note/PinnedNote';
import { useSaveAndLeave } from './useSaveAndLeave';

type Props = Omit<ComponentProps<typeof EditorFields>, 'form'>;

/** The form. It watches no value itself, so typing re-renders only the field typed in. */
export function Editor({ start, ...options }: Props) {
  const { base, values } = start;
  const form = useRecipeForm(values);
  const keeper = useDraftKeeper(form, start);
  const { save, error, isSaving, isSaved } = useSaveAndLeave(
    form,
    start,
    keeper,
  );
  const failure = error ?? keeper.error;
  useReadyParser();

  return (
    <Screen
      header={
        <BackHeader closes title={base ? 'Edit recipe' : 'New recipe'}>
          <Button compact label="Save" disabled={isSaving} onPress={save} />
        </BackHeader>
      }
      footer={failure ? <ErrorBanner error={failure} /> : null}
    >
      {values.sourceImageUrl ? (
        <PinnedNote photo={values.sourceImageUrl} startsOpen={!base} />
      ) : null}
      <EditorFields form={form} start={start} {...options} />
      <DraftGuard form={form} start={start} keeper={keeper} isSaved={isSaved} />
    </Screen>
  );
}
