import isEqual from 'fast-deep-equal';
import {
  DETAIL_PARTS,
  type MEAL_FIELDS,
  type MenuDetails,
  type MenuItem,
} from '../schemas/menu';
import { slotKey, type Slot } from './slots';

export type Content = MenuDetails & { items: MenuItem[] };

export const fieldKey = (slot: Slot, field: (typeof MEAL_FIELDS)[number]) =>
  `${slotKey(slot)}.${field}`;

/** A menu's details, each part from the version that `sourceOf` gives for it. */
export const detailsFrom = (sourceOf: (part: string) => MenuDetails) =>
  Object.fromEntries(
    Object.entries(DETAIL_PARTS).flatMap(([part, fields]) =>
      fields.map(field => [field, sourceOf(part)[field]]),
    ),
  ) as MenuDetails;

/** A slot's own part is its dish, which the title tells. */
function contentOf(menu: Content, part: string) {
  const [slot, field = 'title'] = part.split('.') as [
    string,
    (keyof MenuItem)?,
  ];
  return (
    DETAIL_PARTS[part]?.map(detail => menu[detail]) ??
    menu.items.find(item => slotKey(item) === slot)?.[field]
  );
}

export const differIn = (part: string, a: Content, b: Content) =>
  !isEqual(contentOf(a, part), contentOf(b, part));
