import sharp from 'sharp';
import {
  collectionOf,
  importFile,
  paprikaRecipe,
  zipOf,
} from '../../../test/archives';
import { picture } from '../../../test/pictures';
import { startTestServer } from '../../../test/test-server';

const SOURCE = 'https://pies.example/leek';

let server, large, small;
beforeAll(async () => {
  server = await startTestServer();
  large = await picture(120, 80).jpeg().toBuffer();
  small = await picture(30, 20).webp().toBuffer();
});
afterAll(() => server.close());

/** Imports a file of one recipe into a new account. */
async function imported(file) {
  const cook = await server.signUp();
  await importFile(cook, await file).expect(200, {
    imported: 1,
    duplicates: 0,
    skipped: [],
    withoutPhoto: [],
  });
  const [recipe] = await collectionOf(cook);
  const photo =
    recipe.photoUrl &&
    (await sharp((await cook.get(recipe.photoUrl)).body).metadata());
  return { ...recipe, photoWidth: photo?.width };
}

/** The same pie, which each test writes in its app's way. */
const PIE = {
  title: 'Leek pie',
  servings: 8,
  ingredients: [
    { quantity: 200, unit: 'g', name: 'flour', section: 'Pastry' },
    {
      quantity: 3,
      unit: null,
      name: 'leeks',
      note: 'sliced',
      section: 'Inside',
    },
  ],
  steps: [{ text: 'Roll out the pastry.' }, { text: 'Fill and bake.' }],
  tips: expect.stringContaining('Good cold.'),
  categories: ['Pies', 'Winter'],
  sourceType: 'link',
  sourceUrl: SOURCE,
  visibility: 'private',
  photoWidth: 120,
};
const TIMES = { prepMin: 20, cookMin: 200 };

test('Paprika: notes, categories, servings, source, times in words and the best photo all arrive', async () => {
  const recipe = paprikaRecipe('Leek pie', {
    ingredients:
      '**Pastry**\n200 g [recipe:flour]\n\nInside:\n3 **leeks**, sliced',
    directions: 'Roll out the pastry.\n[photo:1]\nFill and **bake**.',
    notes: 'Good cold.',
    categories: ['Pies', 'Winter'],
    servings: '8 servings',
    prep_time: '20 mins',
    cook_time: '3 hours 20 minutes',
    source: 'Aunt May',
    source_url: SOURCE,
    rating: 4,
    on_favorites: 1,
    created: '2021-03-04T10:00:00Z',
    photo_data: small.toString('base64'),
    photos: [small, large].map(photo => ({ data: photo.toString('base64') })),
  });
  expect(
    await imported(zipOf({ 'Leek pie.paprikarecipe': recipe })),
  ).toMatchObject({
    ...PIE,
    ...TIMES,
    tips: 'Good cold.\n\nSource: Aunt May',
    rating: { mine: 4 },
    favorite: true,
    createdAt: '2021-03-04T10:00:00.000Z',
  });
});

describe('Mealie', () => {
  const ingredients = [
    {
      title: 'Pastry',
      quantity: 200,
      unit: { name: 'g' },
      food: { name: 'flour' },
      note: '',
    },
    {
      title: 'Inside',
      quantity: 1,
      unit: null,
      food: null,
      note: '3 leeks, sliced',
    },
  ];
  const steps = PIE.steps.map(({ text }) => ({ title: '', text }));

  test('a zip, wrapped in a folder by a Mac', async () => {
    const archive = zipOf({
      '__MACOSX/export/recipes/pie/._pie.json': 'litter',
      'export/recipes/pie/images/min-original.webp': small,
      'export/recipes/pie/images/original.webp': large,
      'export/recipes/pie/pie.json': {
        name: 'Leek pie',
        recipe_ingredient: ingredients,
        recipe_instructions: steps,
        recipe_yield: '8 servings',
        recipe_category: ['Pies'],
        tags: [{ name: 'Winter' }],
        notes: [{ title: 'Leftovers', text: 'Good cold.' }],
        prep_time: '20 Minutes',
        perform_time: '3 Hours 20 Minutes',
        org_url: SOURCE,
        rating: 5,
      },
    });
    expect(await imported(archive)).toMatchObject({
      ...PIE,
      ...TIMES,
      rating: { mine: 5 },
    });
  });

  test('a current export: times in seconds, plurals, a recipe as an ingredient, substitutes and comments', async () => {
    const archive = zipOf({
      'pie.json': {
        name: 'Leek pie',
        recipe_servings: 8,
        recipe_yield_quantity: 2,
        recipe_yield: 'pies',
        prep_time: 'plus chilling',
        prep_time_seconds: 1200,
        perform_time: null,
        perform_time_seconds: 12_000,
        recipe_ingredient: [
          {
            quantity: 1,
            food: null,
            referenced_recipe: { name: 'Shortcrust' },
          },
          {
            quantity: 3,
            food: { name: 'leek', plural_name: 'leeks' },
            substitutions: [{ substitute_food: { name: 'onion' }, note: null }],
          },
          {
            quantity: 2,
            unit: { name: 'cup', plural_name: 'cups' },
            food: { name: 'milk' },
          },
          { quantity: 4, food: null, note: 'eggs' },
          { quantity: 0, food: null, note: '1 tsp salt' },
        ],
        recipe_instructions: [
          { text: 'Bake.<img src="/api/media/step.jpg" width="100%"/>' },
        ],
        comments: [{ text: 'Less salt next time.' }],
      },
      'original.webp': large,
    });
    expect(await imported(archive)).toMatchObject({
      ...TIMES,
      servings: 8,
      yieldText: '2 pies',
      ingredients: [
        { quantity: 1, name: 'Shortcrust' },
        { quantity: 3, name: 'leeks', note: 'or onion' },
        { quantity: 2, unit: 'cups', name: 'milk' },
        { quantity: 4, name: 'eggs' },
        { quantity: 1, unit: 'tsp', name: 'salt' },
      ],
      steps: [{ text: 'Bake.' }],
      tips: 'Less salt next time.\n\nPrep time: 20 min plus chilling',
      photoWidth: 120,
    });
  });

  test('bare JSON from its API', async () => {
    const json = {
      name: 'Leek pie',
      recipeIngredient: ingredients,
      recipeInstructions: steps,
      recipeServings: 8,
      orgURL: SOURCE,
    };
    const { tips, categories, photoWidth, ...content } = PIE;
    expect(await imported(json)).toMatchObject(content);
  });
});

