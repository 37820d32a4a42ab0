import { friendshipSchema } from '../../../shared/schemas/friends';
import { allPages } from '../../test/all-pages';
import { startTestServer } from '../../test/test-server';

let server, ana, ben;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
});
beforeEach(() => server.sql('DELETE FROM friendships'));
afterAll(() => server.close());

const ask = async (asker, { username }) =>
  (await asker.post('/friendships').send({ username })).body;
const answer = (cook, { id }, status) =>
  cook.patch(`/friendships/${id}`).send({ status });
const listOf = cook => allPages(cook, '/friendships');
const rows = () => server.sql('SELECT id, status FROM friendships');
const letHoursPass = hours =>
  server.sql(
    `UPDATE friendships SET requested_at = requested_at - $1 * interval '1 hour'`,
    [hours],
  );

test('a request shows on both lists, each naming the other cook', async () => {
  const request = await ask(ana, ben);

  expect(friendshipSchema.strict().parse(request)).toEqual(request);
  expect(await listOf(ana)).toEqual([request]);
  expect(request).toMatchObject({
    status: 'pending',
    direction: 'outgoing',
    cook: { id: ben.id },
  });
  expect(await listOf(ben)).toMatchObject([
    { id: request.id, direction: 'incoming', cook: { id: ana.id } },
  ]);
});

test('a username may be typed with an @, capitals and spaces around it', async () => {
  expect(await ask(ana, { username: ' @BEN ' })).toMatchObject({
    addresseeId: ben.id,
  });
});

test.each([
  ['ana', 400, "That's your own username"],
  ['bens', 404, 'No cook has that username'],
  ['be_', 404, 'No cook has that username'],
  ['be%', 400, 'A username has 3 to 20'],
  ['b\0n', 400, 'A username has 3 to 20'],
])('asking for %j is refused', async (username, statusCode, message) => {
  expect(await ask(ana, { username })).toMatchObject({
    statusCode,
    message: expect.stringContaining(message),
  });
  expect(await rows()).toEqual([]);
});

test('asking twice, answering twice and asking a friend all reuse the row', async () => {
  const request = await ask(ana, ben);
  expect(await ask(ana, ben)).toEqual(request);

  await answer(ben, request, 'accepted').expect(200);
  await answer(ben, request, 'accepted').expect(200);
  await ask(ana, ben);
  await ask(ben, ana);

  expect(await rows()).toEqual([{ id: request.id, status: 'accepted' }]);
});

test('asking back accepts', async () => {
  const { id } = await ask(ana, ben);
  expect(await ask(ben, ana)).toMatchObject({ id, status: 'accepted' });
});

test('two requests that cross at the same instant make one accepted row', async () => {
  for (let round = 0; round < 20; round++) {
    await server.sql('DELETE FROM friendships');
    const [hers, his] = await Promise.all([ask(ana, ben), ask(ben, ana)]);

    expect(his.id).toBe(hers.id);
    expect(await rows()).toEqual([{ id: hers.id, status: 'accepted' }]);
  }
});

test('cancelling and unfriending delete the row', async () => {
  const request = await ask(ana, ben);
  await ana.delete(`/friendships/${request.id}`).expect(204);
  await answer(ben, request, 'accepted').expect(404);

  await ask(ana, ben);
  const friendship = await ask(ben, ana);
  await ben.delete(`/friendships/${friendship.id}`).expect(204);
  expect(await rows()).toEqual([]);
});

describe('a declined request', () => {
  let request;
  beforeEach(async () => {
    request = await ask(ana, ben);
    await answer(ben, request, 'declined').expect(200);
  });

  test('leaves both lists and the profile', async () => {
    expect(await listOf(ana)).toEqual([]);
    expect(await listOf(ben)).toEqual([]);
    expect((await ana.get('/profiles/ben')).body.friendship).toBeNull();
  });

  test('can be made again once a day, on the same row', async () => {
    await letHoursPass(23);
    expect(await ask(ana, ben)).toMatchObject({ statusCode: 429 });

    await letHoursPass(2);
    expect(await ask(ana, ben)).toEqual(request);

    await answer(ben, request, 'declined').expect(200);
    expect(await ask(ana, ben)).toMatchObject({ statusCode: 429 });
  });

  test("can't be cancelled to cut the wait short", async () => {
    await ana.delete(`/friendships/${request.id}`).expect(404);
    expect(await ask(ana, ben)).toMatchObject({ statusCode: 429 });
  });

  test('needs a new yes if the cook who declined changes their mind', async () => {
    await answer(ben, request, 'accepted').expect(404);
    expect(await ask(ben, ana)).toMatchObject({
      id: request.id,
      status: 'pending',
      direction: 'outgoing',
    });

    await answer(ben, request, 'accepted').expect(404);
    await answer(ana, request, 'accepted').expect(200);
  });
});

test('the list pages through friendships made in the same instant', async () => {
  const others = await Promise.all(['Cem', 'Dia', 'Eli'].map(server.signUp));
  for (const other of [ben, ...others]) await server.befriend(ana, other);
  await server.befriend(ben, others[0]);
  await server.sql('UPDATE friendships SET created_at = now()');

  const names = (await listOf(ana)).map(({ cook }) => cook.displayName);
  expect(names.sort()).toEqual(['Ben', 'Cem', 'Dia', 'Eli']);
});
