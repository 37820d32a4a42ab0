import { z } from 'zod';
import {
  formatIngredient,
  formatQuantity,
} from '../../shared/ingredients/formatIngredient';
import { readMeasure } from '../../shared/ingredients/measures';
import { parseIngredient } from '../../shared/ingredients/parseIngredient';
import { findUnit } from '../../shared/ingredients/units';
import { ingredientSchema, type Ingredient } from '../../shared/schemas/recipe';
import { cleanLine } from '../../shared/text/cleanText';

/** An ingredient's fields, as the cook types them. */
export interface IngredientParts {
  quantity: string;
  unit: string;
  name: string;
  note: string;
}

export const partsOf = (ingredient: Ingredient): IngredientParts => ({
  quantity: formatQuantity(ingredient),
  unit: ingredient.unit ?? '',
  name: ingredient.name,
  note: ingredient.note ?? '',
});

/** A quantity that can't be read becomes NaN, which the schema refuses. */
export function ingredientOf({
  quantity,
  unit,
  name,
  note,
}: IngredientParts): Ingredient {
  const typed = cleanLine(quantity);
  // The unit tells 1,500 g from 1,500 kg.
  const measure = readMeasure(cleanLine(`${typed} ${unit}`));
  const alone = readMeasure(typed);
  const isReadable = measure && alone?.text === typed && !alone.unit;
  return {
    quantity: isReadable ? measure.quantity : typed ? Number(typed) : null,
    quantityMax: isReadable ? measure.quantityMax : null,
    unit: cleanLine(unit) || null,
    name: cleanLine(name),
    note: cleanLine(note) || null,
    section: null,
  };
}

/** What is wrong with each field. */
export function faultsOf(
  parts: IngredientParts,
): Partial<Record<keyof IngredientParts, string[]>> {
  const { error } = ingredientSchema.safeParse(ingredientOf(parts));
  return error ? z.flattenError(error).fieldErrors : {};
}

export const lineOf = (parts: IngredientParts) =>
  formatIngredient(ingredientOf(parts));

/** Parses a line as it is typed. A unit of the cook's own stays the unit while the line has it. */
export function readLine(
  line: string,
  before?: IngredientParts,
): IngredientParts {
  const parts = partsOf(parseIngredient(line));
  const ownUnit =
    before?.unit && !findUnit(before.unit) ? before.unit.trim() : '';
  return ownUnit && !parts.unit && parts.name.startsWith(`${ownUnit} `)
    ? { ...parts, unit: ownUnit, name: parts.name.slice(ownUnit.length + 1) }
    : parts;
}
