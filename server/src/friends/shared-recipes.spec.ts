import { recipeSummarySchema } from '../../../shared/schemas/recipe';
import { allPages } from '../../test/all-pages';
import { uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';

let server, ana, ben, cem;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben, cem] = await Promise.all(['Ana', 'Ben', 'Cem'].map(server.signUp));
  await server.befriend(ana, ben);
  await server.befriend(ben, cem);
});
beforeEach(() => server.sql('DELETE FROM recipes'));
afterAll(() => server.close());

const share = (cook, title, fields = {}) =>
  cook.saveRecipe({ title, visibility: 'public', ...fields });
const titlesAt = async (cook, path) =>
  (await allPages(cook, path)).map(({ title }) => title);
const onDay = day => ({ createdAt: `2024-03-0${day}T12:00:00Z` });

test("the feed pages through friends' public recipes, newest first", async () => {
  await share(ana, 'First', onDay(1));
  await share(cem, 'Last', onDay(3));
  for (const cook of [ana, cem, ana]) await share(cook, 'Between', onDay(2));
  await share(ben, 'His own');
  await ana.saveRecipe({ title: 'Private' });

  const feed = await allPages(ben, '/feed');

  expect(feed.map(({ title }) => title).join()).toBe(
    'Last,Between,Between,Between,First',
  );
  expect(new Set(feed.map(({ id }) => id)).size).toBe(5);
  expect(recipeSummarySchema.strict().parse(feed[0])).toEqual(feed[0]);
  expect(feed[0].owner.displayName).toBe('Cem');
});

test('the feed misses nothing among more friends than a page has places', async () => {
  const reader = await server.signUp();
  const daysOfFriends = [[9, 8, 7, 1], [6, 6], [6, 2], [6], [5, 3], [4]];
  for (const days of daysOfFriends) {
    const friend = await server.signUp();
    await server.befriend(reader, friend);
    for (const day of days) await share(friend, `${day}`, onDay(day));
  }

  expect((await titlesAt(reader, '/feed')).join('')).toBe('987666654321');
});

test("a friend's collection lists, counts and searches the public recipes alone", async () => {
  await share(ana, 'Gruyère tart', onDay(1));
  await share(ana, 'Onion soup', {
    ...onDay(2),
    ingredients: [{ name: 'Gruyère' }],
  });
  await share(ana, 'Toast', onDay(3));
  await ana.saveRecipe({ title: 'Secret gruyère fondue' });
  const search = q => titlesAt(ben, `/profiles/ana/recipes?q=${q}`);

  expect(await search('')).toEqual(['Toast', 'Onion soup', 'Gruyère tart']);
  expect(await search('gruyere')).toEqual(['Gruyère tart', 'Onion soup']);
  expect(await search('fondue')).toEqual([]);
  expect((await ben.get('/profiles/ana')).body.recipeCount).toBe(3);
});

test("a friend's friend gets a name and an avatar, and nothing of the recipes", async () => {
  await share(ana, 'Toast');
  const { url: avatarUrl } = await uploadPhoto(ana);
  await ana.patch('/me').send({ avatarUrl, diet: 'Vegan' }).expect(200);

  await cem.get('/profiles/@Ana').expect(200, {
    id: ana.id,
    username: 'ana',
    displayName: 'Ana',
    avatarUrl,
    friendship: null,
  });
  await cem.get(avatarUrl).expect(200);
  expect(await titlesAt(cem, '/profiles/ana/recipes')).toEqual([]);
  expect(await titlesAt(cem, '/feed')).toEqual([]);
});

test("friends' recipes marked as favorites are listed with their cook, the latest mark first", async () => {
  const marked = [
    await share(ana, 'Pie'),
    await share(cem, 'Stew'),
    await share(ana, 'Buns'),
  ];
  await share(ana, 'Unmarked');
  for (const { id } of [await share(ben, 'His own'), ...marked.reverse()]) {
    await ben.put(`/recipes/${id}/favorite`).expect(200);
  }

  expect(await allPages(ben, '/feed/favorites')).toMatchObject([
    { title: 'Pie', favorite: true, owner: { displayName: 'Ana' } },
    { title: 'Stew', owner: { displayName: 'Cem' } },
    { title: 'Buns' },
  ]);
});

test('going private hides a recipe everywhere, and going public brings its reactions back', async () => {
  const photo = await uploadPhoto(ana);
  const { id } = await share(ana, 'Pie', { photoUrl: photo.url });
  const path = `/recipes/${id}`;
  await ben.put(`${path}/favorite`).expect(200);
  await ben.put(`${path}/rating`).send({ stars: 5 }).expect(200);
  await ben.post(`${path}/comments`).send({ text: 'Lovely' }).expect(201);
  const lists = ['/feed', '/profiles/ana/recipes', '/feed/favorites'];
  const make = visibility =>
    ana.put(`${path}/visibility`).send({ visibility }).expect(200);

  await make('private');
  for (const list of lists) expect(await titlesAt(ben, list)).toEqual([]);
  for (const hidden of [path, `${path}/comments`, photo.url])
    await ben.get(hidden).expect(404);

  await make('public');
  for (const list of lists) expect(await titlesAt(ben, list)).toEqual(['Pie']);
  expect((await ben.get(path)).body.rating.mine).toBe(5);
  expect(await allPages(ben, `${path}/comments`)).toMatchObject([
    { text: 'Lovely' },
  ]);
});

describe('ratings', () => {
  let path;
  beforeEach(async () => {
    path = `/recipes/${(await share(ben, 'Pie')).id}`;
  });
  const rate = (cook, stars) =>
    cook.put(`${path}/rating`).send({ stars }).expect(200);
  const ratingFor = async cook => (await cook.get(path)).body.rating;

  test("the friends' average leaves out the owner's stars, and the owner's counts all", async () => {
    await rate(ben, 1);
    await rate(ana, 4);
    await rate(cem, 5);

    expect(await ratingFor(ben)).toEqual({ mine: 1, average: 3.3, count: 3 });
    expect(await ratingFor(ana)).toEqual({ mine: 4, average: 4.5, count: 2 });
    expect(await allPages(ana, '/feed')).toMatchObject([
      { rating: await ratingFor(ana) },
    ]);
  });

  test('a cleared rating is removed, and not counted as zero', async () => {
    await rate(cem, 5);
    await rate(ana, 2);
    await ana.delete(`${path}/rating`).expect(200);

    expect(await server.sql('SELECT stars FROM ratings')).toEqual([
      { stars: 5 },
    ]);
    expect(await ratingFor(ana)).toEqual({ mine: null, average: 5, count: 1 });
  });
});
