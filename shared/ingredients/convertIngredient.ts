import type { Ingredient } from '../schemas/recipe';
import { formatAmount } from './formatIngredient';
import { roundScaled } from './formatQuantity';
import { findMeasures, replaceMeasures } from './measures';
import { measureIn, packNote, unpackNote, type Qualifier } from './qualifiers';
import { findUnit, inflectUnit, type Unit } from './units';

export type MeasuringSystem = NonNullable<Unit['system']>;

/** The unit to show, by the least grams or millilitres that it suits. */
const LADDERS: Record<
  MeasuringSystem,
  Partial<Record<Unit['kind'], [from: number, unit: string][]>>
> = {
  metric: {
    mass: [
      [1000, 'kg'],
      [0, 'g'],
    ],
    volume: [
      [1000, 'l'],
      [0, 'ml'],
    ],
  },
  us: {
    // No kitchen scale shows less than a quarter of an ounce, so that stays in grams.
    mass: [
      [450, 'lb'],
      [7, 'oz'],
    ],
    volume: [
      [1800, 'quart'],
      [57, 'cup'],
      [14.5, 'tbsp'],
      [0, 'tsp'],
    ],
  },
};

/** The nearest mark on a US measure, if one is within 6%. */
function roundToMark(value: number, unit: string) {
  const marks = (unit === 'cup' ? [1, 2, 4, 3] : [1, 2, 4]).map(
    parts => Math.round(value * parts) / parts,
  );
  const miss = (mark: number) => Math.abs(mark - value);
  const nearest = marks.reduce((best, mark) =>
    miss(mark) < miss(best) ? mark : best,
  );
  return miss(nearest) <= value * 0.06 ? nearest : roundScaled(value);
}

const isOfSystem = (unit: Unit | null, system: MeasuringSystem) =>
  unit?.system === system && unit.kind !== 'length';

const isForeign = (unit: Unit | null, system: MeasuringSystem): unit is Unit =>
  Boolean(unit?.system && unit.system !== system);

function convert(
  quantity: number,
  quantityMax: number | null,
  from: Unit,
  system: MeasuringSystem,
) {
  const unit = LADDERS[system][from.kind]?.find(
    ([least]) => quantity * from.factor >= least,
  )?.[1];
  const to = findUnit(unit);
  if (!unit || !to) return null;

  const inNewUnit = (value: number) => {
    const exact = (value * from.factor) / to.factor;
    return system === 'us' ? roundToMark(exact, unit) : roundScaled(exact);
  };
  return {
    quantity: inNewUnit(quantity),
    quantityMax: quantityMax && inNewUnit(quantityMax),
    unit: inflectUnit(unit, inNewUnit(quantityMax ?? quantity)),
  };
}

/** Converts the weights and volumes in running text, unless it gives both systems. */
export function convertWords(text: string, system: MeasuringSystem) {
  if (findMeasures(text).some(({ unit }) => isOfSystem(unit, system)))
    return text;
  return replaceMeasures(text, ({ quantity, quantityMax, unit }) => {
    const amount =
      isForeign(unit, system) && convert(quantity, quantityMax, unit, system);
    return amount ? formatAmount(amount) : null;
  });
}

/** The first weight or volume of that system in "2 sticks/226 g". */
function measureOfSystem({ role, text }: Qualifier, system: MeasuringSystem) {
  // "About 3 cups chopped" or "150 g cooked" measures something else.
  const measures = role === 'secondMeasure' ? findMeasures(text) : [];
  const isPlain = measures.some(({ end }) => end === text.length);
  return isPlain
    ? measures.find(({ unit }) => isOfSystem(unit, system))
    : undefined;
}

/** The amount in the other system, and the qualifiers that it has taken in or given up. */
function convertAmount(
  ingredient: Ingredient,
  qualifiers: Qualifier[],
  system: MeasuringSystem,
) {
  const { quantity, quantityMax } = ingredient;
  const unit = findUnit(ingredient.unit);
  if (!quantity || !isForeign(unit, system)) return null;

  const additions = qualifiers.filter(
    ({ role, text }) =>
      role === 'addition' && measureIn(text)?.unit?.kind === unit.kind,
  );
  const others = qualifiers.filter(qualifier => !additions.includes(qualifier));

  for (const qualifier of others) {
    const given = measureOfSystem(qualifier, system);
    if (!given) continue;
    const text = [
      formatAmount(ingredient),
      ...additions.map(addition => addition.text),
    ].join(' ');
    return {
      amount: {
        quantity: given.quantity,
        quantityMax: given.quantityMax,
        unit: given.writtenUnit,
      },
      qualifiers: others.map(other =>
        other === qualifier ? { ...other, text } : other,
      ),
    };
  }

  const added = additions
    .map(({ text }) => measureIn(text))
    .reduce(
      (sum, measure) =>
        sum +
        ((measure?.quantity ?? 0) * (measure?.unit?.factor ?? 0)) / unit.factor,
      0,
    );
  const amount = convert(
    quantity + added,
    quantityMax && quantityMax + added,
    unit,
    system,
  );
  return amount && { amount, qualifiers: others };
}

/**
 * The ingredient in metric or US units. Weight stays weight and volume stays
 * volume, unless the recipe itself gives the other as a second measure.
 */
export function convertIngredient(
  ingredient: Ingredient,
  system: MeasuringSystem,
): Ingredient {
  const unit = findUnit(ingredient.unit);
  const { qualifiers, remark } = unpackNote(ingredient.note, unit);
  const converted = convertAmount(ingredient, qualifiers, system);
  return {
    ...ingredient,
    ...converted?.amount,
    note: packNote(
      (converted?.qualifiers ?? qualifiers).map(({ role, text }) =>
        role === 'itemSize' ? convertWords(text, system) : text,
      ),
      unit?.system === system ? remark : convertWords(remark, system),
    ),
  };
}
