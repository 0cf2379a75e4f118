import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { FaultInjector } from './FaultInjector';

export class FakeStorage implements KeyValueStorage {
  faults = new FaultInjector<KeyValueStorage>();
  entries = new Map<string, string>();
  /** The keys of each successful `setMany`, oldest first. */
  writes: string[][] = [];

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.faults.runCall('getMany', () =>
      Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null])),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.faults.runCall('setMany', () => {
      for (const [key, value] of Object.entries(entries)) {
        this.entries.set(key, value);
      }
      this.writes.push(Object.keys(entries));
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.faults.runCall('removeMany', () =>
      keys.forEach(key => this.entries.delete(key)),
    );
  }

  getAllKeys(): Promise<string[]> {
    return this.faults.runCall('getAllKeys', () => [...this.entries.keys()]);
  }
}
