import type { Mirror } from '../store/Mirror';

/** The server's time, as well as the phone knows it. Conflicts are settled by it. */
export class Clock {
  constructor(
    private readonly mirror: Mirror,
    readonly phoneTime: () => number,
  ) {}

  now() {
    return this.phoneTime() + this.mirror.state.clockOffsetMs;
  }

  /** The present, but later than `previous` even if a clock was wrong. */
  stamp(previous?: string) {
    const earliest = previous ? Date.parse(previous) + 1 : 0;
    return new Date(Math.max(this.now(), earliest)).toISOString();
  }

  /**
   * The offset to use after a reply that has just come. The server read its
   * clock somewhere between `askedAt` and now, so the offset moves only as far
   * as it must to agree with that, and a slow reply spoils nothing.
   */
  offsetGiven(serverTime: string, askedAt: number) {
    const least = Date.parse(serverTime) - this.phoneTime();
    const most = Date.parse(serverTime) - askedAt;
    return Math.min(Math.max(this.mirror.state.clockOffsetMs, least), most);
  }
}
