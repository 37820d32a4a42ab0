import { formatAmount, formatQuantity } from '../ingredients/formatIngredient';
import {
  findUnit,
  inflectUnit,
  isMeasured,
  type Unit,
} from '../ingredients/units';
import type { UnitSystem } from '../schemas/profile';
import { joinPresent } from '../text/cleanText';
import type { Amount } from './amounts';

/** All that is needed of a food in one measure. `amount` is exact. */
export interface Total extends Amount {
  /** What to buy, in `unit`: rounded up, so that it is always enough. */
  quantity: number;
}

/** Units to show a total in, largest first, each from the amount where it starts. */
const SHOP_UNITS: Record<string, Record<string, number>> = {
  'metric mass': { kg: 1000, g: 0 },
  'metric volume': { l: 1000, ml: 0 },
  'metric length': { cm: 0 },
  'us mass': { lb: 453, oz: 0 },
  'us volume': { cup: 59, tbsp: 14.7, tsp: 0 },
  'us length': { inch: 0 },
  'spoon volume': { tbsp: 14.7, tsp: 0 },
};

const MOST_ML_IN_SPOONS = 180;

const COOKS_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4];

/** Three thirds of an onion can add up to a hair over one. */
const withoutDust = (value: number) => Number(value.toPrecision(10));

const upTo = (step: number, value: number) =>
  Math.ceil(withoutDust(value / step)) * step;

/** Whole grams stay as written. What scaling or converting has made uneven gets a round figure. */
function metricStep(amount: number) {
  if (amount < 1) return 0.1;
  if (amount < 50 || Number.isInteger(withoutDust(amount))) return 1;
  return amount < 1000 ? 5 : 50;
}

function roundUp(amount: number, written: string | null): number {
  const unit = findUnit(written);
  if (!unit || !isMeasured(unit)) return upTo(1, amount);
  if (unit.system === 'metric') {
    return withoutDust(upTo(metricStep(amount), amount) / unit.factor);
  }
  const exact = withoutDust(amount / unit.factor);
  const steps = COOKS_FRACTIONS.map(fraction => Math.floor(exact) + fraction);
  return steps.find(step => withoutDust(step) >= exact) ?? Math.ceil(exact);
}

/** Spoons belong to no system, but nobody shops for 32 of them. */
function systemOf(units: Unit[], amount: number) {
  const written = ['metric', 'us'].find(name =>
    units.some(unit => unit.system === name),
  );
  return written ?? (amount > MOST_ML_IN_SPOONS ? 'metric' : undefined);
}

function unitFor(amount: number, spellings: string[], preferred: UnitSystem) {
  const units = spellings.flatMap(spelling => findUnit(spelling) ?? []);
  const [first] = units;
  if (!first || !isMeasured(first)) return spellings[0];

  const written = systemOf(units, amount);
  const system = written && (preferred === 'asWritten' ? written : preferred);
  const allAlike = units.every(({ id }) => id === first.id);
  if (allAlike && system === written && system !== 'metric') {
    return spellings[0];
  }
  const ladder = SHOP_UNITS[`${system ?? 'spoon'} ${first.kind}`] ?? {};
  const [best] =
    Object.entries(ladder).find(([, from]) => withoutDust(amount) >= from) ??
    [];
  // The recipes' own word for it keeps the list in their language.
  const isBest = (word: string) => findUnit(word)?.id === findUnit(best)?.id;
  return spellings.find(isBest) ?? best;
}

/** One total a measure. Weight and volume never meet: that would take a guess at density. */
export function addUp(amounts: Amount[], preferred: UnitSystem): Total[] {
  const measures = [...new Set(amounts.map(({ measure }) => measure))];
  // Everything is sorted, so that the order of the meals changes nothing.
  return measures.sort().map(measure => {
    const alike = amounts.filter(each => each.measure === measure);
    const amount = alike
      .map(each => each.amount)
      .sort((a, b) => a - b)
      .reduce((sum, each) => sum + each);
    const spellings = alike.map(each => each.unit ?? '').sort();
    const [size = null] = alike.map(each => each.size).sort();
    const unit = unitFor(amount, spellings, preferred) || null;
    return { measure, amount, unit, size, quantity: roundUp(amount, unit) };
  });
}

/** What buying the rounded quantity brings home, in the units of `amount`. */
export const amountBought = ({ quantity, unit }: Total) =>
  quantity * (findUnit(unit)?.factor ?? 1);

/** "800 g", "5" or "3 (400 g) tins". */
export function formatTotal(total: Total): string {
  const { quantity, unit, size } = total;
  if (!size) return formatAmount(total);
  return joinPresent(
    [formatQuantity(total), `(${size})`, unit && inflectUnit(unit, quantity)],
    ' ',
  );
}