test('Tandoor', async () => {
  const header = note => ({ is_header: true, note, food: null });
  const inner = await zipOf({
    'image.jpeg': large,
    'recipe.json': {
      name: 'Leek pie',
      description: 'Good cold.',
      keywords: [{ name: 'Pies' }, { name: 'Winter' }],
      servings: 8,
      working_time: 20,
      waiting_time: 200,
      steps: [
        {
          instruction: `Sift {{ ingredients[1] }}.\n\nFill and bake.\n\n### Source \nPies.example \n${SOURCE}`,
          ingredients: [
            header('Pastry'),
            { amount: 200, unit: { name: 'g' }, food: { name: 'flour' } },
            header('Inside'),
            { amount: 3, unit: null, food: { name: 'leeks' }, note: 'sliced' },
            { amount: 1, no_amount: true, food: { name: 'salt' } },
          ],
        },
      ],
    },
  });
  expect(await imported(zipOf({ '1.zip': inner }))).toMatchObject({
    ...PIE,
    ...TIMES,
    ingredients: [...PIE.ingredients, { quantity: null, name: 'salt' }],
    steps: [{ text: 'Sift 200 g flour.' }, { text: 'Fill and bake.' }],
  });
});

describe('schema.org JSON-LD', () => {
  const recipe = {
    '@type': 'Recipe',
    name: 'Leek pie',
    recipeYield: 8,
    recipeIngredient: [
      '[Pastry]',
      '200 g flour',
      '[Inside]',
      '3 leeks, sliced',
    ],
    recipeInstructions: ['Roll out the pastry.', 'Fill and bake.'],
  };

  test("Nextcloud Cookbook, whose saved readers' average is not the cook's rating", async () => {
    const archive = zipOf({
      'Leek pie/thumb.jpg': small,
      'Leek pie/full.jpg': large,
      'Leek pie/recipe.json': {
        ...recipe,
        description: 'Good cold.',
        recipeCategory: 'Pies',
        keywords: 'Winter, pies',
        prepTime: 'PT0H20M',
        cookTime: 'PT0H0M0S',
        totalTime: 'PT3H40M',
        url: SOURCE,
        aggregateRating: { ratingValue: 4.6, ratingCount: 310 },
        review: Array(310).fill({ reviewBody: 'Lovely. '.repeat(100) }),
      },
    });
    expect(await imported(archive)).toMatchObject({
      ...PIE,
      ...TIMES,
      rating: { mine: null },
    });
  });

  test.each([
    ['an array', one => [one]],
    ['an object', one => ({ recipes: [one] })],
    [
      'a graph',
      one => ({ '@graph': [{ '@type': 'Person', name: 'May' }, one] }),
    ],
  ])('RecipeSage, as %s', async (_shape, wrap) => {
    const json = wrap({
      ...recipe,
      recipeInstructions: [
        { '@type': 'HowToSection', text: '[On the day]' },
        ...PIE.steps,
      ],
      recipeCategory: ['Pies', 'Winter'],
      comment: [{ name: 'Author Notes', text: 'Good cold.' }],
      isBasedOn: SOURCE,
      creditText: 'Aunt May',
      aggregateRating: { ratingValue: '3', bestRating: '5' },
      image: [`data:image/jpeg;base64,${large.toString('base64')}`],
    });
    expect(await imported(json)).toMatchObject({
      ...PIE,
      steps: PIE.steps.map(step => ({ ...step, section: 'On the day' })),
      tips: 'Good cold.\n\nSource: Aunt May',
      rating: { mine: 3 },
    });
  });

  test('resting time, a rating out of ten, and a photo whose name a Mac respelled', async () => {
    const archive = zipOf({
      'pie.json': {
        ...recipe,
        cookTime: 'PT1H',
        totalTime: 'PT9H',
        aggregateRating: { ratingValue: 4, bestRating: 10 },
        image: 'the%20pâté.jpg',
      },
      ['the pâté.jpg'.normalize('NFD')]: large,
    });
    expect(await imported(archive)).toMatchObject({
      tips: 'Total time: 9 h',
      rating: { mine: 2 },
      photoWidth: 120,
    });
  });
});

