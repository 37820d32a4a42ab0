import { once } from '../pacing';
import type { RecordChange, Records } from './Records';

/** The few records of one kind: read once when first needed, then kept in memory. */
export class RecordSet<Item extends { id: string }> {
  private readonly byId = once(async () => {
    const items = await this.records.readAll<Item>(this.prefix);
    return new Map(items.map(item => [item.id, item]));
  });

  constructor(
    private readonly records: Records,
    private readonly prefix: string,
  ) {}

  async one(id: string) {
    return (await this.byId()).get(id) ?? null;
  }

  async all() {
    return [...(await this.byId()).values()];
  }

  async update(items: Item[], removedIds: string[] = []) {
    const byId = await this.byId();
    await this.records.write([
      ...items.map((item): RecordChange => [this.prefix + item.id, item]),
      ...removedIds.map((id): RecordChange => [this.prefix + id, null]),
    ]);
    items.forEach(item => byId.set(item.id, item));
    removedIds.forEach(id => byId.delete(id));
  }
}
