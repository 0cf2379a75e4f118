import { shallow } from 'zustand/shallow';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { Services } from '../../services/Services';
import { withTimeout } from '../../services/withTimeout';
import type { AppData } from '../appData';
import { listDataKeys } from './readData';
import {
  QUARANTINE_KEY_PREFIX,
  ROOT_KEY,
  splitIntoRecords,
  type StoredRecord,
} from './records';

export const STORAGE_TIMEOUT_MS = 10_000;

type StorageServices = Pick<Services, 'storage' | 'clock'>;

type Records = Map<string, StoredRecord>;

function isSameRecord(record: StoredRecord, saved?: StoredRecord): boolean {
  return (
    saved !== undefined &&
    Object.keys(record).every(field => shallow(record[field], saved[field]))
  );
}

function serializeChanges(records: Records, saved: Records) {
  const entries: Record<string, string> = {};
  for (const [key, record] of records) {
    if (!isSameRecord(record, saved.get(key))) {
      entries[key] = JSON.stringify(record);
    }
  }
  return entries;
}

async function removeUnlistedKeys(
  storage: KeyValueStorage,
  isListed: (key: string) => boolean,
): Promise<void> {
  const keys = await listDataKeys(storage);
  const unlistedKeys = keys.filter(key => !isListed(key));
  if (unlistedKeys.length > 0) {
    await storage.removeMany(unlistedKeys);
  }
}

/**
 * Returns a function that saves the records that changed since its last call in one atomic write.
 * `savedData` is what the storage holds now. Calls must not overlap.
 */
export function createDataWriter(
  { storage, clock }: StorageServices,
  savedData: AppData | null,
): (data: AppData) => Promise<void> {
  let saved: Records = savedData ? splitIntoRecords(savedData) : new Map();
  let latest = saved;

  return async function writeData(data) {
    const records = splitIntoRecords(data);
    const entries = serializeChanges(records, saved);
    if (Object.keys(entries).length === 0) {
      return;
    }
    // A write that fails or times out may still land, so the next one rewrites every record.
    saved = new Map();
    latest = records;
    await withTimeout(storage.setMany(entries), STORAGE_TIMEOUT_MS, clock);
    saved = records;
    if (ROOT_KEY in entries) {
      // An unlisted key is never read, so a failed removal only waits for the next one.
      removeUnlistedKeys(
        storage,
        key => records.has(key) || latest.has(key),
      ).catch(() => {});
    }
  };
}

/** Replaces an unreadable store with `data`, and keeps a copy of every old record in the same write. */
export async function replaceUnreadableData(
  { storage, clock }: StorageServices,
  data: AppData,
): Promise<void> {
  const oldValues = await storage.getMany(await listDataKeys(storage));
  const prefix = `${QUARANTINE_KEY_PREFIX}${clock.getNow().toISOString()}:`;
  const entries = serializeChanges(splitIntoRecords(data), new Map());
  for (const [key, value] of Object.entries(oldValues)) {
    entries[prefix + key] = value ?? '';
  }
  await storage.setMany(entries);
}
