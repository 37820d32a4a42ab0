import { startDatabaseProxy } from '../../test/database-proxy';
import { createThrowawayDatabase } from '../../test/postgres';
import { startTestServer } from '../../test/test-server';

/** Each takes many seconds of waiting, so they run side by side, on servers of their own. */
const behindProxy = (name, check) =>
  test.concurrent(name, async () => {
    const database = await createThrowawayDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const server = await startTestServer({
      database,
      // Each silenced connection costs a request, so one retry must use up the pool.
      settings: {
        DATABASE_URL: proxy.url,
        DATABASE_POOL_SIZE: '2',
        LOG_LEVEL: 'silent',
      },
    });
    try {
      await check({ server, proxy, cook: await server.signUp() });
    } finally {
      proxy.close();
      await server.close();
      await database.drop();
    }
  });

// Short of the minute that a statement may take.
const PATIENCE_MS = 45_000;

behindProxy(
  'a database that hangs gives a 503, and is used again once it answers',
  async ({ proxy, cook }) => {
    proxy.silenceOpenConnections();
    proxy.passNewConnections(false);
    await cook.get('/me').timeout(PATIENCE_MS).expect(503);

    proxy.passNewConnections(true);
    await cook.get('/me').retry(1).expect(200);
  },
);

behindProxy(
  'a connection that alone falls silent is replaced',
  async ({ proxy, cook }) => {
    proxy.silenceOpenConnections();
    await cook.get('/me').timeout(PATIENCE_MS).expect(503);
    await cook.get('/me').retry(1).expect(200);
  },
);

behindProxy('a slow statement is waited for', async ({ server, cook }) => {
  expect(
    await server.sqlAs(cook.id, 'SELECT 1 AS done FROM pg_sleep(16)'),
  ).toEqual([{ done: 1 }]);
});
