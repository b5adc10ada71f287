import type { Catalog } from '../../catalog/database';
import { hasCompleteLicenseList, listLicenses, saveLicenses } from '../../catalog/licenses';
import type { Input } from '../files/input';
import { readLicenseExport } from './export-file';

/** What a first export is measured against. */
const ACTIVE_SELLERS_IN_STATE = 850;
const SHARE_TO_ACCEPT = 0.8;
const SHARE_TO_BE_COMPLETE = 0.9;

export interface LicenseImport {
  licenses: number;
  active: number;
  complete: boolean;
}

/** `vouched` is the operator's word that the export is whole, however short. */
export function importLicenses(db: Catalog, input: Input, vouched = false): LicenseImport {
  const licenses = readLicenseExport(input);
  const active = licenses.filter((license) => license.active).length;
  const before = new Set(listLicenses(db).flatMap((license) => (license.active ? [license.number] : [])));
  // A licence that has turned void is still accounted for, and long-void ones make no export longer.
  const length = Math.max(active, licenses.filter(({ number }) => before.has(number)).length);
  if (!vouched && length < before.size * SHARE_TO_ACCEPT) {
    throw new Error(
      `${input.name} is far shorter than the last export (${active} active licences against ${before.size}), so nothing changed. Download it again, or add --complete if it is whole`,
    );
  }
  const expected = hasCompleteLicenseList(db) ? before.size : ACTIVE_SELLERS_IN_STATE;
  const complete = vouched || length >= expected * SHARE_TO_BE_COMPLETE;
  saveLicenses(db, licenses, complete);
  return { licenses: licenses.length, active, complete };
}
