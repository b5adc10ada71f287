import { RANKED_FOR_MS } from '../freshness';
import type { Store } from '../model';
import type { Cents } from '../money';
import { dayOf, instantOf, type Day, type Instant } from '../time';
import { hashText } from './hash';
import { isRunningNow, priceListing, type Pricing, type Saving } from './pricing';
import type { StockedListing, StoreStock } from './stock';
import { linkOffers, type StoreOffer } from './store-offers';

/** One listing, priced. */
export interface Entry extends Pricing {
  shelf: Shelf;
  record: StockedListing;
  /** The saving that an answer shows with it. */
  shown: Saving | null;
  /** False for what no search may return. */
  rankable: boolean;
}

/** One store, priced for a stretch of time in which no price, deal or seven-day limit changes. */
export interface Shelf {
  store: Store;
  taxIncluded: boolean;
  today: Day;
  validFrom: Instant;
  validUntil: Instant;
  /** Differs between shelves that would answer differently, also across restarts. */
  stamp: number;
  entries: Entry[];
  offers: StoreOffer[];
}

/** Cannabis below this is a promotion's placeholder. */
const LEAST_REAL_PRICE: Cents = 100;

function isRankable({ active, checkedAt, facts }: StockedListing, price: Cents, now: Instant): boolean {
  if (!active || now >= checkedAt + RANKED_FOR_MS) return false;
  if (facts.category === 'flower' && facts.sizeGrams === null) return false;
  return facts.category === 'other' || price >= LEAST_REAL_PRICE;
}

function nextChange(stock: StoreStock, offers: readonly StoreOffer[], now: Instant): Instant {
  let next = instantOf(dayOf(now) + 1);
  const consider = (at: Instant): void => {
    if (at > now && at < next) next = at;
  };
  for (const { checkedAt } of stock.listings) consider(checkedAt + RANKED_FOR_MS);
  for (const { checkedAt } of stock.offers) consider(checkedAt + RANKED_FOR_MS);
  for (const { spell } of offers) if (spell) [spell.start, spell.end].forEach(consider);
  return next;
}

export function shelve(stock: StoreStock, now: Instant): Shelf {
  const { store, taxIncluded, revision } = stock;
  const { offers, links } = linkOffers({ ...stock, storeId: store.id }, now);
  const validUntil = nextChange(stock, offers, now);
  const stamp = hashText(`${store.id} ${revision} ${validUntil}`);
  const shelf: Shelf = {
    store,
    taxIncluded,
    today: dayOf(now),
    validFrom: now,
    validUntil,
    stamp,
    entries: [],
    offers,
  };
  shelf.entries = stock.listings.map((record) => {
    const { priceCents, regularCents, priceEndsAt, savings } = priceListing(
      record,
      taxIncluded,
      links.get(record),
    );
    const shown = record.active ? (savings.find(isRunningNow) ?? null) : null;
    const rankable = isRankable(record, priceCents, now);
    return { priceCents, regularCents, priceEndsAt, savings, shelf, record, shown, rankable };
  });
  return shelf;
}

/** A listing that has left its menu, on a shelf of its own. */
export function retiredEntry(stock: StoreStock, record: StockedListing, now: Instant): Entry | undefined {
  return record.active ? undefined : shelve({ ...stock, listings: [record], offers: [] }, now).entries[0];
}

/** The same entry, to be answered with another of its savings. */
export function showing(entry: Entry, shown: Saving): Entry {
  return entry.shown === shown ? entry : { ...entry, shown };
}
