import { randomUUID } from 'node:crypto';
import { syncPageSchema } from '../../../shared/schemas/sync';
import { pull } from '../../test/cooks';
import { startTestServer } from '../../test/test-server';

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterAll(() => server.close());

const idsOf = rows => rows.map(({ id }) => id);

test('a new account has nothing but its profile', async () => {
  const { body } = await cook.get('/sync?cursor=').expect(200);
  expect(syncPageSchema.parse(body)).toMatchObject({
    recipes: [],
    categories: [],
    menus: [],
    deleted: [],
    profile: cook.profile,
    more: false,
    restarted: false,
  });
});

test('pages bring each recipe once, whole, and then nothing', async () => {
  const saved = [];
  for (const title of 'abcde') saved.push(await cook.saveRecipe({ title }));

  const { recipes, cursor } = await pull(cook, { limit: 2 });
  expect(recipes).toEqual(saved);
  expect(await pull(cook, { cursor })).toMatchObject({ recipes: [], cursor });
});

describe('a recipe comes again after', () => {
  let friend, recipe, category, cursor;
  beforeEach(async () => {
    friend = await server.signUp();
    await server.befriend(cook, friend);
    category = (
      await cook.put(`/categories/${randomUUID()}`).send({ name: 'Soups' })
    ).body;
    recipe = await cook.saveRecipe({
      visibility: 'public',
      categoryIds: [category.id],
    });
    await cook.saveRecipe({ title: 'Untouched' });
    ({ cursor } = await pull(cook));
  });
  const under = part => `/recipes/${recipe.id}/${part}`;

  test.each([
    ['a favorite', () => cook.put(under('favorite')), { favorite: true }],
    [
      'a hiding',
      () => cook.put(under('visibility')).send({ visibility: 'private' }),
      { visibility: 'private' },
    ],
    [
      "a friend's rating",
      () => friend.put(under('rating')).send({ stars: 3 }),
      { rating: { average: 3 } },
    ],
    [
      'its category is deleted',
      () => cook.delete(`/categories/${category.id}`),
      { categoryIds: [] },
    ],
    [
      'an edit that lost',
      () =>
        cook.saveRecipe({
          id: recipe.id,
          title: 'Old',
          updatedAt: '2020-01-01T00:00:00Z',
        }),
      { lostVersions: [{ draft: { title: 'Old' } }] },
    ],
  ])('%s', async (_, change, changed) => {
    await change();
    expect((await pull(cook, { cursor })).recipes).toMatchObject([
      { id: recipe.id, ...changed },
    ]);
  });

  test('a friend who rated it deletes their account', async () => {
    await friend.put(under('rating')).send({ stars: 3 });
    ({ cursor } = await pull(cook));
    await server.sqlAs(friend.id, 'DELETE FROM accounts');

    expect((await pull(cook, { cursor })).recipes).toMatchObject([
      { id: recipe.id, rating: { count: 0 } },
    ]);
  });

  test('the recipe that it was copied from is deleted', async () => {
    await server.sql(
      `INSERT INTO recipes (owner_id, title, servings, copied_from_id) VALUES ($1, 'Copy', 4, $2)`,
      [friend.id, recipe.id],
    );
    ({ cursor } = await pull(friend));
    await cook.delete(`/recipes/${recipe.id}`).expect(204);

    expect((await pull(friend, { cursor })).recipes).toMatchObject([
      { title: 'Copy', copiedFromId: null },
    ]);
  });
});

test('a deletion is a tombstone until the recipe comes back', async () => {
  const { id } = await cook.saveRecipe({ updatedAt: '2020-01-01T00:00:00Z' });
  const { cursor } = await pull(cook);
  await cook.delete(`/recipes/${id}?deletedAt=2021-01-01T00:00:00Z`);
  expect(await pull(cook, { cursor })).toMatchObject({
    recipes: [],
    deleted: [{ kind: 'recipe', id }],
  });

  await cook.saveRecipe({ id });
  expect(await pull(cook, { cursor })).toMatchObject({
    recipes: [{ id }],
    deleted: [],
  });
});

test('a phone that pulls while eight others write misses nothing', async () => {
  const written = [];
  const write = async () => {
    for (let count = 0; count < 15; count++)
      written.push(await cook.saveRecipe());
  };
  let writing = true;
  const writers = Promise.all(Array.from({ length: 8 }, write)).finally(
    () => (writing = false),
  );

  const seen = [];
  for (let cursor, isLast = false; !isLast;) {
    isLast = !writing;
    const pulled = await pull(cook, { cursor, limit: 7 });
    seen.push(...pulled.recipes);
    cursor = pulled.cursor;
  }
  await writers;
  expect(idsOf(seen).sort()).toEqual(idsOf(written).sort());
});

test("another account's cursor starts over", async () => {
  const other = await server.signUp();
  await other.saveRecipe();
  const { cursor } = await pull(other);
  const { id } = await cook.saveRecipe();

  expect(await pull(cook, { cursor })).toMatchObject({
    restarted: true,
    recipes: [{ id }],
  });
});
