import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/fields/TextField';
import { useToast } from '../../../components/overlays/Toast';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { RECIPE_LIMITS } from '../../../shared/schemas/recipe';

/** Keeps the keyboard open, so that several items can be added in a row. */
export function AddItemField({ menuId }: { menuId: string }) {
  const toast = useToast();
  const edit = useMenuEditor(menuId);
  const [typed, setTyped] = useState('');
  const item = typed.trim();

  async function add() {
    if (!item) return;
    setTyped('');
    if (await edit(editor => editor.addShoppingLine(item)))
      toast(`Added ${item}`);
    else setTyped(item);
  }

  return (
    <View className="flex-row items-center gap-2">
      <TextField
        label="Add an item"
        placeholder="Add an item"
        hideLabel
        maxLength={RECIPE_LIMITS.ingredientName}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        className="flex-1"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
      />
      <IconButton
        icon={Plus}
        label="Add to the list"
        variant="accent"
        disabled={!item}
        onPress={add}
      />
    </View>
  );
}
