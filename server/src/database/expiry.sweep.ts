import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Database } from './database';

const EXPIRING_TABLES = [
  'sessions',
  'reset_codes',
  'known_networks',
  'rate_limits',
  'applied_writes',
  'sync_checkpoints',
];

@Injectable()
export class ExpirySweep {
  constructor(private readonly db: Database) {}

  @Cron(CronExpression.EVERY_HOUR)
  async run() {
    for (const table of EXPIRING_TABLES) {
      await this.db.sweep(table, () =>
        this.db.rows(`DELETE FROM ${table} WHERE expires_at < now()`),
      );
    }
  }
}
