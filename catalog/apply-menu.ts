import {
  dayOf,
  isWebLink,
  listingWords,
  offerKey,
  pricesAt,
  readItem,
  recordPrice,
  wasSeenOn,
  type Instant,
  type ItemFacts,
  type ItemText,
  type Menu,
  type MenuItem,
  type PriceableListing,
  type SeenOffer,
} from '@eighth-mile/core';
import type { Catalog } from './database';
import { decodeHistory, encodeHistory } from './history-column';
import { productFor } from './identity';
import { loadStoreOffers } from './stock';
import { getStore } from './stores';

export interface MenuChanges {
  added: number;
  updated: number;
  retired: number;
}

type KnownRow = [
  id: number,
  key: string,
  menuText: string,
  facts: string,
  words: string,
  checkedAt: Instant,
  active: number,
  history: string,
];

/** One of the menu's items, read, beside the row that it already has. */
interface Sighting extends PriceableListing {
  item: MenuItem;
  text: ItemText;
  textJson: string;
  known: KnownRow | undefined;
}

const variantKeyOf = ({ variantId, sizeLabel }: MenuItem): string =>
  variantId ?? (sizeLabel ?? '').toLowerCase().replace(/\s/g, '');

/** Of two rows for one listing the cheaper counts, since the store does sell at that price. */
function itemsByKey(items: readonly MenuItem[]): Map<string, MenuItem> {
  const byKey = new Map<string, MenuItem>();
  for (const item of items) {
    const key = `${item.itemId}\n${variantKeyOf(item)}`;
    if (item.priceCents < (byKey.get(key)?.priceCents ?? Infinity)) byKey.set(key, item);
  }
  return byKey;
}

function sight(item: MenuItem, known: KnownRow | undefined, checkedAt: Instant): Sighting {
  const { name, brand, category, subcategory, strain, strainType, sizeLabel, thcMg, priceCents, offers } =
    item;
  const text = { name, brand, category, subcategory, strain, strainType, sizeLabel, thcMg };
  const textJson = JSON.stringify(text);
  const unchanged = known?.[2] === textJson;
  const facts = unchanged ? (JSON.parse(known[3]) as ItemFacts) : readItem(text);
  const words = unchanged ? (JSON.parse(known[4]) as string[]) : listingWords(text, facts);
  const originalPriceCents = (item.originalPriceCents ?? 0) > priceCents ? item.originalPriceCents : null;
  return { item, text, textJson, known, facts, words, priceCents, originalPriceCents, checkedAt, offers };
}

/** Stores the menu's general offers, and returns those that held when it was read. */
function applyOffers(
  db: Catalog,
  storeId: string,
  menu: Menu,
  at: Instant,
  superseded: boolean,
): SeenOffer[] {
  const seen = menu.offers.map((offer) => ({ offer, checkedAt: at }));
  if (superseded) return seen;
  if (menu.complete)
    db.prepare('DELETE FROM store_offers WHERE store_id = ? AND checked_at <= ?').run(storeId, at);
  const earlier = loadStoreOffers(db, storeId).filter(({ checkedAt }) => checkedAt <= at);
  const save = db.prepare(`
    INSERT INTO store_offers VALUES (?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET offer = excluded.offer, checked_at = excluded.checked_at WHERE excluded.checked_at >= checked_at`);
  for (const offer of menu.offers) save.run(storeId, offerKey(offer), JSON.stringify(offer), at);
  return [...earlier, ...seen];
}

/** Notes the check on the store, and says how it stands to the checks before it. */
function noteCheck(
  db: Catalog,
  storeId: string,
  menu: Menu,
  at: Instant,
): { superseded: boolean; lastOfDay: boolean } {
  const completeAt = db
    .prepare<[object], Instant>(
      `UPDATE stores SET revision = revision + 1,
         menu_includes_tax = iif(:at >= latest_menu_at, :taxIncluded, menu_includes_tax),
         latest_menu_at = max(latest_menu_at, :at), complete_menu_at = max(complete_menu_at, :complete * :at)
       WHERE id = :storeId RETURNING complete_menu_at`,
    )
    .pluck()
    .get({ storeId, at, taxIncluded: Number(menu.taxIncluded), complete: Number(menu.complete) });
  const lastOfDayAt = db
    .prepare<[string, number, Instant], Instant>(
      `INSERT INTO menu_days VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET checked_at = max(checked_at, excluded.checked_at) RETURNING checked_at`,
    )
    .pluck()
    .get(storeId, dayOf(at), at);
  return { superseded: at < (completeAt ?? 0), lastOfDay: lastOfDayAt === at };
}

