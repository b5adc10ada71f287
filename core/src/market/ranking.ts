import type { Match } from '../api';
import type { Intent } from '../model';
import type { Cents } from '../money';
import { startOfSaving } from './filter';
import type { Entry, Shelf } from './shelf';

export type Compare<Thing> = (a: Thing, b: Thing) => number;
export type Order = 'price' | 'discount' | 'soonest';

export interface NearShelf {
  shelf: Shelf;
  /** Where the shelf is among the market's. */
  place: number;
  distanceMi: number;
}

export interface Found {
  entry: Entry;
  distanceMi: number;
}

export const ORDER_OF_INTENT: Record<Intent, Order> = {
  cheapest: 'price',
  general: 'price',
  on_sale: 'discount',
  happy_hour: 'soonest',
};

/** Sorts after every price. It is finite, so that two of them differ by 0. */
export const NO_PRICE: Cents = Number.MAX_SAFE_INTEGER;
export const NO_DISCOUNT = -1;

export const compareIds: Compare<string> = (a, b) => (a < b ? -1 : Number(a > b));

/** At one price, the heavier package has the lower price per gram. */
const comparePrices = (a: Cents, aGrams: number | null, b: Cents, bGrams: number | null): number =>
  a - b || (bGrams ?? 0) - (aGrams ?? 0);

const byPrice: Compare<Entry> = (a, b) =>
  comparePrices(a.priceCents, a.record.facts.sizeGrams, b.priceCents, b.record.facts.sizeGrams);

/** What decides before distance does. */
export const MERIT: Record<Order, Compare<Entry>> = {
  price: byPrice,
  discount: (a, b) => (b.shown?.discountPct ?? NO_DISCOUNT) - (a.shown?.discountPct ?? NO_DISCOUNT),
  soonest: (a, b) =>
    startOfSaving(a.shown) - startOfSaving(b.shown) ||
    (a.shown?.priceCents ?? NO_PRICE) - (b.shown?.priceCents ?? NO_PRICE),
};

/** The whole order, for two entries whose stores are `fartherMi` apart in distance from the shopper. */
export function compareEntries(order: Order, a: Entry, b: Entry, fartherMi = 0): number {
  return MERIT[order](a, b) || fartherMi || byPrice(a, b) || compareIds(a.record.id, b.record.id);
}

export function compareFound(order: Order): Compare<Found> {
  return (a, b) => compareEntries(order, a.entry, b.entry, a.distanceMi - b.distanceMi);
}

/** Ask's order for "cheapest", over what the API has replied. */
export const compareCheapest: Compare<Pick<Match, 'listing' | 'distanceMi'>> = (a, b) =>
  comparePrices(a.listing.priceCents, a.listing.sizeGrams, b.listing.priceCents, b.listing.sizeGrams) ||
  a.distanceMi - b.distanceMi ||
  compareIds(a.listing.id, b.listing.id);
