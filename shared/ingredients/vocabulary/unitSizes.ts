export interface UnitSize {
  /** A `package` holds a fixed amount, however many of them the recipe needs. */
  kind: 'mass' | 'volume' | 'length' | 'count' | 'package';
  /** Grams, millilitres or millimetres in one; 1 for what is counted. */
  factor: number;
  /** Null where cooks of both systems use the unit, as with spoons. */
  system: 'metric' | 'us' | null;
}

const OUNCE = 28.349523125;
const CUP = 236.5882365;

export const MEASURED_UNITS: Record<string, UnitSize> = {
  milligram: { kind: 'mass', factor: 0.001, system: 'metric' },
  gram: { kind: 'mass', factor: 1, system: 'metric' },
  decagram: { kind: 'mass', factor: 10, system: 'metric' },
  hectogram: { kind: 'mass', factor: 100, system: 'metric' },
  metricPound: { kind: 'mass', factor: 500, system: 'metric' },
  kilogram: { kind: 'mass', factor: 1000, system: 'metric' },
  ounce: { kind: 'mass', factor: OUNCE, system: 'us' },
  pound: { kind: 'mass', factor: OUNCE * 16, system: 'us' },

  millilitre: { kind: 'volume', factor: 1, system: 'metric' },
  centilitre: { kind: 'volume', factor: 10, system: 'metric' },
  decilitre: { kind: 'volume', factor: 100, system: 'metric' },
  litre: { kind: 'volume', factor: 1000, system: 'metric' },
  teaspoon: { kind: 'volume', factor: CUP / 48, system: null },
  dessertspoon: { kind: 'volume', factor: CUP / 24, system: null },
  tablespoon: { kind: 'volume', factor: CUP / 16, system: null },
  fluidOunce: { kind: 'volume', factor: CUP / 8, system: 'us' },
  cup: { kind: 'volume', factor: CUP, system: 'us' },
  pint: { kind: 'volume', factor: CUP * 2, system: 'us' },
  quart: { kind: 'volume', factor: CUP * 4, system: 'us' },
  gallon: { kind: 'volume', factor: CUP * 16, system: 'us' },

  millimetre: { kind: 'length', factor: 1, system: 'metric' },
  centimetre: { kind: 'length', factor: 10, system: 'metric' },
  inch: { kind: 'length', factor: 25.4, system: 'us' },
};

export const PACKAGE_UNITS = new Set([
  'bag',
  'bar',
  'block',
  'bottle',
  'box',
  'can',
  'carton',
  'jar',
  'package',
  'sachet',
  'tub',
  'tube',
]);
