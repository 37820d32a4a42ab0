import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { draftOf } from '../../../shared/recipes/draftOf';
import { draftSchema } from '../../../shared/schemas/recipe';
import { dinner, WEEK } from '../../../test/menuFixtures';
import { collectionOf, importFile, unzip, zipOf } from '../../test/archives';
import { pull } from '../../test/cooks';
import { picture, uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const exportOf = async cook =>
  (
    await cook
      .get('/me/export')
      .responseType('blob')
      .expect(200)
      .expect('content-type', 'application/zip')
  ).body;

const recipeFileIn = files =>
  JSON.parse(
    files[Object.keys(files).find(path => path.endsWith('recipe.json'))],
  );

const addCategory = async (cook, name) =>
  (await cook.put(`/categories/${randomUUID()}`).send({ name }).expect(200))
    .body.id;

const photoOfWidth = async (cook, width) =>
  width &&
  (await uploadPhoto(cook, await picture(width, 20).jpeg().toBuffer())).url;

describe('exporting, then importing into a new account', () => {
  // Beside random text, what tidying would change.
  const words = fc
    .oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
      fc.constantFrom(
        '<b>&amp;</b>',
        '1. Step',
        'For the sauce:',
        'Ingredients',
        '../a/b',
        'a  b\n\n\nc',
        '2 cups',
      ),
    )
    .filter(
      text =>
        text.length <= 40 && draftSchema.shape.title.safeParse(text).success,
    );
  const maybe = arbitrary => fc.option(arbitrary, { freq: 2 });
  const quantity = maybe(fc.double({ min: 0.001, max: 1000, noNaN: true }));
  const photoWidth = maybe(fc.integer({ min: 10, max: 60 }));
  const recipe = fc.record({
    title: words,
    servings: fc.integer({ min: 1, max: 50 }),
    yieldText: maybe(words),
    prepMin: maybe(fc.nat(5000)),
    cookMin: maybe(fc.nat(5000)),
    ingredients: fc.array(
      fc.record({
        quantity,
        unit: maybe(words),
        name: words,
        note: maybe(words),
        section: maybe(words),
      }),
    ),
    steps: fc.array(fc.record({ text: words, section: maybe(words) })),
    tips: maybe(words),
    sourceType: fc.constantFrom(
      'manual',
      'scan',
      'link',
      'ai_fridge',
      'ai_menu',
      'copy',
    ),
    sourceUrl: maybe(fc.constant('https://pies.example/a?b=c')),
    visibility: fc.constantFrom('private', 'public'),
    categories: fc.array(words, { maxLength: 2 }),
    favorite: fc.boolean(),
    stars: maybe(fc.integer({ min: 1, max: 5 })),
    photo: photoWidth,
    scan: photoWidth,
  });

  async function add(
    cook,
    { categories, favorite, stars, photo, scan, ...fields },
  ) {
    const { id } = await cook.saveRecipe({
      ...fields,
      photoUrl: await photoOfWidth(cook, photo),
      sourceImageUrl: await photoOfWidth(cook, scan),
      categoryIds: await Promise.all(
        categories.map(name => addCategory(cook, name)),
      ),
    });
    if (favorite) await cook.put(`/recipes/${id}/favorite`);
    if (stars) await cook.put(`/recipes/${id}/rating`).send({ stars });
  }

  async function everythingOf(cook) {
    const widthOf = async url =>
      url && (await sharp((await cook.get(url)).body).metadata()).width;
    const recipes = (await collectionOf(cook)).map(async each => ({
      ...draftOf(each),
      photoUrl: await widthOf(each.photoUrl),
      sourceImageUrl: await widthOf(each.sourceImageUrl),
      marks: [
        each.categories,
        each.favorite,
        each.rating,
        each.createdAt,
        each.updatedAt,
      ],
    }));
    const { body } = await cook.get('/categories');
    return {
      recipes: new Set(await Promise.all(recipes)),
      categories: body.items.map(({ name }) => name),
    };
  }

  test(
    'gives the same collection, all private',
    () =>
      fc.assert(
        fc.asyncProperty(
          fc.array(recipe, { maxLength: 6 }),
          words,
          async (recipes, emptyCategory) => {
            const [cook, newcomer] = [
              await server.signUp(),
              await server.signUp(),
            ];
            await addCategory(cook, emptyCategory);
            for (const each of recipes) await add(cook, each);
            const archive = await exportOf(cook);

            await importFile(newcomer, archive).expect(200, {
              imported: recipes.length,
              duplicates: 0,
              skipped: [],
              withoutPhoto: [],
            });
            expect(await everythingOf(newcomer)).toEqual(
              await everythingOf(cook),
            );
            expect(
              (await collectionOf(newcomer)).map(each => each.visibility),
            ).not.toContain('public');
            expect((await importFile(cook, archive)).body).toMatchObject({
              imported: 0,
              duplicates: recipes.length,
            });
          },
        ),
        { seed: 7, numRuns: 10, endOnFailure: true },
      ),
    180_000,
  );
});

