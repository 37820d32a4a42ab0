import type { Slot } from '../../shared/menus/slots';

export type MenusParams = {
  NewMenu: undefined;
  EditMenu: { menuId: string };
  Plan: { menuId: string };
  Meal: { menuId: string; slot: Slot };
  PickRecipe: { menuId: string; slot: Slot };
  Shopping: { menuId: string };
};
