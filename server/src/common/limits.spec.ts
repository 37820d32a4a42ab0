import { randomUUID } from 'node:crypto';
import { RECIPE_LIMITS } from '../../../shared/schemas/recipe';
import { recipeWrite } from '../../test/cooks';
import { startTestServer } from '../../test/test-server';

const settings = { RATE_LIMIT_SCALE: '1' };

let server, twin, cook;
beforeAll(async () => {
  server = await startTestServer({ settings });
  twin = await startTestServer({ settings, database: server.database });
});
beforeEach(async () => {
  await server.sql('DELETE FROM rate_limits');
  cook = await server.signUp();
});
afterAll(async () => {
  await twin.close();
  await server.close();
});

/** Calls the two instances in turn, and counts the calls before the first 429. */
async function callsUntilRefused(call) {
  for (let count = 0; count < 300; count++) {
    const reply = await call((count % 2 ? twin : server).signedOut, count);
    if (reply.status === 429) return count;
  }
}

describe('rates', () => {
  test('sign-in tries are counted for each address, across instances and spellings', async () => {
    const signIn = (api, email, password = 'a wrong one') =>
      api.post('/auth/login').send({ email, password });

    expect(
      await callsUntilRefused((api, count) =>
        signIn(api, cook.email + ' '.repeat(count)),
      ),
    ).toBe(15);
    const refusal = await signIn(server.signedOut, cook.email, cook.password);
    expect(refusal.body).toMatchObject({
      code: 'rate_limited',
      message: expect.stringMatching(/in 1\d minutes/),
    });
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(600);
    await signIn(server.signedOut, 'another@example.org').expect(401);

    await server.sql('UPDATE rate_limits SET expires_at = now()');
    await signIn(server.signedOut, cook.email, cook.password).expect(200);
  });

  test('codes are limited alike for known and unknown addresses', async () => {
    for (const email of [cook.email, 'nobody@example.org']) {
      expect(
        await callsUntilRefused(api =>
          api.post('/auth/forgot').send({ email }),
        ),
      ).toBe(5);
    }
  });

  test('without TRUST_PROXY, a forwarding header buys no more calls', async () => {
    const forgot = (api, count) =>
      api
        .post('/auth/forgot')
        .set('X-Forwarded-For', `192.0.2.${count}`)
        .send({ email: `${count}@example.org` });
    expect(await callsUntilRefused(forgot)).toBe(50);
  });

  test('a phone that replays 500 queued writes gets through', async () => {
    for (let count = 0; count < 500; count++)
      await cook.saveRecipe({ writeId: randomUUID() });
    expect(await server.sqlAs(cook.id, 'SELECT id FROM recipes')).toHaveLength(
      500,
    );
  }, 180_000);
});

describe('bodies', () => {
  const put = body =>
    cook.put(`/recipes/${randomUUID()}`).type('json').send(body);

  test('a recipe at every limit is saved', async () => {
    const { ingredients, steps } = await cook.saveRecipe({
      ingredients: Array(RECIPE_LIMITS.ingredients).fill({
        name: '豆'.repeat(RECIPE_LIMITS.ingredientName),
        note: '豆'.repeat(RECIPE_LIMITS.ingredientNote),
      }),
      steps: Array(RECIPE_LIMITS.steps).fill({
        text: '豆'.repeat(RECIPE_LIMITS.stepText),
      }),
    });
    expect([ingredients.length, steps.length]).toEqual([300, 300]);
  });

  test.each([
    [
      'too many bytes',
      recipeWrite({ tips: 'x'.repeat(2_200_000) }),
      413,
      'too_large',
    ],
    [
      'too many values',
      recipeWrite({ steps: Array(500_000).fill({}) }),
      413,
      'too_large',
    ],
    [
      'deep nesting',
      '['.repeat(200_000) + ']'.repeat(200_000),
      413,
      'too_large',
    ],
    ['broken JSON', '{"title": ', 400, 'bad_request'],
    ['nothing', undefined, 400, 'invalid_input'],
  ])(
    'a body of %s is refused in the one error shape',
    async (_, body, statusCode, code) => {
      const reply = await put(body).expect(statusCode);
      expect(reply.body).toMatchObject({
        statusCode,
        code,
        message: expect.any(String),
      });
    },
  );
});

test('an unknown route gets the one error shape', () =>
  cook
    .get('/nowhere')
    .expect(404, { statusCode: 404, code: 'not_found', message: 'Not found' }));
