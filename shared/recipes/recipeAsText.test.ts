import fc from 'fast-check';
import { parseIngredient } from '../ingredients/parseIngredient';
import { draftSchema } from '../schemas/recipe';
import { displayRecipe } from './displayRecipe';
import { readPastedRecipe } from './readPastedRecipe';
import { recipeAsText } from './recipeAsText';
import { tidyRecipe } from './tidyRecipe';

test('is clean text at the chosen servings', () => {
  const recipe = tidyRecipe({
    title: 'Leek soup',
    servings: 2,
    cookTime: 95,
    ingredients: ['1 leek, sliced', 'To serve:', '¼ cup cream'],
    steps: ['Simmer.', 'Blend.'],
    tips: 'Freezes well.',
  });
  expect(recipeAsText(recipe, 4).split('\n\n')).toEqual([
    'Leek soup',
    'Servings: 4\nCook: 1 h 35 min',
    'Ingredients\n• 2 leeks, sliced',
    'To serve:\n• ½ cup cream',
    'Steps\n1. Simmer.\n2. Blend.',
    'Tips\nFreezes well.',
  ]);
});

describe('pasted back', () => {
  const oneOf = fc.constantFrom;
  const section = oneOf(
    null,
    null,
    'Pastry',
    'For the sauce',
    '2 days ahead',
    'Notes',
    'Preparation',
    'What to do while the dough is resting in the fridge',
  );
  const line = oneOf(
    '1½ cups flour, sifted',
    '125 g butter',
    '0,75 l Milch',
    '3-5 sage leaves',
    '1 (400 g) tin beans',
    '1 cup (180 g) lentils',
    'Juice of 1 lemon',
    'pepper to taste',
    'pinch of salt',
    '3 cuillères à soupe de miel',
    'Roast chicken left over from Sunday.',
    '2 portions',
    '⅔ cup (160 ml) plus 2 tbsp cream',
    '1 cup cream ((or milk) cold)',
  );
  const stepText = oneOf(
    'Stir.',
    'Cook: 20 minutes',
    '2 eggs go in next',
    'Add the following:',
    'Tip: go slowly',
    'Serves 4',
    'Method',
    'Whisk the eggs with the sugar until they are pale\nand thick.',
    'Layer:\n- pasta\n- sauce',
    'Knead.\n\nRest.',
    'Fold:\n1. left\n2. right',
  );
  const recipes = fc
    .record({
      title: oneOf(
        'Leek soup',
        '3 bean chilli',
        '15 minute pasta',
        'Cook 20 minutes',
        'Tips',
        '麻婆豆腐',
        '#1 brownies',
      ),
      servings: fc.integer({ min: 1, max: 50 }),
      yieldText: oneOf(
        null,
        '12 cookies',
        'Makes 1.5 litres',
        'Serves 4-6',
        '12',
      ),
      prepMin: fc.option(fc.nat(3000)),
      cookMin: fc.option(fc.nat(3000)),
      ingredients: fc.array(
        fc.tuple(line, section).map(([text, title]) => ({
          ...parseIngredient(text),
          section: title,
        })),
      ),
      steps: fc.array(fc.record({ text: stepText, section })),
      tips: oneOf(
        null,
        'Freezes well.',
        'Serves 2 as a main.\n\nIngredients\n2 more eggs',
        'https://example.com/video',
      ),
      sourceUrl: oneOf(null, 'https://example.com/soup?a=1'),
    })
    .map(recipe => draftSchema.parse(recipe));
  const seeded = { seed: 5, numRuns: 300 };

  test('gives the same recipe', () => {
    fc.assert(
      fc.property(recipes, recipe => {
        expect(readPastedRecipe(recipeAsText(recipe))).toEqual({
          ...recipe,
          servingsAssumed: false,
        });
      }),
      seeded,
    );
  });

  test('keeps the steps when an ingredient comes back in other words', () => {
    const recipe = draftSchema.parse({
      title: 'Beans',
      servings: 2,
      ingredients: [{ name: 'beans (young), washed' }],
      steps: [{ text: 'Cook: 20 minutes' }],
    });
    expect(readPastedRecipe(recipeAsText(recipe)).steps).toEqual(recipe.steps);
  });

  test('gives what the sender saw, at any servings', () => {
    fc.assert(
      fc.property(
        recipes,
        fc.integer({ min: 1, max: 50 }),
        (recipe, servings) => {
          expect(
            displayRecipe(readPastedRecipe(recipeAsText(recipe, servings))),
          ).toEqual(displayRecipe(recipe, { servings }));
        },
      ),
      seeded,
    );
  });
});
