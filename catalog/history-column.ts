import { dayOf, type Instant, type PriceRun } from '@eighth-mile/core';
import type { Catalog } from './database';

/** A JSON list with three numbers a run: the days unseen before it (the first counts from 1970), its days, its price. */
export function encodeHistory(runs: readonly PriceRun[]): string {
  const numbers: number[] = [];
  let nextDay = 0;
  for (const { firstDay, lastDay, priceCents } of runs) {
    numbers.push(firstDay - nextDay, lastDay - firstDay + 1, priceCents);
    nextDay = lastDay + 1;
  }
  return JSON.stringify(numbers);
}

/** The last run lasts to the listing's last check, so that a day with no change need not rewrite it. */
export function decodeHistory(text: string, checkedAt: Instant): PriceRun[] {
  const numbers = JSON.parse(text) as number[];
  const runs: PriceRun[] = [];
  let nextDay = 0;
  for (let at = 0; at < numbers.length; at += 3) {
    const firstDay = nextDay + (numbers[at] ?? 0);
    nextDay = firstDay + (numbers[at + 1] ?? 0);
    runs.push({
      firstDay,
      lastDay: at + 3 < numbers.length ? nextDay - 1 : dayOf(checkedAt),
      priceCents: numbers[at + 2] ?? 0,
    });
  }
  return runs;
}

/** Gives each of a store's listings a past at once, which a year of menus would take minutes to do. Keep its last point. */
export function replaceHistories(
  db: Catalog,
  storeId: string,
  historyOf: (listing: { itemId: string; variantKey: string; runs: PriceRun[] }) => PriceRun[],
): void {
  const select = db.prepare<
    [string],
    { id: number; itemId: string; variantKey: string; history: string; checkedAt: Instant }
  >(
    'SELECT id, item_id AS itemId, variant_key AS variantKey, history, checked_at AS checkedAt FROM checked_listings WHERE store_id = ? ORDER BY id',
  );
  const update = db.prepare('UPDATE listings SET history = ? WHERE id = ?');
  db.transaction(() => {
    for (const { id, itemId, variantKey, history, checkedAt } of select.all(storeId)) {
      update.run(
        encodeHistory(historyOf({ itemId, variantKey, runs: decodeHistory(history, checkedAt) })),
        id,
      );
    }
    db.prepare('UPDATE stores SET revision = revision + 1 WHERE id = ?').run(storeId);
  }).immediate();
}
