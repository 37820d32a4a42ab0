import type { MenuWrite } from '../../shared/menus/menuWrites';
import { paths } from '../api/paths';

/** The request that carries a queued menu write to the server. */
export function menuRequest(write: MenuWrite) {
  const { menuId } = write;
  switch (write.kind) {
    case 'saveMenu':
      return {
        method: 'PUT',
        url: paths.menu(menuId),
        data: write.menu,
        // Sync brings the merged menu, and the phone builds its own list.
        headers: { Prefer: 'return=minimal' },
      };
    case 'deleteMenu':
      return {
        method: 'DELETE',
        url: `${paths.menu(menuId)}?stamp=${write.stamp}`,
      };
    case 'editShoppingItem':
      return {
        method: 'PUT',
        url: paths.shoppingItem(menuId, write.edit.id),
        data: write.edit,
      };
  }
}
