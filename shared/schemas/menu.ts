import { z } from 'zod';
import {
  currencySchema,
  idSchema,
  timestampSchema,
  wholeNumber,
} from './common';
import { draftSchema } from './recipe';
import { optionalText, requiredText } from './text';

export const mealTypeSchema = z.enum(['lunch', 'dinner']);

export const menuItemSchema = z.object({
  day: wholeNumber('Day', 1, 7),
  meal: mealTypeSchema,
  title: draftSchema.shape.title,
  estCost: z.number().nonnegative().nullable().default(null),
  recipeId: idSchema.nullable().default(null),
  recipe: draftSchema.nullable().default(null),
  locked: z.boolean().default(false),
});

export const shoppingItemSchema = z.object({
  id: idSchema,
  name: requiredText('Item', 80),
  quantity: z.number().positive().nullable().default(null),
  unit: optionalText('Unit', 40),
  checked: z.boolean().default(false),
});

export const menuSchema = z.object({
  id: idSchema,
  title: requiredText('Title', 120),
  people: wholeNumber('People', 1, 20),
  budgetAmount: z.number().positive(),
  currency: currencySchema,
  days: wholeNumber('Days', 1, 7),
  mealTypes: z.array(mealTypeSchema).min(1).max(2),
  estimatedTotal: z.number(),
  items: z.array(menuItemSchema).max(14),
  shoppingItems: z.array(shoppingItemSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type MealType = z.infer<typeof mealTypeSchema>;
export type MenuItem = z.infer<typeof menuItemSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
export type Menu = z.infer<typeof menuSchema>;
