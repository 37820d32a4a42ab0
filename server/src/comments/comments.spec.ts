import { randomUUID } from 'node:crypto';
import { commentSchema } from '../../../shared/schemas/comment';
import { allPages } from '../../test/all-pages';
import { startTestServer } from '../../test/test-server';

let server, ana, ben, cem, recipe, path;
beforeAll(async () => {
  server = await startTestServer();
  [ana, ben, cem] = await Promise.all(['Ana', 'Ben', 'Cem'].map(server.signUp));
  await server.befriend(ana, ben);
  await server.befriend(ana, cem);
});
beforeEach(async () => {
  recipe = await ana.saveRecipe({ visibility: 'public' });
  path = `/recipes/${recipe.id}/comments`;
});
afterAll(() => server.close());

const say = async (cook, text, id?) =>
  (await cook.post(path).send({ id, text })).body;
const textsFor = async cook =>
  (await allPages(cook, path)).map(({ text }) => text);

test('friends and the owner talk, and the pages run from the newest back', async () => {
  const question = await say(ben, ' Less <b>salt</b>? 🧂\nOr "more"; ');
  await say(ana, 'Half is enough');
  await say(cem, 'Agreed');

  expect(commentSchema.strict().parse(question)).toEqual(question);
  expect(await allPages(cem, path)).toMatchObject([
    { text: 'Agreed' },
    { text: 'Half is enough', author: { displayName: 'Ana' } },
    { text: 'Less <b>salt</b>? 🧂\nOr "more";', author: { username: 'ben' } },
  ]);
});

test.each(['', '  ', 'x'.repeat(501), 'a\0b', '\ud83d', 7])(
  'a bad comment names the field (%#)',
  async text => {
    expect(await say(ben, text)).toMatchObject({
      statusCode: 400,
      field: 'text',
    });
  },
);

test('sending again after a lost reply posts once, and the id is no use to anyone else', async () => {
  const id = randomUUID();
  const comment = await say(ben, 'Lovely', id);

  expect(await say(ben, 'Lovely', id)).toEqual(comment);
  expect(await say(cem, 'Awful', id)).toMatchObject({ statusCode: 409 });
  expect(await textsFor(ana)).toEqual(['Lovely']);
});

test.each([
  ['its author', () => ben],
  ["the recipe's owner", () => ana],
])(
  '%s removes a comment: its place stays and its words are erased',
  async (_, remover) => {
    const { id } = await say(ben, 'Too sweet');
    await remover().delete(`/comments/${id}`).expect(204);

    expect(await allPages(cem, path)).toMatchObject([
      { id, deleted: true, text: null },
    ]);
    expect(
      await server.sql('SELECT text FROM comments WHERE id = $1', [id]),
    ).toEqual([{ text: null }]);
  },
);

test("another friend can't remove a comment", async () => {
  const { id } = await say(ben, 'Too sweet');

  await cem.delete(`/comments/${id}`).expect(404);
  expect(await textsFor(ana)).toEqual(['Too sweet']);
});

test('an author can remove their words from a recipe that is now hidden', async () => {
  const { id } = await say(ben, 'Too sweet');
  await ana
    .put(`/recipes/${recipe.id}/visibility`)
    .send({ visibility: 'private' });

  await ben.delete(`/comments/${id}`).expect(204);
  expect(await textsFor(ana)).toEqual([null]);
});

test('comments go with their recipe', async () => {
  const { id } = await say(ben, 'Lovely');
  await ana.delete(`/recipes/${recipe.id}`).expect(204);

  expect(await server.sql('SELECT FROM comments WHERE id = $1', [id])).toEqual(
    [],
  );
});