describe('a menu', () => {
  let cook, archive;
  beforeEach(async () => {
    cook = await server.signUp();
    const soup = await cook.saveRecipe();
    const path = `/menus/${randomUUID()}`;
    const { body } = await cook.put(path).send({
      ...WEEK,
      note: 'No fish',
      items: [
        dinner(1, 'Pilaf', {
          lines: ['300 g rice'],
          estCost: 3.5,
          locked: true,
        }),
        dinner(2, soup.title, { recipeId: soup.id }),
        dinner(3, 'Not written yet'),
      ],
      shoppingItems: [{ name: 'Foil' }],
      createdAt: '2024-01-02T03:04:05.000Z',
    });
    const rice = body.shoppingItems.find(({ name }) => name === 'rice');
    await cook
      .patch(`${path}/shopping-items/${rice.id}`)
      .send({ checked: true })
      .expect(200);
    archive = await exportOf(cook);
  });

  /** With the title of the cook's own recipe in place of each id. */
  async function menusOf(owner) {
    const { recipes, menus } = await pull(owner);
    const titleOf = id => id && recipes.find(each => each.id === id).title;
    return Promise.all(
      menus.map(async ({ id, stamps, items, ...menu }) => ({
        ...menu,
        items: items.map(item => ({
          ...item,
          recipeId: titleOf(item.recipeId),
        })),
        list: (await owner.get(`/menus/${id}/shopping-items`)).body.items,
      })),
    );
  }

  test('arrives whole, and its meals lead to the imported recipes', async () => {
    const newcomer = await server.signUp();
    const rezipped = Object.entries(await unzip(archive)).sort();
    const { body } = await importFile(
      newcomer,
      await zipOf(Object.fromEntries(rezipped)),
    );

    expect(await menusOf(newcomer)).toEqual(await menusOf(cook));
    expect(body).toMatchObject({
      imported: 1,
      menus: { imported: 1 },
      skipped: [],
    });
  });

  test('leads to the recipe that the collection had already, and arrives once', async () => {
    const newcomer = await server.signUp();
    await newcomer.saveRecipe();
    await importFile(newcomer, archive);

    for (const owner of [newcomer, cook]) {
      const { body } = await importFile(owner, archive);
      expect(body.menus).toEqual({ imported: 0, duplicates: 1 });
    }
    expect(await menusOf(newcomer)).toEqual(await menusOf(cook));
  });
});

describe('the profile', () => {
  const PREFERENCES = {
    diet: 'Vegan',
    avoidFoods: ['peanuts', 'celery'],
    unitSystem: 'metric',
  };
  let archive;
  beforeAll(async () => {
    const cook = await server.signUp();
    const avatarUrl = await photoOfWidth(cook, 30);
    await cook
      .patch('/me')
      .send({ ...PREFERENCES, displayName: 'May', currency: 'CHF', avatarUrl })
      .expect(200);
    archive = await exportOf(cook);
  });

  test.each([
    {},
    { diet: 'Pescatarian' },
    { avoidFoods: ['okra'] },
    { unitSystem: 'us' },
  ])(
    'gains the preferences and nothing else, and keeps its own %j',
    async own => {
      const newcomer = await server.signUp();
      const { body: before } = await newcomer
        .patch('/me')
        .send(own)
        .expect(200);
      await importFile(newcomer, archive).expect(200);
      expect((await pull(newcomer)).profile).toEqual({
        ...before,
        ...PREFERENCES,
        ...own,
      });
    },
  );
});

