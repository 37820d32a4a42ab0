export const MEAL_TYPES = ['lunch', 'dinner'] as const;

export type MealType = (typeof MEAL_TYPES)[number];

/** A place in the day-by-meal grid. */
export interface Slot {
  day: number;
  meal: MealType;
}

export const slotKey = ({ day, meal }: Slot) => `day${day}_${meal}`;

export const sameSlot = (a: Slot, b: Slot) =>
  a.day === b.day && a.meal === b.meal;

export const itemAt = <Item extends Slot>(items: Item[], slot: Slot) =>
  items.find(item => sameSlot(item, slot));

/** Every slot of a grid, in the order of eating. */
export function slotsOf(grid: { days: number; mealTypes: MealType[] }): Slot[] {
  const meals = MEAL_TYPES.filter(meal => grid.mealTypes.includes(meal));
  return Array.from({ length: grid.days }, (_, index) =>
    meals.map(meal => ({ day: index + 1, meal })),
  ).flat();
}
