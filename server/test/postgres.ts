import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Client } from 'pg';
import { connectionUrl } from '../src/database/connection-url';

/** Over its socket, a local server lets the OS user in without a password. */
const LOCAL_SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The address of a database on the server that `DATABASE_URL` names, else on the local one. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || localServerUrl());
  url.pathname = name;
  return url.href;
}

function localServerUrl() {
  const folder = LOCAL_SOCKET_FOLDERS.find(folder =>
    existsSync(`${folder}/.s.PGSQL.5432`),
  );
  return folder ? `postgres:///?host=${folder}` : 'postgres://localhost';
}

/** Runs `work` on a connection of its own, as the database's owner. */
export async function withClient<Result>(
  url: string,
  work: (client: Client) => Promise<Result>,
) {
  const client = new Client({
    connectionString: connectionUrl(url),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** For statements about whole databases and roles. */
export const onServer = (sql: string, parameters?: unknown[]) =>
  withClient(databaseUrl('postgres'), client => client.query(sql, parameters));

export type ThrowawayDatabase = Awaited<
  ReturnType<typeof createThrowawayDatabase>
>;

export async function createThrowawayDatabase() {
  const name = `ladlebook_test_${randomBytes(6).toString('hex')}`;
  const url = databaseUrl(name);
  await onServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    url,
    /** The rows of a statement that runs past the policies. */
    sql: (sql: string, parameters?: unknown[]) =>
      withClient(
        url,
        async client => (await client.query(sql, parameters)).rows,
      ),
    drop: () => onServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
