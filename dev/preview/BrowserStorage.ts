import {
  clear,
  createStore,
  delMany,
  entries,
  setMany,
  type UseStore,
} from 'idb-keyval';
import { FakeStorage } from '../../test/fakes/FakeStorage';

/** A `FakeStorage` that survives a reload, by writing through to IndexedDB. */
export class BrowserStorage extends FakeStorage {
  private database: UseStore;

  constructor(name: string) {
    super();
    this.database = createStore(`kijitsu-${name}`, 'entries');
  }

  async loadEntries(): Promise<void> {
    this.entries = new Map(await entries<string, string>(this.database));
  }

  clearEntries(): Promise<void> {
    return clear(this.database);
  }

  override async setMany(newEntries: Record<string, string>): Promise<void> {
    await super.setMany(newEntries);
    await setMany(Object.entries(newEntries), this.database);
  }

  override async removeMany(keys: string[]): Promise<void> {
    await super.removeMany(keys);
    await delMany(keys, this.database);
  }
}
