import { ApiError } from '../../common/api-error';
import { Thread } from '../../common/thread';
import type { Fetched } from '../../fetcher/fetcher';
import type { PageOutcome } from './page-worker';

const TIME_LIMIT_MS = 30_000;

const tooSlow = () =>
  new ApiError(422, 'page_too_complex', 'This page takes too long to read');

/** Most pages are read in milliseconds, but a strange one takes seconds. */
export class PageThread extends Thread<Fetched, PageOutcome> {
  constructor(timeLimitMs = TIME_LIMIT_MS) {
    super({ script: require.resolve('./page-worker'), timeLimitMs, tooSlow });
  }

  read(fetched: Fetched, signal?: AbortSignal) {
    return this.ask(fetched, signal);
  }
}
