import { filesOf, uploadPhoto } from '../../test/pictures';
import { startTestServer } from '../../test/test-server';

let server, cook, ben;
beforeAll(async () => {
  server = await startTestServer();
  ben = await server.signUp('Ben');
});
beforeEach(async () => {
  cook = await server.signUp();
});
afterAll(() => server.close());

const update = async changes => (await cook.patch('/me').send(changes)).body;

test('an update changes what it names, and reaches sync', async () => {
  const changes = {
    displayName: 'Zoë',
    currency: 'JPY',
    diet: 'Vegetarian',
    avoidFoods: ['peanuts', 'a "quoted, {odd}" food'],
    unitSystem: 'us',
  };
  await update(changes);
  const expected = { ...cook.profile, ...changes, username: 'zoe_1' };

  expect(await update({ username: ' @Zoe_1 ', id: ben.id })).toEqual(expected);
  expect(await update({})).toEqual(expected);
  await cook.get('/me').expect(200, expected);
  expect((await cook.get('/sync')).body.profile).toEqual(expected);
});

test('a blank diet is none', async () => {
  await update({ diet: 'Vegan' });
  expect((await update({ diet: ' ' })).diet).toBeNull();
});

test.each([
  [{ username: 'BEN' }, 409],
  [{ username: 'no' }, 400],
  [{ displayName: '' }, 400],
  [{ currency: 'euros' }, 400],
  [{ avatarUrl: 'https://example.org/me.jpg' }, 400],
])(
  '%j is refused by field, and changes nothing',
  async (changes, statusCode) => {
    const [field] = Object.keys(changes);

    expect(await update({ diet: 'Vegan', ...changes })).toMatchObject({
      statusCode,
      field,
    });
    await cook.get('/me').expect(200, cook.profile);
  },
);

test("another cook's photo can't be one's avatar", async () => {
  const { url } = await uploadPhoto(ben);
  expect(await update({ avatarUrl: url })).toMatchObject({
    code: 'media_missing',
  });
});

test('an avatar that is replaced or removed is deleted at once', async () => {
  const [first, second] = [await uploadPhoto(cook), await uploadPhoto(cook)];
  await update({ avatarUrl: first.url });

  await update({ avatarUrl: second.url });
  expect((await update({ displayName: 'Zoë' })).avatarUrl).toBe(second.url);
  expect(await filesOf(server, first)).toEqual([]);

  await update({ avatarUrl: null });
  expect(await filesOf(server, second)).toEqual([]);
});
