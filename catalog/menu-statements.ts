import { remember, type Cents, type Day, type Instant } from '@eighth-mile/core';
import type { Catalog } from './database';
import type { KnownListing } from './sighting';

export type LastCheck = [fingerprint: string, id: number, checkedAt: Instant, pointCents: Cents];

/** The SQL that applying a menu runs, prepared once for each connection. */
export const menuStatements = remember((db: Catalog) => ({
  noteMenu: db.prepare<[object], { taxIncluded: number; completeAt: Instant }>(`
    UPDATE stores SET revision = revision + 1,
      menu_includes_tax = iif(:at >= latest_menu_at, :taxIncluded, menu_includes_tax),
      latest_menu_at = max(latest_menu_at, :at), complete_menu_at = max(complete_menu_at, :complete * :at)
    WHERE id = :storeId RETURNING tax_included AS taxIncluded, complete_menu_at AS completeAt`),
  noteDay: db
    .prepare<[string, Day, Instant], Instant>(
      `
      INSERT INTO menu_days VALUES (?, ?, ?)
      ON CONFLICT DO UPDATE SET checked_at = max(checked_at, excluded.checked_at) RETURNING checked_at`,
    )
    .pluck(),

  dropOffers: db.prepare<[string, Instant]>(
    'DELETE FROM store_offers WHERE store_id = ? AND checked_at <= ?',
  ),
  saveOffer: db.prepare<[string, string, string, Instant]>(`
    INSERT INTO store_offers VALUES (?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET offer = excluded.offer, checked_at = excluded.checked_at
    WHERE excluded.checked_at >= checked_at`),

  // One JSON text crosses from SQLite in a fraction of the time that a thousand rows take.
  lastChecks: db
    .prepare<[string], string>(
      `
      SELECT json_group_array(json_array(fingerprint, listing_id, checked_at, point_cents))
      FROM listing_checks WHERE store_id = ? AND fingerprint IS NOT NULL`,
    )
    .pluck(),
  seenAgain: db.prepare<[Instant, string, otherIds: string]>(`
    UPDATE listing_checks SET checked_at = ?
    WHERE store_id = ? AND fingerprint IS NOT NULL AND listing_id NOT IN (SELECT value FROM json_each(?))`),
  saveCheck: db.prepare<[string, number, Instant, string | null, Cents]>(
    'REPLACE INTO listing_checks VALUES (?, ?, ?, ?, ?)',
  ),
  clearFingerprint: db.prepare<[string, number]>(
    'UPDATE listing_checks SET fingerprint = NULL WHERE store_id = ? AND listing_id = ?',
  ),

  findListing: db.prepare<[string, string, string], KnownListing>(`
    SELECT id, menu_text AS menuText, facts, words, checked_at AS checkedAt, history FROM checked_listings
    WHERE store_id = ? AND item_id = ? AND variant_key = ?`),
  addListing: db.prepare(`
    INSERT INTO listings (store_id, item_id, variant_key, menu_text, facts, words, product_id,
      price_cents, original_price_cents, url, offers, active, history)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`),
  setText: db.prepare('UPDATE listings SET menu_text = ?, facts = ?, words = ?, product_id = ? WHERE id = ?'),
  setPrice: db.prepare(
    'UPDATE listings SET price_cents = ?, original_price_cents = ?, url = ?, offers = ?, active = ?, history = ? WHERE id = ?',
  ),
  setHistory: db.prepare<[string, number]>('UPDATE listings SET history = ? WHERE id = ?'),
  retire: db.prepare<[number]>('UPDATE listings SET active = 0 WHERE id = ?'),
}));
