export type BackupProblem =
  | 'tooLarge'
  /** The file cannot be opened, or is not UTF-8. */
  | 'unreadable'
  | 'empty'
  /** The text resembles a backup but is not valid JSON. */
  | 'truncated'
  | 'otherFormat'
  | 'newerFormat'
  /** A record breaks its schema or contradicts another. */
  | 'invalidRecords'
  /** The records of one storage key are too large to be read back. */
  | 'tooManyRecords';

export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    detail: string,
  ) {
    super(`The backup was refused with problem=${problem}: ${detail}`);
    this.name = 'BackupError';
  }
}
