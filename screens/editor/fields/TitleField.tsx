import { useController } from 'react-hook-form';
import { TextField } from '../../../components/fields/TextField';
import { usePasteRecipe } from '../../../hooks/editor/usePasteRecipe';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';
import { cleanLine, cleanLines } from '../../../shared/text/cleanText';

const FEWEST_LINES_IN_A_RECIPE = 3;

/** The title. A whole recipe pasted here fills the whole form. */
export function TitleField({ form }: { form: RecipeForm }) {
  const { paste, error: pasteError } = usePasteRecipe(form);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'title' });

  function change(text: string) {
    const lines = cleanLines(text);
    if (lines.length === 1) {
      onChange(text);
    } else if (lines.filter(Boolean).length >= FEWEST_LINES_IN_A_RECIPE) {
      paste(text, { ...form.getValues(), title: '' });
    } else {
      onChange(cleanLine(text));
      const [first] = form.getValues('ingredients.order');
      form.setFocus(`ingredients.byId.${first}`);
    }
  }

  return (
    <TextField
      ref={ref}
      multiline
      label="Title"
      placeholder="What is it called?"
      enterKeyHint="next"
      value={value}
      error={error?.message ?? pasteError}
      onChangeText={change}
    />
  );
}
