import type { Records } from './Records';
import type { Announce } from './topics';

const PREFIX = 'shelf/';

export interface Shelf<Value> {
  get(id: string): Promise<Value | null>;
  /** In the order of their ids. */
  all(): Promise<Value[]>;
  put(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Records that stay on this phone and never sync, such as drafts and timers. */
export class Shelves {
  constructor(
    private readonly records: Records,
    private readonly announce: Announce,
  ) {}

  open<Value>(name: string): Shelf<Value> {
    const prefix = `${PREFIX}${name}/`;
    const write = async (id: string, value: Value | null) => {
      await this.records.write([[prefix + id, value]]);
      this.announce({ shelf: name });
    };
    return {
      get: id => this.records.read(prefix + id),
      all: () => this.records.readAll(prefix),
      put: write,
      remove: id => write(id, null),
    };
  }

  everything() {
    return this.records.readAll<unknown>(PREFIX);
  }
}
