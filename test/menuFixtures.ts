import { parseIngredient } from '../shared/ingredients/parseIngredient';
import { mergeMenu } from '../shared/menus/mergeMenu';
import { menuItemSchema, menuSaveSchema } from '../shared/schemas/menu';

export const MENU_ID = '5d0c8a52-3c1b-4e0f-8a57-0f6e2b9d7c14';

/** The fields that a menu needs. */
export const WEEK = {
  title: 'This week',
  people: 4,
  budgetAmount: 20,
  currency: 'EUR',
  days: 7,
  mealTypes: ['lunch', 'dinner'],
};

/** A dinner. With `lines`, it has a recipe of those ingredients. */
export const dinner = (
  day: number,
  title: string,
  { lines, servings = 4, ...fields }: DinnerFields = {},
) =>
  menuItemSchema.parse({
    day,
    meal: 'dinner',
    title,
    recipe: lines && {
      title,
      servings,
      ingredients: lines.map(line => parseIngredient(line)),
      steps: [{ text: 'Cook it all gently, and season to taste.' }],
    },
    ...fields,
  });

interface DinnerFields {
  lines?: string[];
  servings?: number;
  [field: string]: unknown;
}

export const menuWith = (fields: object, now = 1000) =>
  mergeMenu(MENU_ID, null, menuSaveSchema.parse({ ...WEEK, ...fields }), now);

/** A script in which the model plans these dishes, at these costs. */
export const plans = (costs: Record<string, number>) => ({
  task: 'menu',
  answer: {
    meals: Object.entries(costs).map(([title, cost]) => ({ title, cost })),
  },
});

/** A script in which the model writes this dish's recipe. */
export const writes = (title: string, ...ingredients: string[]) => ({
  task: 'recipe',
  when: title,
  repeat: true,
  answer: { title, servings: 4, ingredients, steps: ['Cook it all gently.'] },
});
