import type { MenuJobs } from '../../../hooks/menus/useMenuJobs';
import {
  concerns,
  ofKind,
  type MenuJob,
} from '../../../services/planning/tasks';
import { formatMinutes } from '../../../shared/recipes/durations';
import type { MenuItem } from '../../../shared/schemas/menu';
import type { Tone } from '../../../theme/classes';

export interface MealNote {
  text: string;
  tone?: Tone;
}

const ACTIVITIES = { swap: 'Swapping…', recipe: 'Writing…', price: 'Pricing…' };

/** What is being done to the meal, or else how long it takes to cook. */
export function noteOn(
  item: MenuItem,
  { running, pending, failed }: MenuJobs,
): MealNote {
  const isMine = (job: MenuJob) => concerns(job, item);
  const [active] = [
    ...ofKind(pending, 'swap'),
    ...(running ? [running] : []),
  ].filter(isMine);
  if (active && 'slot' in active.input) {
    return { text: ACTIVITIES[active.input.kind], tone: 'accent' };
  }
  if (ofKind(failed, 'recipe').some(isMine)) {
    return { text: 'No recipe', tone: 'danger' };
  }
  const minutes = (item.recipe?.prepMin ?? 0) + (item.recipe?.cookMin ?? 0);
  return { text: minutes > 0 ? formatMinutes(minutes) : '' };
}
