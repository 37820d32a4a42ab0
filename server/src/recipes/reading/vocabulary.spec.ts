import fc from 'fast-check';
import { draftSchema } from '../../../../shared/schemas/recipe';
import {
  searchNeedles,
  searchText,
} from '../../../../shared/search/searchText';
import { typoPattern } from '../../../../shared/search/typoPattern';
import { pull } from '../../../test/cooks';
import { startTestServer } from '../../../test/test-server';
import { Database } from '../../database/database';
import { RecipeStore } from '../writing/recipe-store.service';

// Few letters, so that most words are one slip from several others.
const madeUp = fc.string({
  unit: fc.constantFrom(...'aelk'),
  minLength: 1,
  maxLength: 7,
});
const word = fc.oneof(fc.constantFrom('leek', 'kale', '麻婆豆腐'), madeUp);
const words = (from, maxLength) =>
  fc.array(from, { minLength: 1, maxLength }).map(all => all.join(' '));
const content = fc.record({
  title: words(word, 2),
  ingredients: fc.array(fc.record({ name: word }), {
    maxLength: 12,
    size: 'max',
  }),
  visibility: fc.constantFrom('public', 'private'),
});
const query = words(
  fc.oneof(word, madeUp, fc.constantFrom('豆腐', 'xeek', 'kxle')),
  3,
);

let server, cook, friend;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [cook, friend] = [await server.signUp(), await server.signUp()];
  await server.befriend(cook, friend);
});
afterAll(() => server.close());

async function search(reader, q, cursor = undefined) {
  const { body } = await reader
    .get(`/profiles/${cook.username}/recipes`)
    .query({ q, cursor, limit: cursor ? 200 : 3 })
    .expect(200);
  const rest = body.nextCursor ? await search(reader, q, body.nextCursor) : [];
  return [...body.items.map(({ id }) => id), ...rest];
}

/** What reading every recipe finds. */
function scan(recipes, q) {
  const patterns = searchNeedles(q).map(needle =>
    recipes.some(({ text }) => text.includes(needle))
      ? needle
      : (typoPattern(needle) ?? needle),
  );
  const hasAll = text => patterns.every(pattern => text.match(pattern));
  return recipes
    .filter(({ text }) => hasAll(text))
    .map(({ title, createdAt, id }) => [
      hasAll(searchText(title)),
      createdAt,
      id,
    ])
    .sort()
    .reverse()
    .map(([, , id]) => id);
}

test('search finds what a scan does, after edits, hidings and deletions', async () => {
  const added = fc
    .sample(content, { seed: 1, numRuns: 400 })
    .map((recipe, index) => ({
      draft: draftSchema.parse({ ...recipe, servings: 2, steps: [] }),
      visibility: recipe.visibility,
      createdAt: new Date(2024, 0, index % 100),
    }));
  const ids = [];
  while (added.length > 0) {
    const batch = added.splice(0, 100);
    const create = () => server.app.get(RecipeStore).create(cook.id, batch);
    ids.push(...(await server.app.get(Database).writeAs(cook.id, create)));
  }
  for (const recipe of fc.sample(content, { seed: 2, numRuns: 20 })) {
    await cook.saveRecipe({ id: ids.pop(), ...recipe });
    await cook
      .put(`/recipes/${ids.pop()}/visibility`)
      .send({ ...recipe })
      .expect(200);
    await cook.delete(`/recipes/${ids.pop()}`).expect(204);
  }

  const all = (await pull(cook)).recipes.map(recipe => ({
    ...recipe,
    text: searchText(
      [recipe.title, ...recipe.ingredients.map(({ name }) => name)].join(),
    ),
  }));
  const shared = all.filter(({ visibility }) => visibility === 'public');
  for (const q of fc.sample(query, { seed: 3, numRuns: 120 })) {
    expect([q, await search(cook, q), await search(friend, q)]).toEqual([
      q,
      scan(all, q),
      scan(shared, q),
    ]);
  }
});

test("a private recipe's word doesn't change what a friend finds", async () => {
  const roast = await cook.saveRecipe({ title: 'Roast', visibility: 'public' });
  const toast = await cook.saveRecipe({ title: 'Toast', visibility: 'public' });
  await cook
    .put(`/recipes/${toast.id}/visibility`)
    .send({ visibility: 'private' })
    .expect(200);

  expect(await search(cook, 'toast')).toEqual([toast.id]);
  expect(await search(friend, 'toast')).toEqual([roast.id]);
});

test('no word outlives its last recipe', async () => {
  const { id } = await cook.saveRecipe({ title: 'Quince' });
  await cook.saveRecipe({ id, title: 'Medlar' });
  await cook.delete(`/recipes/${id}`).expect(204);

  expect(
    await server.sql('SELECT word FROM search_words WHERE owner_id = $1', [
      cook.id,
    ]),
  ).toEqual([]);
});

test('a recipe with more words than an index entry holds is found by its last', async () => {
  const names = fc.sample(fc.uuid(), { seed: 1, numRuns: 250 });
  names.push(...Array.from({ length: 50 }, (_, index) => `zest${index}`));
  // Folding makes six characters of each of these.
  const { id } = await cook.saveRecipe({
    title: '㌖'.repeat(120),
    ingredients: names.map(name => ({ name })),
  });

  for (const q of ['zest', 'zest49', 'メートル'])
    expect(await search(cook, q)).toEqual([id]);
});
