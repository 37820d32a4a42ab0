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

const ADDS_UP = /^,? ?(?:(?:\+|plus|and) ?)?$/;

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

/** The weight or volume of that system in "2 sticks/226 g", in its parts: "1 lb", "2 oz". */
function measureOfSystem({ role, text }: Qualifier, system: MeasuringSystem) {
  const measures = role === 'secondMeasure' ? findMeasures(text) : [];
  // "About 3 cups chopped" or "150 g cooked" measures something else.
  const isPlain = measures.some(({ end }) => end === text.length);
  const at = measures.findIndex(({ unit }) => isOfSystem(unit, system));
  const [main, next] = [measures[at], measures[at + 1]];
  if (!main || !isPlain) return null;

  const [before, between] = [
    text.slice(0, main.start),
    text.slice(main.end, next?.start),
  ];
  // Of "2 x 200 g", the 200 g is only a part.
  if (/[\dx×] ?$/.test(before.replace(/approx/i, ''))) return null;
  return { main, rest: ADDS_UP.test(between) ? next : undefined };
}

/** Swaps the amount with the second measure that the recipe itself gives in the other system. */
function swapAmount(
  ingredient: Ingredient,
  qualifiers: Qualifier[],
  system: MeasuringSystem,
) {
  for (const [at, qualifier] of qualifiers.entries()) {
    const given = measureOfSystem(qualifier, system);
    if (!given) continue;
    const { quantity, quantityMax, writtenUnit } = given.main;
    const before = qualifiers.slice(0, at);
    const additions = before.filter(
      ({ role }) => role === 'addition' || role === 'adjustment',
    );
    const written = [
      formatAmount(ingredient),
      ...additions.map(({ text }) => text),
    ];
    const swapped: Qualifier[] = [{ ...qualifier, text: written.join(' ') }];
    if (given.rest)
      swapped.unshift({ role: 'addition', text: `+ ${given.rest.text}` });
    return {
      amount: { quantity, quantityMax, unit: writtenUnit },
      qualifiers: [
        ...swapped,
        ...before.filter(other => !additions.includes(other)),
        ...qualifiers.slice(at + 1),
      ],
    };
  }
  return null;
}

/** The amount in the other system, with "plus 2 tbsp" added in. */
function convertAmount(
  { quantity, quantityMax }: Ingredient,
  unit: Unit,
  qualifiers: Qualifier[],
  system: MeasuringSystem,
) {
  let added = 0;
  const others = qualifiers.filter(({ role, text }) => {
    const measure = role === 'addition' ? measureIn(text) : null;
    if (measure?.unit?.kind !== unit.kind) return true;
    added += (measure.quantity * measure.unit.factor) / unit.factor;
    return false;
  });
  const amount =
    quantity !== null &&
    convert(quantity + added, quantityMax && quantityMax + added, unit, system);
  return amount ? { amount, qualifiers: others } : null;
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
  const converted =
    ingredient.quantity && isForeign(unit, system)
      ? (swapAmount(ingredient, qualifiers, system) ??
        convertAmount(ingredient, unit, qualifiers, system))
      : null;
  return {
    ...ingredient,
    ...converted?.amount,
    note: packNote(
      (converted?.qualifiers ?? qualifiers).map(({ role, text }) =>
        role === 'itemSize' || role === 'adjustment'
          ? convertWords(text, system)
          : text,
      ),
      unit?.system === system ? remark : convertWords(remark, system),
    ),
  };
}