test("a version that lost a conflict arrives once, with the recipe's photo", async () => {
  const [cook, newcomer] = [await server.signUp(), await server.signUp()];
  const soup = await cook.saveRecipe({
    photoUrl: await photoOfWidth(cook, 30),
  });
  for (const [at, tips] of ['More salt.', 'Less salt.'].entries()) {
    await cook
      .put(`/recipes/${soup.id}`)
      .send({
        ...draftOf(soup),
        tips,
        baseRevision: soup.revision,
        updatedAt: new Date(Date.now() + at + 1),
      })
      .expect(200);
  }
  const [{ lostVersions }] = await collectionOf(cook);
  const archive = await exportOf(cook);
  await importFile(newcomer, archive).expect(200);
  await importFile(newcomer, archive).expect(200);

  const [{ tips, photoUrl, lostVersions: arrived }] =
    await collectionOf(newcomer);
  expect(tips).toBe('Less salt.');
  expect(photoUrl).toContain('/media/');
  expect(arrived).toMatchObject([
    {
      updatedAt: lostVersions[0].updatedAt,
      draft: { ...draftOf(soup), tips: 'More salt.', photoUrl },
    },
  ]);
});

test('the schema.org part stands by itself, for other apps', async () => {
  const [cook, newcomer] = [await server.signUp(), await server.signUp()];
  const content = {
    title: 'Leek soup',
    servings: 6,
    prepMin: 95,
    tips: 'Good cold.',
    ingredients: [
      {
        quantity: 1.5,
        quantityMax: 2,
        unit: 'cups',
        name: 'leeks',
        note: 'sliced',
      },
    ],
    steps: [
      { text: 'Wash.', section: null },
      { text: 'Simmer.', section: 'Next day' },
    ],
  };
  await cook.saveRecipe(content);
  const { ladlebook, ...plain } = recipeFileIn(
    await unzip(await exportOf(cook)),
  );

  await importFile(newcomer, plain).expect(200);
  expect(await collectionOf(newcomer)).toMatchObject([content]);
  expect(ladlebook.draft).toMatchObject(content);
});

test('an export that is too large for one import opens whole in parts', async () => {
  const [cook, newcomer] = [await server.signUp(), await server.signUp()];
  const categoryIds = [await addCategory(cook, 'Winter')];
  for (const title of ['Pie', 'Soup'])
    await cook.saveRecipe({
      title,
      categoryIds,
      photoUrl: await photoOfWidth(cook, 30),
    });
  const files = Object.entries(await unzip(await exportOf(cook)));

  for (const folder of ['recipes/pie', 'recipes/soup']) {
    const part = files.filter(([path]) => path.startsWith(folder));
    await importFile(newcomer, await zipOf(Object.fromEntries(part)));
  }
  const whole = { categories: ['Winter'], photoUrl: expect.any(String) };
  expect(await collectionOf(newcomer)).toMatchObject([whole, whole]);
});

test("the account's other data is in it, and nothing of a friend's but names", async () => {
  const [cook, friend] = [await server.signUp(), await server.signUp()];
  await server.befriend(cook, friend);
  const pie = await friend.saveRecipe({
    title: 'Pie',
    tips: 'Secret spice',
    visibility: 'public',
  });
  await cook.post(`/recipes/${pie.id}/comments`).send({ text: 'Lovely' });
  await friend
    .post(`/recipes/${pie.id}/comments`)
    .send({ text: 'Secret thanks' });
  await cook.put(`/recipes/${pie.id}/rating`).send({ stars: 4 });
  await cook.put(`/recipes/${pie.id}/favorite`);
  await cook
    .patch('/me')
    .send({ diet: 'Vegan', avatarUrl: await photoOfWidth(cook, 30) });

  const files = await unzip(await exportOf(cook));
  expect(Object.keys(files)).toEqual(['avatar.jpg', 'account.json']);
  expect(JSON.parse(files['account.json'])).toMatchObject({
    format: 'ladlebook',
    version: 1,
    email: cook.email,
    profile: {
      username: cook.username,
      diet: 'Vegan',
      avatarUrl: 'avatar.jpg',
    },
    friendships: [
      {
        requester: cook.username,
        addressee: friend.username,
        status: 'accepted',
      },
    ],
    comments: [{ recipeTitle: 'Pie', text: 'Lovely' }],
    friendRatings: [{ recipeId: pie.id, stars: 4 }],
    friendFavorites: [{ recipeId: pie.id }],
  });
  expect(String(files['account.json'])).not.toMatch(/Secret|password/i);
});

