import { serverSays } from '../../test/device/FaultyNetwork';
import { phonesFixture, syncInTurn } from '../../test/device/phonesFixture';
import { unsentChanges } from '../collection/unsentChanges';

const fixture = phonesFixture();
const TOO_LARGE = serverSays(413, 'too_large', 'That recipe is too large');

test('a refused write is kept with its reason, and blocks no other', async () => {
  const { a, b, id } = await fixture.twoPhones({
    title: 'Old',
    visibility: 'public',
  });
  await a.edit(id, { title: 'Refused' });
  await a.account.recipes.setVisibility(id, 'private');
  await a.add({ title: 'Behind it' });
  a.network.treat(`PUT /recipes/${id}`, TOO_LARGE, 1);
  await a.sync();
  await a.restart();
  await syncInTurn(a, b);

  expect(await unsentChanges(a.account)).toMatchObject([
    {
      title: 'Refused',
      summary: 'Recipe saved',
      refusal: 'That recipe is too large',
    },
  ]);
  expect(await a.titles()).toEqual(['Behind it', 'Refused']);
  expect(await b.titles()).toEqual(['Behind it', 'Old']);
  expect((await b.recipe(id)).visibility).toBe('private');
});

describe('a refused edit', () => {
  async function refusedEdit() {
    const { a, id } = await fixture.twoPhones({ title: 'Old' });
    await a.edit(id, { title: 'Refused', tips: 'Typed with care' });
    a.network.treat('PUT', TOO_LARGE, 1);
    await a.sync();
    return { a, id };
  }

  test('is replaced by its fix, with no conflict', async () => {
    const { a, id } = await refusedEdit();
    await a.edit(id, { title: 'Fixed' });
    await a.sync();
    expect(a.unsent).toEqual([]);
    expect(await a.recipe(id)).toMatchObject({
      title: 'Fixed',
      tips: 'Typed with care',
      lostVersions: [],
    });
  });

  test('can be tried again', async () => {
    const { a } = await refusedEdit();
    await a.account.queue.retry(a.unsent);
    await a.sync();
    expect(a.unsent).toEqual([]);
    expect(await a.titles()).toEqual(['Refused']);
  });

  test('can be discarded', async () => {
    const { a } = await refusedEdit();
    await a.account.queue.remove(a.unsent);
    expect(await a.titles()).toEqual(['Old']);
  });
});

test('all that was done to a refused new recipe arrives with its fix', async () => {
  const { a, b } = await fixture.twoPhones();
  const cakes = await a.account.categories.save({ name: 'Cakes' });
  const settings = { visibility: 'public', categoryIds: [cakes.id] };
  const id = await a.add(settings);
  await a.account.recipes.setFavorite(id, true);
  await a.account.recipes.setRating(id, 2);
  a.network.treat(`PUT /recipes/${id}`, TOO_LARGE, 1);
  await a.sync();

  await a.edit(id, { title: 'Fixed', ...settings });
  await a.account.recipes.setRating(id, 5);
  await syncInTurn(a, b);
  expect(a.unsent).toEqual([]);
  expect(await b.recipe(id)).toMatchObject({
    ...settings,
    favorite: true,
    rating: { mine: 5 },
  });
});

test('renaming a category to a name that another phone took is refused, and can be fixed', async () => {
  const { a, b } = await fixture.twoPhones();
  const { id } = await a.account.categories.save({ name: 'Soups' });
  await syncInTurn(a, b);
  await b.account.categories.save({ name: 'Stews' });
  await a.account.categories.save({ id, name: 'Stews' });
  await syncInTurn(b, a);
  expect(a.unsent).toMatchObject([
    { refusal: expect.stringContaining('already') },
  ]);

  await a.account.categories.save({ id, name: 'Broths' });
  await a.sync();
  expect(a.unsent).toEqual([]);
});

test('a write that keeps crashing the server is set aside after three tries', async () => {
  const { a, b, id } = await fixture.twoPhones({ title: 'Old' });
  await a.edit(id, { title: 'Poison' });
  await a.add({ title: 'Behind it' });
  a.network.treat(`PUT /recipes/${id}`, serverSays(500, 'internal', 'Oops'));

  await syncInTurn(a, a);
  expect(a.account.queue.refused()).toEqual([]);
  await syncInTurn(a, b);
  expect(a.unsent).toMatchObject([{ refusal: 'Oops' }]);
  expect(await b.titles()).toEqual(['Behind it', 'Old']);
});

test.each([
  ['cut off', 'dropRequest'],
  ['blocked by a proxy', { status: 403, body: 'Forbidden' }],
  ['without a media store', serverSays(503, 'unavailable')],
])('an upload that is always %s holds up only its recipe', async (_, fate) => {
  const { a, b, id } = await fixture.twoPhones({
    title: 'Old',
    visibility: 'public',
  });
  const stuck = await a.add({ title: 'Stuck', photoUrl: await a.takePhoto() });
  await a.account.recipes.setFavorite(stuck, true);
  await a.account.recipes.setVisibility(id, 'private');
  await b.add({ title: 'From B' });
  a.network.treat('POST /media', fate);
  await syncInTurn(b, a, a, a, b);

  expect((await b.recipe(id)).visibility).toBe('private');
  expect(await a.titles()).toEqual(['From B', 'Old', 'Stuck']);
  expect(a.account.sync.state.get()).toMatchObject({
    online: true,
    problem: expect.any(String),
  });

  a.network.heal();
  await syncInTurn(a, b);
  expect(await b.recipe(stuck)).toMatchObject({
    favorite: true,
    photoUrl: expect.stringMatching('/media/'),
  });
});

test('a hiding doesn’t wait for its recipe’s stuck save, nor is it undone by it', async () => {
  const { a, b, id } = await fixture.twoPhones({ visibility: 'public' });
  await a.edit(id, { title: 'Edited', photoUrl: await a.takePhoto() });
  const added = await a.add({
    visibility: 'public',
    photoUrl: await a.takePhoto(),
  });
  await a.account.recipes.setVisibility(id, 'private');
  await a.account.recipes.setVisibility(added, 'private');
  a.network.treat('POST /media', 'dropRequest');
  await syncInTurn(a, a, a, a, a, a, b);
  expect((await b.recipe(id)).visibility).toBe('private');

  a.network.heal();
  await syncInTurn(a, b);
  expect(await b.recipe(id)).toMatchObject({
    title: 'Edited',
    visibility: 'private',
    lostVersions: [],
  });
  expect((await b.recipe(added)).visibility).toBe('private');
});

test('a recipe waits for its category, if that is stuck', async () => {
  const { a, b } = await fixture.twoPhones();
  const cakes = await a.account.categories.save({ name: 'Cakes' });
  const id = await a.add({ categoryIds: [cakes.id] });
  a.network.treat('PUT /categories', 'dropRequest');
  await syncInTurn(a, a, a);
  a.network.heal();
  await syncInTurn(a, b);
  expect((await b.recipe(id)).categoryIds).toEqual([cakes.id]);
});
