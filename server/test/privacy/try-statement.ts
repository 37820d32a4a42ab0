import type { Client } from 'pg';
import { SqlState } from '../../src/database/database-errors';

const BROKE_A_CONSTRAINT = /^23/;

interface Attempt {
  table: { name: string; columns: string };
  where: string;
  change: string;
  role: string;
  /** Empty for nobody. */
  userId: string;
}

/**
 * Whether the policies let a user do this to a row. Nothing is kept. Writes name the row by
 * a cursor, because a WHERE would bring in the policy for reading and hide a lax one for writing.
 */
export async function policiesAllow(
  client: Client,
  action: string,
  { table: { name, columns }, where, change, role, userId }: Attempt,
) {
  await client.query('BEGIN');
  try {
    await client.query(
      `DECLARE target CURSOR FOR SELECT ${name}::text AS row FROM ${name} WHERE ${where} FOR UPDATE`,
    );
    const {
      rows: [found],
    } = await client.query('FETCH target');
    if (!found)
      throw new Error(`The scene has no row in ${name} where ${where}`);

    const sameRow = `(SELECT (${client.escapeLiteral(found.row)}::${name}).*) same`;
    const statements = {
      select: `SELECT FROM ${name} WHERE ${where}`,
      insert: `INSERT INTO ${name} (${columns}) SELECT ${columns} FROM ${sameRow}`,
      update: `UPDATE ${name} SET ${change} WHERE CURRENT OF target`,
      delete: `DELETE FROM ${name} WHERE CURRENT OF target`,
    };
    await client.query(
      `SELECT set_config('role', $1, true), set_config('app.user_id', $2, true)`,
      [role, userId],
    );
    return Boolean((await client.query(statements[action])).rowCount);
  } catch (error) {
    if (error.code === SqlState.refusedByPolicy) return false;
    // Constraints are checked only once the policies have let a row through.
    if (BROKE_A_CONSTRAINT.test(error.code)) return true;
    throw error;
  } finally {
    await client.query('ROLLBACK');
  }
}
