import type { Catalog } from './database';

/** Marks a file's prices as invented. Nothing takes the mark off. */
export function markAsSample(db: Catalog): void {
  db.exec('INSERT OR IGNORE INTO sample_mark VALUES (1)');
}

export function isSample(db: Catalog): boolean {
  return db.prepare('SELECT 1 FROM sample_mark').get() !== undefined;
}
