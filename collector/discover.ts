import { lookUpZip } from '@eighth-mile/core';
import type { Catalog } from '../catalog/database';
import { licenseNumberOf, type License } from '../catalog/licenses';
import { PROVIDERS, type Provider, type StoreRecord } from '../catalog/store-record';
import { listStores } from '../catalog/stores';
import { matchLicenses } from './licenses/match';
import { loadedLicenses, storeOfLicense } from './licenses/missing';
import { providers } from './providers';
import type { FoundStore, PlaceSearch, Requester } from './providers/provider';

export const SEARCHABLE_PROVIDERS = PROVIDERS.filter((name) => providers[name].findStores);

export interface Discovery {
  stores: Partial<StoreRecord>[];
  leftOut: { store: FoundStore; reason: string }[];
}

/** Phone and hours stay empty: in a stores file they would count as the operator's, and never follow the provider's. */
function toStore(found: FoundStore, license: License): Partial<StoreRecord> {
  const { name, address, city, lat, lng, menuUrl, menuId } = found;
  const zip = lookUpZip(found.zip).found?.zip;
  const place = address && city && zip ? { address, city, zip } : {};
  return { ...storeOfLicense(license), ...place, name, lat, lng, menuUrl, menuId };
}

/** The provider's stores in an area that have an active licence which is no store of ours yet. */
export async function discover(
  db: Catalog,
  provider: Provider,
  search: PlaceSearch,
  request: Requester,
): Promise<Discovery> {
  const licenses = loadedLicenses(db);
  const found = await providers[provider].findStores?.(search, request);
  if (!found) throw new Error(`${provider} cannot search by place`);
  const distinct = [...new Map(found.map((store) => [store.menuId, store])).values()];
  const holders = new Map(listStores(db).map((store) => [licenseNumberOf(store), store]));

  const { stores, leftOut }: Discovery = { stores: [], leftOut: [] };
  for (const { store, license, reason } of matchLicenses(distinct, licenses)) {
    const holder = license && holders.get(license.number);
    if (!license) leftOut.push({ store, reason });
    else if (!holder) stores.push({ ...toStore(store, license), provider, apiUrl: search.apiUrl });
    else {
      const removed = holder.removed ? ', which was removed' : '';
      leftOut.push({ store, reason: `licence ${license.number} is already store ${holder.id}${removed}` });
    }
  }
  return { stores, leftOut };
}
