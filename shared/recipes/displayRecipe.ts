import {
  convertIngredient,
  convertWords,
  type MeasuringSystem,
} from '../ingredients/convertIngredient';
import {
  describeIngredient,
  type IngredientText,
} from '../ingredients/formatIngredient';
import { roundScaled } from '../ingredients/formatQuantity';
import { findUnit } from '../ingredients/units';
import type { UnitSystem } from '../schemas/profile';
import type { Draft, Ingredient } from '../schemas/recipe';
import { linkWordOf } from './linkWord';
import { scaleRecipe, type Scalable } from './scaleRecipe';
import { convertTemperatures } from './temperatures';

export interface Section<Item> {
  title: string | null;
  /** `index` counts through the whole recipe, from 0. */
  items: (Item & { index: number })[];
}

export interface DisplayedRecipe {
  yieldText: string | null;
  ingredients: Section<IngredientText>[];
  steps: Section<{ text: string }>[];
}

interface DisplayOptions {
  servings?: number;
  unitSystem?: UnitSystem;
}

function inSections<Row extends { section: string | null }, Item>(
  rows: readonly Row[],
  show: (row: Row) => Item,
) {
  const sections: Section<Item>[] = [];
  rows.forEach((row, index) => {
    const item = { ...show(row), index };
    const last = sections[sections.length - 1];
    if (last && last.title === row.section) last.items.push(item);
    else sections.push({ title: row.section, items: [item] });
  });
  return sections;
}

function inSystem(ingredients: Ingredient[], system: MeasuringSystem) {
  const isIn = (id: string, { unit }: Ingredient) => findUnit(unit)?.id === id;
  // A British pint is a fifth larger, so a pint stays unless cups show the recipe to be American.
  const isAmerican = ingredients.some(row => isIn('cup', row));
  return ingredients.map(row => {
    if (isIn('pint', row) && !isAmerican) return row;
    const note = row.note && convertTemperatures(row.note, system);
    return convertIngredient({ ...row, note }, system);
  });
}

/** A recipe's lines as the cook reads them, at the chosen servings and in the chosen units. */
export function displayRecipe(
  recipe: Scalable & Pick<Draft, 'steps'>,
  { servings = recipe.servings, unitSystem = 'asWritten' }: DisplayOptions = {},
): DisplayedRecipe {
  const { yieldText, ingredients, steps } = scaleRecipe(
    recipe,
    servings,
    roundScaled,
  );
  const system = unitSystem === 'asWritten' ? null : unitSystem;
  const link = linkWordOf(steps);
  return {
    yieldText:
      system && yieldText ? convertWords(yieldText, system) : yieldText,
    ingredients: inSections(
      system ? inSystem(ingredients, system) : ingredients,
      ingredient => describeIngredient({ ...ingredient, link }),
    ),
    steps: inSections(steps, ({ text }) => ({
      text: system ? convertTemperatures(text, system) : text,
    })),
  };
}
