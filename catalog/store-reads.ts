import type { Day, Instant } from '@eighth-mile/core';
import type { Catalog } from './database';

export const OUTCOMES = ['ok', 'partial', 'refused', 'failed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** One try at a store's menu. */
export interface StoreRead {
  at: Instant;
  outcome: Outcome;
  reason: string | null;
}

export interface LatestRead extends StoreRead {
  goodAt: Instant | null;
}

export interface DoubtedMenu {
  day: Day;
  listings: number;
}

export const broughtPrices = (outcome: Outcome): boolean => outcome === 'ok' || outcome === 'partial';

/** A menu imported late leaves a newer outcome standing. */
export function recordRead(db: Catalog, storeId: string, { at, outcome, reason }: StoreRead): void {
  db.prepare(
    `INSERT INTO store_reads VALUES (:storeId, :at, :outcome, :reason, :goodAt)
     ON CONFLICT DO UPDATE SET tried_at = max(tried_at, :at),
       outcome = iif(:at >= tried_at, :outcome, outcome), reason = iif(:at >= tried_at, :reason, reason),
       good_at = coalesce(max(good_at, :goodAt), good_at, :goodAt)`,
  ).run({ storeId, at, outcome, reason, goodAt: broughtPrices(outcome) ? at : null });
}

/** By store id. A store that was never tried is absent. */
export function latestReads(db: Catalog): Map<string, LatestRead> {
  const rows = db
    .prepare<[], LatestRead & { id: string }>(
      'SELECT store_id AS id, tried_at AS at, outcome, reason, good_at AS goodAt FROM store_reads',
    )
    .all();
  return new Map(rows.map(({ id, ...read }) => [id, read]));
}

export function lastCollectedAt(db: Catalog): Instant | null {
  return db.prepare<[], Instant | null>('SELECT max(good_at) FROM store_reads').pluck().get() ?? null;
}

/** The store's active listings, of those last seen between the two times. */
export function countListings(db: Catalog, storeId: string, from = 0, to = Infinity): number {
  const sql =
    'SELECT count(*) FROM listing_checks WHERE store_id = ? AND fingerprint IS NOT NULL AND checked_at BETWEEN ? AND ?';
  return db.prepare<[string, Instant, Instant], number>(sql).pluck().get(storeId, from, to) ?? 0;
}

export function doubtedMenu(db: Catalog, storeId: string): DoubtedMenu | undefined {
  return db
    .prepare<[string], DoubtedMenu>('SELECT day, listings FROM doubted_menus WHERE store_id = ?')
    .get(storeId);
}

export function doubtMenu(db: Catalog, storeId: string, { day, listings }: DoubtedMenu): void {
  db.prepare('REPLACE INTO doubted_menus VALUES (?, ?, ?)').run(storeId, day, listings);
}

/** A menu from before the doubted one settles nothing. */
export function settleDoubt(db: Catalog, storeId: string, day: Day): void {
  db.prepare('DELETE FROM doubted_menus WHERE store_id = ? AND day <= ?').run(storeId, day);
}
