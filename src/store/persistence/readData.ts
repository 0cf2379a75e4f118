import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { EMPTY_DATA, type AppData } from '../appData';
import {
  APP_KEY,
  appRecordSchema,
  COMPANY_KEY_PREFIX,
  companyRecordSchema,
  joinCompanyRecords,
  QUARANTINE_KEY_PREFIX,
  ROOT_KEY,
  rootRecordSchema,
  STORAGE_FORMAT_VERSION,
  YEAR_KEY_PREFIX,
  yearRecordSchema,
} from './records';

export type ReadResult =
  | { status: 'empty' }
  | { status: 'complete'; data: AppData }
  /** `data` holds only the records that could be read. */
  | { status: 'damaged'; data: AppData }
  | { status: 'newerFormat' };

/** Returns null for a missing value, invalid JSON or a schema mismatch. */
function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  json: string | null | undefined,
): z.infer<Schema> | null {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

export async function listDataKeys(
  storage: KeyValueStorage,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => !key.startsWith(QUARANTINE_KEY_PREFIX));
}

/** Reads and validates the store without writing to it. Rejects if the storage does. */
export async function readData(storage: KeyValueStorage): Promise<ReadResult> {
  const storedKeys = await listDataKeys(storage);
  if (storedKeys.length === 0) {
    return { status: 'empty' };
  }
  const values = await storage.getMany(storedKeys);
  const version = parseRecord(
    rootRecordSchema.pick({ formatVersion: true }),
    values[ROOT_KEY],
  );
  if (version && version.formatVersion > STORAGE_FORMAT_VERSION) {
    return { status: 'newerFormat' };
  }

  const root = parseRecord(rootRecordSchema, values[ROOT_KEY]);
  const liveKeys = root?.keys ?? storedKeys.sort();
  const parseAll = <Schema extends z.ZodType>(prefix: string, schema: Schema) =>
    liveKeys
      .filter(key => key.startsWith(prefix))
      .map(key => parseRecord(schema, values[key]));
  const appRecord = parseRecord(appRecordSchema, values[APP_KEY]);
  const companyRecords = parseAll(COMPANY_KEY_PREFIX, companyRecordSchema);
  const yearRecords = parseAll(YEAR_KEY_PREFIX, yearRecordSchema);

  const validYearRecords = yearRecords.filter(record => record !== null);
  const companies = companyRecords
    .filter(record => record !== null)
    .map(record => joinCompanyRecords(record, validYearRecords));
  const isComplete = [root, appRecord, ...companyRecords, ...yearRecords].every(
    record => record !== null,
  );
  return {
    status: isComplete ? 'complete' : 'damaged',
    data: { ...EMPTY_DATA, ...appRecord, companies },
  };
}
