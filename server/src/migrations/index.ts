import { Accounts1799400000001 } from './1799400000001-accounts';
import { Sync1799400000002 } from './1799400000002-sync';
import { Friendships1799400000003 } from './1799400000003-friendships';
import { Media1799400000004 } from './1799400000004-media';
import { Recipes1799400000005 } from './1799400000005-recipes';
import { Organizing1799400000006 } from './1799400000006-organizing';
import { Sharing1799400000007 } from './1799400000007-sharing';
import { Menus1799400000008 } from './1799400000008-menus';

export const MIGRATIONS = [
  Accounts1799400000001,
  Sync1799400000002,
  Friendships1799400000003,
  Media1799400000004,
  Recipes1799400000005,
  Organizing1799400000006,
  Sharing1799400000007,
  Menus1799400000008,
];
