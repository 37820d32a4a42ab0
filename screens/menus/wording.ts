import pluralize from 'pluralize';
import type { Slot } from '../../shared/menus/slots';
import { formatMoney } from '../../shared/money/money';
import type { MenuDetails } from '../../shared/schemas/menu';

export const MEAL_NAMES = { lunch: 'Lunch', dinner: 'Dinner' };

/** "Day 2 dinner". */
export const slotName = ({ day, meal }: Slot) => `Day ${day} ${meal}`;

export const peopleCount = (people: number) =>
  pluralize('person', people, true);

/** "5 dinners for 4 people". */
export function describeMenu({ days, mealTypes, people }: MenuDetails) {
  const [meal = 'meal'] = mealTypes.length === 1 ? mealTypes : [];
  return `${pluralize(meal, days * mealTypes.length, true)} for ${peopleCount(people)}`;
}

export const costText = (cost: number | null, currency: string) =>
  cost === null ? 'Cost unknown' : formatMoney(cost, currency);

export const missingRecipes = (count: number) =>
  `${count} ${count === 1 ? 'meal has' : 'meals have'} no recipe yet`;
