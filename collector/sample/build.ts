import {
  dayOf,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  recordPrice,
  seededRandom,
  type Day,
  type Instant,
} from '@eighth-mile/core';
import { applyMenu } from '../../catalog/apply-menu';
import { openCatalog, type Catalog } from '../../catalog/database';
import { replaceHistories } from '../../catalog/history-column';
import { reconcileProducts } from '../../catalog/identity';
import { markAsSample } from '../../catalog/sample-mark';
import { listStores, saveStores } from '../../catalog/stores';
import { assortmentOf } from './assortment';
import { drawFor, seedOf } from './chance';
import { menuOn } from './menu';
import { pastPrices } from './prices';
import { sampleStores, type SampleStore } from './stores';

export interface SampleOptions {
  now: Instant;
  seed?: number;
  stores?: number;
  /** On today's menu. A few more have left it. */
  listingsPerStore?: number;
  historyDays?: number;
}

export const SAMPLE_SEED = 8;
const DEPARTED_SHARE = 0.02;
const RECENT_ARRIVAL_SHARE = 0.3;

/** Outages of a few days, about one in four months. */
function unreadDays({ seed }: SampleStore, firstDay: Day, lastDay: Day): Set<Day> {
  const days = new Set<Day>();
  for (let day = firstDay; day <= lastDay; day++) {
    if (drawFor(seed + Math.floor(day / 3)) < 0.025) days.add(day);
  }
  return days;
}

function stockStore(
  db: Catalog,
  store: SampleStore,
  now: Instant,
  listings: number,
  historyDays: number,
): void {
  const { id } = store.record;
  const random = seededRandom(seedOf(store.seed, 4));
  const checkedAt =
    now - (store.stale ? random.between(40, 70) * HOUR_MS : random.between(20, 300) * MINUTE_MS);
  const departedAt = checkedAt - random.between(2, 20) * DAY_MS;
  const assortment = assortmentOf(store, listings + Math.ceil(listings * DEPARTED_SHARE));
  applyMenu(
    db,
    id,
    { ...menuOn(store, assortment.slice(listings), dayOf(departedAt)), offers: [] },
    departedAt,
  );
  applyMenu(db, id, menuOn(store, assortment.slice(0, listings), dayOf(checkedAt)), checkedAt);

  const trackedFrom = dayOf(now) - historyDays + 1;
  const unread = unreadDays(store, trackedFrom, dayOf(now));
  const byKey = new Map(
    assortment.map((stocked) => [`${stocked.itemId} ${stocked.text.sizeLabel ?? 'each'}`, stocked]),
  );
  replaceHistories(db, id, ({ itemId, variantKey, runs }) => {
    const stocked = byKey.get(`${itemId} ${variantKey}`);
    const [seen] = runs;
    if (!stocked || !seen) return runs;
    const firstDay = trackedFrom + (random.chance(RECENT_ARRIVAL_SHARE) ? random.between(0, historyDays) : 0);
    return recordPrice(
      pastPrices(stocked, firstDay, seen.firstDay - 1, unread),
      seen.firstDay,
      seen.priceCents,
    );
  });
}

/** Fills a new database with an invented market. The same seed gives the same stores and listings on any date. */
export function buildSampleMarket(file: string, options: SampleOptions): void {
  const { now, seed = SAMPLE_SEED, stores: count = 140, listingsPerStore = 300, historyDays = 365 } = options;
  const db = openCatalog(file);
  try {
    if (listStores(db).length > 0)
      throw new Error(`${file} already holds stores, so it can't take the sample market`);
    const stores = sampleStores(seed, count);
    markAsSample(db);
    saveStores(
      db,
      stores.map(({ record }) => record),
    );
    // Nothing reads the file until it is whole, so it is written once, with no log and no waiting for the disk.
    db.exec(
      'PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -100000',
    );
    for (const store of stores) db.transaction(stockStore)(db, store, now, listingsPerStore, historyDays);
    reconcileProducts(db);
  } finally {
    db.close();
  }
}
