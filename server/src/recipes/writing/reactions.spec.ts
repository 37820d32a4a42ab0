import { startTestServer } from '../../../test/test-server';

let server, owner, friend, otherFriend, stranger, id, path;
beforeAll(async () => {
  server = await startTestServer();
  [owner, friend, otherFriend, stranger] = await Promise.all(
    [1, 2, 3, 4].map(() => server.signUp()),
  );
  await server.befriend(owner, friend);
  await server.befriend(otherFriend, owner);
});
beforeEach(async () => {
  ({ id } = await owner.saveRecipe({ visibility: 'public' }));
  path = `/recipes/${id}`;
});
afterAll(() => server.close());

const rate = (cook, stars) => cook.put(`${path}/rating`).send({ stars });
const seenBy = async cook => (await cook.get(path).expect(200)).body;

test("the owner's average counts every rating, and the friends' leaves out the owner's", async () => {
  await rate(owner, 5);
  await rate(friend, 4);
  await rate(friend, 2);
  await rate(otherFriend, 3);

  expect((await seenBy(owner)).rating).toEqual({
    mine: 5,
    average: 3.3,
    count: 3,
  });
  expect((await seenBy(friend)).rating).toEqual({
    mine: 2,
    average: 2.5,
    count: 2,
  });
});

test('a cleared rating is not counted as zero', async () => {
  await rate(friend, 2);
  await rate(otherFriend, 4);

  const { body } = await friend.delete(`${path}/rating`).expect(200);
  expect(body.rating).toEqual({ mine: null, average: 4, count: 1 });
});

test('a favorite belongs to the cook who marked it', async () => {
  await friend.put(`${path}/favorite`).expect(200);
  await friend.put(`${path}/favorite`).expect(200);
  expect([
    (await seenBy(friend)).favorite,
    (await seenBy(owner)).favorite,
  ]).toEqual([true, false]);

  expect((await friend.delete(`${path}/favorite`)).body.favorite).toBe(false);
});

test('saving a recipe undoes neither', async () => {
  await owner.put(`${path}/favorite`);
  await rate(owner, 4);

  expect(
    await owner.saveRecipe({
      id,
      title: 'New',
      baseRevision: 1,
      favorite: false,
    }),
  ).toMatchObject({
    favorite: true,
    rating: { mine: 4 },
    lostVersions: [],
  });
});

test('a stranger can do neither', async () => {
  await rate(stranger, 1).expect(404);
  await stranger.put(`${path}/favorite`).expect(404);
  expect((await seenBy(owner)).rating.count).toBe(0);
});

test("friends who rate each other's recipes at once don't deadlock", async () => {
  const theirs = await friend.saveRecipe({ visibility: 'public' });
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, turn) => [
      rate(friend, (turn % 5) + 1),
      owner.put(`/recipes/${theirs.id}/rating`).send({ stars: (turn % 5) + 1 }),
    ]).flat(),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
});