test('Mela, with a book as the source', async () => {
  const recipe = {
    title: 'Leek pie',
    ingredients: '# Pastry\n200 g flour\n# Inside\n3 leeks, sliced',
    instructions: 'Roll out the pastry.\nFill and bake.',
    notes: 'Good cold.',
    categories: ['Pies', 'Winter'],
    yield: '8',
    prepTime: '20min',
    cookTime: '3h 20min',
    link: 'The Pie Book',
    favorite: true,
    date: 86_400,
    images: [large.toString('base64')],
  };
  expect(await imported(zipOf({ 'pie.melarecipe': recipe }))).toMatchObject({
    ...PIE,
    ...TIMES,
    tips: 'Good cold.\n\nSource: The Pie Book',
    sourceType: 'manual',
    sourceUrl: null,
    favorite: true,
    createdAt: '2001-01-02T00:00:00.000Z',
  });
});

test('Mela without a date is not from the start of its calendar', async () => {
  const { createdAt, updatedAt } = await imported({
    title: 'Toast',
    instructions: 'Toast it.',
    date: null,
  });
  expect(createdAt).toBe(updatedAt);
});

test('Recipe Keeper', async () => {
  const html = `<html><body><div class="recipe-details">
    <meta content="True" itemprop="recipeIsFavourite"><meta content="2" itemprop="recipeRating">
    <h2 itemprop="name">Leek pie</h2>
    <span itemprop="recipeCourse">Pies</span><meta content="Winter" itemprop="recipeCollection">
    <span itemprop="recipeSource"><a href="${SOURCE}">pies.example</a></span>
    <span itemprop="recipeYield">8 servings</span>
    <meta content="PT20M" itemprop="prepTime"><meta content="PT3H20M" itemprop="cookTime">
    <div itemprop="recipeIngredients">
      <p><b>Pastry</b></p><p>200 g flour</p><p></p><p>Inside:</p><p>3 leeks, sliced</p></div>
    <div itemprop="recipeDirections"><p>1. Roll out the pastry.</p><p></p><p>2. Fill and bake.</p></div>
    <div itemprop="recipeNotes"><p>Good cold.</p></div><meta content="410" itemprop="recipeNutCalories">
    <img src="images/pie_0.jpg" itemprop=photo0 /></div></body></html>`;
  expect(
    await imported(zipOf({ 'recipes.html': html, 'images/pie_0.jpg': large })),
  ).toMatchObject({
    ...PIE,
    ...TIMES,
    tips: 'Good cold.\n\nNutrition: calories 410',
    favorite: true,
    rating: { mine: 2 },
  });
});

test('Copy Me That', async () => {
  const html = `<html><body><div class = "recipe">
    <div id = "name"> Leek pie </div><a id = "original_link" href = "${SOURCE}">pies.example</a>
    <img class= "recipeImage" src = "images/pie.jpg"/>
    <span class = "recipeCategory">Pies</span><span class = "recipeCategory">Winter</span>
    <span id="starred">Is starred.</span><span id = "ratingValue">4</span><a id="recipeYield">8</a>
    <ul><div class="recipeIngredient_subheader">Pastry</div><li class="recipeIngredient">200 g flour</li>
      <div class="recipeIngredient_subheader">Inside</div><li class="recipeIngredient">3 leeks, sliced</li></ul>
    <ol><li class = "instruction">Roll out the pastry.</li><li class = "instruction"><div class="instruction_next">Fill and bake.</div></li></ol>
    <ul><li class = "recipeNote">Good cold.</li></ul></div></body></html>`;
  expect(
    await imported(zipOf({ 'recipes.html': html, 'images/pie.jpg': large })),
  ).toMatchObject({
    ...PIE,
    favorite: true,
    rating: { mine: 4 },
  });
});
