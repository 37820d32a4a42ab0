import { SqlMigration } from './sql-migration';

export class Sharing1799400000007 extends SqlMigration {
  protected readonly sql = ``;
}
