import { Controller } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { FormField } from '../../components/fields/FormField';
import { Card } from '../../components/layout/Card';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { VisibilitySwitch } from '../../components/recipe/VisibilitySwitch';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useDraftKeeper } from '../../hooks/editor/useDraftKeeper';
import type { EditorStart } from '../../hooks/editor/useEditorStart';
import { useRecipeForm } from '../../hooks/editor/useRecipeForm';
import type { Draft } from '../../shared/schemas/recipe';
import { DraftGuard } from './DraftGuard';
import { EditorNotices } from './EditorNotices';
import { CategoriesField } from './fields/CategoriesField';
import { PhotoField } from './fields/PhotoField';
import { ServingsAndTimes } from './fields/ServingsAndTimes';
import { TitleField } from './fields/TitleField';
import { PinnedNote } from './note/PinnedNote';
import { Page } from './page/Page';
import { PasteRecipe } from './PasteRecipe';
import { RowList } from './rows/RowList';
import { useSaveAndLeave } from './useSaveAndLeave';

interface Props {
  start: EditorStart;
  notice?: string;
  fridgeIdea?: Draft;
  paste?: boolean;
}

/** The form. It watches no value itself, so typing re-renders only the field typed in. */
export function Editor({ start, notice, fridgeIdea, paste }: Props) {
  const { recipeId, base, values, origin } = start;
  const form = useRecipeForm(values);
  const keeper = useDraftKeeper(form, start);
  const { save, error, isSaving, isSaved } = useSaveAndLeave(start, keeper);
  const failure = error ?? keeper.error;

  return (
    <Screen
      header={
        <BackHeader closes title={base ? 'Edit recipe' : 'New recipe'}>
          <Button
            compact
            label="Save"
            disabled={isSaving}
            onPress={form.handleSubmit(save)}
          />
        </BackHeader>
      }
      footer={failure ? <ErrorBanner error={failure} /> : null}
    >
      {values.sourceImageUrl ? (
        <PinnedNote photo={values.sourceImageUrl} startsOpen={!base} />
      ) : null}
      <Page>
        <EditorNotices
          form={form}
          notice={notice}
          fridgeIdea={fridgeIdea}
          resumesEdit={origin === 'resumed' && base !== null}
        />
        <TitleField form={form} />
        <PhotoField form={form} recipeId={recipeId}>
          {!base && <PasteRecipe form={form} startsOpen={paste} />}
        </PhotoField>
        <ServingsAndTimes form={form} />
        <RowList form={form} list="ingredients" />
        <RowList form={form} list="steps" />
        <Section title="Tips">
          <FormField
            multiline
            hideLabel
            control={form.control}
            name="tips"
            label="Tips"
            placeholder="What you would tell someone making it for the first time"
          />
        </Section>
        <CategoriesField form={form} />
        <FormField
          control={form.control}
          name="sourceUrl"
          label="Source link"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Card>
          <Controller
            control={form.control}
            name="visibility"
            render={({ field }) => (
              <VisibilitySwitch value={field.value} onChange={field.onChange} />
            )}
          />
        </Card>
      </Page>
      <DraftGuard form={form} start={start} keeper={keeper} isSaved={isSaved} />
    </Screen>
  );
}
