import type { Device, KeyValueStore } from '../../../services/device/Device';
import { keysStartingWith, openDatabase, RECORDS } from './database';

function open(name: string): KeyValueStore {
  const database = openDatabase<string>(`storage/${name}`);

  return {
    async read(keys) {
      const { store } = (await database).transaction(RECORDS);
      const values = await Promise.all(keys.map(key => store.get(key)));
      return values.map(value => value ?? null);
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
