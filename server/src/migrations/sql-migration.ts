import type { MigrationInterface, QueryRunner } from 'typeorm';

/** For a function that reads past the policies. The fixed path keeps a caller from swapping its tables. */
export const AS_OWNER = 'SECURITY DEFINER SET search_path = public, pg_temp';

export abstract class SqlMigration implements MigrationInterface {
  protected abstract readonly sql: string;

  async up(runner: QueryRunner) {
    await runner.query(this.sql);
  }

  down(): never {
    throw new Error('Migrations only go forward: restore a backup to go back');
  }
}
