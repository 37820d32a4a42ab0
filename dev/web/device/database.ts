import { openDB } from 'idb';

export const RECORDS = 'records';

/** An IndexedDB database with one table, of values by key. */
export function openDatabase<Value>(name: string) {
  return openDB<{ [RECORDS]: { key: string; value: Value } }>(name, 1, {
    upgrade: database => void database.createObjectStore(RECORDS),
  });
}

export function keysStartingWith(prefix: string) {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}
