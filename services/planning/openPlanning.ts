import type { ApiClient } from '../api/ApiClient';
import type { Menus } from '../collection/Menus';
import type { Shelves } from '../store/Shelves';
import type { Announce } from '../store/topics';
import type { Clock } from '../sync/Clock';
import type { Sync } from '../sync/Sync';
import { MenuBook } from './MenuBook';
import { Planner } from './Planner';

interface AccountParts {
  api: ApiClient;
  menus: Menus;
  shelves: Shelves;
  clock: Clock;
  sync: Sync;
  announce: Announce;
}

/** Takes up an account's planning where it was left. */
export async function openPlanning(parts: AccountParts) {
  const { api, menus, shelves, clock, sync, announce } = parts;
  const menuBook = new MenuBook(
    menus,
    shelves.open('unsavedMenus'),
    clock,
    announce,
  );
  const planner = new Planner(menuBook, api, sync);
  await planner.open(shelves.open('menuJobs'), () => announce('menus'));
  return { menuBook, planner };
}
