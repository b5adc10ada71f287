import type { Match } from '../api';
import type { Intent } from '../model';
import type { Cents } from '../money';
import { startOfSaving } from './filter';
import { MINUTE_MS } from '../time';
import type { Entry } from './shelf';

export type Compare<Thing> = (a: Thing, b: Thing) => number;
export type Order = 'price' | 'discount' | 'soonest';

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

/** More than any package's milligrams or any price's cents, so that a figure times this outweighs either. */
const OUTWEIGH = 2 ** 27;

/** At one price, the heavier package has the lower price per gram. */
export function priceMerit(price: Cents, grams: number | null): number {
  return price * OUTWEIGH - Math.min(1000 * (grams ?? 0), OUTWEIGH - 1);
}

/** What decides before distance does. Lower comes first. */
export function meritOf(order: Order, { priceCents, shown, record }: Entry): number {
  if (order === 'price') return priceMerit(priceCents, record.facts.sizeGrams);
  if (order === 'discount') return -(shown?.discountPct ?? NO_DISCOUNT);
  const minute = Math.floor(startOfSaving(shown) / MINUTE_MS);
  return minute * OUTWEIGH + Math.min(shown?.priceCents ?? NO_PRICE, OUTWEIGH - 1);
}

/** The whole order, for two entries whose stores are `fartherMi` apart in distance from the shopper. */
export function compareEntries(order: Order, a: Entry, b: Entry, fartherMi = 0): number {
  return (
    meritOf(order, a) - meritOf(order, b) ||
    fartherMi ||
    meritOf('price', a) - meritOf('price', b) ||
    compareIds(a.record.id, b.record.id)
  );
}

export function compareFound(order: Order): Compare<Found> {
  return (a, b) => compareEntries(order, a.entry, b.entry, a.distanceMi - b.distanceMi);
}

/** Ask's order for "cheapest", over what the API has replied. */
export const compareCheapest: Compare<Pick<Match, 'listing' | 'distanceMi'>> = (a, b) =>
  priceMerit(a.listing.priceCents, a.listing.sizeGrams) -
    priceMerit(b.listing.priceCents, b.listing.sizeGrams) ||
  a.distanceMi - b.distanceMi ||
  compareIds(a.listing.id, b.listing.id);
