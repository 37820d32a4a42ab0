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
