import { DataSource, MigrationExecutor, type QueryRunner } from 'typeorm';
import { MIGRATIONS } from '../migrations';
import { connectionUrl } from './connection-url';
import { cutWhenHung } from './hung-connections';

/**
 * Migrates, and sets up the unprivileged role that requests run as. Resolves to that role's name.
 * It is one transaction under a lock, so instances may start together.
 */
export async function prepareDatabase(databaseUrl: string): Promise<string> {
  const source = await new DataSource({
    type: 'postgres',
    url: connectionUrl(databaseUrl, { search_path: 'public' }),
    connectTimeoutMS: 10_000,
    extra: { onConnect: cutWhenHung(databaseUrl) },
    migrations: MIGRATIONS,
  }).initialize();
  try {
    const runner = source.createQueryRunner();
    await runner.startTransaction();
    await runner.query(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
    const applied = await new MigrationExecutor(
      source,
      runner,
    ).executePendingMigrations();
    if (applied.length > 0)
      await runner.query('ALTER TABLE migrations ENABLE ROW LEVEL SECURITY');
    const role = await setUpRequestRole(runner);
    await runner.commitTransaction();
    return role;
  } finally {
    await source.destroy();
  }
}

/** Not a migration, because a restored backup comes without its roles and grants. */
async function setUpRequestRole(runner: QueryRunner): Promise<string> {
  // Roles are shared by a whole cluster and only their maker may grant them, so each owner has its own.
  const [{ role }] = (await runner.query(
    `SELECT 'ladlebook_app_' || left(encode(sha256(current_user::text::bytea), 'hex'), 8) AS role`,
  )) as [{ role: string }];

  await runner.query(`
    DO $$ BEGIN
      IF to_regrole('${role}') IS NULL THEN
        CREATE ROLE ${role} NOLOGIN;
        GRANT ${role} TO CURRENT_USER;
      END IF;
    EXCEPTION
      WHEN duplicate_object OR unique_violation THEN
        -- A server on another database of the cluster made it just now.
      WHEN insufficient_privilege THEN
        RAISE 'An administrator must run: CREATE ROLE ${role}; GRANT ${role} TO %;',
          quote_ident(current_user);
    END $$;

    GRANT USAGE ON SCHEMA public TO ${role};
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${role};
    REVOKE EXECUTE ON ALL FUNCTIONS IN SCHEMA public FROM PUBLIC;
    GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA public TO ${role};
  `);
  return role;
}
