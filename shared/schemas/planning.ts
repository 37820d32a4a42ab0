import { z } from 'zod';
import { MEAL_TYPES } from '../menus/slots';
import {
  budgetSchema,
  costSchema,
  eachSlotOnce,
  menuDetailsSchema,
  menuItemSchema,
  slotSchema,
} from './menu';
import { draftSchema } from './recipe';

export const DECLINED_LIMIT = 10;

const { people, currency, days, mealTypes, preferMine, note } =
  menuDetailsSchema.shape;

const wishesSchema = z.object({
  people,
  budget: budgetSchema,
  currency,
  preferMine,
  note,
});

export const planRequestSchema = wishesSchema.extend({
  days,
  meals: z.union(
    [
      mealTypes,
      z
        .enum([...MEAL_TYPES, 'both'])
        .transform(word => (word === 'both' ? [...MEAL_TYPES] : [word])),
    ],
    'Choose lunch, dinner or both',
  ),
});

export const replaceRequestSchema = wishesSchema.extend({
  /** The menu as it stands. */
  items: eachSlotOnce(menuItemSchema.omit({ recipe: true })),
  /** The slots to plan again. They may be empty ones. */
  slots: eachSlotOnce(slotSchema).min(1, 'Name a meal to replace'),
  /** Only meals that cost less than those they replace come back. */
  cheaper: z.boolean().default(false),
  /** Dishes that the cook has already swapped away. */
  declined: z.array(draftSchema.shape.title).max(DECLINED_LIMIT).default([]),
});

export const planSchema = z.object({
  items: z.array(menuItemSchema),
  estimatedTotal: z.number(),
});

export const priceRequestSchema = z.object({
  recipe: draftSchema,
  people,
  currency,
});

export const priceSchema = z.object({ estCost: costSchema });

export type Wishes = z.infer<typeof wishesSchema>;
export type PlanRequest = z.infer<typeof planRequestSchema>;
export type ReplaceRequest = z.infer<typeof replaceRequestSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PriceRequest = z.infer<typeof priceRequestSchema>;
export type Price = z.infer<typeof priceSchema>;
