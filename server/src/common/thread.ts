import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { OnModuleDestroy } from '@nestjs/common';

interface Job {
  /** The module that answers each question with one message. */
  script: string;
  timeLimitMs: number;
  tooSlow: () => Error;
}

/**
 * A thread for work that may take seconds, for which the server would answer
 * nobody. It takes questions in turn, and starts afresh after a failure.
 */
export abstract class Thread<Question, Answer> implements OnModuleDestroy {
  private worker?: Worker;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly job: Job) {}

  async onModuleDestroy() {
    await this.lastTurn;
    await this.stop();
  }

  /** The `handedOver` parts of the question are moved, not copied, and are empty here afterwards. */
  protected ask(
    question: Question,
    signal?: AbortSignal,
    handedOver?: ArrayBuffer[],
  ): Promise<Answer> {
    const turn = this.lastTurn.then(() => {
      signal?.throwIfAborted();
      return this.askNow(question, handedOver);
    });
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  private async askNow(question: Question, handedOver?: ArrayBuffer[]) {
    const worker = (this.worker ??= startWorker(this.job.script));
    const signal = AbortSignal.timeout(this.job.timeLimitMs);
    worker.postMessage(question, handedOver);
    try {
      const [answer] = (await once(worker, 'message', { signal })) as [Answer];
      return answer;
    } catch (error) {
      await this.stop();
      throw signal.aborted ? this.job.tooSlow() : error;
    }
  }

  private async stop() {
    await this.worker?.terminate();
    this.worker = undefined;
  }
}

function startWorker(script: string) {
  const worker = new Worker(script, {
    // It handles strangers' pages and files, and needs none of the server's secrets.
    env: { NODE_OPTIONS: process.env.NODE_OPTIONS ?? '' },
  });
  worker.unref();
  return worker;
}
