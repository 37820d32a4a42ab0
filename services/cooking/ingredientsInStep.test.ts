import { ingredientsInStep } from './ingredientsInStep';

test.each([
  ['Warm the oil and add the garlic.', 'olive oil', true],
  ['Warm the oil and add the garlic.', 'garlic cloves', true],
  ['Warm the oil.', 'oil for frying', true],
  ['Beat in the egg.', 'large eggs', true],
  ['Add the cloves.', 'cloves', true],
  ['Die Zwiebeln würfeln.', 'rote Zwiebel', true],
  ['Die Eier trennen.', 'Ei', true],
  ['Faire chauffer l’huile.', 'huile d’olive', true],
  ['Battre les oeufs.', 'œufs', true],
  ['Line a large baking tray.', 'large eggs', false],
  ['Line a large baking tray.', 'baking powder', false],
  ['Brown the chicken.', 'brown sugar', false],
  ['Brown the chicken.', 'chicken stock', false],
  ['Slice the eggplant.', 'egg', false],
])('“%s” names %s: %s', (text, name, isNamed) => {
  const found = ingredientsInStep({ text, section: null }, [
    { name, section: null },
  ]);
  expect(found).toHaveLength(isNamed ? 1 : 0);
});

test('of two butters a step takes its section’s, or else both', () => {
  const butters = [
    { name: 'cold butter', section: 'Pastry' },
    { name: 'butter', section: 'Filling' },
  ];
  const text = 'Add the butter.';
  expect(ingredientsInStep({ text, section: 'Filling' }, butters)).toEqual([
    butters[1],
  ]);
  expect(ingredientsInStep({ text, section: null }, butters)).toEqual(butters);
});
