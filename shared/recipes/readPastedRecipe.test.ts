import fc from 'fast-check';
import { formatIngredient } from '../ingredients/formatIngredient';
import { readPastedRecipe } from './readPastedRecipe';
import { UNTITLED } from './tidyRecipe';

function read(text) {
  const draft = readPastedRecipe(text);
  const inSection = ({ section }, line) =>
    section ? `${section} > ${line}` : line;
  return {
    ...draft,
    ingredients: draft.ingredients.map(row =>
      inSection(row, formatIngredient(row)),
    ),
    steps: draft.steps.map(row => inSection(row, row.text)),
  };
}

test('a note with headings', () => {
  expect(
    read(`Plum cake
      The one that Gran made every September.
      Serves 8 | Prep: 20 mins | Cook time: 1 hour

      INGREDIENTS
      For the batter
      200g flour
      2 eggs
      Topping:
      6 plums, halved

      Method
      1. Beat the flour and eggs together until there are no
      lumps left.
      2. Cook 50 minutes.

      Notes
      Keeps for 3 days.`),
  ).toMatchObject({
    title: 'Plum cake',
    servings: 8,
    servingsAssumed: false,
    prepMin: 20,
    cookMin: 60,
    ingredients: [
      'For the batter > 200 g flour',
      'For the batter > 2 eggs',
      'Topping > 6 plums, halved',
    ],
    steps: [
      'Beat the flour and eggs together until there are no lumps left.',
      'Cook 50 minutes.',
    ],
    tips: 'The one that Gran made every September.\n\nKeeps for 3 days.',
  });
});

test('a message with no headings and no full stops', () => {
  expect(
    read(`pancakes
      butter
      2 eggs
      1 cup milk
      salt
      whisk it all together
      fry in a hot pan
      2 minutes a side`),
  ).toMatchObject({
    title: 'pancakes',
    servingsAssumed: true,
    ingredients: ['butter', '2 eggs', '1 cup milk', 'salt'],
    steps: ['whisk it all together', 'fry in a hot pan', '2 minutes a side'],
    tips: null,
  });
});

test('Markdown, with Windows line ends', () => {
  expect(
    read(
      '\ufeff# 3 bean chilli\r\n\r\n**Servings:** 6\r\n\r\n## 🥕 Ingredients\r\n* **2 tins** beans\r\n\r\n## Steps\r\n### Step 1\r\nWarm the beans.\r\n\r\n### Step 2\r\n**Season** well.',
    ),
  ).toMatchObject({
    title: '3 bean chilli',
    servings: 6,
    ingredients: ['2 tins beans'],
    steps: ['Warm the beans.', 'Season well.'],
    tips: null,
  });
});

test('labels and values on lines of their own, as copied from a page', () => {
  expect(
    read(
      'Dal\nPrep Time:\n10 mins\nServings:\n3\nIngredients\n▢\n1 cup lentils\nDirections\n1\nBoil the lentils.',
    ),
  ).toMatchObject({
    prepMin: 10,
    servings: 3,
    ingredients: ['1 cup lentils'],
    steps: ['Boil the lentils.'],
    tips: null,
  });
});

test('lists on the line of their heading', () => {
  expect(
    read(
      'Toast\nIngredients: 2 slices bread (white, thick), butter\nMethod: Toast, then butter.\nTip: eat it hot',
    ),
  ).toMatchObject({
    ingredients: ['2 slices bread, white, thick', 'butter'],
    steps: ['Toast, then butter.'],
    tips: 'eat it hot',
  });
});

test('numbered steps in one paragraph', () => {
  expect(
    read(
      'Tea\n\n1 tea bag\n\n1. Boil the water. 2. Pour it on. 3. Wait until 4. Drink.',
    ).steps,
  ).toEqual(['Boil the water.', 'Pour it on.', 'Wait until 4. Drink.']);
});

test('a list with no title', () => {
  expect(
    read('2 eggs\n1 tbsp butter\n\nScramble them slowly in the butter.'),
  ).toMatchObject({
    title: UNTITLED,
    ingredients: ['2 eggs', '1 tbsp butter'],
    steps: ['Scramble them slowly in the butter.'],
  });
});

