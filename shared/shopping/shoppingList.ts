import { formatAmount } from '../ingredients/formatIngredient';
import type { ShoppingEdit } from '../schemas/menu';
import { RECIPE_LIMITS } from '../schemas/recipe';
import { foldText } from '../search/foldText';
import { joinPresent } from '../text/cleanText';
import { AISLE_TITLES, aisleOf, AISLES, type Aisle } from './aisles';
import { foodKey } from './foodKey';
import type { Need } from './needs';
import { amountBought, formatTotal } from './totals';

export interface ShoppingLine extends ShoppingEdit {
  /** "800 g + 1 cup", or empty. `quantity` and `unit` hold only a single measure. */
  amount: string;
  aisle: Aisle;
  /** The titles of the meals that need it. */
  meals: string[];
  /** It was ticked, but the meals have since come to need more. */
  needsMore: boolean;
}

/** The same amount, reached by other arithmetic, can differ in its last digits. */
const NEAR_ENOUGH = 1 - 1e-6;

const isCovered = ({ totals }: Need, { covers }: ShoppingEdit) =>
  totals.every(needed =>
    covers.some(
      ({ measure, amount }) =>
        measure === needed.measure && amount >= needed.amount * NEAR_ENOUGH,
    ),
  );

/** A cook who takes salt or oil off the list has a cupboard's worth of it. */
const CUPBOARD: Aisle[] = ['spices', 'sauces'];

function neededLine(need: Need, edit: ShoppingEdit | undefined): ShoppingLine {
  const { id, name, aisle, meals, totals, andMore } = need;
  const single = totals.find(
    ({ quantity }) => totals.length === 1 && quantity <= RECIPE_LIMITS.quantity,
  );
  const covered = !!edit && isCovered(need, edit);
  return {
    id,
    name,
    aisle,
    meals,
    quantity: single?.quantity ?? null,
    unit: single?.unit ?? null,
    amount: joinPresent(
      [...totals.map(formatTotal), andMore ? 'extra' : ''],
      ' + ',
    ),
    covers: totals.map(total => ({
      measure: total.measure,
      amount: amountBought(total),
    })),
    own: false,
    checked: !!edit?.checked && covered,
    needsMore: !!edit?.checked && !covered,
    removed: !!edit?.removed && (covered || CUPBOARD.includes(aisle)),
    stamp: edit?.stamp ?? 0,
  };
}

const ownLine = (edit: ShoppingEdit): ShoppingLine => ({
  ...edit,
  amount: formatAmount(edit),
  aisle: aisleOf(foodKey(edit.name)),
  meals: [],
  needsMore: false,
});

/**
 * What the meals need, with what the cook did to it. No list is stored, so a
 * swap has nothing to rebuild and no tick to lose. Removed lines are included.
 */
export function shoppingList(
  needs: Need[],
  edits: ShoppingEdit[],
): ShoppingLine[] {
  const editsById = new Map(edits.map(edit => [edit.id, edit]));
  const needed = new Set(needs.map(({ id }) => id));
  return [
    ...needs.map(need => neededLine(need, editsById.get(need.id))),
    ...edits.filter(({ id, own }) => own && !needed.has(id)).map(ownLine),
  ]
    .map(line => ({ line, place: `${foldText(line.name)}\n${line.id}` }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ line }) => line);
}

export const byAisle = (lines: ShoppingLine[]) =>
  AISLES.map(aisle => ({
    title: AISLE_TITLES[aisle],
    lines: lines.filter(line => line.aisle === aisle),
  })).filter(group => group.lines.length > 0);

/** "5 shallots". */
export const lineAsText = ({ amount, name }: ShoppingLine) =>
  joinPresent([amount, name], ' ');

/** What is still to buy, for sending to whoever does the shopping. */
export function shoppingListAsText(title: string, lines: ShoppingLine[]) {
  const toBuy = lines.filter(({ checked, removed }) => !checked && !removed);
  const aisles = byAisle(toBuy).map(aisle =>
    [aisle.title, ...aisle.lines.map(lineAsText)].join('\n- '),
  );
  return [`Shopping list: ${title}`, ...aisles].join('\n\n');
}
