import { randomUUID } from 'node:crypto';
import { menuRequest } from '../../../services/planning/menuRequest';
import { withMeals } from '../../../shared/menus/meals';
import { deleteMenu, saveMenu } from '../../../shared/menus/menuWrites';
import { dinner, WEEK } from '../../../test/menuFixtures';
import { startTestServer } from '../../test/test-server';

const HOUR = 3_600_000;
const inHours = hours => new Date(Date.now() + hours * HOUR).toISOString();

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
  cook = await server.signUp();
});
afterAll(() => server.close());

const pilaf = dinner(1, 'Pilaf', {
  estCost: 0.1,
  lines: ['300 g rice', '2 shallots'],
});
const soup = dinner(2, 'Soup', { estCost: 0.2, lines: ['3 shallots'] });

const put = (id, fields = {}, as = cook) =>
  as.put(`/menus/${id}`).send({ ...WEEK, items: [pilaf, soup], ...fields });
const create = async (fields, as) =>
  (await put(randomUUID(), fields, as).expect(200)).body;
const read = async id => (await cook.get(`/menus/${id}`).expect(200)).body;
const lineOf = (menu, name) =>
  menu.shoppingItems.find(line => line.name === name);
const linePath = (menu, name) =>
  `/menus/${menu.id}/shopping-items/${lineOf(menu, name)?.id ?? randomUUID()}`;

function send(write) {
  const { method, url, data, headers = {} } = menuRequest(write);
  return cook[method.toLowerCase()](url).set(headers).send(data);
}

describe('a client that keeps no stamps', () => {
  test('saves a menu, and the server adds it up and lists the shopping', async () => {
    const menu = await create({ estimatedTotal: 99 });

    expect(menu).toMatchObject({ ...WEEK, estimatedTotal: 0.3 });
    expect(menu.shoppingItems).toMatchObject([
      { name: 'rice', quantity: 300, unit: 'g', checked: false },
      { name: 'shallots', quantity: 5, unit: null, meals: ['Pilaf', 'Soup'] },
    ]);
    expect(await read(menu.id)).toEqual(menu);
  });

  test('wins by the later updatedAt, but not forever by a future one', async () => {
    const { id } = await create({ updatedAt: inHours(1000) });

    await put(id, { title: 'Later', items: [soup], updatedAt: inHours(0) });
    await put(id, { title: 'Earlier', updatedAt: inHours(-1) });

    expect(await read(id)).toMatchObject({ title: 'Later', items: [soup] });
  });

  test('gets a scaled copy of an own recipe, which outlives it', async () => {
    const save = quantity =>
      cook.saveRecipe({
        servings: 2,
        ingredients: [{ quantity, unit: 'kg', name: 'potatoes' }],
      });
    const recipes = [await save(1.5), await save(0.75)];
    const { id } = await create({
      items: recipes.map(({ id }, day) =>
        dinner(day + 1, 'Mash', { recipeId: id }),
      ),
    });
    await cook.delete(`/recipes/${recipes[0].id}`).expect(204);

    expect(lineOf(await read(id), 'potatoes').amount).toBe('4.5 kg');
  });

  test('may send shopping items with the menu, twice without doubling them', async () => {
    const shoppingItems = [{ name: 'candles', quantity: 6 }];
    const { id } = await create({ items: [], shoppingItems });
    await put(id, { items: [], shoppingItems }).expect(200);

    expect((await read(id)).shoppingItems).toMatchObject(shoppingItems);
  });
});

describe('the shopping list', () => {
  test('keeps ticks, additions and removals when an older copy of the menu is saved', async () => {
    const menu = await create();
    await cook
      .patch(linePath(menu, 'rice'))
      .send({ checked: true })
      .expect(200);
    await cook.put(linePath(menu, 'foil')).send({ name: 'foil' }).expect(200);
    await cook.delete(linePath(menu, 'shallots')).expect(204);

    const { body } = await put(menu.id, {
      ...menu,
      title: 'Renamed',
      updatedAt: inHours(0),
    });

    expect(body.title).toBe('Renamed');
    expect(body.shoppingItems).toMatchObject([
      { name: 'foil', own: true },
      { name: 'rice', quantity: 300, checked: true },
    ]);
  });

  test('ignores the replay of a tick that was since taken back', async () => {
    const menu = await create();
    const path = linePath(menu, 'rice');
    await cook.patch(path).send({ checked: true });
    const [tick] = (await read(menu.id)).shoppingEdits;
    await cook.patch(path).send({ checked: false });

    await cook.put(path).send(tick).expect(200);

    expect(lineOf(await read(menu.id), 'rice').checked).toBe(false);
  });

  test('tells a phone that ticks a deleted menu to let it go', async () => {
    const menu = await create();
    await cook.delete(`/menus/${menu.id}`).expect(204);

    const { body } = await cook
      .patch(linePath(menu, 'rice'))
      .send({ checked: true });

    expect(body).toMatchObject({ statusCode: 404, code: 'menu_deleted' });
  });

  test('when full, still takes ticks but no further line', async () => {
    const shoppingItems = Array.from({ length: 1000 }, (_, index) => ({
      name: `Item ${index}`,
    }));
    const menu = await create({ items: [], shoppingItems });

    await cook
      .patch(linePath(menu, 'Item 7'))
      .send({ checked: true })
      .expect(200);
    await cook.put(linePath(menu, 'foil')).send({ name: 'foil' }).expect(413);
  });

  test('has no line to tick under an unknown id', async () => {
    const path = linePath(await create(), 'caviar');
    await cook.patch(path).send({ checked: true }).expect(404);
  });
});

