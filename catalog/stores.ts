import { DETROIT, ITEM_READER_VERSION, type OpeningHours, type Store } from '@eighth-mile/core';
import type { Catalog } from './database';
import type { StoreRecord } from './store-record';

export interface SavedStore extends StoreRecord {
  /** Why shoppers don't see the store, if they don't. */
  hiddenReason: string | null;
  removed: boolean;
  /** The operator or the latest menu says that its prices include tax. */
  pricesIncludeTax: boolean;
  revision: number;
}

type StoreRow = Omit<SavedStore, 'hours' | 'taxIncluded' | 'pricesIncludeTax' | 'removed'> & {
  hours: string;
  taxIncluded: number;
  pricesIncludeTax: number;
  removed: number;
};

const selectStores = (phoneAndHours: string): string => `
  SELECT id, name, license_no AS licenseNo, address, city, zip, lat, lng, menu_url AS menuUrl, ${phoneAndHours},
    tax_included AS taxIncluded, tax_included OR menu_includes_tax AS pricesIncludeTax,
    provider, menu_id AS menuId, api_url AS apiUrl, removed, revision,
    iif(removed, 'removed by the operator', license_problem) AS hiddenReason
  FROM stores`;
const SELECT_STORES = selectStores(
  "coalesce(phone, provider_phone) AS phone, coalesce(nullif(hours, '[]'), provider_hours, '[]') AS hours",
);

const fromRow = (row: StoreRow): SavedStore => ({
  ...row,
  hours: JSON.parse(row.hours) as OpeningHours[],
  taxIncluded: row.taxIncluded === 1,
  pricesIncludeTax: row.pricesIncludeTax === 1,
  removed: row.removed === 1,
});

export function listStores(db: Catalog): SavedStore[] {
  return db.prepare<[], StoreRow>(`${SELECT_STORES} ORDER BY id`).all().map(fromRow);
}

/** As the operator gave them, with no phone or hours filled in from a provider. */
export function listStoreRecords(db: Catalog): SavedStore[] {
  return db
    .prepare<[], StoreRow>(`${selectStores('phone, hours')} ORDER BY id`)
    .all()
    .map(fromRow);
}

export function unknownStore(id: string): Error {
  return new Error(`There is no store "${id}". Add it with "stores import"`);
}

export function getStore(db: Catalog, id: string): SavedStore {
  const row = db.prepare<[string], StoreRow>(`${SELECT_STORES} WHERE id = ?`).get(id);
  if (!row) throw unknownStore(id);
  return fromRow(row);
}

/** The revision of each store that shoppers see. */
export function visibleRevisions(db: Catalog): Map<string, number> {
  const sql = 'SELECT id, revision FROM stores WHERE NOT removed AND license_problem IS NULL ORDER BY id';
  return new Map(db.prepare<[], [string, number]>(sql).raw().all());
}

/** What shoppers see of a store. */
export function publicStore(saved: SavedStore): Store {
  const { id, name, licenseNo, address, city, zip, lat, lng, phone, menuUrl, hours } = saved;
  return { id, name, licenseNo, address, city, zip, lat, lng, phone, menuUrl, hours, timezone: DETROIT };
}

/** Adds or updates all of the stores, or none. A removed store comes back. */
export function saveStores(db: Catalog, stores: readonly StoreRecord[]): void {
  const save = db.prepare(`
    INSERT INTO stores (id, name, license_no, address, city, zip, lat, lng, phone, menu_url, hours, tax_included,
      provider, menu_id, api_url, reader_version)
    VALUES (:id, :name, :licenseNo, :address, :city, :zip, :lat, :lng, :phone, :menuUrl, :hours, :taxIncluded,
      :provider, :menuId, :apiUrl, ${ITEM_READER_VERSION})
    ON CONFLICT (id) DO UPDATE SET name = :name, license_no = :licenseNo, address = :address, city = :city,
      zip = :zip, lat = :lat, lng = :lng, phone = :phone, menu_url = :menuUrl, hours = :hours,
      tax_included = :taxIncluded, provider = :provider, menu_id = :menuId, api_url = :apiUrl,
      removed = 0, revision = revision + 1`);
  db.transaction(() => {
    for (const store of stores) {
      save.run({ ...store, hours: JSON.stringify(store.hours), taxIncluded: Number(store.taxIncluded) });
    }
  }).immediate();
}

/** Hides the store and keeps its history. */
export function removeStore(db: Catalog, id: string): void {
  getStore(db, id);
  db.prepare('UPDATE stores SET removed = 1, revision = revision + 1 WHERE id = ?').run(id);
}

/** What a provider says of a store. The operator's own phone and hours still come first. */
export function updateStoreDetails(
  db: Catalog,
  id: string,
  details: Partial<Pick<Store, 'phone' | 'hours'>>,
): void {
  db.prepare(
    `UPDATE stores SET provider_phone = coalesce(?, provider_phone), provider_hours = coalesce(?, provider_hours),
       revision = revision + 1 WHERE id = ?`,
  ).run(details.phone ?? null, details.hours?.length ? JSON.stringify(details.hours) : null, id);
}

/** A store with a licence problem is not shown. */
export function setLicenseProblem(db: Catalog, id: string, problem: string | null): void {
  db.prepare(
    'UPDATE stores SET license_problem = :problem, revision = revision + 1 WHERE id = :id AND license_problem IS NOT :problem',
  ).run({ id, problem });
}
