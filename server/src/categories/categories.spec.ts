import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../test/test-server';

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterAll(() => server.close());

const put = (name, id = randomUUID(), by = cook) =>
  by.put(`/categories/${id}`).send({ name });
const create = async name => (await put(name).expect(200)).body;
const list = async (query = {}) =>
  (await cook.get('/categories').query(query).expect(200)).body;

test('categories are listed by name with their counts, in pages', async () => {
  const [soups] = [
    await create('soups'),
    await create('Tarts'),
    await create('Bread'),
  ];
  await cook.saveRecipe({ categoryIds: [soups.id, soups.id] });

  const first = await list({ limit: 2 });
  expect(first.items).toMatchObject([
    { name: 'Bread', count: 0 },
    { name: 'soups', count: 1 },
  ]);
  expect(await list({ cursor: first.nextCursor })).toMatchObject({
    items: [{ name: 'Tarts' }],
    nextCursor: null,
  });
});

test('a save refiles a recipe only if it names categories', async () => {
  const [soups, tarts] = [await create('Soups'), await create('Tarts')];
  const { id } = await cook.saveRecipe({ categoryIds: [soups.id] });

  expect((await cook.saveRecipe({ id, title: 'New' })).categoryIds).toEqual([
    soups.id,
  ]);
  expect(
    (await cook.saveRecipe({ id, categoryIds: [tarts.id] })).categoryIds,
  ).toEqual([tarts.id]);
  expect((await cook.saveRecipe({ id, categoryIds: [] })).categoryIds).toEqual(
    [],
  );
});

test('deleting a category keeps its recipes, and its id is ignored from then on', async () => {
  const { id } = await create('Desserts');
  const recipe = await cook.saveRecipe({ categoryIds: [id] });
  await cook.delete(`/categories/${id}`).expect(204);
  await cook.delete(`/categories/${id}`).expect(204);

  expect((await cook.get(`/recipes/${recipe.id}`)).body.categoryIds).toEqual(
    [],
  );
  expect((await cook.saveRecipe({ categoryIds: [id] })).categoryIds).toEqual(
    [],
  );
  await put('Desserts', id).expect(410);
});

test('two categories of one name merge, with the recipes filed under either', async () => {
  const first = await create('Soups');
  const secondId = randomUUID();
  await put(' soups ', secondId).expect(200, first);
  await put(' soups ', secondId).expect(200, first);

  expect(
    (await cook.saveRecipe({ categoryIds: [secondId] })).categoryIds,
  ).toEqual([first.id]);
  expect((await cook.get('/sync')).body).toMatchObject({
    categories: [first],
    deleted: [{ kind: 'category', id: secondId }],
  });
});

test("a rename may change letter case, but can't take another's name", async () => {
  const { id } = await create('soups');
  await create('Tarts');

  await put('Soups', id).expect(200, { id, name: 'Soups' });
  expect((await put('tarts', id)).body).toMatchObject({
    statusCode: 409,
    code: 'name_taken',
  });
});

test("another cook can't rename, delete or use a category", async () => {
  const other = await server.signUp();
  const { id } = await create('Soups');

  await put('Mine', id, other).expect(404);
  await other.delete(`/categories/${id}`).expect(404);
  expect((await other.saveRecipe({ categoryIds: [id] })).categoryIds).toEqual(
    [],
  );
  expect((await list()).items).toEqual([{ id, name: 'Soups', count: 0 }]);
});
