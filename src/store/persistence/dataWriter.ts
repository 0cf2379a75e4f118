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
  records: Records,
): Promise<void> {
  const keys = await listDataKeys(storage);
  const unlistedKeys = keys.filter(key => !records.has(key));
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
  // Settles, and never rejects, once the storage has finished everything that was asked of it.
  let storageIdle: Promise<unknown> = Promise.resolve();

  return async function writeData(data) {
    const records = splitIntoRecords(data);
    const entries = serializeChanges(records, saved);
    if (Object.keys(entries).length === 0) {
      return;
    }
    // A write that timed out may still land. It must not land on top of this one.
    await withTimeout(storageIdle, STORAGE_TIMEOUT_MS, clock);
    // Until this write succeeds the stored state is unknown, so the next one rewrites every record.
    saved = new Map();
    const write = storage.setMany(entries);
    // An unlisted key is never read, so a failed removal only waits for the next one.
    storageIdle = write
      .then(() =>
        ROOT_KEY in entries ? removeUnlistedKeys(storage, records) : undefined,
      )
      .catch(() => {});
    await withTimeout(write, STORAGE_TIMEOUT_MS, clock);
    saved = records;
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
