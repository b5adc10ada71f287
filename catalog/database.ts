import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { MIGRATIONS } from './migrations';
import { rereadListings } from './reread';
import { storageError } from './storage-error';

export type Catalog = Sqlite.Database;

/** "8MIL", which tells our files from other SQLite files. */
const APPLICATION_ID = 0x384d494c;
const WAIT_FOR_WRITER_MS = 60_000;

function versionOf(db: Catalog): number {
  const facts = db
    .prepare<[], { version: number; owner: number; tables: number }>(
      `SELECT user_version AS version, application_id AS owner, (SELECT count(*) FROM sqlite_schema) AS tables
       FROM pragma_user_version, pragma_application_id`,
    )
    .get();
  if (!facts || (facts.tables > 0 && facts.owner !== APPLICATION_ID))
    throw new Error('it is not an Eighth Mile database');
  if (facts.version > MIGRATIONS.length)
    throw new Error('a newer version of Eighth Mile wrote it, so upgrade first');
  return facts.version;
}

function migrate(db: Catalog): void {
  // Asked again under the lock, since another process may have migrated meanwhile.
  for (const migration of MIGRATIONS.slice(versionOf(db))) db.exec(migration);
  db.pragma(`application_id = ${APPLICATION_ID}`);
  db.pragma(`user_version = ${MIGRATIONS.length}`);
}

/** Opens the file, making it or bringing it up to date as needed. One that isn't ours to open is left untouched. */
export function openCatalog(file: string): Catalog {
  let db: Catalog | undefined;
  try {
    mkdirSync(dirname(file), { recursive: true });
    db = new Sqlite(file, { timeout: WAIT_FOR_WRITER_MS });
    const version = versionOf(db);
    db.pragma('journal_mode = WAL');
    if (version < MIGRATIONS.length) db.transaction(migrate).immediate(db);
    rereadListings(db);
    return db;
  } catch (cause) {
    db?.close();
    throw storageError(`Cannot open ${file}`, cause);
  }
}
