import { parse as parseId, v5 as idFromName } from 'uuid';
import { inflectFood } from '../ingredients/inflectFood';
import { scaleRecipe } from '../recipes/scaleRecipe';
import type { MenuItem } from '../schemas/menu';
import type { UnitSystem } from '../schemas/profile';
import { RECIPE_LIMITS } from '../schemas/recipe';
import { cutText } from '../text/cutText';
import { aisleOf, type Aisle } from './aisles';
import { purchasesFor, type Purchase } from './purchases';
import { addUp, type Total } from './totals';

/** One food, and how much of it a menu's meals need together. */
export interface Need {
  /** Made from the food's name, so every phone and the server agree on it. */
  id: string;
  name: string;
  aisle: Aisle;
  totals: Total[];
  /** Beyond the totals, a meal needs some without saying how much: "rice, to serve". */
  andMore: boolean;
  meals: string[];
}

type Use = Purchase & { meal: string };

const FOOD_IDS = parseId('6f1d3c0e-52b7-4a8e-9c41-7be0a5d2f913');

/** The recipes' own spelling, in the number that the total asks for. */
function nameFor(uses: Use[], totals: Total[]): string {
  const [only] = totals.length === 1 ? totals : [];
  const count = only?.unit === null ? only.quantity : null;
  // Of two spellings of one food, the longer is the plural.
  const spellings = uses
    .map(({ name }) => name)
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
  const name = spellings.at(count === 1 ? 0 : -1) ?? '';
  return count && !/\d/.test(name) ? inflectFood(name, count) : name;
}

/** Merges the ingredients of the meals, each scaled to the people. */
export function needsOf(
  items: MenuItem[],
  people: number,
  unitSystem: UnitSystem = 'asWritten',
): Need[] {
  const usesByFood = new Map<string, Use[]>();
  for (const { recipe, title } of items) {
    const ingredients = recipe ? scaleRecipe(recipe, people).ingredients : [];
    for (const purchase of ingredients.flatMap(purchasesFor)) {
      const uses = usesByFood.get(purchase.key) ?? [];
      uses.push({ ...purchase, meal: title });
      usesByFood.set(purchase.key, uses);
    }
  }

  return [...usesByFood].map(([key, uses]) => {
    const amounts = uses.flatMap(use => use.amounts);
    const totals = addUp(amounts, unitSystem);
    const aisle = aisleOf(key);
    const someUnmeasured = uses.some(use => use.amounts.length === 0);
    return {
      id: idFromName(key, FOOD_IDS),
      name: cutText(nameFor(uses, totals), RECIPE_LIMITS.ingredientName).head,
      aisle,
      totals,
      andMore: totals.length > 0 && someUnmeasured && aisle !== 'spices',
      meals: [...new Set(uses.map(({ meal }) => meal))],
    };
  });
}
