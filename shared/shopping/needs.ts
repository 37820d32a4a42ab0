import { v5 as idFromName } from 'uuid';
import { inflectFood } from '../ingredients/inflectFood';
import { scaleRecipe } from '../recipes/scaleRecipe';
import type { MenuItem } from '../schemas/menu';
import type { UnitSystem } from '../schemas/profile';
import { RECIPE_LIMITS, type Ingredient } from '../schemas/recipe';
import { cutText } from '../text/cutText';
import { aisleOf, type Aisle } from './aisles';
import { amountsOf, type Amount } from './amounts';
import { foodKey, isTapWater, shoppingName } from './foodName';
import { addUp, type Total } from './totals';

/** One food, and how much of it a menu's meals need together. */
export interface Need {
  /** Made from the food's name, so every phone and the server agree on it. */
  id: string;
  name: string;
  aisle: Aisle;
  totals: Total[];
  meals: string[];
}

interface Use {
  name: string;
  amounts: Amount[];
  meal: string;
}

const FOOD_IDS = '6f1d3c0e-52b7-4a8e-9c41-7be0a5d2f913';

const UNIT_AFTER_FOOD =
  /^(garlic|celery|cinnamon|lemongrass|rosemary|thyme) (cloves?|sprigs?|stalks?|sticks?)$/i;

/** The line as a shopper reads it. "2 garlic cloves" are 2 cloves of garlic. */
function asBought(ingredient: Ingredient): Ingredient {
  const name = shoppingName(ingredient.name);
  const [, food, unit] = UNIT_AFTER_FOOD.exec(name) ?? [];
  return food && unit && !ingredient.unit
    ? { ...ingredient, name: food, unit }
    : { ...ingredient, name };
}

const isTinned = (amounts: Amount[]) =>
  amounts.some(({ measure }) => /^(?:can|jar)\b/.test(measure));

/** The recipes' own spelling, in the number that the total asks for. */
function nameFor(uses: Use[], totals: Total[]): string {
  const [only] = totals.length === 1 ? totals : [];
  const count = only?.unit === null ? only.quantity : null;
  // Of two spellings of one food, the longer is the plural.
  const spellings = uses
    .map(({ name }) => name)
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
  const name = spellings.at(count === 1 ? 0 : -1) ?? '';
  return count ? inflectFood(name, count) : name;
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
    for (const line of ingredients.map(asBought)) {
      const key = foodKey(line.name);
      if (isTapWater(key)) continue;
      const uses = usesByFood.get(key) ?? [];
      uses.push({ name: line.name, amounts: amountsOf(line), meal: title });
      usesByFood.set(key, uses);
    }
  }

  return [...usesByFood].map(([key, uses]) => {
    const amounts = uses.flatMap(use => use.amounts);
    const totals = addUp(amounts, unitSystem);
    const tinned = uses.every(use => isTinned(use.amounts));
    return {
      id: idFromName(key, FOOD_IDS),
      name: cutText(nameFor(uses, totals), RECIPE_LIMITS.ingredientName).head,
      aisle: aisleOf(key, tinned),
      totals,
      meals: [...new Set(uses.map(({ meal }) => meal))],
    };
  });
}
