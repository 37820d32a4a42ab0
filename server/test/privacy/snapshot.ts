import type { Client } from 'pg';

/** These change with any request, and hold nothing of a cook's. */
const IGNORED = 'rate_limits';

export async function tablesOf(client: Client) {
  const { rows } = await client.query<{ name: string; columns: string }>(
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.columns
     WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name`,
  );
  return rows;
}

/** Remembers the database as it is now. The client must be the database's owner. */
export async function takeSnapshot(client: Client) {
  const tables = (await tablesOf(client)).filter(
    ({ name }) => name !== IGNORED,
  );
  const forEach = (
    sql: (name: string, columns: string) => string,
    joint = ';',
  ) => tables.map(({ name, columns }) => sql(name, columns)).join(joint);
  const allRows = (schema: string) =>
    forEach(
      (name, columns) =>
        `SELECT '${name}' AS "table", ROW(${columns})::text AS row FROM ${schema}.${name}`,
      ' UNION ALL ',
    );
  const onlyIn = async (schema: string, other: string) =>
    (await client.query(`(${allRows(schema)}) EXCEPT (${allRows(other)})`))
      .rows;

  await client.query(`
    CREATE SCHEMA snapshot;
    ${forEach((name, columns) => `CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`)}`);

  // Each of the two is one statement, so the foreign keys are checked only when it is whole.
  const clear = forEach(name => `of_${name} AS (DELETE FROM ${name})`, ',');
  const refill = forEach(
    (name, columns) =>
      `of_${name} AS (INSERT INTO ${name} (${columns}) TABLE snapshot.${name})`,
    ',',
  );

  return {
    /** Undoes all changes. Resolves to the rows that had come and gone; an updated row is in both. */
    async restore() {
      const added = await onlyIn('public', 'snapshot');
      const removed = await onlyIn('snapshot', 'public');
      if (added.length + removed.length > 0) {
        await client.query(`
          ${forEach(name => `ALTER TABLE ${name} DISABLE TRIGGER USER`)};
          WITH ${clear} SELECT;
          WITH ${refill} SELECT;
          ${forEach(name => `ALTER TABLE ${name} ENABLE TRIGGER USER`)}`);
      }
      return { added, removed };
    },
  };
}
