import { foldText } from '@eighth-mile/core';
import type { Catalog } from './database';
import { listStores, setLicenseProblem } from './stores';

/** An adult-use seller in the state's list. `city` and `zip` are empty where its address names none. */
export interface License {
  number: string;
  name: string;
  street: string;
  city: string;
  zip: string;
  status: string;
  active: boolean;
}

const SELLER_NUMBER = /\b(AU\W*R|AU\W*MB\W*A|AU\W*MB|TMB\W*R)\W*(\d{1,6})\b/g;
const PREFIXES: Record<string, string> = { AUR: 'AU-R', AUMBA: 'AU-MB-A', AUMB: 'AU-MB', TMBR: 'TMB-R' };

/** Each adult-use seller's number in the text, as the state spells it: "aur 123" is AU-R-000123. */
export function sellerNumbersIn(text: string): string[] {
  return [...foldText(text).toUpperCase().matchAll(SELLER_NUMBER)].map(
    ([, prefix = '', digits = '']) => `${PREFIXES[prefix.replace(/\W/g, '')]}-${digits.padStart(6, '0')}`,
  );
}

export function licenseNumberOf({ licenseNo }: { licenseNo: string }): string {
  return sellerNumbersIn(licenseNo)[0] ?? licenseNo;
}

export function listLicenses(db: Catalog): License[] {
  return db
    .prepare<[], Omit<License, 'active'> & { active: number }>('SELECT * FROM licenses ORDER BY number')
    .all()
    .map((row) => ({ ...row, active: row.active === 1 }));
}

export function hasCompleteLicenseList(db: Catalog): boolean {
  return db.prepare('SELECT 1 FROM license_list_complete').get() !== undefined;
}

/** Hides or shows every store by its licence. Call it in the transaction that changes stores or licences. */
export function checkStoreLicenses(db: Catalog): void {
  const licenses = new Map(listLicenses(db).map((license) => [license.number, license]));
  const complete = hasCompleteLicenseList(db);
  const problemOf = (number: string): string | null => {
    const license = licenses.get(number);
    if (!license) return complete ? `licence ${number} is not in the state's list` : null;
    return license.active ? null : `the state lists licence ${number} as "${license.status}"`;
  };
  for (const store of listStores(db)) setLicenseProblem(db, store.id, problemOf(licenseNumberOf(store)));
}

/** A complete list replaces the last. Any other updates only the licences that it names. */
export function saveLicenses(db: Catalog, licenses: readonly License[], complete: boolean): void {
  const save = db.prepare(
    'REPLACE INTO licenses VALUES (:number, :name, :street, :city, :zip, :status, :active)',
  );
  db.transaction(() => {
    if (complete) db.exec('DELETE FROM licenses; REPLACE INTO license_list_complete VALUES (1)');
    for (const license of licenses) save.run({ ...license, active: Number(license.active) });
    checkStoreLicenses(db);
  }).immediate();
}