describe('format versions', () => {
  // Exports that cooks hold look like this. Add a new version beside it; never change it.
  const VERSION_1 = {
    version: 1,
    draft: {
      title: 'Leek soup',
      servings: 2,
      yieldText: '1 litre',
      prepMin: 5,
      cookMin: 20,
      ingredients: [
        {
          quantity: 2,
          quantityMax: 3,
          unit: 'cups',
          name: 'leeks',
          note: 'sliced',
          section: 'Base',
        },
      ],
      steps: [{ text: 'Simmer.', section: 'Base' }],
      tips: 'Good cold.',
      sourceType: 'scan',
      sourceUrl: 'https://soups.example/leek',
      sourceImageUrl: 'scan.jpg',
      photoUrl: 'full.jpg',
    },
    categories: ['Soups'],
    favorite: true,
    stars: 3,
    createdAt: '2024-01-02T03:04:05.000Z',
    updatedAt: '2024-06-07T08:09:10.000Z',
  };

  test('version 1 opens whole', async () => {
    const cook = await server.signUp();
    const photo = await picture().jpeg().toBuffer();
    await importFile(
      cook,
      await zipOf({
        'a/recipe.json': { ladlebook: VERSION_1 },
        'a/full.jpg': photo,
        'a/scan.jpg': photo,
      }),
    );

    const { version, draft, stars, ...marks } = VERSION_1;
    const stored = expect.stringContaining('/media/');
    expect(await collectionOf(cook)).toMatchObject([
      {
        ...draft,
        ...marks,
        rating: { mine: stars },
        photoUrl: stored,
        sourceImageUrl: stored,
      },
    ]);
  });

  test('of more lost versions than fit, the newest arrive', async () => {
    const cook = await server.signUp();
    const steps = Array(60).fill({ text: 'Stir.'.repeat(200) });
    const lostVersions = [2023, 2022, 2021].map(year => ({
      updatedAt: `${year}-01-01T00:00:00.000Z`,
      draft: { ...VERSION_1.draft, title: `Soup of ${year}`, steps },
    }));
    await importFile(cook, { ladlebook: { ...VERSION_1, lostVersions } });

    const [recipe] = await collectionOf(cook);
    expect(recipe.lostVersions.map(({ draft }) => draft.title)).toEqual([
      'Soup of 2023',
      'Soup of 2022',
    ]);
  });

  const MENU_1 = {
    title: 'This week',
    people: 2,
    budgetAmount: 20,
    currency: 'EUR',
    days: 1,
    mealTypes: ['dinner'],
    preferMine: true,
    note: 'No fish',
    items: [
      {
        day: 1,
        meal: 'dinner',
        title: 'Leek soup',
        estCost: 3.5,
        recipeId: null,
        recipe: { ...VERSION_1.draft, photoUrl: null, sourceImageUrl: null },
        locked: true,
      },
    ],
    shoppingEdits: [
      {
        id: '5d0c8a52-3c1b-4e0f-8a57-0f6e2b9d7c14',
        name: 'Foil',
        quantity: 1,
        unit: 'roll',
        checked: true,
        own: true,
        removed: false,
        covers: [],
        stamp: 1000,
      },
    ],
    createdAt: '2024-01-02T03:04:05.000Z',
    updatedAt: '2024-06-07T08:09:10.000Z',
  };

  test('a menu of version 1 opens whole, beside one that is newer and one that is damaged', async () => {
    const cook = await server.signUp();
    const file = (version, menu) => ({ format: 'ladlebook', version, menu });
    const { body } = await importFile(
      cook,
      await zipOf({
        'menus/a.json': file(2, MENU_1),
        'menus/b.json': file(1, { ...MENU_1, people: 0 }),
        'menus/c.json': file(1, MENU_1),
      }),
    );

    expect((await pull(cook)).menus).toMatchObject([MENU_1]);
    expect(body.skipped).toEqual([
      { name: 'This week', reason: expect.stringContaining('newer') },
      { name: 'This week', reason: expect.stringContaining('damaged') },
    ]);
  });

  test('a newer version is named as one, and not half read', async () => {
    const { body } = await importFile(await server.signUp(), {
      name: 'Leek soup',
      ladlebook: { ...VERSION_1, version: 2 },
    });
    expect(body).toMatchObject({
      imported: 0,
      skipped: [
        { name: 'Leek soup', reason: expect.stringContaining('newer') },
      ],
    });
  });
});
