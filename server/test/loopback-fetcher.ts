import { lookup } from 'node:dns';
import { GuardedFetcher } from '../src/fetcher/guarded-fetcher';

/** The real fetcher turned inside out: it reaches loopback and nothing else, not even DNS. */
export class LoopbackFetcher extends GuardedFetcher {
  constructor(timeLimitMs?: number) {
    super(
      {
        allowPrivateIPAddress: true,
        filter: (_address, { range }) => range === 'loopback',
        lookup: (name, options, done) =>
          name === 'localhost'
            ? lookup('127.0.0.1', options, done)
            : done(new Error(`Tests don't look up ${name}`), []),
      },
      timeLimitMs,
    );
  }
}
