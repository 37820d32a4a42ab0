import History from 'lucide-react-native/icons/history';
import { Banner } from '../../components/states/Banner';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';

interface Props {
  form: RecipeForm;
  notice?: string;
  fridge?: boolean;
  resumesEdit: boolean;
}

/** What stands above the title, by where the draft came from. */
export function EditorNotices({ form, notice, resumesEdit }: Props) {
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
    </>
  );
}
