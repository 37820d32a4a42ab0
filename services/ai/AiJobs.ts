import type { AiProgress } from '../../shared/schemas/ai';
import { AppError, hasCode, messageOf } from '../AppError';
import type { Shelf } from '../store/Shelves';
import type { Sync } from '../sync/Sync';
import { Watched } from '../Watched';

export interface RunOptions {
  signal: AbortSignal;
  onProgress: (progress: AiProgress) => void;
}

/** The work of each kind of job. It is run again, from the start, after a lost connection. */
type Runners = Record<
  string,
  (input: never, options: RunOptions) => Promise<unknown>
>;

export interface AiJob<Kind = string, Input = unknown, Result = unknown> {
  id: string;
  kind: Kind;
  input: Input;
  state: 'pending' | 'done' | 'failed';
  result?: Result;
  error?: string;
  errorCode?: string;
  progress?: AiProgress;
}

// Then the cook decides: a proxy may be cutting every long call.
const MOST_DROPS = 3;

/**
 * Slow calls that outlive their screen, a locked phone and a restart. A pending
 * job runs again whenever a sync gets through, so on reconnecting and on coming
 * to the foreground.
 */
export class AiJobs {
  readonly all: Watched<AiJob[]>;
  private readonly running = new Map<string, AbortController>();
  private readonly drops = new Map<string, number>();

  static async open(shelf: Shelf<AiJob>, sync: Sync, runners: Runners) {
    return new AiJobs(shelf, sync, runners, await shelf.all());
  }

  private constructor(
    private readonly shelf: Shelf<AiJob>,
    private readonly sync: Sync,
    private readonly runners: Runners,
    stored: AiJob[],
  ) {
    this.all = new Watched(stored);
    let wasSyncing = false;
    sync.state.subscribe(({ online, syncing }) => {
      if (wasSyncing && !syncing && online) this.resume();
      wasSyncing = syncing;
    });
  }

  /** Resolves once the job is stored. It replaces a job of the same id. */
  async start({ id, kind, input }: Pick<AiJob, 'id' | 'kind' | 'input'>) {
    const job: AiJob = { id, kind, input, state: 'pending' };
    this.stop(id);
    // Storing counts as running, so that a cancel or a newer job can stop it.
    const signal = this.begin(id);
    try {
      await this.shelf.put(id, job);
    } finally {
      if (!signal.aborted) this.running.delete(id);
    }
    if (signal.aborted) return;
    this.show(job);
    if (this.sync.state.get().online) this.resume();
  }

  /** Cancels the job if it is running, and forgets it. */
  remove(id: string) {
    this.stop(id);
    this.all.set(this.all.get().filter(job => job.id !== id));
    return this.shelf.remove(id);
  }

  private resume() {
    for (const job of this.all.get()) {
      if (job.state === 'pending' && !this.running.has(job.id)) {
        void this.run(job);
      }
    }
  }

  private async run(job: AiJob) {
    const signal = this.begin(job.id);
    try {
      const result = await this.runners[job.kind]!(job.input as never, {
        signal,
        onProgress: progress => {
          if (!signal.aborted) this.show({ ...job, progress });
        },
      });
      if (!signal.aborted) this.settle({ ...job, state: 'done', result });
    } catch (error) {
      // Closing the account cancels its calls too; their jobs stay pending.
      if (!signal.aborted && !hasCode(error, 'cancelled'))
        this.fail(job, error);
    }
  }

  private fail(job: AiJob, error: unknown) {
    const drops = (this.drops.get(job.id) ?? 0) + 1;
    if (hasCode(error, 'offline') && drops <= MOST_DROPS) {
      this.running.delete(job.id);
      this.drops.set(job.id, drops);
      this.show(job);
      void this.sync.now();
    } else {
      const errorCode = error instanceof AppError ? error.code : undefined;
      this.settle({
        ...job,
        state: 'failed',
        error: messageOf(error),
        errorCode,
      });
    }
  }

  private settle(job: AiJob) {
    this.stop(job.id);
    this.show(job);
    // With full storage the cook still gets the result; after a restart the job runs again.
    this.shelf.put(job.id, job).catch(() => {});
  }

  private begin(id: string) {
    const controller = new AbortController();
    this.running.set(id, controller);
    return controller.signal;
  }

  private stop(id: string) {
    this.running.get(id)?.abort();
    this.running.delete(id);
    this.drops.delete(id);
  }

  private show(job: AiJob) {
    const jobs = new Map(this.all.get().map(other => [other.id, other]));
    this.all.set([...jobs.set(job.id, job).values()]);
  }
}
