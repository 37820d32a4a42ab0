import type { Files, KeyValueStore } from '../../services/device/Device';
import type { DataDevice } from '../../services/session/openAccount';
import { Watched } from '../../services/Watched';

/** What the data layer needs of a phone, in memory. It outlives a `Session`, as a phone outlives the app. */
export class MemoryDevice implements DataDevice {
  readonly stores = new Map<string, Map<string, string>>();
  readonly disk = new Map<string, Blob>();
  /** While this is false the app syncs only when told to, which keeps a test in step. */
  readonly connected = new Watched(false);
  secret: string | null = null;
  /** How many more records can be written, to stage a crash or a full phone. */
  writesLeft = Infinity;
  bytesWritten = 0;
  recordsRead = 0;
  stalledWrites = 0;
  private readonly stalls = new Map<string, Promise<void>>();

  constructor(readonly apiUrl: string) {}

  readonly keychain = {
    read: async () => this.secret,
    write: async (secret: string) => void (this.secret = secret),
    clear: async () => void (this.secret = null),
  };

  readonly network = {
    watch: (listener: (online: boolean) => void) => {
      listener(this.connected.get());
      return this.connected.subscribe(listener);
    },
  };

  readonly storage = { open: (name: string) => this.openStore(name) };

  readonly files: Files = {
    keep: async (uri, path) => {
      this.disk.set(path, await (await fetch(uri)).blob());
    },
    uri: async path => (this.disk.has(path) ? `file:///${path}` : null),
    uploadPart: async path => new File([this.disk.get(path)!], 'photo.jpg'),
    download: async (url, path, { headers, signal }) => {
      const response = await fetch(url, { headers, signal });
      const content = await response.blob();
      if (response.status === 200) this.disk.set(path, content);
      return response.status;
    },
    list: async folder =>
      this.pathsIn(folder).map(path => path.slice(folder.length + 1)),
    remove: async path => {
      [path, ...this.pathsIn(path)].forEach(each => this.disk.delete(each));
    },
  };

  /** Everything that the phone holds, as text to search. */
  contents() {
    const records = [...this.stores.values()].flatMap(store => [...store]);
    return [this.secret, ...records.flat(), ...this.disk.keys()].join('');
  }

  /** Holds up the writes to one store, until the function that it returns is called. */
  stall(store: string) {
    let release!: () => void;
    this.stalls.set(store, new Promise(resolve => (release = resolve)));
    return release;
  }

  private pathsIn(folder: string) {
    return [...this.disk.keys()].filter(path => path.startsWith(`${folder}/`));
  }

  private openStore(name: string): KeyValueStore {
    const store = this.stores.get(name) ?? new Map<string, string>();
    this.stores.set(name, store);
    return {
      read: async keys => {
        this.recordsRead += keys.length;
        return keys.map(key => store.get(key) ?? null);
      },
      write: async changes => {
        if (this.stalls.has(name)) {
          this.stalledWrites += 1;
          await this.stalls.get(name);
        }
        for (const [key, value] of changes) {
          this.spendWrite();
          this.bytesWritten += key.length + (value?.length ?? 0);
          if (value === null) store.delete(key);
          else store.set(key, value);
        }
      },
      keys: async prefix =>
        [...store.keys()].filter(key => key.startsWith(prefix)),
      clear: async () => {
        this.spendWrite();
        store.clear();
      },
    };
  }

  private spendWrite() {
    if (this.writesLeft <= 0) throw new Error('The storage takes no more');
    this.writesLeft -= 1;
  }
}
