import { useToast } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import { messageOf } from '../../services/AppError';
import { MenuEditor } from '../../services/planning/MenuEditor';

/** Gives `edit`, which makes a change, tells the cook if it failed, and resolves to whether it worked. */
export function useMenuEditor(menuId: string) {
  const { menuBook, planner, recipes } = useAccount();
  const toast = useToast();

  return async function edit(change: (editor: MenuEditor) => Promise<void>) {
    try {
      await change(new MenuEditor(menuId, menuBook, planner, recipes));
      return true;
    } catch (error) {
      toast(messageOf(error));
      return false;
    }
  };
}
