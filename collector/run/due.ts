import { dayOf, instantOf, type Instant } from '@eighth-mile/core';
import type { Catalog } from '../../catalog/database';
import type { Provider } from '../../catalog/store-record';
import { latestReads, type StoreRead } from '../../catalog/store-reads';
import { getStore, listStores, type SavedStore } from '../../catalog/stores';

/** Hours on Detroit's clocks. */
const MORNING_HOUR = 7;
const RETRY_HOURS = [10, 13, 17];

export type ReadableStore = SavedStore & { provider: Provider };

/** Every store is read each morning. One that failed or came in part is tried again that day; one that refused is not. */
export function isDue(last: Pick<StoreRead, 'at' | 'outcome'> | undefined, now: Instant): boolean {
  if (!last) return true;
  const today = dayOf(now);
  const cameSince = (day: number, hour: number): boolean => {
    const time = instantOf(day, hour * 60);
    return last.at < time && time <= now;
  };
  if (cameSince(today, MORNING_HOUR) || cameSince(today - 1, MORNING_HOUR)) return true;
  const mayPass = last.outcome === 'failed' || last.outcome === 'partial';
  return mayPass && RETRY_HOURS.some((hour) => cameSince(today, hour));
}

const isReadable = (store: SavedStore): store is ReadableStore =>
  store.provider !== null && store.hiddenReason === null;

/** Those that have waited longest come first, so a run that follows a broken one starts with what that one left. */
export function storesToRead(db: Catalog, dueAt?: Instant): ReadableStore[] {
  const reads = latestReads(db);
  const triedAt = ({ id }: SavedStore): Instant => reads.get(id)?.at ?? 0;
  return listStores(db)
    .filter(isReadable)
    .filter(({ id }) => dueAt === undefined || isDue(reads.get(id), dueAt))
    .sort((a, b) => triedAt(a) - triedAt(b));
}

export function storeToRead(db: Catalog, id: string): ReadableStore {
  const store = getStore(db, id);
  if (isReadable(store)) return store;
  throw new Error(`Store ${id} is not read: ${store.hiddenReason ?? 'it has no provider'}`);
}
