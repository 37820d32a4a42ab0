import History from 'lucide-react-native/icons/history';
import { useFormState } from 'react-hook-form';
import { Banner } from '../../components/states/Banner';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';
import { valuesOf } from '../../services/editor/recipeForm';
import type { Draft } from '../../shared/schemas/recipe';
import { FridgeIdeas } from '../capture/FridgeIdeas';

interface Props {
  form: RecipeForm;
  notice?: string;
  fridgeIdea?: Draft;
  resumesEdit: boolean;
}

/** What stands above the title, by where the draft came from. */
export function EditorNotices({
  form,
  notice,
  fridgeIdea,
  resumesEdit,
}: Props) {
  return (
    <>
      {notice ? <Banner hue="warning" title={notice} /> : null}
      {resumesEdit && (
        <Banner
          hue="info"
          icon={History}
          title="These are your unsaved changes"
          message="To go back to the saved recipe, close and discard them."
        />
      )}
      {fridgeIdea && <OtherIdeas form={form} first={fridgeIdea} />}
    </>
  );
}

function OtherIdeas({ form, first }: { form: RecipeForm; first: Draft }) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <FridgeIdeas
      draft={first}
      edited={isDirty}
      onShow={draft => form.reset(valuesOf(draft))}
    />
  );
}
