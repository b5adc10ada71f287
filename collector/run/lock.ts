import { realpathSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

/**
 * Takes the database's collection lock, or throws. It is SQLite's own lock on an empty file beside the
 * database, so the system lets go of it however the process ends.
 */
export function lockCollection(dbFile: string): { release(): void } {
  const lock = new Sqlite(`${realpathSync(dbFile)}.collect-lock`, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
  } catch (cause) {
    lock.close();
    if (cause instanceof Sqlite.SqliteError && cause.code === 'SQLITE_BUSY')
      throw new Error('Another collection is already running on this database', { cause });
    throw cause;
  }
  return { release: () => void lock.close() };
}
