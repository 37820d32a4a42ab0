import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { OnModuleDestroy } from '@nestjs/common';
import { ApiError } from '../../common/api-error';
import type { Fetched } from '../../fetcher/fetcher';
import type { PageOutcome } from './page-worker';

const TIME_LIMIT_MS = 30_000;

/**
 * Reads pages in turn on a thread of their own. Most take milliseconds, but a
 * strange one takes seconds, for which the server would answer nobody.
 */
export class PageThread implements OnModuleDestroy {
  private worker?: Worker;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly timeLimitMs = TIME_LIMIT_MS) {}

  read(fetched: Fetched, signal?: AbortSignal): Promise<PageOutcome> {
    const turn = this.lastTurn.then(() => {
      signal?.throwIfAborted();
      return this.readNow(fetched);
    });
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  async onModuleDestroy() {
    await this.lastTurn;
    await this.stop();
  }

  private async readNow(fetched: Fetched) {
    const worker = (this.worker ??= startWorker());
    const signal = AbortSignal.timeout(this.timeLimitMs);
    worker.postMessage(fetched);
    try {
      const [outcome] = (await once(worker, 'message', { signal })) as [
        PageOutcome,
      ];
      return outcome;
    } catch (error) {
      await this.stop();
      throw signal.aborted
        ? new ApiError(
            422,
            'page_too_complex',
            'This page takes too long to read',
          )
        : error;
    }
  }

  private async stop() {
    await this.worker?.terminate();
    this.worker = undefined;
  }
}

function startWorker() {
  const worker = new Worker(require.resolve('./page-worker'), {
    // It handles strangers' pages, and needs none of the server's secrets.
    env: { NODE_OPTIONS: process.env.NODE_OPTIONS ?? '' },
  });
  worker.unref();
  return worker;
}