describe('two phones', () => {
  test('both have their way when they swap different meals', async () => {
    const menu = await create();
    const swap = (meal, now) =>
      saveMenu(menu, { items: withMeals(menu.items, [meal]) }, now);

    await send(swap(dinner(1, 'Dal'), Date.now())).expect(204);
    await send(swap(dinner(2, 'Tacos'), Date.now() - HOUR)).expect(204);

    expect((await read(menu.id)).items).toMatchObject([
      { title: 'Dal' },
      { title: 'Tacos' },
    ]);
  });

  test('only a change made after a deletion brings the menu back', async () => {
    const menu = await create();
    const now = Date.now();
    const deletion = deleteMenu(menu, now + 20);
    await send(deletion).expect(204);

    const stale = await send(saveMenu(menu, { title: 'Before' }, now + 10));
    expect(stale.body).toMatchObject({ statusCode: 404, code: 'menu_deleted' });

    await send(saveMenu(menu, { title: 'After' }, now + 30)).expect(204);
    await send(deletion).expect(204);
    expect((await read(menu.id)).title).toBe('After');
  });
});

test('sync carries a save, a tick and a deletion', async () => {
  const owner = await server.signUp();
  let cursor = '';
  async function pull() {
    const { body } = await owner.get('/sync').query({ cursor }).expect(200);
    cursor = body.cursor;
    return body;
  }

  const menu = await create({}, owner);
  expect((await pull()).menus).toMatchObject([{ items: menu.items }]);

  await owner.patch(linePath(menu, 'rice')).send({ checked: true });
  expect((await pull()).menus).toMatchObject([
    { shoppingEdits: [{ name: 'rice', checked: true }] },
  ]);

  await owner.delete(`/menus/${menu.id}`).expect(204);
  expect((await pull()).deleted).toEqual([{ kind: 'menu', id: menu.id }]);
});

test('menus are listed newest first, a page at a time', async () => {
  const owner = await server.signUp();
  for (const age of [2, 3, 1]) {
    await create({ title: `${age} h`, createdAt: inHours(-age) }, owner);
  }

  const first = (await owner.get('/menus?limit=2')).body;
  const second = (await owner.get(`/menus?cursor=${first.nextCursor}`)).body;

  expect(first.items).toMatchObject([{ title: '1 h' }, { title: '2 h' }]);
  expect(second).toMatchObject({ items: [{ title: '3 h' }], nextCursor: null });
});

test("a friend can't read or change a menu, nor copy a recipe through one", async () => {
  const friend = await server.signUp();
  await server.befriend(cook, friend);
  const menu = await create();
  const secret = await cook.saveRecipe();

  await friend.get(`/menus/${menu.id}`).expect(404);
  await put(menu.id, { title: 'Mine now' }, friend).expect(404);
  await friend
    .patch(linePath(menu, 'rice'))
    .send({ checked: true })
    .expect(404);
  await friend.delete(`/menus/${menu.id}`).expect(404);
  const theirs = await create(
    { items: [dinner(1, 'Secret', { recipeId: secret.id })] },
    friend,
  );

  expect(await read(menu.id)).toEqual(menu);
  expect(theirs.items).toMatchObject([{ recipeId: null, recipe: null }]);
});

test.each([
  [{ budgetAmount: 0 }, 'Budget must be more than 0'],
  [{ budgetAmount: 0.4, currency: 'JPY' }, 'Budget must be more than 0'],
  [{ budgetAmount: 1e300 }, 'Budget is too large'],
  [{ people: 21 }, 'People must be a whole number from 1 to 20'],
  [{ days: 2 ** 40 }, 'Days must be a whole number from 1 to 7'],
  [{ mealTypes: [] }, 'Choose lunch, dinner or both'],
  [{ title: 'a\0b' }, "a character that can't be stored"],
  [{ items: [soup, soup] }, 'Two meals have the same day and time'],
  [{ days: 1 }, "A meal lies outside the menu's days"],
])('%j is refused', async (fields, message) => {
  const { body } = await put(randomUUID(), fields).expect(400);
  expect(body.message).toContain(message);
});
