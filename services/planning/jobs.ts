import { itemAt, slotKey, type Slot } from '../../shared/menus/slots';
import { budgetLeft } from '../../shared/menus/budget';
import { emptySlots } from '../../shared/menus/meals';
import type { Menu } from '../../shared/schemas/menu';

/** `title` is the meal that was in the slot when the task was set; null for none. */
export type MealTask = {
  kind: 'swap' | 'recipe' | 'price';
  slot: Slot;
  title: string | null;
};

/** One call's worth of work on a menu. */
export type Task = { kind: 'plan' } | { kind: 'cheaper' } | MealTask;

/** A task as the phone stores it until it is done. */
export type Job = Task & {
  id: string;
  menuId: string;
  state: 'pending' | 'failed';
  error: { code: string; message: string } | null;
};

export const mealTask = (
  kind: MealTask['kind'],
  { day, meal, title }: Slot & { title?: string },
): MealTask => ({ kind, slot: { day, meal }, title: title ?? null });

/** Setting a task again replaces its job, which is how a failed one is retried. */
export const pendingJob = (menuId: string, task: Task): Job => ({
  ...task,
  id: [menuId, task.kind, 'slot' in task ? slotKey(task.slot) : ''].join(':'),
  menuId,
  state: 'pending',
  error: null,
});

/** The cook waits for these, while recipes and prices fill in behind. */
export const isAwaited = ({ kind }: Task) =>
  kind === 'plan' || kind === 'cheaper' || kind === 'swap';

/** False once the menu has moved on: the meal was swapped, or the work is there. */
export function isNeeded(task: Task, menu: Menu): boolean {
  if (task.kind === 'plan') return emptySlots(menu).length > 0;
  if (task.kind === 'cheaper') return budgetLeft(menu) < 0;

  const item = itemAt(menu.items, task.slot);
  if ((item?.title ?? null) !== task.title) return false;
  if (task.kind === 'swap') return !item?.locked;
  return (task.kind === 'recipe' ? item?.recipe : item?.estCost) === null;
}
