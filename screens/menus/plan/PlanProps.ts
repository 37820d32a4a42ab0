import type { MenuJobs } from '../../../hooks/menus/useMenuJobs';
import type { Menu } from '../../../shared/schemas/menu';

/** What each part of the plan is drawn from. */
export interface PlanProps {
  menu: Menu;
  jobs: MenuJobs;
}
