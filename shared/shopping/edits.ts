import { readMeasure } from '../ingredients/measures';
import { nextStamp } from '../menus/stamps';
import type { ShoppingChange, ShoppingEdit } from '../schemas/menu';
import { cleanLine } from '../text/cleanText';

/** The edit that makes `change` to a line as the cook sees it. */
export function editLine(
  line: ShoppingEdit,
  change: ShoppingChange,
  now: number,
): ShoppingEdit {
  const { id, name, quantity, unit, checked, own, removed, covers } = line;
  const seen = { id, name, quantity, unit, checked, own, removed, covers };
  return { ...seen, stamp: nextStamp(line.stamp, now), ...change };
}

/** A line of the cook's own, before it has been added. */
export const newLine = (id: string, name: string): ShoppingEdit => ({
  id,
  name,
  quantity: null,
  unit: null,
  checked: false,
  own: true,
  removed: false,
  covers: [],
  stamp: 0,
});

/** Reads "2 l oat milk". Unlike an ingredient, it keeps every other word in the name. */
export function typedLine(id: string, typed: string): ShoppingEdit {
  const text = cleanLine(typed);
  const measure = readMeasure(text);
  const name = /^ (?:x |of )?(.+)/.exec(text.slice(measure?.text.length))?.[1];
  if (!measure || !name || measure.quantityMax) return newLine(id, text);
  const { quantity, writtenUnit: unit } = measure;
  return { ...newLine(id, name), quantity, unit };
}
