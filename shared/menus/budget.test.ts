import fc from 'fast-check';
import { dinner, menuWith } from '../../test/menuFixtures';
import { budgetLeft, totalCost } from './budget';
import { mealsToCheapen, withCheaperMeals } from './cheaper';
import { mealsFor } from './meals';

const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });

const costing = costs =>
  costs.map((estCost, index) =>
    dinner(index + 1, `Meal ${index + 1}`, { estCost }),
  );

test.each([
  ['EUR', 2],
  ['JPY', 0],
  ['KWD', 3],
])(
  'in %s the total is exactly the sum of the known costs',
  (currency, decimals) => {
    const minorUnits = fc.bigInt({ min: 1n, max: 999_999_999n });
    const major = minor => minor && Number(`${minor}e-${decimals}`);

    check(
      fc.array(fc.option(minorUnits), { maxLength: 7 }),
      minorUnits,
      (costs, budget) => {
        const menu = menuWith({
          currency,
          budgetAmount: major(budget),
          items: costing(costs.map(major)),
        });
        const sum = costs.reduce((total, cost) => total + (cost ?? 0n), 0n);

        expect(menu.estimatedTotal).toBe(Number(major(sum)));
        expect(budgetLeft(menu)).toBe(Number(major(budget - sum)));
      },
    );
  },
);

test('the dearest unlocked meals are the ones to make cheaper', () => {
  const items = costing([4, 12, 9, null, 7]);
  items[1].locked = true;
  const titles = budgetAmount =>
    mealsToCheapen(menuWith({ items, budgetAmount })).map(({ title }) => title);

  expect(titles(32)).toEqual([]);
  expect(titles(30)).toEqual(['Meal 3']);
  expect(titles(5)).toEqual(['Meal 3', 'Meal 5', 'Meal 1']);
});

test('whatever is offered, cheaper never raises the total or touches a locked meal', () => {
  const cost = fc.option(fc.integer({ min: 0, max: 30 }));
  const meal = fc.record({ cost, offer: cost, locked: fc.boolean() });

  check(fc.array(meal, { maxLength: 7 }), meals => {
    const items = meals.map(({ cost, locked }, index) =>
      dinner(index + 1, 'Old', { estCost: cost, locked }),
    );
    const menu = menuWith({ items });

    const after = withCheaperMeals(
      menu,
      costing(meals.map(({ offer }) => offer)),
      items,
    );

    expect(totalCost(after, 'EUR')).toBeLessThanOrEqual(menu.estimatedTotal);
    expect(after).toHaveLength(items.length);
    expect(after).toEqual(
      expect.arrayContaining(items.filter(item => item.locked)),
    );
  });
});

test('more people need more food and more money, and an unknown cost stays unknown', () => {
  const items = [
    dinner(1, 'Pilaf', { estCost: 5.01, lines: ['300 g rice'] }),
    dinner(2, 'Soup'),
  ];

  expect(mealsFor(6, menuWith({ items }))).toMatchObject([
    {
      estCost: 7.52,
      recipe: { servings: 6, ingredients: [{ quantity: 450 }] },
    },
    { estCost: null, recipe: null },
  ]);
});
