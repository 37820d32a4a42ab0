import { randomUUID } from 'node:crypto';
import { apiClient, recipeWrite, signUp } from '../../server/test/cooks';
import { databaseUrl, onServer, withClient } from '../../server/test/postgres';
import { JWT_SECRET } from './serverProcess';
import { newDatabase, newServer, until } from './support';

test.each([
  ['no secret', { JWT_SECRET: undefined }, /JWT_SECRET must/],
  ['a weak secret', { JWT_SECRET: 'secret' }, /JWT_SECRET must/],
  ['no database', {}, /"ladlebook_missing" does not exist/],
])(
  'with %s, the server refuses to start, in one line',
  async (_, settings, reason) => {
    const starting = newServer({
      DATABASE_URL: databaseUrl('ladlebook_missing'),
      ...settings,
    });

    await expect(starting).rejects.toThrow(
      /^Exit code 1: Ladlebook can't start: .*\n$/,
    );
    await expect(starting).rejects.toThrow(reason);
  },
);

describe('a running server', () => {
  let database, server, cook;
  beforeEach(async () => {
    database = await newDatabase();
    server = await newServer({ DATABASE_URL: database.url });
    cook = await signUp(server.url);
  });

  const health = () => apiClient(server.url).get('/health');

  test('answers 503 while PostgreSQL is away, and recovers by itself', async () => {
    const allowConnections = allowed =>
      onServer(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${allowed}`);
    const calls = () => [
      health(),
      cook.get('/sync'),
      cook.put(`/recipes/${randomUUID()}`).send(recipeWrite()),
      cook
        .post('/auth/login')
        .send({ email: cook.email, password: cook.password }),
      cook.post('/auth/refresh').send({ refreshToken: cook.refreshToken }),
    ];

    await allowConnections(false);
    await database.cutConnections();
    for (const { body } of await Promise.all(calls())) {
      expect(body).toMatchObject({ statusCode: 503, code: 'unavailable' });
    }

    await allowConnections(true);
    for (const call of calls()) await call.expect(200);
  });

  test('finishes a running save before it shuts down', async () => {
    await withClient(database.url, async blocker => {
      await blocker.query('BEGIN; SELECT FROM sync_counters FOR UPDATE');
      const saving = cook.saveRecipe();
      await until(async () => {
        const waiting = await database.sql(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return waiting.length > 0;
      });

      const stopping = server.stop();
      await until(() =>
        health().then(
          () => false,
          ({ code }) => code === 'ECONNREFUSED',
        ),
      );
      await blocker.query('COMMIT');

      expect(await saving).toMatchObject({ title: 'Leek soup' });
      expect(await stopping).toBe(0);
    });
  });

  test('logs requests and failures, without secrets or what cooks wrote', async () => {
    const { id } = await cook.saveRecipe({ title: 'Zabaglione' });
    await cook.get('/recipes?q=Zabaglione').expect(200);
    await cook.get('/Zabaglione').expect(404);
    await cook
      .put(`/recipes/${id}`)
      .type('json')
      .send('{"title": Zabaglione')
      .expect(400);
    // PostgreSQL's own messages for these two faults quote the row.
    for (const check of [`title = ''`, 'title::int > 0']) {
      await database.sql(
        `ALTER TABLE recipes DROP CONSTRAINT IF EXISTS fault, ADD CONSTRAINT fault CHECK (${check}) NOT VALID`,
      );
      const { text } = await cook
        .put(`/recipes/${id}`)
        .send(recipeWrite({ title: 'Zabaglione' }))
        .expect(500);
      expect(text).not.toMatch(/fault|Zabaglione/);
    }
    await server.stop();

    const lines = server
      .output()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(lines).toContainEqual(
      expect.objectContaining({
        method: 'PUT',
        route: '/recipes/:id',
        status: 200,
      }),
    );
    expect(lines.flatMap(({ err }) => err?.sqlState ?? [])).toEqual([
      '23514',
      '22P02',
    ]);
    for (const secret of [
      'Zabaglione',
      'leeks',
      cook.email,
      cook.password,
      cook.accessToken,
      cook.refreshToken,
      JWT_SECRET,
    ]) {
      expect(server.output()).not.toContain(secret);
    }
  });
});
