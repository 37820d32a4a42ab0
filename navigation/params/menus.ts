export type MenusParams = {
  NewMenu: undefined;
};
