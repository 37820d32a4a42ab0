import type { Menu } from '../schemas/menu';

/**
 * Each of a menu's details, dishes, meal fields and shopping lines carries a stamp,
 * and of two versions of a part the higher stamp wins. A stamp is the time of
 * the change, raised if need be above the one that it replaces: an edit then
 * beats what its phone had seen, however wrong a clock is, and a replayed
 * write beats nothing.
 */
export const nextStamp = (previous: number | undefined, now: number) =>
  Math.max(Math.floor(now), (previous ?? 0) + 1);

export const latestStamp = (menu: Pick<Menu, 'stamps'>) =>
  Math.max(0, ...Object.values(menu.stamps));
