import type {
  Cents,
  Instant,
  ItemFacts,
  MenuOffer,
  PriceRun,
  SeenOffer,
  StockedListing,
  StoreStock,
} from '@eighth-mile/core';
import { LRUCache } from 'lru-cache';
import type { Catalog } from './database';
import { decodeHistory } from './history-column';
import { PackedTexts } from './packed-texts';
import { getStore, publicStore } from './stores';

type ListingRow = [
  itemId: string,
  url: string | null,
  history: string,
  checkedAt: Instant,
  id: number,
  productId: number,
  facts: string,
  words: string,
  priceCents: Cents,
  originalPriceCents: Cents | null,
  active: number,
  offers: string | null,
];

const SELECT_LISTINGS = `
  SELECT item_id, url, history, checked_at, id, product_id, facts, words, price_cents, original_price_cents, active, offers
  FROM checked_listings`;
const NO_OFFERS: readonly MenuOffer[] = [];

/** Stores sell many of the same things, so equal facts, words and offers are parsed and held once. */
const parsed = new LRUCache<string, object>({
  max: 30_000,
  memoMethod: (json) => JSON.parse(json) as object,
});

/** What no search reads. A server holds every listing, and shows few of them. */
interface PackedColumns {
  itemIds: PackedTexts;
  urls: PackedTexts;
  histories: PackedTexts;
  checkTimes: Instant[];
}

class StoredListing implements StockedListing {
  readonly id: string;
  readonly facts: ItemFacts;
  readonly words: string[];
  readonly priceCents: Cents;
  readonly originalPriceCents: Cents | null;
  readonly active: boolean;
  readonly offers: readonly MenuOffer[];
  private readonly productNumber: number;
  private readonly packed: PackedColumns;
  private readonly place: number;

  constructor(storeId: string, row: ListingRow, packed: PackedColumns, place: number) {
    const [, , , , id, productId, facts, words, price, originalPrice, active, offers] = row;
    this.id = `${storeId}-${id}`;
    this.productNumber = productId;
    this.facts = parsed.memo(facts) as ItemFacts;
    this.words = parsed.memo(words) as string[];
    this.priceCents = price;
    this.originalPriceCents = originalPrice;
    this.active = active === 1;
    this.offers = offers === null ? NO_OFFERS : (parsed.memo(offers) as MenuOffer[]);
    this.packed = packed;
    this.place = place;
  }

  get productId(): string {
    return `p${this.productNumber}`;
  }

  get checkedAt(): Instant {
    return this.packed.checkTimes[this.place] ?? 0;
  }

  get sourceId(): string {
    return this.packed.itemIds.at(this.place);
  }

  get url(): string | null {
    return this.packed.urls.at(this.place) || null;
  }

  get history(): PriceRun[] {
    return decodeHistory(this.packed.histories.at(this.place), this.checkedAt);
  }
}

function listingsOf(storeId: string, rows: readonly ListingRow[]): StockedListing[] {
  const packed = {
    itemIds: new PackedTexts(rows.map(([itemId]) => itemId)),
    urls: new PackedTexts(rows.map(([, url]) => url ?? '')),
    histories: new PackedTexts(rows.map(([, , history]) => history)),
    checkTimes: rows.map(([, , , checkedAt]) => checkedAt),
  };
  return rows.map((row, place) => new StoredListing(storeId, row, packed, place));
}

export function loadStoreOffers(db: Catalog, storeId: string): SeenOffer[] {
  return db
    .prepare<[string], { offer: string; checked_at: Instant }>(
      'SELECT offer, checked_at FROM store_offers WHERE store_id = ?',
    )
    .all(storeId)
    .map((row) => ({ offer: JSON.parse(row.offer) as MenuOffer, checkedAt: row.checked_at }));
}

function loadActiveListings(db: Catalog, storeId: string): StockedListing[] {
  const select = db.prepare<[string], ListingRow>(`${SELECT_LISTINGS} WHERE store_id = ? AND active`).raw();
  return listingsOf(storeId, select.all(storeId));
}

/** A store with the listings on its menu, as of one moment even while another process writes. */
export function loadStock(db: Catalog, storeId: string): StoreStock {
  return db.transaction(() => {
    const saved = getStore(db, storeId);
    return {
      store: publicStore(saved),
      revision: saved.revision,
      taxIncluded: saved.pricesIncludeTax,
      listings: loadActiveListings(db, storeId),
      offers: loadStoreOffers(db, storeId),
    };
  })();
}

/** A listing's id is its store's id and its row number. */
const LISTING_ID = /^(.+)-([1-9]\d{0,14})$/;

export function storeIdOf(listingId: string): string {
  return LISTING_ID.exec(listingId)?.[1] ?? '';
}

/** Whether or not it is still on the menu. */
export function loadListing(db: Catalog, listingId: string): StockedListing | undefined {
  const [, storeId, number] = LISTING_ID.exec(listingId) ?? [];
  if (storeId === undefined) return undefined;
  const select = db
    .prepare<[number, string], ListingRow>(`${SELECT_LISTINGS} WHERE id = ? AND store_id = ?`)
    .raw();
  return listingsOf(storeId, select.all(Number(number), storeId))[0];
}