function apply(db: Catalog, storeId: string, menu: Menu, at: Instant): MenuChanges {
  const taxIncluded = getStore(db, storeId).taxIncluded || menu.taxIncluded;
  const { superseded, lastOfDay } = noteCheck(db, storeId, menu, at);
  const offers = applyOffers(db, storeId, menu, at, superseded);

  const rows = db
    .prepare<[string], KnownRow>(
      `SELECT id, item_id || char(10) || variant_key, menu_text, facts, words, checked_at, active, history
       FROM listings WHERE store_id = ?`,
    )
    .raw()
    .all(storeId);
  const rowsByKey = new Map(rows.map((row) => [row[1], row]));
  const items = itemsByKey(menu.items);
  const sightings = [...items].map(([key, item]) => sight(item, rowsByKey.get(key), at));

  const insert = db.prepare(`
    INSERT INTO listings (store_id, item_id, variant_key, menu_text, facts, words, product_id,
      price_cents, original_price_cents, url, offers, checked_at, active, history)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`);
  const updatePrice = db.prepare(`
    UPDATE listings SET price_cents = ?, original_price_cents = ?, url = ?, offers = ?, checked_at = ?, active = ?, history = ?
    WHERE id = ?`);
  const updateText = db.prepare(
    'UPDATE listings SET menu_text = ?, facts = ?, words = ?, product_id = ? WHERE id = ?',
  );
  const updateHistory = db.prepare('UPDATE listings SET history = ? WHERE id = ?');
  const retire = db.prepare('UPDATE listings SET active = 0 WHERE id = ?');

  const day = dayOf(at);
  const changes = { added: 0, updated: 0, retired: 0 };
  for (const [sighting, priceCents] of pricesAt({ storeId, taxIncluded, listings: sightings, offers }, at)) {
    const { item, known, text, textJson, facts, words } = sighting;
    const [id, , knownText, , , checkedAt = 0, , packed] = known ?? [];
    const runs = packed === undefined ? [] : decodeHistory(packed);
    const decidesDay = lastOfDay || (checkedAt <= at && dayOf(checkedAt) === day) || !wasSeenOn(runs, day);
    const history = decidesDay ? encodeHistory(recordPrice(runs, day, priceCents)) : packed;
    if (checkedAt > at) {
      updateHistory.run(history, id);
      continue;
    }

    const url = item.url !== null && isWebLink(item.url) ? item.url : null;
    const itemOffers = item.offers.length > 0 ? JSON.stringify(item.offers) : null;
    const prices = [
      item.priceCents,
      sighting.originalPriceCents,
      url,
      itemOffers,
      at,
      Number(!superseded),
      history,
    ];
    const reading = (): unknown[] => [
      textJson,
      JSON.stringify(facts),
      JSON.stringify(words),
      productFor(db, storeId, text, facts),
    ];
    if (id === undefined) {
      insert.run(storeId, item.itemId, variantKeyOf(item), ...reading(), ...prices);
      changes.added++;
    } else {
      if (knownText !== textJson) updateText.run(...reading(), id);
      updatePrice.run(...prices, id);
      changes.updated++;
    }
  }

  for (const [id, key, , , , checkedAt, active] of menu.complete ? rows : []) {
    if (active && checkedAt <= at && !items.has(key)) changes.retired += retire.run(id).changes;
  }
  return changes;
}

/** Applies a menu read at `at`, wholly or not at all. An older menu fills in history and overwrites nothing newer. */
export function applyMenu(db: Catalog, storeId: string, menu: Menu, at: Instant): MenuChanges {
  if (menu.items.length === 0) throw new Error('The menu has no item for sale');
  return db.transaction(apply).immediate(db, storeId, menu, at);
}
