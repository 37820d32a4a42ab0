import { tidyRecipe } from '../../shared/recipes/tidyRecipe';
import { recipeFormSchema, valuesOf } from './recipeForm';
import { blankRow, editRow, listOf } from './rows';
import { withPastedRecipe } from './withPastedRecipe';

const check = values =>
  recipeFormSchema.safeParse({ ...valuesOf(), title: 'Soup', ...values });
const withQuantity = (quantity, unit) =>
  check({
    ingredients: listOf([
      {
        ...blankRow(),
        text: 'rice',
        parts: { quantity, unit, name: 'rice', note: '' },
      },
    ]),
  });

test('a draft comes out of the form as it went in', () => {
  const draft = tidyRecipe({
    title: 'Tart',
    yieldText: '12 slices',
    prepTime: 0,
    cookTime: 'P2D',
    tips: 'Serve cold.',
    ingredients: [
      '2/3 cup sugar',
      'Pastry:',
      '1.125 kg flour',
      '3-5 (400 g) tins plums',
    ],
    steps: [{ text: 'Roll.\nChill.', section: 'Pastry' }, { text: 'Bake.' }],
  });
  expect(recipeFormSchema.parse(valuesOf(draft))).toMatchObject(draft);
});

test('a title alone is a recipe', () => {
  expect(check({}).data).toMatchObject({
    servings: 4,
    ingredients: [],
    steps: [],
  });
});

test.each([
  ['1 1/2', 'cups', 1.5],
  ['0,75', 'l', 0.75],
  ['1,500', 'g', 1500],
  ['1,500', 'kg', 1.5],
  [' ', 'g', null],
])('the quantity %j in %s is %s', (typed, unit, quantity) => {
  expect(withQuantity(typed, unit).data.ingredients[0].quantity).toBe(quantity);
});

test.each([
  ['2 big', 'Quantity must be a number'],
  ['5-3', 'Quantity must be a number'],
  ['0', 'Quantity must be more than 0'],
  ['-1', 'Quantity must be more than 0'],
])('the quantity %j is refused on its row', (typed, message) => {
  expect(withQuantity(typed, '').error.issues).toMatchObject([
    { path: ['ingredients', 'byId', expect.any(String)], message },
  ]);
});

test.each([
  ['Mix. Bake.', 'Mix.\n Bake.', ['Mix.', 'Bake.']],
  ['Mix.', '\nMix.', ['', 'Mix.']],
  ['Layer:\nkale', 'Layer:\nkale, salt', ['Layer:\nkale, salt']],
  ['Layer:\nkale', 'Layer:\nkale\n', ['Layer:\nkale', '']],
  ['', 'Step 1\r\nMix.\r\n\r\nStep 2\r\nBake.', ['Mix.', 'Bake.']],
  [
    '',
    'Melt the butter and soften the\nleeks in it.\n.\nServe.',
    ['Melt the butter and soften the leeks in it.', 'Serve.'],
  ],
])('a step changed from %j to %j', (text, changed, texts) => {
  expect(
    editRow('steps', { ...blankRow(), text }, changed).map(row => row.text),
  ).toEqual(texts);
});

test('the numbers of a pasted list are no quantities', () => {
  expect(
    editRow('ingredients', blankRow(), '1. 200 g flour\n2. salt').map(
      row => row.text,
    ),
  ).toEqual(['200 g flour', 'salt']);
});

test('a pasted recipe overwrites nothing, and loses nothing of its own', () => {
  const typed = {
    ...valuesOf(),
    title: 'Mum’s dal',
    servings: 6,
    tips: 'Double it.',
  };
  expect(withPastedRecipe(typed, 'Tarka dal\n1 cup lentils')).toMatchObject({
    title: 'Mum’s dal',
    servings: 6,
    servingsAssumed: false,
    tips: 'Double it.\n\nTarka dal',
  });
});
