import {
  menuDetailsSchema,
  type MenuDetails,
  type MenuItem,
} from '../schemas/menu';
import { slotKey, slotsOf } from './slots';

type Content = MenuDetails & { items: MenuItem[] };

export const DETAILS = 'details';

export const detailsOf = (menu: MenuDetails) => menuDetailsSchema.parse(menu);

/** The names of the parts that two phones may change without a conflict. */
export const partsOf = (menu: MenuDetails) => [
  DETAILS,
  ...slotsOf(menu).map(slotKey),
];

const contentOf = (menu: Content, part: string) =>
  part === DETAILS
    ? detailsOf(menu)
    : menu.items.find(item => slotKey(item) === part);

const withSortedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
    : value;

export const differIn = (part: string, a: Content, b: Content) =>
  JSON.stringify(contentOf(a, part), withSortedKeys) !==
  JSON.stringify(contentOf(b, part), withSortedKeys);
