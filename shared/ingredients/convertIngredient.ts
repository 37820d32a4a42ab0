import type { Ingredient } from '../schemas/recipe';
import { formatAmount } from './formatIngredient';
import { roundScaled } from './formatQuantity';
import { replaceMeasures } from './measures';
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
  const tolerance = Math.min(value * 0.06, 0.25);
  return (
    marks.find(mark => Math.abs(mark - value) <= tolerance) ??
    roundScaled(value)
  );
}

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
  let givesBoth = false;
  const converted = replaceMeasures(text, ({ quantity, quantityMax, unit }) => {
    givesBoth ||= unit?.system === system && unit.kind !== 'length';
    const amount =
      isForeign(unit, system) && convert(quantity, quantityMax, unit, system);
    return amount ? formatAmount(amount) : null;
  });
  return givesBoth ? text : converted;
}

/** The qualifier's measure, if it holds nothing else. */
function soleMeasure({ text }: Qualifier) {
  const measure = measureIn(text);
  return measure && text.endsWith(measure.text) ? measure : null;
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
  const noteWithout = (used: Qualifier[], ...added: string[]) =>
    packNote(
      qualifiers
        .filter(qualifier => !used.includes(qualifier))
        .map(({ role, text }) =>
          role === 'itemSize' ? convertWords(text, system) : text,
        )
        .concat(added),
      unit?.system === system ? remark : convertWords(remark, system),
    );

  const { quantity, quantityMax } = ingredient;
  const unchanged = { ...ingredient, note: noteWithout([]) };
  if (!quantity || !isForeign(unit, system)) return unchanged;

  const additions = qualifiers.filter(
    qualifier =>
      qualifier.role === 'addition' &&
      soleMeasure(qualifier)?.unit?.kind === unit.kind,
  );
  for (const qualifier of qualifiers) {
    const own =
      qualifier.role === 'secondMeasure' ? soleMeasure(qualifier) : null;
    if (own?.unit?.system !== system || own.unit.kind === 'length') continue;
    const asWritten = [
      formatAmount(ingredient),
      ...additions.map(({ text }) => text),
    ].join(' ');
    return {
      ...ingredient,
      quantity: own.quantity,
      quantityMax: own.quantityMax,
      unit: own.writtenUnit,
      note: noteWithout([qualifier, ...additions], asWritten),
    };
  }

  const added = additions
    .map(soleMeasure)
    .reduce(
      (sum, measure) =>
        sum +
        (measure?.unit
          ? (measure.quantity * measure.unit.factor) / unit.factor
          : 0),
      0,
    );
  const amount = convert(
    quantity + added,
    quantityMax && quantityMax + added,
    unit,
    system,
  );
  return amount
    ? { ...ingredient, ...amount, note: noteWithout(additions) }
    : unchanged;
}
