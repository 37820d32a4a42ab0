import type { RecordChange, Records } from '../store/Records';
import type { Announce } from '../store/topics';
import { Watched } from '../Watched';
import { supersedes, topicOf, type Write } from './writes';

const PREFIX = 'queue/';

export interface QueuedWrite {
  position: number;
  write: Write;
  /** Why the server refused it. It is then passed over until the cook acts. */
  refusal: string | null;
}

const keyOf = ({ position }: QueuedWrite) => `${PREFIX}${position}`;
const inOrder = (a: QueuedWrite, b: QueuedWrite) => a.position - b.position;

/** The cook's changes that the mirror doesn't show yet. Each is one record, so a crash can't leave half of one. */
export class WriteQueue {
  readonly entries: Watched<QueuedWrite[]>;
  private firstPosition: number;
  private lastPosition: number;

  private constructor(
    private readonly records: Records,
    private readonly announce: Announce,
    entries: QueuedWrite[],
  ) {
    this.entries = new Watched(entries);
    this.firstPosition = entries[0]?.position ?? 0;
    this.lastPosition = entries.at(-1)?.position ?? 0;
  }

  static async open(records: Records, announce: Announce) {
    const entries = await records.readAll<QueuedWrite>(PREFIX);
    return new WriteQueue(records, announce, entries.sort(inOrder));
  }

  writes() {
    return this.entries.get().map(entry => entry.write);
  }

  waiting() {
    return this.entries.get().filter(entry => entry.refusal === null);
  }

  refused() {
    return this.entries.get().filter(entry => entry.refusal !== null);
  }

  /** Resolves once the write would survive the app being killed. */
  async add(write: Write) {
    await this.commit([
      { position: ++this.lastPosition, write, refusal: null },
    ]);
    this.announceAll([write]);
  }

  async addInFront(writes: Write[]) {
    const start = (this.firstPosition -= writes.length);
    await this.commit(
      writes.map((write, index) => ({
        position: start + index,
        write,
        refusal: null,
      })),
    );
    this.announceAll(writes);
  }

  refuse(entry: QueuedWrite, refusal: string) {
    return this.commit([{ ...entry, refusal }]);
  }

  retry(entries: QueuedWrite[]) {
    const positions = new Set(entries.map(entry => entry.position));
    return this.commit(
      this.refused()
        .filter(entry => positions.has(entry.position))
        .map(entry => ({ ...entry, refusal: null })),
    );
  }

  async remove(entries: QueuedWrite[]) {
    await this.commit([], entries);
    this.announceAll(entries.map(entry => entry.write));
  }

  private async commit(put: QueuedWrite[], remove: QueuedWrite[] = []) {
    if (put.length + remove.length === 0) return;
    const gone = [...supersededRefusals(this.changed(put, [])), ...remove];
    await this.records.write([
      ...put.map((entry): RecordChange => [keyOf(entry), entry]),
      ...gone.map((entry): RecordChange => [keyOf(entry), null]),
    ]);
    this.entries.set(this.changed(put, gone));
  }

  private changed(put: QueuedWrite[], gone: QueuedWrite[]) {
    const byPosition = new Map(
      [...this.entries.get(), ...put].map(entry => [entry.position, entry]),
    );
    gone.forEach(entry => byPosition.delete(entry.position));
    return [...byPosition.values()].sort(inOrder);
  }

  private announceAll(writes: Write[]) {
    new Set(writes.map(topicOf)).forEach(topic => this.announce(topic));
  }
}

/** A refusal needs no more attention once the cook has changed the same thing again. */
const supersededRefusals = (entries: QueuedWrite[]) =>
  entries.filter(
    ({ write, refusal }, index) =>
      refusal !== null &&
      entries.slice(index + 1).some(later => supersedes(later.write, write)),
  );
