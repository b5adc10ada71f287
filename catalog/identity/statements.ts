import { remember, type Instant } from '@eighth-mile/core';
import type { Catalog } from '../database';

/** A maker's products in one category: the most that is ever compared at once. */
export interface Range {
  maker: string;
  category: string;
}

export interface DescriptionRow {
  id: number;
  productId: number;
  maker: string | null;
  description: string;
}

interface Sighting {
  storeId: string;
  size: string;
}

export interface ListingRow {
  id: number;
  storeId: string;
  menuText: string;
  facts: string;
  checkedAt: Instant;
  history: string;
}

const PRODUCT = 'id, coalesce(merged_into, id) AS productId, maker';
const DESCRIPTIONS = `SELECT ${PRODUCT}, description FROM products`;
const LISTINGS =
  'SELECT id, store_id AS storeId, menu_text AS menuText, facts, checked_at AS checkedAt, history FROM checked_listings';

export const statementsOf = remember((db: Catalog) => ({
  findDescription: db.prepare<[string], Omit<DescriptionRow, 'description'>>(
    `SELECT ${PRODUCT} FROM products WHERE description = ?`,
  ),
  addDescription: db.prepare<[string, string]>('INSERT INTO products (description, category) VALUES (?, ?)'),
  addSighting: db.prepare<[number, string, string]>(
    'INSERT OR IGNORE INTO product_sightings VALUES (?, ?, ?)',
  ),
  addBrand: db.prepare<[string, string]>('INSERT OR IGNORE INTO brands VALUES (?, ?)'),

  brands: db.prepare<[], { key: string; category: string }>('SELECT key, category FROM brands'),
  brandCount: db.prepare<[], number>('SELECT count(*) FROM brands').pluck(),
  unplaced: db.prepare<[limit: number], DescriptionRow>(
    `${DESCRIPTIONS} WHERE id > (SELECT done_through FROM placing) ORDER BY id LIMIT ?`,
  ),
  setMaker: db.prepare<[string, number]>('UPDATE products SET maker = ? WHERE id = ?'),
  setPlacedThrough: db.prepare<[number]>('UPDATE placing SET done_through = ?'),

  unsettle: db.prepare<[string, string]>('INSERT OR IGNORE INTO unsettled_ranges VALUES (?, ?)'),
  nextRange: db.prepare<[], Range>('SELECT maker, category FROM unsettled_ranges LIMIT 1'),
  settle: db.prepare<[Range]>('DELETE FROM unsettled_ranges WHERE maker = :maker AND category = :category'),
  inRange: db.prepare<[Range], DescriptionRow>(
    `${DESCRIPTIONS} WHERE maker = :maker AND category = :category ORDER BY description`,
  ),
  sightings: db.prepare<[number], Sighting>(
    'SELECT store_id AS storeId, size FROM product_sightings WHERE description_id = ?',
  ),
  listingsAtStore: db.prepare<[number, string], ListingRow>(
    `${LISTINGS} WHERE product_id = ? AND store_id = ?`,
  ),

  setProduct: db.prepare<[productId: number, id: number]>(
    'UPDATE products SET merged_into = nullif(?, id) WHERE id = ?',
  ),
  isInUse: db.prepare<[{ id: number }]>(
    'SELECT 1 FROM products WHERE merged_into = :id OR (id = :id AND merged_into IS NULL)',
  ),
  listingsOf: db.prepare<[number], ListingRow>(`${LISTINGS} WHERE product_id = ?`),
  moveListing: db.prepare<[to: number, id: number]>('UPDATE listings SET product_id = ? WHERE id = ?'),
  moveListings: db
    .prepare<[to: number, from: number], string>(
      'UPDATE listings SET product_id = ? WHERE product_id = ? RETURNING store_id',
    )
    .pluck(),
  touchStore: db.prepare<[string]>('UPDATE stores SET revision = revision + 1 WHERE id = ?'),
}));

export type Statements = ReturnType<typeof statementsOf>;
