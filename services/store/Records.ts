import { AppError, cancelledError, storageFullError } from '../AppError';
import type { KeyValueStore } from '../device/Device';

/** Raise it, and migrate in `open`, when the shape of any stored record changes. */
const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';

/** A null value removes the record. */
export type RecordChange = [key: string, value: unknown];

/** One account's JSON records. Reads and writes take effect in the order of the calls. */
export class Records {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(private readonly store: KeyValueStore) {}

  static async open(store: KeyValueStore) {
    const records = new Records(store);
    const version = await records.read<number>(FORMAT_KEY);
    if (version === null) {
      await records.write([[FORMAT_KEY, FORMAT_VERSION]]);
    } else if (version > FORMAT_VERSION) {
      throw new AppError(
        'newer_format',
        'Your recipes were stored by a newer Ladlebook. Update the app to open them.',
      );
    }
    return records;
  }

  async read<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readMany<Value>([key]);
    return value ?? null;
  }

  /** Leaves out the keys that have no record. */
  async readMany<Value>(keys: string[]): Promise<Value[]> {
    await this.lastWrite;
    const texts = await this.store.read(keys);
    return texts
      .filter(text => text !== null)
      .map(text => JSON.parse(text) as Value);
  }

  async readAll<Value>(prefix: string): Promise<Value[]> {
    return this.readMany(await this.keys(prefix));
  }

  /** In ascending order. */
  async keys(prefix: string) {
    await this.lastWrite;
    return (await this.store.keys(prefix)).sort();
  }

  /** A crash may leave only the first few changes made, so callers order them with care. */
  async write(changes: RecordChange[]) {
    if (this.closed) throw cancelledError();
    if (changes.length === 0) return;
    const texts = changes.map(([key, value]): [string, string | null] => [
      key,
      value === null ? null : JSON.stringify(value),
    ]);
    const written = this.lastWrite.then(() => this.store.write(texts));
    this.lastWrite = written.catch(() => {});
    await written.catch(() => Promise.reject(storageFullError()));
  }

  /** Once this resolves, nothing more is written. */
  async close() {
    this.closed = true;
    await this.lastWrite;
  }
}
