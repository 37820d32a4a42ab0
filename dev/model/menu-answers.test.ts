import fc from 'fast-check';
import { mealsQuestion } from '../../server/src/planning/meals.question';
import { currencyOptions } from '../../shared/money/currencies';
import { menuAnswers } from './menu-answers';
import { seededRandom } from './random';

const week = {
  people: 4,
  budget: 110,
  currency: 'EUR',
  diet: null,
  avoidFoods: [],
  note: null,
  wanted: Array(7)
    .fill([{ meal: 'lunch' }, { meal: 'dinner' }])
    .flat(),
  notThese: [],
  ownRecipes: [],
};

const planned = (fields, seed = '') =>
  menuAnswers.menu({ ...week, ...fields }, seededRandom(seed)).meals;
const totalOf = meals => meals.reduce((sum, { cost }) => sum + cost, 0);

test('any week is answered with 14 different dishes that the server accepts', () => {
  const wishes = fc.record({
    people: fc.integer({ min: 1, max: 20 }),
    budget: fc.integer({ min: 0, max: 1e9 }),
    currency: fc.constantFrom(
      ...currencyOptions('XXX').map(({ value }) => value),
    ),
    diet: fc.constantFrom(null, 'vegan', 'gluten-free', 'vegan, gluten-free'),
    avoidFoods: fc.subarray(['rice', 'tomatoes', 'onion', 'nuts']),
  });
  fc.assert(
    fc.property(wishes, fields => {
      const { schema, check } = mealsQuestion({ ...week, ...fields });
      const meals = planned(fields);

      expect(check(schema.parse({ meals }))).toBeUndefined();
      expect(new Set(meals.map(({ title }) => title)).size).toBe(14);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('menus vary, and follow the budget and the currency', () => {
  const generous = totalOf(planned({ budget: 1e6 }));

  expect(planned({}, 'again')).not.toEqual(planned({}));
  expect(totalOf(planned({ budget: 60 }))).toBeLessThan(generous);
  expect(totalOf(planned({ budget: 1e6, currency: 'JPY' }))).toBeGreaterThan(
    100 * generous,
  );
});

test('a tiny budget gets no dear dish, and a large one gets dearer food', () => {
  const thrifty = planned({ budget: 1 });

  expect(Math.max(...thrifty.map(({ cost }) => cost))).toBeLessThan(8);
  expect(totalOf(planned({ budget: 300 }))).toBeGreaterThan(
    1.5 * totalOf(thrifty),
  );
});

test('a vegan week has whole dishes, and pulses or tofu in many', () => {
  const titles = planned({ diet: 'vegan' }).map(({ title }) => title);
  const count = words => titles.filter(title => words.test(title)).length;

  expect(count(/ and /)).toBe(14);
  expect(count(/lentil|chickpea|tofu|(black|white) bean/i)).toBeGreaterThan(5);
});

test("the cook's own dinners are used, and their cakes are not", () => {
  const ownRecipes = [
    { own: 1, title: 'Plum cake', with: 'plums, flour' },
    { own: 2, title: 'Bean stew', with: 'beans, carrots' },
  ];
  expect(planned({ ownRecipes }).flatMap(({ own }) => own ?? [])).toEqual([2]);
});
