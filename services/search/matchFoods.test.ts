import { sampleRecipe } from '../../test/device/sampleRecipe';
import { toListed } from '../store/listedRecipe';
import { matchFoods } from './matchFoods';

const recipes = [
  sampleRecipe('Cake', ['eggs', 'flour', 'sugar']),
  sampleRecipe('Boiled egg', ['egg']),
  sampleRecipe('Frittata', ['large eggs', 'baby spinach', 'feta', 'oil']),
  sampleRecipe('Moussaka', ['eggplant', 'red wine', 'onion']),
  sampleRecipe('Rührei', ['Eier', 'Tomate']),
  sampleRecipe('麻婆豆腐', ['嫩豆腐']),
].map(toListed);

test('recipes that use the most foods come first, then those that need the least besides', () => {
  expect(matchFoods(recipes, ['Egg', 'spinach'])).toMatchObject([
    { recipe: { title: 'Frittata' }, matched: ['Egg', 'spinach'], missing: 2 },
    { recipe: { title: 'Boiled egg' }, matched: ['Egg'], missing: 0 },
    { recipe: { title: 'Cake' }, matched: ['Egg'], missing: 2 },
  ]);
});

test.each([
  ['onions', ['Moussaka']],
  ['red onion', []],
  ['Ei', ['Rührei']],
  ['Tomaten', ['Rührei']],
  ['豆腐', ['麻婆豆腐']],
  ['(*', []],
])('%s', (food, titles) => {
  expect(matchFoods(recipes, [food]).map(({ recipe }) => recipe.title)).toEqual(
    titles,
  );
});

const uses = (food, ingredient) =>
  matchFoods([toListed(sampleRecipe('Dish', [ingredient]))], [food]).length > 0;

test.each([
  ['2 lemons', 'lemon juice'],
  ['half an onion', 'onions'],
  ['200 g feta', 'feta'],
  ['leftover rice', 'basmati rice'],
  ['chicken', 'chicken thighs'],
  ['butter', 'butter or olive oil'],
  ['coconut milk', 'coconut milk'],
  ['stock', 'chicken stock'],
  ['pomodoro', 'pomodori'],
  ['zucchine', 'zucchina'],
  ['poireau', 'poireaux'],
  ['limones', 'limón'],
  ['ei', 'eieren'],
  ['tuna', 'tuna in olive oil'],
  ['beans', 'baked beans in tomato sauce'],
  ['thon', "thon à l'huile"],
  ['tonno', "tonno sott'olio"],
  ['artichauts', "fonds d'artichaut"],
  ['tortillas', 'flour tortillas'],
  ['tortillas', 'corn tortillas'],
  ['miso', 'white miso paste'],
  ['butternut', 'butternut squash'],
])('%s will do as %s', (food, ingredient) => {
  expect(uses(food, ingredient)).toBe(true);
});

test.each([
  ['chicken', 'chicken stock'],
  ['chicken', 'chicken or vegetable broth'],
  ['rice', 'rice vinegar'],
  ['eggs', 'egg noodles'],
  ['olives', 'olive oil'],
  ['milk', 'coconut milk'],
  ['butter', 'peanut butter'],
  ['butter', 'butter beans'],
  ['pasta', 'tomato paste'],
  ['pollo', 'caldo de pollo'],
  ['lait', 'lait de coco'],
])('%s won’t do as %s', (food, ingredient) => {
  expect(uses(food, ingredient)).toBe(false);
});
