import { useAccount } from '../../contexts/AccountContext';
import type { MenuJob } from '../../services/planning/tasks';
import type { AiProgress } from '../../shared/schemas/ai';
import { useWatched } from '../useWatched';

const WAITING: AiProgress = { stage: 'queued', fraction: 0 };

/** A menu's jobs by their state, with live progress. */
export function useMenuJobs(jobs: MenuJob[]) {
  const running = useWatched(useAccount().planner.running);
  const pending = jobs
    .filter(({ state }) => state === 'pending')
    .map(job => {
      if (!running) return job;
      return {
        ...job,
        progress: job.id === running.id ? running.progress : WAITING,
      };
    });
  return {
    pending,
    failed: jobs.filter(({ state }) => state === 'failed'),
    running: pending.find(({ id }) => id === running?.id),
  };
}

export type MenuJobs = ReturnType<typeof useMenuJobs>;
