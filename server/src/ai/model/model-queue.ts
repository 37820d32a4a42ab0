import { Injectable } from '@nestjs/common';
import PQueue from 'p-queue';
import { LanguageModel } from './language-model';
import { modelError } from './model-error';

export const QUEUE_LIMITS = { waiting: 48, perCook: 16 };

/** Lets calls take turns at the model, and refuses those it has no room for. */
@Injectable()
export class ModelQueue {
  private readonly queue: PQueue;
  private readonly callsByCook = new Map<string, number>();

  constructor(model: LanguageModel) {
    this.queue = new PQueue({ concurrency: model.parallelCalls });
  }

  get busy(): boolean {
    return this.queue.pending >= this.queue.concurrency;
  }

  async run<Result>(
    userId: string,
    signal: AbortSignal,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const ownCalls = this.callsByCook.get(userId) ?? 0;
    if (ownCalls >= QUEUE_LIMITS.perCook) {
      throw modelError('too_many_model_calls');
    }
    if (this.queue.size >= QUEUE_LIMITS.waiting) throw modelError('model_busy');

    this.count(userId, +1);
    try {
      // One cook's fourteenth meal waits for another cook's first scan.
      return await this.queue.add(work, { signal, priority: -ownCalls });
    } finally {
      this.count(userId, -1);
    }
  }

  private count(userId: string, change: number) {
    const calls = (this.callsByCook.get(userId) ?? 0) + change;
    if (calls > 0) this.callsByCook.set(userId, calls);
    else this.callsByCook.delete(userId);
  }
}
