import { MMKVLoader, type MMKVInstance } from 'react-native-mmkv-storage';
import type { Device, KeyValueStore } from '../services/device/Device';

/**
 * iOS ignores `disableIndexing()`, and rewrites its list of all keys for each
 * batch and for each single new key. So many go as a batch, and one goes alone.
 */
function put(mmkv: MMKVInstance, values: Map<string, string>) {
  // Despite its name, this has written when it returns.
  if (values.size > 1) void mmkv.setMultipleItemsAsync([...values], 'string');
  else values.forEach((value, key) => mmkv.setString(key, value));

  // The library reports success on a full disk too.
  for (const [key, value] of values) {
    if (mmkv.getString(key) !== value) throw new Error('The storage is full');
  }
}

/** Synchronous, so that two writes never interleave. */
function apply(mmkv: MMKVInstance, changes: [string, string | null][]) {
  const batch = new Map<string, string>();
  for (const [key, value] of changes) {
    if (value === null) {
      put(mmkv, batch);
      batch.clear();
      mmkv.removeItem(key);
    } else {
      batch.set(key, value);
    }
  }
  put(mmkv, batch);
}

function open(name: string): KeyValueStore {
  // The library keeps a record of its own under this id.
  const id = `ladlebook.${name}`;
  const mmkv = new MMKVLoader()
    .withInstanceID(id)
    .disableIndexing()
    .initialize();

  return {
    async read(keys) {
      const entries = await mmkv.getMultipleItemsAsync<string | undefined>(
        keys,
        'string',
      );
      return entries.map(([, value]) => value ?? null);
    },
    write: changes => new Promise(resolve => resolve(apply(mmkv, changes))),
    async keys(prefix) {
      const keys = (await mmkv.indexer.getKeys()) ?? [];
      return keys.filter(key => key !== id && key.startsWith(prefix)).sort();
    },
    clear() {
      mmkv.clearStore();
      return Promise.resolve();
    },
  };
}

export const storage: Device['storage'] = { open };
