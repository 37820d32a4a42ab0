import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../components/overlays/Toast';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useStack } from '../../../navigation/types';
import type { Menu } from '../../../shared/schemas/menu';

export function DeleteMenuButton({ menu }: { menu: Menu }) {
  const stack = useStack();
  const toast = useToast();
  const edit = useMenuEditor(menu.id);
  const [asking, setAsking] = useState(false);

  async function leaveAndDelete() {
    setAsking(false);
    stack.goBack();
    if (await edit(editor => editor.remove())) toast('Menu deleted');
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        title="Delete this menu?"
        message={`“${menu.title}” and its shopping list go for good. Your recipes stay.`}
        confirmLabel="Delete menu"
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={leaveAndDelete}
      />
    </>
  );
}
