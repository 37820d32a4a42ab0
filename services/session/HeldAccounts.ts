import type { KeyValueStore } from '../device/Device';

export interface HeldAccount {
  id: string;
  deletionMark: string;
}

/** The accounts whose data is on this phone. A forced sign-out leaves one here without its tokens. */
export class HeldAccounts {
  constructor(private readonly store: KeyValueStore) {}

  async all() {
    const records = await this.store.read(await this.store.keys(''));
    return records
      .filter(record => record !== null)
      .map(record => JSON.parse(record) as HeldAccount);
  }

  add(account: HeldAccount) {
    return this.store.write([[account.id, JSON.stringify(account)]]);
  }

  remove(id: string) {
    return this.store.write([[id, null]]);
  }
}
