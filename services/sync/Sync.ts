import { hasCode, messageOf } from '../AppError';
import { coalesced } from '../pacing';
import { Watched } from '../Watched';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

interface SyncState {
  /** False with no network, and also when the server didn't answer the last try. */
  online: boolean;
  syncing: boolean;
  /** Why the last try failed, if not for want of a connection. */
  problem: string | null;
}

/** Decides when to sync: one try at a time, and ever longer waits after failures. */
export class Sync {
  readonly state = new Watched<SyncState>({
    online: true,
    syncing: false,
    problem: null,
  });

  private connected = false;
  private stopped = false;
  private failures = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private currentTry = new AbortController();

  constructor(
    private readonly exchange: (signal: AbortSignal) => Promise<void>,
  ) {}

  /** Resolves after a try that began after the call. It never rejects: see `state`. */
  readonly now = coalesced(() => this.tryOnce());

  ifConnected() {
    if (this.connected) void this.now();
  }

  /** For when the try in progress may be hanging on a connection that is gone. */
  afresh() {
    this.currentTry.abort();
    this.failures = 0;
    this.cancelRetry();
    this.ifConnected();
  }

  setConnected(connected: boolean) {
    this.connected = connected;
    this.update({ online: connected });
    this.afresh();
  }

  stop() {
    this.stopped = true;
    this.currentTry.abort();
    this.cancelRetry();
  }

  private async tryOnce() {
    if (this.stopped) return;
    this.cancelRetry();
    this.currentTry = new AbortController();
    const { signal } = this.currentTry;
    this.update({ syncing: true });
    try {
      await this.exchange(signal);
      // The network may have gone since the last reply.
      if (signal.aborted) return this.update({ syncing: false });
      this.failures = 0;
      this.update({ syncing: false, online: true, problem: null });
    } catch (error) {
      if (signal.aborted) return this.update({ syncing: false });
      const online = !hasCode(error, 'offline');
      const problem = online ? messageOf(error) : null;
      this.update({ syncing: false, online, problem });
      if (this.connected) this.retryLater();
    }
  }

  private retryLater() {
    const longest = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LONGEST_RETRY_MS,
    );
    // Phones that lost the server together shouldn't all come back together.
    const wait = longest * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(() => void this.now(), wait);
  }

  private cancelRetry() {
    if (this.retryTimer !== undefined) clearTimeout(this.retryTimer);
  }

  private update(change: Partial<SyncState>) {
    this.state.set({ ...this.state.get(), ...change });
  }
}
