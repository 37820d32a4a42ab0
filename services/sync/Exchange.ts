import type { WriteQueue } from '../queue/WriteQueue';
import type { Puller } from './Puller';
import type { Pusher } from './Pusher';

const LARGEST_BATCH = 32;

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
    const hasWaiting = () => this.queue.waiting().length > 0;
    if (hasWaiting()) await this.puller.recoverIfRestored(signal);
    do {
      const size = this.batchSize;
      // If this batch fails the next is a single write, so even a bad connection makes headway.
      this.batchSize = 1;
      const sent = await this.pusher.push(size, signal);
      const outcome = await this.puller.pull(signal);
      if (outcome === 'current') await this.queue.remove(sent);
      this.batchSize = Math.min(size * 2, LARGEST_BATCH);
    } while (hasWaiting());
  }
}
