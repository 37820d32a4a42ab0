import type { Device, KeyValueStore } from '../../../services/device/Device';
import { keysStartingWith, openDatabase, RECORDS } from './database';

function open(name: string): KeyValueStore {
  const database = openDatabase<string>(`storage/${name}`);

  return {
    // Each request is a trip to another process, and keys that are read together lie together.
    async read(keys) {
      if (keys.length === 0) return [];
      const sorted = keys.toSorted();
      const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
      const { store } = (await database).transaction(RECORDS);
      const [found, values] = await Promise.all([
        store.getAllKeys(range),
        store.getAll(range),
      ]);
      const byKey = new Map(found.map((key, at) => [key, values[at]]));
      return keys.map(key => byKey.get(key) ?? null);
    },
    async write(changes) {
      const transaction = (await database).transaction(RECORDS, 'readwrite');
      const requests = changes.map(([key, value]) =>
        value === null
          ? transaction.store.delete(key)
          : transaction.store.put(value, key),
      );
      transaction.commit();
      await Promise.all([...requests, transaction.done]);
    },
    keys: async prefix =>
      (await database).getAllKeys(RECORDS, keysStartingWith(prefix)),
    clear: async () => (await database).clear(RECORDS),
  };
}

export const storage: Device['storage'] = { open };
