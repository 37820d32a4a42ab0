import fc from 'fast-check';
import { dinner } from '../../test/menuFixtures';
import { shoppingEditSchema } from '../schemas/menu';
import { editLine } from './edits';
import { needsOf } from './needs';
import { shoppingList } from './shoppingList';
import { amountBought } from './totals';

const SPELLINGS = {
  tomato: ['tomato', 'Tomatoes', 'ripe tomatoes'],
  leek: ['leek', 'LEEKS', 'thinly sliced leeks'],
  rice: ['rice', 'Rice', 'rinsed rice'],
};

/** Sizes stated apart from the app's own table. */
const UNITS = [
  ['g', 'mass', 1],
  ['kg', 'mass', 1000],
  ['oz', 'mass', 28.3495],
  ['lb', 'mass', 453.592],
  ['ml', 'volume', 1],
  ['l', 'volume', 1000],
  ['tsp', 'volume', 4.92892],
  ['tbsp', 'volume', 14.7868],
  ['cups', 'volume', 236.588],
  ['tins', 'can', 1],
  ['', 'piece', 1],
];

const use = fc.record({
  food: fc.constantFrom(...Object.keys(SPELLINGS)),
  spelling: fc.nat(2),
  quantity: fc.integer({ min: 1, max: 3600 }).map(quarters => quarters / 4),
  unit: fc.constantFrom(...UNITS),
  servings: fc.integer({ min: 1, max: 12 }),
});
const uses = fc.array(use, { minLength: 1, maxLength: 14 });
const people = fc.integer({ min: 1, max: 20 });

const mealOf = ({ food, spelling, quantity, unit: [unit], servings }) =>
  dinner(1, food, {
    servings,
    lines: [`${quantity} ${unit} ${SPELLINGS[food][spelling]}`],
  });

const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 11, numRuns: 200 });

test('merging neither loses nor invents an amount', () => {
  check(uses, people, (uses, people) => {
    const expected = {};
    for (const { food, quantity, unit, servings } of uses) {
      const [, measure, size] = unit;
      expected[`${food} ${measure}`] ??= 0;
      expected[`${food} ${measure}`] += (quantity * size * people) / servings;
    }

    const merged = needsOf(uses.map(mealOf), people).flatMap(need =>
      need.totals.map(total => [
        `${need.meals} ${total.measure}`,
        total.amount,
      ]),
    );

    expect(merged.map(([key]) => key).sort()).toEqual(
      Object.keys(expected).sort(),
    );
    for (const [key, amount] of merged) {
      expect(amount / expected[key]).toBeCloseTo(1, 4);
    }
  });
});

test('what is bought is enough, and less than one unit too much', () => {
  check(uses, people, (uses, people) => {
    const needs = needsOf(uses.map(mealOf), people);
    for (const total of needs.flatMap(need => need.totals)) {
      const spare = amountBought(total) - total.amount;
      const oneUnit = amountBought({ ...total, quantity: 1 });
      expect(spare).toBeGreaterThan(-1e-6);
      expect(spare).toBeLessThan(Math.max(oneUnit, 5));
    }
  });
});

test('the order of the meals changes nothing', () => {
  const twoOrders = uses.chain(all =>
    fc.tuple(
      fc.constant(all),
      fc.shuffledSubarray(all, { minLength: all.length }),
    ),
  );
  check(twoOrders, people, (orders, people) => {
    const [one, other] = orders.map(order =>
      shoppingList(needsOf(order.map(mealOf), people), []),
    );
    expect(other).toEqual(one);
  });
});

test.each(['2 1/3 cups pasta', '5 tablespoons plus 1 teaspoon oil'])(
  '%s can be ticked, though thirds never add up exactly',
  line => {
    for (let people = 1; people <= 20; people++) {
      const needs = needsOf([dinner(1, 'Pasta', { lines: [line] })], people);
      const tick = editLine(shoppingList(needs, [])[0], { checked: true }, 1);
      expect(shoppingList(needs, [tick])).toMatchObject([{ checked: true }]);
    }
  },
);

test('any line can be ticked, and stays so in every unit system', () => {
  const system = fc.constantFrom('asWritten', 'metric', 'us');
  check(uses, people, system, system, (uses, people, tickedIn, readIn) => {
    const meals = uses.map(mealOf);
    const ticks = shoppingList(needsOf(meals, people, tickedIn), []).map(line =>
      shoppingEditSchema.parse(editLine(line, { checked: true }, 1)),
    );
    const lines = shoppingList(needsOf(meals, people, readIn), ticks);
    expect(lines.filter(line => !line.checked)).toEqual([]);
  });
});
