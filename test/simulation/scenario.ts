import fc from 'fast-check';
import type { Fate } from '../device/FaultyNetwork';

export const PHONES = 3;
const STEPS = 50;
const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

const WEIGHTS = {
  add: 3,
  edit: 12,
  editWithPhoto: 1,
  delete: 2,
  switchVisibility: 3,
  favorite: 1,
  rate: 1,
  restoreLostVersion: 1,
  file: 2,
  deleteCategory: 1,
  renameMenu: 1,
  tick: 3,
  sync: 12,
  syncTogether: 2,
  restart: 1,
};

export type Action = keyof typeof WEIGHTS;

const weighted = <Value extends string>(weights: Record<Value, number>) =>
  fc.oneof(
    ...Object.entries<number>(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value as Value),
      weight,
    })),
  );

const exactly = <Value>(count: number, of: fc.Arbitrary<Value>) =>
  fc.array(of, { minLength: count, maxLength: count });

const fate: fc.Arbitrary<Fate> = weighted({
  deliver: 20,
  dropRequest: 1,
  dropReply: 2,
  deliverTwice: 2,
});

const step = fc.record({
  phone: fc.nat(PHONES - 1),
  action: weighted(WEIGHTS),
  /** Picks the recipe, the name or the value. */
  choice: fc.nat(59),
  /** What becomes of the step's first requests. */
  fates: exactly(8, fate),
  /** The app dies after writing this many records. */
  crashAfter: fc.oneof(
    { arbitrary: fc.constant(null), weight: 6 },
    { arbitrary: fc.nat(6), weight: 1 },
  ),
});

const scenario = fc.record({
  clockSkews: exactly(PHONES, fc.constantFrom(0, HOUR, -HOUR, YEAR, -YEAR)),
  steps: exactly(STEPS, step),
});

export type Step =
  typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const scenarioFor = (seed: number) =>
  fc.sample(scenario, { seed, numRuns: 1, unbiased: true })[0]!;
