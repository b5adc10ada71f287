import { distanceMi, lookUpZip, type Area } from '@eighth-mile/core';
import type { Catalog } from '../../catalog/database';
import { licenseNumberOf, listLicenses, type License } from '../../catalog/licenses';
import type { StoreRecord } from '../../catalog/store-record';
import { listStores } from '../../catalog/stores';

export function loadedLicenses(db: Catalog): License[] {
  const licenses = listLicenses(db);
  if (licenses.length === 0) throw new Error('No licence list is loaded. Load one with "licenses import"');
  return licenses;
}

/** The id comes from the licence, so that every way of finding a store names it alike. */
export function storeOfLicense({ number, name, street, city, zip }: License): Partial<StoreRecord> {
  return { id: number.toLowerCase(), name, licenseNo: number, address: street, city, zip };
}

/** The active licences that are no store yet: those whose ZIP's centre is in the area, nearest first, and those with no known ZIP. */
export function missingLicenses(db: Catalog, area: Area): { nearby: License[]; unplaced: License[] } {
  const taken = new Set(listStores(db).map(licenseNumberOf));
  const placed: { license: License; miles: number }[] = [];
  const unplaced: License[] = [];
  for (const license of loadedLicenses(db)) {
    if (!license.active || taken.has(license.number)) continue;
    const { found } = lookUpZip(license.zip);
    if (found) placed.push({ license, miles: distanceMi(area, found) });
    else unplaced.push(license);
  }
  const nearby = placed.filter(({ miles }) => miles <= area.radiusMi).sort((a, b) => a.miles - b.miles);
  return { nearby: nearby.map(({ license }) => license), unplaced };
}
