import { readAmount } from '../../../../shared/ingredients/readAmount';
import { sectionOpenedBy } from '../../../../shared/recipes/lineMarks';
import type { RawIngredient } from '../../../../shared/recipes/rawRecipe';
import { cleanLine, withoutBullet } from '../../../../shared/text/cleanText';

/** What the model writes for a word or a digit that it can't read. */
export const GAP = '[?]';

/** "3 eggs, [?]" is a count, while in "3 [?] milk" the gap may be a unit. */
const COUNTED_FOOD = /^\p{L}{4,}[ ,]/u;

/**
 * The parser would take a gap for a remark and move it, so that "1[?]0 g flour"
 * became one "0 g flour". An amount counts only if it is whole before the gap.
 */
export function withGapsInPlace(entry: RawIngredient): RawIngredient {
  if (typeof entry !== 'string' || !entry.includes(GAP)) return entry;
  const line = withoutBullet(cleanLine(entry));
  if (sectionOpenedBy(line)) return entry;

  const amount = readAmount(line);
  if (!amount) return { name: line };
  const isWhole =
    (amount.unit || COUNTED_FOOD.test(amount.rest)) &&
    amount.qualifiers.length === 0 &&
    line.endsWith(` ${amount.rest}`);
  if (!isWhole) return { name: line };
  const { quantity, quantityMax, writtenUnit, rest } = amount;
  return { quantity, quantityMax, unit: writtenUnit, name: rest };
}
