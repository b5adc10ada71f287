import type { Catalog } from '../database';
import type { Description } from './describe';
import { placeAmong, type Place } from './makers';
import { settleRange } from './settle';
import { statementsOf, type Statements } from './statements';

/** Other writers get their turn this often. */
const TRANSACTION_MS = 100;
const PLACED_AT_ONCE = 2000;

function placeSome(sql: Statements, place: Place): boolean {
  const rows = sql.unplaced.all(PLACED_AT_ONCE);
  for (const row of rows) {
    const description = JSON.parse(row.description) as Description;
    const { maker } = place(description);
    if (maker === row.maker) continue;
    sql.setMaker.run(maker, row.id);
    sql.unsettle.run(maker, description.category);
    if (row.maker !== null) sql.unsettle.run(row.maker, description.category);
  }
  const last = rows.at(-1);
  if (last) sql.setPlacedThrough.run(last.id);
  return last !== undefined;
}

/**
 * Brings product ids up to date with the descriptions seen so far, looking only at makers with news.
 * Work owed is recorded in the transaction that causes it, so the next run finishes an interrupted one.
 */
export function reconcileProducts(db: Catalog): { merged: number } {
  const sql = statementsOf(db);
  let merged = 0;
  let brands: ReturnType<typeof sql.brands.all> = [];
  let place = placeAmong(brands);
  const workAWhile = db.transaction((): boolean => {
    // Another process may have added brands between two transactions.
    if (sql.brandCount.get() !== brands.length) {
      brands = sql.brands.all();
      place = placeAmong(brands);
    }
    const changedStores = new Set<string>();
    const until = performance.now() + TRANSACTION_MS;
    const step = (): boolean => {
      if (placeSome(sql, place)) return true;
      const range = sql.nextRange.get();
      if (range) merged += settleRange(sql, range, place, changedStores);
      return range !== undefined;
    };
    let hasMore = step();
    while (hasMore && performance.now() < until) hasMore = step();
    for (const storeId of changedStores) sql.touchStore.run(storeId);
    return hasMore;
  });
  while (workAWhile.immediate());
  return { merged };
}
