import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/overlays/Sheet';
import { usePasteRecipe } from '../../hooks/editor/usePasteRecipe';
import type { RecipeForm } from '../../hooks/editor/useRecipeForm';

const roomForARecipe = { minHeight: 140, maxHeight: 220 };

interface Props {
  form: RecipeForm;
  startsOpen?: boolean;
}

export function PasteRecipe({ form, startsOpen = false }: Props) {
  const [isOpen, setOpen] = useState(startsOpen);
  const [text, setText] = useState('');
  const { paste, error } = usePasteRecipe(form);

  function fillIn() {
    if (!paste(text)) return;
    setOpen(false);
    setText('');
  }

  return (
    <>
      <Chip
        icon={ClipboardPaste}
        label="Paste a recipe"
        onPress={() => setOpen(true)}
      />
      <Sheet
        title="Paste a recipe"
        visible={isOpen}
        onClose={() => setOpen(false)}
      >
        <TextField
          autoFocus
          multiline
          hideLabel
          label="Recipe text"
          placeholder="The whole recipe, from a message, a note or a page"
          hint="It is sorted into title, ingredients and steps on this phone."
          style={roomForARecipe}
          value={text}
          error={error}
          onChangeText={setText}
        />
        <Button
          label="Fill in the recipe"
          disabled={!text.trim()}
          onPress={fillIn}
        />
      </Sheet>
    </>
  );
}
