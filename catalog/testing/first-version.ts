import Sqlite from 'better-sqlite3';
import { MIGRATIONS } from '../migrations';

/** Takes a closed database back to version 1, with its stores and prices. */
export function undoMigrations(file: string): void {
  const db = new Sqlite(file);
  for (const [, table] of MIGRATIONS.slice(1)
    .join()
    .matchAll(/CREATE TABLE (\w+)/g))
    db.exec(`DROP TABLE ${table}`);
  db.exec('PRAGMA user_version = 1; VACUUM').close();
}
