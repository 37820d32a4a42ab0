import { memo } from 'react';
import { Controller } from 'react-hook-form';
import { FormField } from '../../components/fields/FormField';
import { BelowTheFold } from '../../components/layout/BelowTheFold';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { VisibilitySwitch } from '../../components/recipe/VisibilitySwitch';
import type { EditorStart } from '../../hooks/editor/useEditorStart';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';
import type { Draft } from '../../shared/schemas/recipe';
import { EditorNotices } from './EditorNotices';
import { CategoriesField } from './fields/CategoriesField';
import { PhotoField } from './fields/PhotoField';
import { ServingsAndTimes } from './fields/ServingsAndTimes';
import { TitleField } from './fields/TitleField';
import { PasteRecipe } from './PasteRecipe';
import { RowList } from './rows/RowList';

/** The least height of all that is above the steps but the ingredients' rows, and of one such row. */
const ABOVE_STEPS = 580;
const ROW_HEIGHT = 48;

interface Props {
  form: RecipeForm;
  start: EditorStart;
  notice?: string;
  fridgeIdea?: Draft;
  paste?: boolean;
}

/** Memoised, so that a save's progress redraws no field. */
export const EditorFields = memo(function EditorFields({
  form,
  start: { recipeId, base, origin, values },
  notice,
  fridgeIdea,
  paste,
}: Props) {
  return (
    <ScrollBody>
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
      <BelowTheFold
        top={ABOVE_STEPS + values.ingredients.order.length * ROW_HEIGHT}
      >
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
      </BelowTheFold>
    </ScrollBody>
  );
});
