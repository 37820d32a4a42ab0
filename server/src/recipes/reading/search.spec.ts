import { startTestServer } from '../../../test/test-server';

const COLLECTION = {
  'Gruyère tart': ['eggs', 'leeks'],
  Klöße: ['Kartoffeln'],
  Солянка: ['капуста'],
  麻婆豆腐: ['花椒'],
  Toast: ['bread'],
  'Leek soup': ['leeks', 'stock'],
  'Leek pie': ['flour'],
  'Roast chicken': ['chicken', 'leek'],
};

let server, cook;
beforeAll(async () => {
  server = await startTestServer();
  cook = await server.signUp();
  for (const [day, [title, names]] of Object.entries(COLLECTION).entries()) {
    await cook.saveRecipe({
      title,
      ingredients: names.map(name => ({ name })),
      createdAt: new Date(2024, 0, day + 1).toISOString(),
    });
  }
  await (await server.signUp()).saveRecipe({ title: "A stranger's toast" });
});
afterAll(() => server.close());

async function search(q, limit = 50, cursor = undefined) {
  const { body } = await cook
    .get('/recipes')
    .query({ q, limit, cursor })
    .expect(200);
  const titles = body.items.map(({ title }) => title);
  return body.nextCursor
    ? [...titles, ...(await search(q, limit, body.nextCursor))]
    : titles;
}

test.each([
  ['gruyere', ['Gruyère tart']],
  ['klosse', ['Klöße']],
  ['солянка', ['Солянка']],
  ['豆腐', ['麻婆豆腐']],
  ['SOUP leek', ['Leek soup']],
  ['kart', ['Klöße']],
  ['toast', ['Toast']],
  ['chikcen', ['Roast chicken']],
  ['roast chiken', ['Roast chicken']],
  ['toast chicken', []],
  ['art', []],
  ['%', []],
  ["') OR true --", []],
])('%s finds %j', async (q, titles) => {
  expect(await search(q)).toEqual(titles);
});

test.each([
  ['leek', 50],
  ['leek', 1],
  ['leak', 1],
])('title matches of %s come first, in pages of %d', async (q, limit) => {
  expect(await search(q, limit)).toEqual([
    'Leek pie',
    'Leek soup',
    'Roast chicken',
    'Gruyère tart',
  ]);
});

test('a typo is forgiven at any place in a word', async () => {
  const word = 'капуста';
  for (let at = 0; at < word.length - 1; at++) {
    const [before, [a, b], after] = [
      word.slice(0, at),
      word.slice(at),
      word.slice(at + 2),
    ];
    for (const slip of [b, b + a, `ж${b}`, `${a}ж${b}`]) {
      expect(await search(before + slip + after)).toEqual(['Солянка']);
    }
  }
});

test('an edit changes what finds a recipe', async () => {
  const { id } = await cook.saveRecipe({ title: 'Quince', ingredients: [] });
  await cook.saveRecipe({ id, title: 'Medlar', ingredients: [] });

  expect([await search('quince'), await search('medlar')]).toEqual([
    [],
    ['Medlar'],
  ]);
});
