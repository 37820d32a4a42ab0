import type { AiProgress } from '../../shared/schemas/ai';
import { DECLINED_LIMIT } from '../../shared/schemas/planning';
import { AiJobs, type AiJob, type RunOptions } from '../ai/AiJobs';
import type { ApiClient } from '../api/ApiClient';
import { hasCode } from '../AppError';
import type { Shelf } from '../store/Shelves';
import type { Sync } from '../sync/Sync';
import { Watched } from '../Watched';
import type { MenuBook } from './MenuBook';
import { PlanningApi } from './PlanningApi';
import { TaskRun } from './TaskRun';
import {
  isAwaited,
  isNeeded,
  jobIdOf,
  rankOf,
  type MenuJob,
  type MenuTask,
  type Task,
} from './tasks';
import { Turns } from './Turns';

interface RunningJob {
  id: string;
  progress?: AiProgress;
}

/**
 * Does the menus' AI work, a job for each call and one call at a time. The jobs
 * are stored, so the work outlasts a screen, a lost connection and the app.
 */
export class Planner {
  /** The call that is being made now. */
  readonly running = new Watched<RunningJob | null>(null);

  private aiJobs!: AiJobs;
  private hurriedJobId: string | null = null;
  /** Dishes swapped away since the app started, which a further swap shouldn't bring back. */
  private declined: string[] = [];

  private readonly turns = new Turns<MenuTask>({
    rank: task => rankOf(task, jobIdOf(task) === this.hurriedJobId),
    isUrgent: isAwaited,
    mayStart: () => this.sync.state.get().online,
  });

  constructor(
    private readonly book: MenuBook,
    private readonly api: ApiClient,
    private readonly sync: Sync,
  ) {}

  /** Takes up the stored jobs. `onChange` hears of each job that is set, fails or goes. */
  async open(shelf: Shelf<AiJob>, onChange: () => void) {
    this.aiJobs = await AiJobs.open(shelf, this.sync, {
      menu: (task: MenuTask, { signal }) => this.run(task, signal),
    });
    this.aiJobs.all.subscribe(onChange);
    this.sync.state.subscribe(() => this.turns.advance());
  }

  jobsOf(menuId: string) {
    const jobs = this.aiJobs.all.get() as MenuJob[];
    return jobs.filter(({ input }) => input.menuId === menuId);
  }

  /** Resolves once the tasks are stored. Setting a failed task again retries it. */
  async set(menuId: string, tasks: Task[]) {
    await Promise.all(
      tasks.map(task => {
        const input = { ...task, menuId };
        return this.aiJobs.start({ id: jobIdOf(input), kind: 'menu', input });
      }),
    );
  }

  /** Makes a waiting job the next, as for the meal that the cook has opened. */
  hurry(jobId: string) {
    this.hurriedJobId = jobId;
  }

  async cancel(jobs: Pick<AiJob, 'id'>[]) {
    await Promise.all(jobs.map(({ id }) => this.aiJobs.remove(id)));
  }

  private async run(task: MenuTask, jobSignal: AbortSignal) {
    const id = jobIdOf(task);
    const onProgress = (progress?: AiProgress) =>
      this.running.set({ id, progress });

    await this.turns.take(task, jobSignal, async signal => {
      try {
        onProgress();
        await this.perform(task, { signal, onProgress });
      } catch (error) {
        // Sync finds out whether the server is gone, so that the other jobs needn't.
        if (hasCode(error, 'offline')) await this.sync.now();
        throw error;
      } finally {
        this.running.set(null);
      }
    });
    // The result is in the menu, so the job has nothing left to tell.
    if (!jobSignal.aborted) await this.aiJobs.remove(id);
  }

  private async perform(task: MenuTask, options: RunOptions) {
    const entry = await this.book.one(task.menuId);
    if (!entry || !isNeeded(task, entry.menu)) return;

    if (task.kind === 'swap' && task.title) {
      this.declined = [...this.declined, task.title].slice(-DECLINED_LIMIT);
    }
    const server = new PlanningApi(this.api, options);
    const follow = (tasks: Task[]) => this.set(task.menuId, tasks);
    const run = new TaskRun(entry.menu, this.book, server, follow);
    await run.perform(task, this.declined);
  }
}
