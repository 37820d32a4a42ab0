import { AppError, hasCode } from '../AppError';
import { freeToOvertake } from '../queue/freeToOvertake';
import type { QueuedWrite, WriteQueue } from '../queue/WriteQueue';
import { isHiding } from '../queue/writes';
import type { Puller } from './Puller';
import type { Pusher } from './Pusher';

const LARGEST_BATCH = 32;

const stuckError = () =>
  new AppError(
    'stuck',
    "A change isn't getting through. It is safe on this phone, and will be tried again.",
  );

/**
 * Sends the queue and pulls the server's changes. A write leaves the queue
 * only once it has been sent and its result pulled with no failure between.
 * Whatever goes wrong, then, the write is still shown and is sent again.
 */
export class Exchange {
  private batchSize = LARGEST_BATCH;

  constructor(
    private readonly queue: WriteQueue,
    private readonly pusher: Pusher,
    private readonly puller: Puller,
  ) {}

  async run(signal: AbortSignal) {
    const waiting = () => this.queue.waiting();
    const { isStuck } = this.pusher;
    if (waiting().length > 0) await this.puller.recoverIfRestored(signal);
    try {
      await this.sendAll(waiting, signal);
    } catch (error) {
      if (!waiting().some(isStuck)) throw error;
      await this.puller.recoverIfRestored(signal);
      await this.sendAll(() => freeToOvertake(waiting(), isStuck), signal);
      await this.hideAhead(signal);
      // The server has just answered, so the phone isn't offline.
      throw hasCode(error, 'offline') ? stuckError() : error;
    }
  }

  /** Friends mustn't go on seeing a recipe whose save is stuck. The hiding keeps its place in the queue too. */
  private hideAhead(signal: AbortSignal) {
    const hidings = this.queue
      .waiting()
      .filter(entry => isHiding(entry.write) && !this.pusher.isStuck(entry));
    return this.pusher.push(hidings, signal);
  }

  private async sendAll(unsent: () => QueuedWrite[], signal: AbortSignal) {
    do {
      const size = this.batchSize;
      // If this batch fails the next is a single write, so even a bad connection makes headway.
      this.batchSize = 1;
      const sent = await this.pusher.push(unsent().slice(0, size), signal);
      const outcome = await this.puller.pull(signal);
      if (outcome === 'current') await this.queue.remove(sent);
      this.batchSize = Math.min(size * 2, LARGEST_BATCH);
    } while (unsent().length > 0);
  }
}
