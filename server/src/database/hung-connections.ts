import type { Socket } from 'node:net';
import { Client, DatabaseError } from 'pg';
import { connectionUrl } from './connection-url';

const QUIET_MS = 5000;
const ANSWER_MS = 8000;

/**
 * A pool's `onConnect`. A slow statement and a hung connection are equally silent, so after
 * each 5 s of silence it asks PostgreSQL, over a new connection, whether work goes on.
 */
export const cutWhenHung =
  (databaseUrl: string, longestSilenceMs = Infinity) =>
  async (client: Client) => {
    const socket = client.connection.stream as Socket;
    let pid: number | null = null;
    let bytesAnswered = socket.bytesWritten;
    let silenceMs = 0;

    async function check() {
      const { bytesRead, bytesWritten } = socket;
      if (bytesWritten === bytesAnswered) return;
      silenceMs += QUIET_MS;
      const goesOn =
        silenceMs < longestSilenceMs && (await isAtWork(databaseUrl, pid));
      if (goesOn || socket.bytesRead > bytesRead) socket.setTimeout(QUIET_MS);
      else socket.destroy(new Error('PostgreSQL stopped answering'));
    }

    client.on('drain', () => {
      bytesAnswered = socket.bytesWritten;
      silenceMs = 0;
    });
    socket.setTimeout(QUIET_MS).on('timeout', () => void check());
    const { rows } = await client.query<{ pid: number }>(
      'SELECT pg_backend_pid() AS pid',
    );
    pid = rows[0]?.pid ?? null;
  };

async function isAtWork(databaseUrl: string, pid: number | null) {
  const probe = new Client({
    connectionString: connectionUrl(databaseUrl),
    connectionTimeoutMillis: ANSWER_MS,
    query_timeout: ANSWER_MS,
  }).on('error', () => {});
  try {
    await probe.connect();
    // One that waits for us has lost our words or its own, unless it has only just answered.
    const { rowCount } = await probe.query(
      `SELECT FROM pg_stat_activity WHERE pid = $1
       AND (wait_event_type = 'Client' AND state_change < now() - interval '2 s') IS NOT TRUE`,
      [pid],
    );
    return rowCount === 1;
  } catch (error) {
    // A refusal, as for too many connections, is a sign of life.
    return error instanceof DatabaseError;
  } finally {
    void probe.end();
  }
}
