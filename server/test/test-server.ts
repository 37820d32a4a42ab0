import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ServerParts } from '../src/app.module';
import { createServer } from '../src/create-server';
import { Database } from '../src/database/database';
import { DiskMediaStore } from '../src/media/disk-media-store';
import { readSettings } from '../src/settings/settings';
import { apiClient, signUp } from './cooks';
import { LoopbackFetcher } from './loopback-fetcher';
import { MemoryMailer } from './memory-mailer';
import { createThrowawayDatabase, type ThrowawayDatabase } from './postgres';
import { ScriptedModel } from './scripted-model';
import './typescript-threads';

interface Options extends Partial<Omit<ServerParts, 'settings'>> {
  /** As environment variables. Rate limits are out of the way unless `RATE_LIMIT_SCALE` is given. */
  settings?: Record<string, string>;
  /** Another server's, to be a second instance beside it. */
  database?: ThrowawayDatabase;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a loopback port and a throwaway database, with stand-ins for what is outside. */
export async function startTestServer({
  settings: given,
  database: shared,
  ...parts
}: Options = {}) {
  const database = shared ?? (await createThrowawayDatabase());
  const mediaDir = await mkdtemp(join(tmpdir(), 'ladlebook-media-'));
  const cleanUp = async () => {
    if (!shared) await database.drop();
    await rm(mediaDir, { recursive: true, force: true });
  };

  const settings = readSettings({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    JWT_SECRET: 'only-for-tests-Zq8vK2mXw5LpR7tYb3Nc',
    LOG_LEVEL: 'error',
    PORT: '0',
    RATE_LIMIT_SCALE: '10000',
    ...given,
  });
  const model = new ScriptedModel();
  const mailer = new MemoryMailer();
  const app = await createServer({
    settings,
    model,
    mailer,
    fetcher: new LoopbackFetcher(),
    mediaStore: new DiskMediaStore(mediaDir),
    ...parts,
  }).catch(async error => {
    await cleanUp();
    throw error;
  });
  await app.listen(settings.PORT, settings.HOST);
  const url = await app.getUrl();
  const db = app.get(Database);

  return {
    url,
    app,
    database,
    mediaDir,
    model,
    mailer,
    signedOut: apiClient(url),
    signUp: (displayName?: string) => signUp(url, displayName),
    befriend: (a: { id: string }, b: { id: string }) =>
      database.sql(
        `INSERT INTO friendships (requester_id, addressee_id, status) VALUES ($1, $2, 'accepted')`,
        [a.id, b.id],
      ),
    /** Rows, past the policies. */
    sql: database.sql,
    /** Rows under the app's role as this user, with none of the services' filters. */
    sqlAs: (userId: string, sql: string, parameters?: unknown[]) =>
      db.readAs(userId, () =>
        db.rows<Record<string, unknown>>(sql, parameters),
      ),
    async close() {
      app.getHttpServer().closeAllConnections();
      await app.close();
      await cleanUp();
    },
  };
}
