import { ITEM_READER_VERSION, listingWords, readItem, type ItemText } from '@eighth-mile/core';
import type { Catalog } from './database';
import { productFor, reconcileProducts } from './identity';

/** After an upgrade, reads the stored menu text again with the better reader. Ids and histories stay. */
export function rereadListings(db: Catalog): void {
  const outdated = db
    .prepare<[number], string>('SELECT id FROM stores WHERE reader_version != ?')
    .pluck()
    .all(ITEM_READER_VERSION);
  if (outdated.length === 0) return;

  const select = db.prepare<[string], { id: number; menu_text: string; facts: string }>(
    'SELECT id, menu_text, facts FROM listings WHERE store_id = ?',
  );
  const update = db.prepare('UPDATE listings SET facts = ?, words = ?, product_id = ? WHERE id = ?');
  const finish = db.prepare('UPDATE stores SET reader_version = ?, revision = revision + 1 WHERE id = ?');
  const rereadStore = db.transaction((storeId: string) => {
    for (const row of select.all(storeId)) {
      const text = JSON.parse(row.menu_text) as ItemText;
      const facts = readItem(text);
      const factsJson = JSON.stringify(facts);
      if (factsJson === row.facts) continue;
      update.run(
        factsJson,
        JSON.stringify(listingWords(text, facts)),
        productFor(db, storeId, text, facts),
        row.id,
      );
    }
    finish.run(ITEM_READER_VERSION, storeId);
  });
  for (const storeId of outdated) rereadStore.immediate(storeId);
  reconcileProducts(db);
}
