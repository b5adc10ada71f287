import { RANKED_FOR_MS, toIso, type Instant } from '@eighth-mile/core';
import type { Catalog } from '../../catalog/database';
import { licenseNumberOf, listLicenses } from '../../catalog/licenses';
import type { Provider } from '../../catalog/store-record';
import { countListings, latestReads, type Outcome } from '../../catalog/store-reads';
import { listStores } from '../../catalog/stores';

export interface StoreStatus {
  id: string;
  name: string;
  provider: Provider | null;
  outcome: Outcome | 'never';
  reason: string | null;
  lastTried: string | null;
  /** The latest read that brought prices, whole or in part. */
  lastGoodRead: string | null;
  listings: number;
  /** Why shoppers don't see the store, if they don't. */
  hidden: string | null;
}

export function storeStatuses(db: Catalog): StoreStatus[] {
  const reads = latestReads(db);
  return listStores(db).map(({ id, name, provider, hiddenReason }) => {
    const read = reads.get(id);
    return {
      id,
      name,
      provider,
      outcome: read?.outcome ?? 'never',
      reason: read?.reason ?? null,
      lastTried: read ? toIso(read.at) : null,
      lastGoodRead: read?.goodAt ? toIso(read.goodAt) : null,
      listings: countListings(db, id),
      hidden: hiddenReason,
    };
  });
}

/** Licensed: the state's active sellers, and any shown store that its list lacks. Priced: shown, with a price recent enough to rank. */
export function coverageOf(db: Catalog, now: Instant): { priced: number; licensed: number } {
  const shown = listStores(db).filter(({ hiddenReason }) => hiddenReason === null);
  const listed = listLicenses(db).flatMap(({ number, active }) => (active ? [number] : []));
  return {
    priced: shown.filter(({ id }) => countListings(db, id, now - RANKED_FOR_MS) > 0).length,
    licensed: new Set([...listed, ...shown.map(licenseNumberOf)]).size,
  };
}
