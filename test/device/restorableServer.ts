import { createThrowawayDatabase, onServer } from '../../server/test/postgres';
import { startTestServer } from '../../server/test/test-server';

/** A test server whose database can go back to a backup. Its photos don't survive either step. */
export async function startRestorableServer() {
  const database = await createThrowawayDatabase();
  const backup = await createThrowawayDatabase();
  let running = await startTestServer({ database });

  async function copy(from: string, to: string) {
    await running.close();
    await onServer(`DROP DATABASE ${to} WITH (FORCE)`);
    await onServer(`CREATE DATABASE ${to} TEMPLATE ${from}`);
    running = await startTestServer({ database });
  }

  return {
    get url() {
      return running.url;
    },
    backUp: () => copy(database.name, backup.name),
    restore: () => copy(backup.name, database.name),
    async close() {
      await running.close();
      await database.drop();
      await backup.drop();
    },
  };
}