test.each([
  'Suppe\nZutaten für 2 Personen:\n1 Zwiebel\nÖl zum Braten\nZubereitung\nZwiebel schälen.',
  'Suppe\nFür 2 Personen\n\n1 Zwiebel\nÖl zum Braten\n\nZwiebel schälen',
  'Soupe\nPréparation : 10 min\nIngrédients (pour 2 personnes)\n1 oignon\nsel\nPréparation\nCouper l’oignon.',
  'Sopa\n2 raciones\nIngredientes\n1 cebolla\nsal\nElaboración\nPicar la cebolla.',
  'Zuppa\nIngredienti per 2 persone\n1 cipolla\nsale q.b.\nProcedimento\nTagliare la cipolla.',
  'Soep\nVoor 2 personen\nIngrediënten\n1 ui\nzout\nBereiding\nSnijd de ui.',
  'Sopa\nRendimento: 2 porções\nIngredientes\n1 cebola\nsal\nModo de preparo\nCorte a cebola.',
])('%j', text => {
  const { servings, ingredients, steps, tips } = read(text);
  expect([servings, ingredients.length, steps.length, tips]).toEqual([
    2,
    2,
    1,
    null,
  ]);
});

test.each([
  '[3/12/26, 6:42:11 PM] Mum: Cake\n[3/12/26, 6:43:02 PM] Mum: 200 g flour\n2 eggs\n1 cup milk\n[3/12/26, 6:44:00 PM] Mum: Bake it.',
  '12.03.26, 18:42 - Oma: Cake\n200 g flour\n2 eggs\n1 cup milk\n12.03.26, 18:44 - Oma: Bake it.',
  '🍰 *Cake*\n*Ingredients:*\n🌾 200 g flour\n🥚 2 eggs\n✔️ 1 cup milk\n*Method:*\n1️⃣ Bake it.',
  '# Cake\n![](a.jpg)\n## Ingredients\n| Amount | Food |\n|--|--|\n| 200 g | flour |\n| 2 | eggs |\n| 1 cup | milk |\n## Method\n> Bake *it*.',
  'Here is one:\n### **Cake**\nIngredients\n- *200 g* flour\n- __2__ eggs\n- `1 cup` milk\nMethod\nBake it.',
  'Cake\nIngredients\n1. 200 g flour\n2. 2 eggs\n3. 1 cup milk\nMethod\nBake it.',
  'Cake\nIngredients\n200 g flour\n2 - eggs\n1. cup milk\nMethod\nBake it.',
  'Cake\nIngredients\n200 g\nflour\n2\neggs\n1 cup\nmilk\nMethod\nBake it.',
  'Cake\nIngredients\nflour\n200 g\neggs\n2\nmilk\n1 cup\nMethod\nBake it.',
  'Cake\n200g flour, 2 eggs, 1 cup milk\nBake it.',
])('is the same cake: %j', text => {
  expect(read(text)).toMatchObject({
    title: 'Cake',
    ingredients: ['200 g flour', '2 eggs', '1 cup milk'],
    steps: ['Bake it.'],
  });
});

test.each([
  'Soupe pour 2 personnes',
  'Soup (serves 2)',
  'Soep\n2 personen • 30 min',
])('%j gives its servings', opening => {
  expect(read(`${opening}\n1 leek`)).toMatchObject({
    servings: 2,
    ingredients: ['1 leek'],
  });
});

test('keeps every line, in whatever order they come', () => {
  const LINES = [
    '',
    'Ingredients',
    'Method',
    'Notes',
    'Serves 4',
    'Serves 2 X',
    'Makes 12 X',
    'Prep: 5 min X',
    'Tip: X',
    'X',
    'X:',
    '## X',
    '2 cups X',
    '- X',
    '1. Stir the X well.',
    'Ingredients: X, salt',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...LINES), { maxLength: 20, size: 'max' }),
      lines => {
        const text = lines
          .map((line, at) => line.replace('X', `keptword${at}x`))
          .join('\n');
        const wordsIn = all => new Set(all.match(/keptword\d+x/g));
        expect(wordsIn(JSON.stringify(readPastedRecipe(text)))).toEqual(
          wordsIn(text),
        );
      },
    ),
    { seed: 9, numRuns: 500 },
  );
});
