import fc from 'fast-check';
import { allPages } from '../all-pages';
import { uploadPhoto } from '../pictures';
import { startTestServer } from '../test-server';

const COOKS = 3;

// The model. `asked` holds each request that stands, as "asker>asked".
let asked, recipes;
const areFriends = (a, b) => asked.has(`${a}>${b}`) && asked.has(`${b}>${a}`);
const mayRead = (readerId, { ownerId, visibility }) =>
  readerId === ownerId ||
  (visibility === 'public' && areFriends(readerId, ownerId));

let server, cooks;
beforeAll(async () => {
  server = await startTestServer();
  cooks = await Promise.all(
    Array.from({ length: COOKS }, () => server.signUp()),
  );
});
afterAll(() => server.close());

const setVisibility =
  visibility =>
  async ({ recipe, owner }) => {
    await owner
      .put(`/recipes/${recipe.id}/visibility`)
      .send({ visibility })
      .expect(200);
    recipe.visibility = visibility;
  };

async function ask({ cook, other }) {
  await cook
    .post('/friendships')
    .send({ username: other.username })
    .expect(201);
  asked.add(`${cook.id}>${other.id}`);
}

async function write({ cook }) {
  const { url: photoUrl } = await uploadPhoto(cook);
  recipes.push(await cook.saveRecipe({ photoUrl, visibility: 'public' }));
}

/** Each does the same to the server and to the model. A deleted recipe has no owner. */
const STEPS = {
  ask,
  write,
  publish: setVisibility('public'),
  hide: setVisibility('private'),
  async befriend({ cook, other }) {
    await ask({ cook, other });
    await ask({ cook: other, other: cook });
  },
  async unfriend({ cook, other }) {
    const { friendship } = (await cook.get(`/profiles/${other.username}`)).body;
    if (friendship)
      await cook.delete(`/friendships/${friendship.id}`).expect(204);
    asked.delete(`${cook.id}>${other.id}`);
    asked.delete(`${other.id}>${cook.id}`);
  },
  async copy({ cook, recipe }) {
    const allowed = mayRead(cook.id, recipe);
    const { body } = await cook
      .post(`/recipes/${recipe.id}/copy`)
      .expect(allowed ? 201 : 404);
    if (allowed)
      recipes.push({ ...body, ownerId: cook.id, visibility: 'private' });
  },
  async delete({ recipe, owner }) {
    await owner.delete(`/recipes/${recipe.id}`).expect(204);
    recipe.ownerId = null;
  },
};

async function take({ step, cook, offset, pick }) {
  if (!recipes.some(({ ownerId }) => ownerId))
    await write({ cook: cooks[cook] });
  const living = recipes.filter(({ ownerId }) => ownerId);
  const recipe = living[pick % living.length];
  await STEPS[step]({
    cook: cooks[cook],
    other: cooks[(cook + offset) % COOKS],
    owner: cooks.find(({ id }) => id === recipe.ownerId),
    recipe,
  });
  return recipe;
}

const idsOf = rows => rows.map(({ id }) => id).sort();

async function expectAgreement(reader, fetched) {
  const readable = recipes.filter(recipe => mayRead(reader.id, recipe));
  const ofFriends = readable.filter(({ ownerId }) => ownerId !== reader.id);

  expect(
    idsOf(await server.sqlAs(reader.id, 'SELECT id FROM recipes')),
  ).toEqual(idsOf(readable));
  expect(idsOf(await allPages(reader, '/feed', 50))).toEqual(idsOf(ofFriends));
  for (const recipe of fetched) {
    const status = readable.includes(recipe) ? 200 : 404;
    await reader.get(`/recipes/${recipe.id}`).expect(status);
    await reader.get(recipe.photoUrl).expect(status);
  }
}

const anyStep = fc.record({
  step: fc.constantFrom(...Object.keys(STEPS)),
  cook: fc.nat(COOKS - 1),
  offset: fc.integer({ min: 1, max: COOKS - 1 }),
  pick: fc.nat(50),
});

test(
  'after any steps, each cook reads what the model says and no more',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyStep, { maxLength: 40, size: 'max' }),
        async steps => {
          await server.sql('DELETE FROM friendships; DELETE FROM recipes');
          asked = new Set();
          recipes = [];

          for (const step of steps) {
            const touched = await take(step);
            await Promise.all(
              cooks.map(cook => expectAgreement(cook, [touched])),
            );
          }
          await Promise.all(cooks.map(cook => expectAgreement(cook, recipes)));
        },
      ),
      { seed: 4, numRuns: 6, unbiased: true },
    ),
  240_000,
);
