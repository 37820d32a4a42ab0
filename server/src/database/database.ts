import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import type { Client } from 'pg';
import {
  DataSource,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
} from 'typeorm';
import { ApiError } from '../common/api-error';
import { lostToAnother, NoConnectionError } from './database-errors';

const TRIES = 5;

type Work<Result> = () => Promise<Result>;

interface Transaction {
  manager: EntityManager;
  /** Null on the privileged path. */
  userId: string | null;
  afterCommit: Work<unknown>[];
}

interface Access {
  /** Refuses with a 401 unless this sign-in is still live. */
  sessionId?: string;
}

interface WriteAccess extends Access {
  /**
   * Recipes through which the work reaches other cooks' sync: one that it rates,
   * or one that it deletes and others may have copied.
   */
  reaching?: string[];
}

/**
 * The only way to PostgreSQL. Queries join the transaction that their caller is in,
 * which for most routes is the request's. Outside of one, they see no rows.
 */
@Injectable()
export class Database implements OnModuleInit {
  private readonly current = new AsyncLocalStorage<Transaction>();
  private readonly statementNames = new Map<string, string>();
  private readonly logger = new Logger(Database.name);

  constructor(private readonly source: DataSource) {}

  /** A pooler can drop the connections' role without a word, and with it every policy. */
  async onModuleInit() {
    const [{ guarded }] = await this.source.query<[{ guarded: boolean }]>(
      `SELECT row_security_active('recipes') AS guarded`,
    );
    if (!guarded) {
      throw new Error(
        'Row-level security is not in force: connect to PostgreSQL without a pooler',
      );
    }
  }

  get manager(): EntityManager {
    return this.current.getStore()?.manager ?? this.source.manager;
  }

  repository<Entity extends ObjectLiteral>(entity: EntityTarget<Entity>) {
    return this.manager.getRepository(entity);
  }

  /** The rows that a statement selects or returns. */
  async rows<Row>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
    const { records } = await this.runner.query(sql, parameters, true);
    return records as Row[];
  }

  /**
   * Like `rows`, but each connection plans the statement once. For fixed SQL whose best plan is
   * the same for every cook, where planning the policies costs as much as running it.
   */
  async prepared<Row>(sql: string, values: unknown[]): Promise<Row[]> {
    const client = (await this.runner.connect()) as Client;
    try {
      const { rows } = await client.query({
        name: this.nameOf(sql),
        text: sql,
        values,
      });
      return rows as Row[];
    } catch (error) {
      throw new QueryFailedError(sql, values, error as Error);
    }
  }

  /** For a statement that always gives a row. */
  async one<Row>(sql: string, parameters?: unknown[]): Promise<Row> {
    const [row] = await this.rows<Row>(sql, parameters);
    if (!row) throw new Error('A query gave no row');
    return row;
  }

  /** Runs `work` under the row-level policies, as this user. */
  readAs<Result>(
    userId: string,
    work: Work<Result>,
    { sessionId }: Access = {},
  ) {
    return this.asUser(userId, work, { sessionId });
  }

  /**
   * Like `readAs`, but first locks the user's sync counter, so their writes take turns.
   * `work` runs again if it lost a deadlock.
   */
  writeAs<Result>(
    userId: string,
    work: Work<Result>,
    access: WriteAccess = {},
  ) {
    return this.asUser(userId, work, { reaching: [], ...access });
  }

  /** Runs `work` past the policies. Only for signing in, rate limits and sweeps. */
  privileged<Result>(work: Work<Result>): Promise<Result> {
    return this.transact(null, async () => {
      await this.rows('SET LOCAL ROLE NONE');
      return work();
    });
  }

  /** Runs privileged `work`, unless another instance is running the sweep of this name. */
  sweep(name: string, work: Work<unknown>): Promise<void> {
    return this.privileged(async () => {
      const { locked } = await this.one<{ locked: boolean }>(
        'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS locked',
        [`sweep ${name}`],
      );
      if (locked) await work();
    });
  }

  /** Runs `work` once the transaction has committed, before the reply. A failure is only logged. */
  afterCommit(work: Work<unknown>) {
    const transaction = this.current.getStore();
    if (!transaction) throw new Error('There is no transaction to wait for');
    transaction.afterCommit.push(work);
  }

  private nameOf(sql: string) {
    const name = this.statementNames.get(sql) ?? `s${this.statementNames.size}`;
    this.statementNames.set(sql, name);
    return name;
  }

  private get runner() {
    const { queryRunner } = this.manager;
    if (!queryRunner) throw new Error('A query ran outside a transaction');
    // Its connection may by now be in another cook's transaction.
    if (queryRunner.isReleased) throw new QueryRunnerAlreadyReleasedError();
    return queryRunner;
  }

  private asUser<Result>(
    userId: string,
    work: Work<Result>,
    { sessionId, reaching }: WriteAccess,
    tries = TRIES,
  ): Promise<Result> {
    if (this.current.getStore()?.userId === userId) return work();
    return this.transact(userId, async () => {
      // One round trip: the last two functions do nothing when given null.
      const [session] = await this.prepared<{ live: boolean | null }>(
        `SELECT set_config('app.user_id', $1, true),
           session_is_live($2) AS live, lock_sync_counters($3)`,
        [userId, sessionId, reaching],
      );
      if (session?.live === false) throw ApiError.sessionEnded();
      return work();
    }).catch((error: unknown) => {
      if (tries === 1 || !lostToAnother(error)) throw error;
      return this.asUser(userId, work, { sessionId, reaching }, tries - 1);
    });
  }

  private async transact<Result>(
    userId: string | null,
    work: Work<Result>,
  ): Promise<Result> {
    if (this.current.getStore()) {
      // Under load, each would hold one connection while it waits for another.
      throw new Error(
        'A transaction was opened inside another: see @OwnTransactions',
      );
    }
    const afterCommit: Work<unknown>[] = [];
    const runner = this.source.createQueryRunner();
    const client = (await runner.connect().catch((cause: unknown) => {
      throw new NoConnectionError(cause);
    })) as Client;
    const result = await runner.manager
      .transaction(manager =>
        this.current.run({ manager, userId, afterCommit }, work),
      )
      .finally(() => {
        // Even the rollback timed out, and the next request must not inherit this transaction.
        if (runner.isTransactionActive) void client.end();
        return runner.release();
      });

    for (const task of afterCommit) {
      await task().catch((err: unknown) =>
        this.logger.error({ err }, 'Work after a commit failed'),
      );
    }
    return result;
  }
}
