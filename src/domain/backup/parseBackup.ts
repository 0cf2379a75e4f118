import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { assertConsistent } from './assertConsistent';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupSchema,
  type Backup,
} from './backup';
import { BackupError } from './BackupError';

/** In the decimal megabytes that a phone's file manager shows. */
export const MAX_BACKUP_MEGABYTES = 50;

const headerSchema = backupSchema
  .pick({ format: true })
  .extend({ formatVersion: z.unknown().optional() });

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000) {
    throw new BackupError('tooLarge', `sizeBytes=${sizeBytes}`);
  }
}

const TIME_ZONE_SUFFIX = /(Z|[+-]\d{2}:?\d{2})$/;

/** Converts an instant, such as `doneAt`, back to UTC. Some JSON formatters rewrite it with a local offset. */
function normalizeInstant(key: string, value: unknown): unknown {
  const isInstant =
    key.endsWith('At') &&
    typeof value === 'string' &&
    TIME_ZONE_SUFFIX.test(value);
  // `toJSON` returns null for an invalid date.
  return isInstant ? (parseISO(value).toJSON() ?? value) : value;
}

function parseJson(text: string): unknown {
  // `trim` also removes a BOM, which `JSON.parse` rejects.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty', 'text is blank');
  }
  try {
    return JSON.parse(json, normalizeInstant);
  } catch (error) {
    const mayBeBackup = json.startsWith('{') || json.includes(BACKUP_FORMAT);
    throw new BackupError(
      mayBeBackup ? 'truncated' : 'otherFormat',
      String(error),
    );
  }
}

/** Validates the whole text of a backup file. Throws `BackupError`. */
export function parseBackup(text: string): Backup {
  const value = parseJson(text);
  const header = headerSchema.safeParse(value);
  if (!header.success) {
    throw new BackupError('otherFormat', 'format is missing or unknown');
  }
  const { formatVersion } = header.data;
  if (
    typeof formatVersion === 'number' &&
    formatVersion > BACKUP_FORMAT_VERSION
  ) {
    throw new BackupError('newerFormat', `formatVersion=${formatVersion}`);
  }
  const result = backupSchema.safeParse(value);
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('.');
    throw new BackupError('invalidRecords', `path=${path} is invalid`);
  }
  assertConsistent(result.data);
  return result.data;
}
