import { join } from 'node:path';
import { DAY_MS, type Instant } from '@eighth-mile/core';
import { z } from 'zod';
import { openCatalog, type Catalog } from '../catalog/database';
import { reconcileProducts } from '../catalog/identity';
import { PROVIDERS } from '../catalog/store-record';
import { saveStores } from '../catalog/stores';
import { scratchFile } from '../catalog/testing/scratch';
import { readInput } from '../collector/files/input';
import { readStoresFile } from '../collector/files/stores-file';
import { readTable } from '../collector/files/table';
import { readSavedMenu } from '../collector/providers';
import { applyReading } from '../collector/run/apply-reading';

export interface ImportedMarket {
  db: Catalog;
  stores: number;
  /** How many menus had each outcome, and how many of their rows were kept or left out for each reason. */
  menus: Map<string, number>;
  rows: Map<string, number>;
}

const menuLine = z.object({
  store: z.string(),
  format: z.enum(PROVIDERS),
  days_ago: z.coerce.number(),
  file: z.string(),
});

export function addTo(counts: Map<string, number>, key: string, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

/** A new catalog of the folder's stores.csv and the menus that its menus.csv lists, each applied as `menus import` does. */
export function importMarket(folder: string, now: Instant): ImportedMarket {
  const db = openCatalog(scratchFile('market.db'));
  const stores = readStoresFile(readInput(join(folder, 'stores.csv')), []);
  saveStores(db, stores);

  const imported = {
    db,
    stores: stores.length,
    menus: new Map<string, number>(),
    rows: new Map<string, number>(),
  };
  for (const { cells } of readTable(readInput(join(folder, 'menus.csv')), {
    required: menuLine.keyof().options,
  }).rows) {
    const line = menuLine.parse(cells);
    const reading = readSavedMenu(line.format, [readInput(join(folder, line.file))]);
    const { outcome, added, updated } = applyReading(db, line.store, reading, now - line.days_ago * DAY_MS);
    reconcileProducts(db);
    addTo(imported.menus, outcome);
    addTo(imported.rows, 'kept', added + updated);
    for (const [why, count] of Object.entries(reading.leftOut)) addTo(imported.rows, why, count);
  }
  return imported;
}
