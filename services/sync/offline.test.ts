import { startTestServer } from '../../server/test/test-server';
import { serverSays } from '../../test/device/FaultyNetwork';
import { addMenu, tickedItems, tickItem } from '../../test/device/menuSteps';
import {
  phonesFixture,
  syncInTurn,
  until,
} from '../../test/device/phonesFixture';
import type { TestPhone } from '../../test/device/TestPhone';

const fixture = phonesFixture();

test('every own write works offline, survives a restart and then syncs', async () => {
  const { a, b, id: doomed } = await fixture.twoPhones({ title: 'Doomed' });
  a.network.treat('', 'dropRequest');

  const { recipes, categories, profile } = a.account;
  const cakes = await categories.save({ name: 'Cakes' });
  await categories.save({ id: cakes.id, name: 'Baking' });
  await categories.remove((await categories.save({ name: 'Gone' })).id);
  const id = await a.add({
    title: 'Plum cake',
    categoryIds: [cakes.id],
    photoUrl: await a.takePhoto(),
  });
  await recipes.setVisibility(id, 'public');
  await recipes.setFavorite(id, true);
  await recipes.setRating(id, 5);
  await recipes.remove(doomed);
  await profile.update({ unitSystem: 'metric' });
  const menuId = await addMenu(a);
  await tickItem(a, menuId, 1);

  async function expectAllOn(phone: TestPhone) {
    expect(await phone.account.recipes.all()).toMatchObject([
      {
        title: 'Plum cake',
        categoryIds: [cakes.id],
        photoUrl: expect.any(String),
        visibility: 'public',
        favorite: true,
        rating: { mine: 5, average: 5, count: 1 },
      },
    ]);
    expect(await phone.account.categories.all()).toMatchObject([
      { name: 'Baking' },
    ]);
    expect(phone.account.profile.current.get().unitSystem).toBe('metric');
    expect(await tickedItems(phone, menuId)).toEqual(['Item 1']);
  }

  expect(await a.sync()).toMatchObject({ online: false });
  await a.restart();
  await expectAllOn(a);

  a.network.heal();
  await syncInTurn(a, b);
  await expectAllOn(a);
  await expectAllOn(b);
  expect(a.unsent).toEqual([]);
});

test('with a connection that hangs, the list shows at once, stays, and takes writes', async () => {
  const { a } = await fixture.twoPhones({ title: 'Cached' });
  a.network.treat('', 'hang');
  a.device.connected.set(true);
  await a.restart();
  await until(() => a.account.sync.state.get().syncing);

  await a.add({ title: 'New' });
  expect(await a.titles()).toEqual(['Cached', 'New']);

  // A change of network gives up the hanging try instead of waiting it out.
  a.network.heal();
  a.device.connected.set(true);
  expect(await a.sync()).toMatchObject({ online: true });
  expect(a.unsent).toEqual([]);
});

test('ticks stay ticked when a pull lands before they are sent', async () => {
  const { a, b } = await fixture.twoPhones();
  const menuId = await addMenu(a);
  await syncInTurn(a, b);
  await tickItem(b, menuId, 9);
  await b.sync();

  // The ticks are made while the pull is on its way, and can't be sent after it.
  a.network.fateOf = async () => {
    for (const item of [1, 2, 3, 4]) await tickItem(a, menuId, item);
    a.network.treat('', 'dropRequest');
    return 'deliver';
  };
  await a.sync();
  const ticked = ['Item 1', 'Item 2', 'Item 3', 'Item 4', 'Item 9'];
  expect(await tickedItems(a, menuId)).toEqual(ticked);

  a.network.heal();
  await syncInTurn(a, b);
  expect(await tickedItems(b, menuId)).toEqual(ticked);
});

test('a save whose reply was lost is sent again, and changes nothing', async () => {
  const { a, b, id } = await fixture.twoPhones();
  await a.edit(id, { title: 'From A' });
  a.network.treat('PUT', 'dropReply', 1);
  await syncInTurn(a, b);
  await b.edit(id, { title: 'On top of it' });
  await syncInTurn(b, a);
  expect(await a.recipe(id)).toMatchObject({
    title: 'On top of it',
    lostVersions: [],
  });
});

test.each([
  ['a Wi-Fi portal’s page', { status: 200, body: '<h1>Welcome</h1>' }],
  ['a proxy’s 404', { status: 404, body: 'Not found' }],
  ['a proxy’s 502', { status: 502, body: 'Bad gateway' }],
  ['a rate limit', serverSays(429, 'rate_limited')],
  ['a server without its database', serverSays(503, 'unavailable')],
])('%s settles no write', async (_name, reply) => {
  const { a, id } = await fixture.twoPhones();
  await a.account.recipes.setFavorite(id, true);
  a.network.treat('PUT', reply);
  await syncInTurn(a, a, a, a);
  expect(a.unsent).toMatchObject([{ refusal: null }]);
});

test('a long queue gets through a connection that keeps failing', async () => {
  const { a, b } = await fixture.twoPhones();
  for (let count = 0; count < 40; count++) await a.add();
  let requests = 0;
  a.network.fateOf = () => (++requests % 9 === 0 ? 'dropReply' : 'deliver');
  for (let tries = 0; tries < 20; tries++) await a.sync();

  expect(a.unsent).toEqual([]);
  await b.sync();
  expect(await b.titles()).toHaveLength(41);
});

test('a crash after any stored record of a sync loses nothing', async () => {
  const { a, b, id } = await fixture.twoPhones();
  for (let records = 0, crashed = true; crashed; records++) {
    const doomed = await a.add({ title: 'Doomed' });
    await syncInTurn(a, b);
    await a.account.recipes.remove(doomed);
    await a.edit(id, { title: `Pulled ${records}` });
    await a.sync();
    await b.add({ title: `Pushed ${records}` });

    b.device.writesLeft = records;
    crashed = (await b.sync()).problem !== null;
    await b.restart();
    expect(await b.titles()).toContain(`Pushed ${records}`);

    await syncInTurn(b, a);
    expect(await b.account.recipes.all()).toEqual(
      await a.account.recipes.all(),
    );
    expect(await b.recipe(doomed)).toBeNull();
    expect(await b.titles()).toHaveLength(records + 2);
  }
});

test('full storage refuses a save with a message, and sync says so too', async () => {
  const { a, b, id } = await fixture.twoPhones({ title: 'Kept' });
  await a.add({ title: 'Waiting' });
  a.device.writesLeft = 0;

  await expect(a.edit(id, { title: 'No room' })).rejects.toThrow(
    'storage is full',
  );
  expect((await a.sync()).problem).toMatch('storage is full');
  await b.sync();
  expect(await a.titles()).toEqual(['Kept', 'Waiting']);
  expect(await b.titles()).toEqual(['Kept', 'Waiting']);

  a.device.writesLeft = Infinity;
  expect(await a.sync()).toMatchObject({ problem: null });
  expect(a.unsent).toEqual([]);
});

describe('under the real rate limits', () => {
  const limited = phonesFixture(() =>
    startTestServer({ settings: { RATE_LIMIT_SCALE: '1' } }),
  );

  test('500 queued writes get through in one sync', async () => {
    const { a, b, id } = await limited.twoPhones();
    for (let count = 1; count <= 250; count++) {
      await a.edit(id, { title: `Edit ${count}` });
      await a.account.recipes.setFavorite(id, count % 2 === 0);
    }
    await syncInTurn(a, b);
    expect(a.unsent).toEqual([]);
    expect(await b.recipe(id)).toMatchObject({
      title: 'Edit 250',
      favorite: true,
      lostVersions: [],
    });
  }, 180_000);
});
