import { useAccount } from '../../contexts/AccountContext';
import { isNeeded } from '../../services/planning/tasks';
import type { Menu } from '../../shared/schemas/menu';
import { useWatched } from '../useWatched';

/** The AI work that a menu is waiting for, or that failed. */
export function useMenuJobs(menu: Menu) {
  const { planner } = useAccount();
  const turn = useWatched(planner.presentTurn);
  const jobs = useWatched(planner.jobs).filter(
    ({ input }) => input.menuId === menu.id && isNeeded(input, menu),
  );
  return {
    pending: jobs.filter(({ state }) => state === 'pending'),
    failed: jobs.filter(({ state }) => state === 'failed'),
    running: jobs.find(({ input }) => input === turn?.ticket),
  };
}

export type MenuJobs = ReturnType<typeof useMenuJobs>;
