import type { AiProgress } from '../../shared/schemas/ai';
import { DECLINED_LIMIT } from '../../shared/schemas/planning';
import type { ApiClient } from '../api/ApiClient';
import { AppError, hasCode, hasStatus, messageOf } from '../AppError';
import { coalesced } from '../pacing';
import type { Shelf } from '../store/Shelves';
import type { Sync } from '../sync/Sync';
import { Watched } from '../Watched';
import { JobRun } from './JobRun';
import { isAwaited, isNeeded, pendingJob, type Job, type Task } from './jobs';
import type { MenuBook } from './MenuBook';
import { PlanningApi } from './PlanningApi';

const RETRY_MS = 5000;

interface Running {
  job: Job;
  progress: AiProgress | null;
}

/**
 * Works through the menus' AI jobs, one call at a time. It belongs to the
 * account and stores its jobs, so it outlasts a screen, a lost connection and
 * the app itself.
 */
export class Planner {
  readonly jobs: Watched<Job[]>;
  readonly running = new Watched<Running | null>(null);

  private call = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;
  private readonly stopWatching: () => void;
  /** Dishes swapped away since the app started, which a further swap shouldn't bring back. */
  private declined: string[] = [];

  constructor(
    stored: Job[],
    private readonly shelf: Shelf<Job>,
    private readonly book: MenuBook,
    private readonly api: ApiClient,
    private readonly sync: Sync,
  ) {
    this.jobs = new Watched(stored);
    this.stopWatching = sync.state.subscribe(() => this.resume());
    this.resume();
  }

  /** Puts the tasks at the head of the line. Resolves once they are stored. */
  async set(menuId: string, tasks: Task[]) {
    const running = this.running.get()?.job;
    const added = tasks.map(task => pendingJob(menuId, task));
    await Promise.all(added.map(job => this.shelf.put(job.id, job)));
    const others = this.jobs
      .get()
      .filter(({ id }) => !added.some(job => job.id === id));
    this.jobs.set([...added, ...others]);

    // A recipe can be started again; the cook shouldn't wait a minute for it.
    if (running && !isAwaited(running) && tasks.some(isAwaited)) {
      this.call.abort();
    }
    this.resume();
  }

  /** Makes a waiting job the next, as for the meal that the cook has opened. */
  hurry(jobId: string) {
    const isIt = (job: Job) => Number(job.id === jobId);
    this.jobs.set([...this.jobs.get()].sort((a, b) => isIt(b) - isIt(a)));
  }

  async cancel(matches: (job: Job) => boolean) {
    const running = this.running.get()?.job;
    if (running && matches(running)) this.call.abort();
    await this.forget(matches);
  }

  stop() {
    this.stopped = true;
    this.stopWatching();
    this.call.abort();
    if (this.retryTimer !== undefined) clearTimeout(this.retryTimer);
  }

  private resume() {
    if (this.retryTimer !== undefined) return;
    this.work().catch(() => this.retryLater());
  }

  private retryLater() {
    if (this.stopped || this.retryTimer !== undefined) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      this.resume();
    }, RETRY_MS);
    // Sync finds out whether the server is still there, and tells the screens.
    this.sync.ifConnected();
  }

  private readonly work = coalesced(async () => {
    for (let job = this.next(); job; job = this.next()) {
      this.call = new AbortController();
      const { signal } = this.call;
      try {
        await this.run(job, signal);
        await this.forget(other => other === job);
      } catch (error) {
        if (!signal.aborted) await this.fail(job, error);
      } finally {
        this.running.set(null);
      }
    }
  });

  private next() {
    if (this.stopped || !this.sync.state.get().online) return undefined;
    const pending = this.jobs.get().filter(({ state }) => state === 'pending');
    return pending.find(isAwaited) ?? pending[0];
  }

  private async run(job: Job, signal: AbortSignal) {
    this.running.set({ job, progress: null });
    const entry = await this.book.one(job.menuId);
    if (!entry || !isNeeded(job, entry.menu)) return;

    if (job.kind === 'swap' && job.title) {
      this.declined = [...this.declined, job.title].slice(-DECLINED_LIMIT);
    }
    const server = new PlanningApi(this.api, {
      signal,
      onProgress: progress => this.running.set({ job, progress }),
    });
    const follow = (tasks: Task[]) => this.set(job.menuId, tasks);
    await new JobRun(entry.menu, this.book, server, follow).perform(
      job,
      this.declined,
    );
  }

  private async fail(job: Job, cause: unknown) {
    // These say nothing against the job, so it stays pending.
    if (hasCode(cause, 'offline') || hasStatus(cause, 401)) throw cause;
    if (!this.jobs.get().includes(job)) return;

    const code = cause instanceof AppError ? cause.code : 'unknown';
    const error = { code, message: messageOf(cause) };
    const failed: Job = { ...job, state: 'failed', error };
    this.jobs.set(this.jobs.get().map(each => (each === job ? failed : each)));
    await this.shelf.put(job.id, failed);
  }

  private async forget(matches: (job: Job) => boolean) {
    const jobs = this.jobs.get();
    this.jobs.set(jobs.filter(job => !matches(job)));
    await Promise.all(
      jobs.filter(matches).map(({ id }) => this.shelf.remove(id)),
    );
  }
}
