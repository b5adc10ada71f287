const NO_ROOM = 'the disk is full or failing, or a quota or file size limit is reached';
const NO_PERMISSION = 'this user may not write to it or to its folder';

/** SQLite says only "disk I/O error" for most of these, and for a disk with not one block left. */
const REASONS = new Map([
  ['ENOSPC', 'the disk is full'],
  ['SQLITE_FULL', 'the disk is full'],
  ['EFBIG', NO_ROOM],
  ['SQLITE_IOERR_WRITE', NO_ROOM],
  ['SQLITE_IOERR_SHMOPEN', NO_ROOM],
  ['SQLITE_IOERR_SHMSIZE', NO_ROOM],
  ['SQLITE_READONLY', NO_PERMISSION],
  ['SQLITE_READONLY_DIRECTORY', NO_PERMISSION],
  ['SQLITE_CANTOPEN', `it is not a file in an existing folder, or ${NO_PERMISSION}`],
]);

function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return reasonOf(error.cause);
  return REASONS.get('code' in error ? String(error.code) : '') ?? error.message;
}

/** An error that says what could not be done to which file, and the first cause in an operator's words. */
export function storageError(failure: string, cause: unknown): Error {
  return new Error(`${failure}: ${reasonOf(cause)}`, { cause });
}
