import type { MenuEntry } from '../../services/planning/MenuBook';
import type { Planner } from '../../services/planning/Planner';
import { isNeeded, type MenuJob } from '../../services/planning/tasks';

/** A menu and its jobs are read as one, so no screen shows a job gone before its result is there. */
export interface MenuView extends MenuEntry {
  jobs: MenuJob[];
}

export const withJobs = (entry: MenuEntry, planner: Planner): MenuView => ({
  ...entry,
  jobs: planner
    .jobsOf(entry.menu.id)
    .filter(({ input }) => isNeeded(input, entry.menu)),
});
