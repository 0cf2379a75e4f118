import { z } from 'zod';
import { assertConsistent } from './assertConsistent';
import { BACKUP_FORMAT_VERSION, backupSchema, type Backup } from './backup';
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

function parseJson(text: string): unknown {
  // `trim` also removes a BOM, which `JSON.parse` rejects.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty', 'text is blank');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    const problem = json.startsWith('{') ? 'truncated' : 'otherFormat';
    throw new BackupError(problem, String(error));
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
