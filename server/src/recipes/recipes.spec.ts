import { randomUUID } from 'node:crypto';
import {
  recipeSchema,
  recipeSummarySchema,
} from '../../../shared/schemas/recipe';
import { recipeWrite } from '../../test/cooks';
import { startTestServer } from '../../test/test-server';

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterAll(() => server.close());

const titlesOf = ({ body }) => body.items.map(({ title }) => title);

test('a save needs only the five fields, and is private', async () => {
  const saved = await cook.saveRecipe();

  expect(recipeSchema.strict().parse(saved)).toEqual(saved);
  expect(saved).toMatchObject({
    ownerId: cook.id,
    title: 'Leek soup',
    visibility: 'private',
    status: 'saved',
    sourceType: 'manual',
    revision: 1,
    favorite: false,
    rating: { mine: null, average: null, count: 0 },
  });
  await cook.get(`/recipes/${saved.id}`).expect(200, saved);
});

test('every field comes back as it was sent', async () => {
  const draft = {
    title: `Bobby's "'); DROP TABLE recipes; -- 🥧`,
    servings: 8,
    yieldText: '12 slices',
    prepMin: 0,
    cookMin: 2880,
    tips: 'Line one\nline two, $1, :name and \\',
    sourceType: 'link',
    sourceUrl: 'https://example.org/pie?x=1',
    ingredients: [
      {
        quantity: 2 / 3,
        quantityMax: 1,
        unit: 'cup',
        name: 'barley',
        note: 'rinsed',
        section: 'Filling',
      },
      {
        quantity: null,
        quantityMax: null,
        unit: null,
        name: '花椒',
        note: null,
        section: null,
      },
    ],
    steps: [
      { text: 'Keep it <70 °C', section: 'Filling' },
      { text: 'Bake.', section: null },
    ],
    createdAt: '2020-02-03T04:05:06.007Z',
    updatedAt: '2021-02-03T04:05:06.007Z',
  };
  expect(await cook.saveRecipe(draft)).toMatchObject(draft);
});

test('a save replaces the ingredients and steps', async () => {
  const named = (...names) => names.map(name => ({ name }));
  const { id } = await cook.saveRecipe({ ingredients: named('a', 'b', 'c') });

  expect(
    await cook.saveRecipe({ id, ingredients: named('c'), steps: [] }),
  ).toMatchObject({
    ingredients: named('c'),
    steps: [],
    revision: 2,
    lostVersions: [],
  });
});

test('the list pages through summaries, newest first, also when times tie', async () => {
  for (const day of [1, 3, 2, 2, 2]) {
    await cook.saveRecipe({
      title: `Day ${day}`,
      createdAt: `2024-01-0${day}T00:00:00Z`,
    });
  }
  const first = await cook.get('/recipes?limit=3');
  const second = await cook
    .get('/recipes')
    .query({ limit: 3, cursor: first.body.nextCursor });
  const all = [...first.body.items, ...second.body.items];

  expect(all.map(({ title }) => title)).toEqual([
    'Day 3',
    'Day 2',
    'Day 2',
    'Day 2',
    'Day 1',
  ]);
  expect(new Set(all.map(({ id }) => id)).size).toBe(5);
  expect(second.body.nextCursor).toBeNull();
  expect(recipeSummarySchema.strict().parse(all[0])).toEqual(all[0]);
});

test.each([
  [{ title: '  ' }, 'title'],
  [{ title: 'a\0b' }, 'title'],
  [{ tips: '\ud83d' }, 'tips'],
  [{ servings: 1e30 }, 'servings'],
  [{ ingredients: [{ name: 'salt' }, { name: '' }] }, 'ingredients.1.name'],
  [{ steps: Array(301).fill({ text: 'Stir.' }) }, 'steps'],
  [{ updatedAt: 'yesterday' }, 'updatedAt'],
  [{ photoUrl: 'https://example.org/a.jpg' }, 'photoUrl'],
])('a bad save names its field (%#)', async (fields, field) => {
  const { body } = await cook
    .put(`/recipes/${randomUUID()}`)
    .send(recipeWrite(fields))
    .expect(400);

  expect(body).toEqual({
    statusCode: 400,
    code: 'invalid_input',
    field,
    message: expect.stringContaining(field),
  });
  expect(titlesOf(await cook.get('/recipes'))).toEqual([]);
});

test.each(['photoUrl', 'sourceImageUrl'])(
  'a save whose %s is gone says so',
  async field => {
    const { body } = await cook
      .put(`/recipes/${randomUUID()}`)
      .send(recipeWrite({ [field]: `/media/${randomUUID()}` }));
    expect(body).toMatchObject({
      statusCode: 422,
      code: 'media_missing',
      field,
    });
  },
);

test("a friend can't overwrite, hide or delete a recipe", async () => {
  const friend = await server.signUp();
  await server.befriend(cook, friend);
  const recipe = await cook.saveRecipe({ visibility: 'public' });
  const path = `/recipes/${recipe.id}`;

  await friend
    .put(path)
    .send(recipeWrite({ title: 'Mine now' }))
    .expect(404);
  await friend
    .put(`${path}/visibility`)
    .send({ visibility: 'private' })
    .expect(404);
  await friend.delete(path).expect(404);
  await cook.get(path).expect(200, recipe);
});

test('the OpenAPI document describes the save', async () => {
  const { body } = await server.signedOut.get('/openapi.json').expect(200);

  expect(body.paths['/recipes/{id}'].put.responses).toHaveProperty('200');
  expect(body.components.schemas.RecipeWriteDto.required).toEqual([
    'title',
    'servings',
    'ingredients',
    'steps',
    'updatedAt',
  ]);
});

test('a title is saved although its index entry ends in the middle of a character', async () => {
  const title = `${'㌖'.repeat(99)}a𠮷𠮷`;

  expect(await cook.saveRecipe({ title })).toMatchObject({ title });
});
