import isEqual from 'fast-deep-equal';
import { DETAIL_PARTS, type MenuDetails, type MenuItem } from '../schemas/menu';
import { slotKey, slotsOf } from './slots';

export type Content = MenuDetails & { items: MenuItem[] };

/** The names of the parts that two phones may change without a conflict. */
export const partsOf = (menu: MenuDetails) => [
  ...Object.keys(DETAIL_PARTS),
  ...slotsOf(menu).map(slotKey),
];

/** A menu's details, each part from the version that `sourceOf` gives for it. */
export const detailsFrom = (sourceOf: (part: string) => MenuDetails) =>
  Object.fromEntries(
    Object.entries(DETAIL_PARTS).flatMap(([part, fields]) =>
      fields.map(field => [field, sourceOf(part)[field]]),
    ),
  ) as MenuDetails;

const contentOf = (menu: Content, part: string) =>
  DETAIL_PARTS[part]?.map(field => menu[field]) ??
  menu.items.find(item => slotKey(item) === part);

export const differIn = (part: string, a: Content, b: Content) =>
  !isEqual(contentOf(a, part), contentOf(b, part));
