import { SqlMigration } from './sql-migration';

export class Menus1799400000008 extends SqlMigration {
  protected readonly sql = ``;
}
