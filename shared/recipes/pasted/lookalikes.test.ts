import { parseIngredient } from '../../ingredients/parseIngredient';
import { readPastedRecipe } from '../readPastedRecipe';
import { RecipeTooLongError } from '../RecipeTooLongError';
import { wholeLines } from './wholeLines';

const read = (...lines) => readPastedRecipe(lines.flat().join('\n'));
const asIngredients = lines =>
  lines.map(line => ({ ...parseIngredient(line), section: null }));
const asSteps = lines => lines.map(text => ({ text }));

test.each([
  'Morning Smoothie',
  'Morning Glory Muffins Recipe',
  'Hello Dollies',
  'OK Sauce',
  'Oi Muchim',
  'Beste appeltaart ooit!',
  'Merci-Torte',
  'Good Luck Black-Eyed Peas',
  'From Scratch Brownies',
  'Oh Henry! Bars',
  'Mac 🧀 Cheese',
  'The Only Brownies You Need',
  'Roast Chicken with Lemon, Garlic and Thyme on a Bed of Root Vegetables',
])('%j is a title', title => {
  const body = ['2 eggs', '100 g flour', 'Bake for 20 minutes.'];
  expect(read(title, body)).toMatchObject({ title, tips: null });
  expect(read(title, 'Sunday lunch', '', 'Ingredients', body)).toMatchObject({
    title,
    tips: 'Sunday lunch',
  });
});

test.each([
  'Cara Cara oranges, peeled|1 fennel bulb',
  'Sure Jell|5 cups strawberries',
  'Yellow cake mix|3 eggs',
  'Syrup|2 eggs|100 g flour',
  '1 lb beef|Lg. onion, chopped|2 eggs|salt',
  '1 Boden|Merci Schokolade|200 ml Sahne',
  '1 onion|TABASCO|2 tins tomatoes',
  '1 pâte brisée|20 cl de crème fraîche épaisse|de la muscade|du sel',
  '1 kg Schweinebraten|2 Zwiebeln|8 Frühlingsrollen',
  '3 peppers, 1 red, 1 green, 1 yellow|4 eggs, 2 whole, 2 yolks',
])('%j are ingredients', list => {
  const lines = list.split('|');
  const ingredients = asIngredients(lines);
  expect(read('Dish', lines)).toMatchObject({ ingredients, tips: null });
  expect(read('Dish', lines, '', 'Mix it all well.')).toMatchObject({
    ingredients,
    steps: asSteps(['Mix it all well.']),
  });
});

test('a food that is also a verb stays in its paragraph', () => {
  const lines = ['2 carrots', 'Dip'];
  expect(read('Snack', lines, '', 'Cut the carrots.').ingredients).toEqual(
    asIngredients(lines),
  );
});

test('parts of a dish in capitals head their ingredients', () => {
  const { ingredients } = read(
    'Bake',
    'TOMATO SAUCE',
    '1 onion',
    'CHEESE SAUCE',
    '1 l milk',
  );
  expect(ingredients.map(row => row.section)).toEqual([
    'TOMATO SAUCE',
    'CHEESE SAUCE',
  ]);
});

test('an amount in two measures is one ingredient', () => {
  expect(
    read('Cake', 'Ingredients: 1 cup + 2 tbsp flour, 2 eggs').ingredients,
  ).toEqual(asIngredients(['1 cup + 2 tbsp flour', '2 eggs']));
});

test.each([
  'Rub with oil.|Roast @200 for 1 hour.',
  'Make the sauce.|Save for later.|Boil the pasta.',
  'Mélanger le tout.|Merci de laisser reposer 1 heure.',
  'Season the bird.|Is the skin pale? Another 10 minutes will do.',
  'Whisk together: 2 tbsp soy, 1 tbsp honey, 1 tsp ginger.|Chill for 2 hours.',
])('%j are steps', list => {
  const lines = list.split('|');
  for (const method of [
    lines,
    lines.join('\n\n'),
    lines.map((line, at) => `${at + 1}. ${line}`),
  ]) {
    expect(read('Dish', '1 chicken', '', method)).toMatchObject({
      ingredients: asIngredients(['1 chicken']),
      steps: asSteps(lines),
    });
  }
});

test.each([
  'Gather your things, making sure that the butter is soft and\nthe eggs are warm.',
  'Prior to cooking, defrost overnight in a fridge or under cold\nrunning water.',
])('%j is one step, though no kitchen verb opens it', step => {
  expect(read('Dish', '2 eggs', '', step, '', 'Bake it.').steps).toMatchObject(
    asSteps([step.replace('\n', ' '), 'Bake it.']),
  );
});

test('advice above the ingredients is not the first step', () => {
  const tips = 'Serve this with crusty bread for a light lunch.';
  expect(
    read('Salad', tips, '', '1 lettuce', '', 'Wash the lettuce.'),
  ).toMatchObject({
    steps: asSteps(['Wash the lettuce.']),
    tips,
  });
});

test('a label takes no list along that isn’t its own', () => {
  expect(
    read('Tart', '', 'Equipment', '1 tin', '2 eggs', 'Bake 20 minutes.').steps,
  ).toMatchObject(asSteps(['Bake 20 minutes.']));
  expect(
    read(
      'Soup',
      'Method',
      'Boil.',
      'To freeze:',
      'Bag it.',
      'To serve:',
      'Add cream.',
    ),
  ).toMatchObject({
    steps: asSteps(['Boil.', 'Add cream.']),
    tips: 'To freeze:\nBag it.',
  });
  expect(
    read('Omelette', 'To make 4 servings', '8 eggs', 'Fry the eggs.').steps,
  ).toMatchObject(asSteps(['Fry the eggs.']));
});

test.each([
  ['gluten-|free', 'gluten-free'],
  ['self-|raising', 'self-raising'],
  ['stir-|ring', 'stirring'],
  ['sun-|flower', 'sunflower'],
])('%j is mended as %j', (broken, word) => {
  expect(wholeLines(broken.split('|'))).toEqual([word]);
});

test('a line of more items than a recipe holds is not taken apart', () => {
  const line = '• egg '.repeat(200_000).trim();
  expect(wholeLines([line])).toHaveLength(1);
  expect(() => readPastedRecipe(line)).toThrow(RecipeTooLongError);
});
