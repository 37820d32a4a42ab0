import {
  itemAt,
  MEAL_TYPES,
  sameSlot,
  slotKey,
  type Slot,
} from '../../shared/menus/slots';
import { budgetLeft } from '../../shared/menus/budget';
import { emptySlots } from '../../shared/menus/meals';
import type { Menu } from '../../shared/schemas/menu';
import type { AiJob } from '../ai/AiJobs';

/** `title` is the meal that was in the slot when the task was set; null for none. */
export type MealTask = {
  kind: 'swap' | 'recipe' | 'price';
  slot: Slot;
  title: string | null;
};

/** One call's worth of work on a menu. */
export type Task = { kind: 'plan' } | { kind: 'cheaper' } | MealTask;

export type MenuTask = Task & { menuId: string };
export type MenuJob = AiJob<'menu', MenuTask>;

export const mealTask = (
  kind: MealTask['kind'],
  { day, meal, title }: Slot & { title?: string },
): MealTask => ({ kind, slot: { day, meal }, title: title ?? null });

export const jobIdOf = (task: MenuTask) =>
  [task.menuId, task.kind, 'slot' in task ? slotKey(task.slot) : ''].join(':');

/** The cook waits for these, while recipes and prices fill in behind. */
export const isAwaited = ({ kind }: Task) =>
  kind === 'plan' || kind === 'cheaper' || kind === 'swap';

/** The order of work: what the cook waits for, quick prices, then recipes as they will be eaten. */
export function rankOf(task: Task, hurried: boolean): number {
  if (task.kind !== 'recipe') return isAwaited(task) ? 0 : 1;
  const { day, meal } = task.slot;
  return hurried ? 1 : day * MEAL_TYPES.length + MEAL_TYPES.indexOf(meal);
}

/** False once the menu has moved on: the meal was swapped, or the work is there. */
export function isNeeded(task: Task, menu: Menu): boolean {
  if (task.kind === 'plan') return emptySlots(menu).length > 0;
  if (task.kind === 'cheaper') return budgetLeft(menu) < 0;

  const item = itemAt(menu.items, task.slot);
  if ((item?.title ?? null) !== task.title) return false;
  if (task.kind === 'swap') return !item?.locked;
  return (task.kind === 'recipe' ? item?.recipe : item?.estCost) === null;
}

export const concerns = ({ input }: MenuJob, slot: Slot) =>
  'slot' in input && sameSlot(input.slot, slot);

export const ofKind = (jobs: MenuJob[], ...kinds: Task['kind'][]) =>
  jobs.filter(({ input }) => kinds.includes(input.kind));
