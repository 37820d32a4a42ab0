import { z } from 'zod';
import {
  itemAt,
  MEAL_TYPES,
  slotKey,
  slotsOf,
  type Slot,
} from '../menus/slots';
import { toMinor } from '../money/money';
import {
  currencySchema,
  idSchema,
  timestampSchema,
  wholeNumber,
} from './common';
import { draftSchema, ingredientSchema } from './recipe';
import { boundedText, optionalText, requiredText } from './text';

export const MENU_LIMITS = {
  title: 120,
  note: 300,
  people: 20,
  days: 7,
  meals: 14,
  money: 1_000_000_000,
  shoppingEdits: 1000,
} as const;

export const SHOPPING_LIST_FULL = `A shopping list can have at most ${MENU_LIMITS.shoppingEdits} items`;

/** Orders the changes to one part of a menu: see `shared/menus/stamps.ts`. */
export const stampSchema = z.int().nonnegative().max(Date.UTC(9999, 0));

const moneySchema = (label: string) =>
  z
    .number(`${label} must be an amount, such as 45.50`)
    .max(MENU_LIMITS.money, `${label} is too large`);

export const budgetSchema = moneySchema('Budget').positive(
  'Budget must be more than 0',
);
export const costSchema = moneySchema('Cost').nonnegative(
  "Cost can't be less than 0",
);

const mealTypeSchema = z.enum(MEAL_TYPES, 'A meal is lunch or dinner');

export const slotSchema = z.object({
  day: wholeNumber('Day', 1, MENU_LIMITS.days),
  meal: mealTypeSchema,
});

export const menuItemSchema = slotSchema.extend({
  title: draftSchema.shape.title,
  /** For all the people, in major units. Null is unknown, which is not zero. */
  estCost: costSchema.nullable().default(null),
  /** The cook's own recipe that this meal came from or was saved as. It may be gone. */
  recipeId: idSchema.nullable().default(null),
  recipe: draftSchema.nullable().default(null),
  locked: z.boolean().default(false),
});

/** A line of the shopping list. */
export const shoppingItemSchema = z.object({
  id: idSchema,
  name: requiredText('Item', 80),
  quantity: ingredientSchema.shape.quantity,
  unit: ingredientSchema.shape.unit,
  checked: z.boolean().default(false),
  /** Added by the cook, and not needed by a meal. */
  own: z.boolean().default(true),
});

/** What the cook did to one line. The list is built from the meals and these. */
export const shoppingEditSchema = shoppingItemSchema.extend({
  removed: z.boolean(),
  /** What the meals needed when the line was ticked or removed, which lapses if they come to need more. */
  covers: z
    .array(
      z.object({
        measure: boundedText('Measure', 200),
        amount: z.number().nonnegative(),
      }),
    )
    .max(100),
  stamp: stampSchema,
});

/** An absent field stays as it is. */
export const shoppingChangeSchema = z
  .object({
    name: shoppingEditSchema.shape.name,
    quantity: shoppingEditSchema.shape.quantity.unwrap(),
    unit: shoppingEditSchema.shape.unit.unwrap(),
    checked: z.boolean(),
    own: z.boolean(),
    removed: z.boolean(),
    covers: shoppingEditSchema.shape.covers,
    stamp: stampSchema,
  })
  .partial();

export const menuDetailsSchema = z.object({
  title: requiredText('Title', MENU_LIMITS.title),
  people: wholeNumber('People', 1, MENU_LIMITS.people),
  budgetAmount: budgetSchema,
  currency: currencySchema,
  days: wholeNumber('Days', 1, MENU_LIMITS.days),
  mealTypes: z
    .array(mealTypeSchema)
    .min(1, 'Choose lunch, dinner or both')
    .overwrite(chosen => MEAL_TYPES.filter(meal => chosen.includes(meal))),
  preferMine: z.boolean().default(false),
  note: optionalText('Note', MENU_LIMITS.note),
});

export const eachSlotOnce = <Item extends z.ZodType<Slot>>(item: Item) =>
  z
    .array(item)
    .max(MENU_LIMITS.meals)
    .refine(
      items => new Set(items.map(slotKey)).size === items.length,
      'Two meals have the same day and time',
    );

const itemsSchema = eachSlotOnce(menuItemSchema);

/** The details that are stamped apart, so that a rename on one phone can't undo another's added days. */
export const DETAIL_PARTS: Record<string, (keyof MenuDetails)[]> = {
  title: ['title'],
  people: ['people'],
  budget: ['budgetAmount', 'currency'],
  days: ['days'],
  mealTypes: ['mealTypes'],
  preferMine: ['preferMine'],
  note: ['note'],
};

/** The fields of a meal that are stamped apart from its dish, as `day1_lunch.locked`. */
export const MEAL_FIELDS = ['estCost', 'recipeId', 'recipe', 'locked'] as const;

const PART_NAME = new RegExp(
  `^(${Object.keys(DETAIL_PARTS).join('|')}|day[1-7]_(lunch|dinner)(\\.(${MEAL_FIELDS.join('|')}))?)$`,
);
const stampsSchema = z.record(z.string().regex(PART_NAME), stampSchema);
const shoppingListOf = <Line extends z.ZodType>(line: Line) =>
  z.array(line).max(MENU_LIMITS.shoppingEdits, SHOPPING_LIST_FULL);

export const menuSaveSchema = menuDetailsSchema
  .extend({
    items: itemsSchema.default([]),
    stamps: stampsSchema.optional(),
    shoppingEdits: shoppingListOf(shoppingEditSchema).optional(),
    /** Those that the list has never had are added to it. */
    shoppingItems: shoppingListOf(
      shoppingItemSchema.partial({ id: true }),
    ).optional(),
    createdAt: timestampSchema.optional(),
    updatedAt: timestampSchema.optional(),
  })
  .refine(menu => toMinor(menu.budgetAmount, menu.currency) > 0, {
    path: ['budgetAmount'],
    error: 'Budget must be more than 0',
  })
  .refine(menu => menu.items.every(item => itemAt(slotsOf(menu), item)), {
    path: ['items'],
    error: "A meal lies outside the menu's days or meal types",
    when: ({ issues }) => issues.length === 0,
  });

export const menuSchema = menuDetailsSchema.extend({
  id: idSchema,
  /** The sum of the costs that are known. */
  estimatedTotal: z.number(),
  items: itemsSchema,
  stamps: stampsSchema,
  shoppingEdits: z.array(shoppingEditSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type MenuItem = z.infer<typeof menuItemSchema>;
export type MenuDetails = z.infer<typeof menuDetailsSchema>;
export type MenuSave = z.infer<typeof menuSaveSchema>;
export type Menu = z.infer<typeof menuSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
export type ShoppingEdit = z.infer<typeof shoppingEditSchema>;
export type ShoppingChange = z.infer<typeof shoppingChangeSchema>;
