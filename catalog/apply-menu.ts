import {
  dayOf,
  instantOf,
  isWebLink,
  offerKey,
  pricesAt,
  recordPrice,
  wasSeenOn,
  type Cents,
  type Instant,
  type Menu,
  type MenuItem,
  type SeenOffer,
} from '@eighth-mile/core';
import type { Catalog } from './database';
import { decodeHistory, encodeHistory } from './history-column';
import { productFor } from './identity';
import { menuStatements, type LastCheck } from './menu-statements';
import { Sighting, variantKeyOf, type KnownListing } from './sighting';
import { loadStoreOffers } from './stock';
import { unknownStore } from './stores';

export interface MenuChanges {
  added: number;
  updated: number;
  retired: number;
}

/** One reading of a store's menu, and how it stands to those applied before it. */
interface Check {
  storeId: string;
  at: Instant;
  taxIncluded: boolean;
  /** A later complete menu has been applied, so whatever that one lacked is off the menu. */
  superseded: boolean;
  lastOfDay: boolean;
}

function noteCheck(db: Catalog, storeId: string, menu: Menu, at: Instant): Check {
  const sql = menuStatements(db);
  const store = sql.noteMenu.get({
    storeId,
    at,
    taxIncluded: Number(menu.taxIncluded),
    complete: Number(menu.complete),
  });
  if (!store) throw unknownStore(storeId);
  const lastOfDay = sql.noteDay.get(storeId, dayOf(at), at) === at;
  return {
    storeId,
    at,
    taxIncluded: menu.taxIncluded || store.taxIncluded === 1,
    superseded: at < store.completeAt,
    lastOfDay,
  };
}

/** Stores the menu's general offers, and returns those that held when it was read. */
function applyOffers(db: Catalog, menu: Menu, { storeId, at, superseded }: Check): SeenOffer[] {
  const sql = menuStatements(db);
  const seen = menu.offers.map((offer) => ({ offer, checkedAt: at }));
  if (superseded) return seen;
  if (menu.complete) sql.dropOffers.run(storeId, at);
  const earlier = menu.complete
    ? []
    : loadStoreOffers(db, storeId).filter(({ checkedAt }) => checkedAt <= at);
  for (const offer of menu.offers) sql.saveOffer.run(storeId, offerKey(offer), JSON.stringify(offer), at);
  return [...earlier, ...seen];
}

/** Of two rows for one listing the cheaper counts, since the store does sell at that price. */
function distinctItems(items: readonly MenuItem[]): MenuItem[] {
  const byKey = new Map<string, MenuItem>();
  for (const item of items) {
    const key = `${item.itemId}\n${variantKeyOf(item)}`;
    if (item.priceCents < (byKey.get(key)?.priceCents ?? Infinity)) byKey.set(key, item);
  }
  return [...byKey.values()];
}

function historyWith(known: KnownListing | undefined, pointCents: Cents, { at, lastOfDay }: Check): string {
  const day = dayOf(at);
  const runs = known ? decodeHistory(known.history, known.checkedAt) : [];
  const decidesDay = !known || known.checkedAt <= at || lastOfDay || !wasSeenOn(runs, day);
  return encodeHistory(decidesDay ? recordPrice(runs, day, pointCents) : runs);
}

/** Writes a listing that is new, has changed or was away. */
function saveListing(db: Catalog, sighting: Sighting, pointCents: Cents, check: Check): void {
  const sql = menuStatements(db);
  const { storeId, at, superseded } = check;
  const { item } = sighting;
  const { known, text, textJson, facts, words } = sighting.reading;
  const history = historyWith(known, pointCents, check);
  if (known && known.checkedAt > at) return void sql.setHistory.run(history, known.id);

  const url = item.url !== null && isWebLink(item.url) ? item.url : null;
  const price = [
    item.priceCents,
    sighting.originalPriceCents,
    url,
    sighting.offersJson,
    Number(!superseded),
    history,
  ];
  const reading = (): unknown[] => [
    textJson,
    JSON.stringify(facts),
    JSON.stringify(words),
    productFor(db, storeId, text, facts),
  ];
  if (known && known.menuText !== textJson) sql.setText.run(...reading(), known.id);
  if (known) sql.setPrice.run(...price, known.id);
  const id =
    known?.id ??
    Number(
      sql.addListing.run(storeId, item.itemId, variantKeyOf(item), ...reading(), ...price).lastInsertRowid,
    );
  sql.saveCheck.run(storeId, id, at, superseded ? null : sighting.fingerprint, pointCents);
}

function apply(db: Catalog, storeId: string, menu: Menu, at: Instant): MenuChanges {
  const sql = menuStatements(db);
  const check = noteCheck(db, storeId, menu, at);
  const offers = applyOffers(db, menu, check);
  const findKnown = (item: MenuItem): KnownListing | undefined =>
    sql.findListing.get(storeId, item.itemId, variantKeyOf(item));
  const listings = distinctItems(menu.items).map((item) => new Sighting(item, at, findKnown));

  // A listing that is as it was today or yesterday needs only its time moved on, which also lengthens its last run.
  const others = new Map<string, LastCheck>();
  for (const last of JSON.parse(sql.lastChecks.get(storeId) ?? '[]') as LastCheck[])
    others.set(last[0], last);
  const since = instantOf(dayOf(at) - 1);
  const changed = pricesAt({ storeId, taxIncluded: check.taxIncluded, listings, offers }, at).filter(
    ([{ fingerprint }, pointCents]) => {
      const last = others.get(fingerprint);
      const asItWas = last?.[3] === pointCents && since <= last[2] && last[2] <= at;
      return !(asItWas && others.delete(fingerprint));
    },
  );
  sql.seenAgain.run(at, storeId, JSON.stringify([...others.values()].map(([, id]) => id)));

  for (const [sighting, pointCents] of changed) saveListing(db, sighting, pointCents, check);
  const changedIds = new Set(changed.map(([{ reading }]) => reading.known?.id));
  const missing = [...others.values()].filter(
    ([, id, checkedAt]) => menu.complete && checkedAt <= at && !changedIds.has(id),
  );
  for (const [, id] of missing) {
    sql.retire.run(id);
    sql.clearFingerprint.run(storeId, id);
  }
  const added = changed.filter(([{ reading }]) => !reading.known).length;
  return { added, updated: listings.length - added, retired: missing.length };
}

/** Applies a menu read at `at`, wholly or not at all. An older menu fills in history and overwrites nothing newer. */
export function applyMenu(db: Catalog, storeId: string, menu: Menu, at: Instant): MenuChanges {
  if (menu.items.length === 0) throw new Error('The menu has no item for sale');
  return db.transaction(apply).immediate(db, storeId, menu, at);
}
