import { existsSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Catalog } from './database';
import { storageError } from './storage-error';

/** Copies the database as of one moment. The file appears only once it is whole. */
export function backUp(db: Catalog, file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists, and a backup replaces nothing`);
  const unfinished = resolve(`${file}.${process.pid}.partial`);
  try {
    db.prepare('VACUUM INTO ?').run(unfinished);
    renameSync(unfinished, file);
  } catch (cause) {
    throw storageError(`Cannot back up to ${file}`, cause);
  } finally {
    rmSync(unfinished, { force: true });
  }
}
