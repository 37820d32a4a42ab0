import { DatabaseError, escapeIdentifier } from 'pg';
import { databaseUrl, onServer, withClient } from '../server/test/postgres';

const NO_SUCH_DATABASE = '3D000';

/** The development database's address. It is created if missing; any failure is one line of advice. */
export async function ensureDevDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL || databaseUrl('ladlebook_dev');
  try {
    await withClient(url, async () => {}).catch(error => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = escapeIdentifier(
        decodeURIComponent(new URL(url).pathname.slice(1)),
      );
      return onServer(
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
    return url;
  } catch (cause) {
    throw new Error(
      cause instanceof DatabaseError
        ? `PostgreSQL refused (${cause.message}): run \`sudo -u postgres createuser --createdb --createrole $USER\`, or set DATABASE_URL.`
        : "PostgreSQL can't be reached: start it, or set DATABASE_URL to a server that is running.",
      { cause },
    );
  }
}
