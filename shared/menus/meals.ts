import { roundMoney } from '../money/money';
import { scaleRecipe } from '../recipes/scaleRecipe';
import { MENU_LIMITS, type Menu, type MenuItem } from '../schemas/menu';
import { draftSchema, type Draft } from '../schemas/recipe';
import { itemAt, sameSlot, slotsOf, type Slot } from './slots';

/** A recipe's content for so many people, unrounded. */
export function recipeFor(people: number, recipe: Draft): Draft {
  // Photos are deleted with their recipe, and the copy has to outlive it.
  const content = { ...recipe, photoUrl: null, sourceImageUrl: null };
  // An amount scaled past the limit can't be stored. Readers scale that copy themselves.
  return (
    draftSchema.safeParse(scaleRecipe(content, people)).data ??
    draftSchema.parse(content)
  );
}

/** One of the cook's own recipes as a meal. What it costs isn't known yet. */
export const ownMeal = (
  { day, meal }: Slot,
  recipe: Draft & { id: string },
  people: number,
): MenuItem => ({
  day,
  meal,
  title: recipe.title,
  estCost: null,
  recipeId: recipe.id,
  recipe: recipeFor(people, recipe),
  locked: false,
});

export const emptySlots = (menu: Menu) =>
  slotsOf(menu).filter(slot => !itemAt(menu.items, slot));

/** The items, with each of `meals` in the place of what its slot held. */
export const withMeals = <Item extends Slot>(items: Item[], meals: Item[]) => [
  ...items.filter(item => !itemAt(meals, item)),
  ...meals,
];

export const withMealChanged = (
  items: MenuItem[],
  slot: Slot,
  change: Partial<MenuItem>,
) => items.map(item => (sameSlot(item, slot) ? { ...item, ...change } : item));

/** A cost in `menu`, for another number of people. */
export const costFor = (
  people: number,
  cost: number,
  menu: Pick<Menu, 'people' | 'currency'>,
) =>
  Math.min(
    roundMoney((cost * people) / menu.people, menu.currency),
    MENU_LIMITS.money,
  );

/** The menu's meals for another number of people: their recipes and their costs. */
export function mealsFor(
  people: number,
  menu: Pick<Menu, 'items' | 'people' | 'currency'>,
): MenuItem[] {
  if (people === menu.people) return menu.items;
  return menu.items.map(item => ({
    ...item,
    estCost: item.estCost && costFor(people, item.estCost, menu),
    recipe: item.recipe && recipeFor(people, item.recipe),
  }));
}
