import type { DealSort } from '../api';
import type { Category } from '../model';
import type { Cents } from '../money';
import { statedPct } from '../offers';
import { matches, PLAIN_SEARCH } from './filter';
import { isRunningNow, type Saving } from './pricing';
import { compareEntries, compareIds, NO_DISCOUNT, NO_PRICE, type Compare } from './ranking';
import { showing, type Entry, type Shelf } from './shelf';
import type { StoreOffer } from './store-offers';

/** One card of the deals feed: a deal on the cheapest listing under it, or an offer on no one item. */
export type Card = {
  id: string;
  shelf: Shelf;
  priceCents: Cents | null;
  discountPct: number | null;
  moreCount: number;
} & ({ entry: Entry; offer?: undefined } | { entry: null; offer: StoreOffer });

export interface NearCard {
  card: Card;
  distanceMi: number;
}

export function dealIdOf({ record }: Entry, { offer }: Saving): string {
  return offer?.id ?? `${record.id}-sale`;
}

/** Listings with one key share a card: those under one offer, or marked down alike within a brand. */
function groupKey(entry: Entry, saving: Saving): string {
  const { brand, category, size } = entry.record.facts;
  if (saving.offer || brand === null) return dealIdOf(entry, saving);
  return `${category} ${size} ${saving.priceCents} ${brand.toLowerCase()}`;
}

function dealGroups(shelf: Shelf, category: Category | null): Map<string, Entry[]> {
  const filter = { ...PLAIN_SEARCH, category };
  const groups = new Map<string, Entry[]>();
  for (const entry of shelf.entries) {
    if (entry.savings.length === 0 || !matches(entry, filter)) continue;
    for (const saving of entry.savings.filter(isRunningNow)) {
      const key = groupKey(entry, saving);
      const group = groups.get(key);
      if (group) group.push(showing(entry, saving));
      else groups.set(key, [showing(entry, saving)]);
    }
  }
  return groups;
}

const cheapestUnderDeal: Compare<Entry> = (a, b) =>
  (a.shown?.priceCents ?? NO_PRICE) - (b.shown?.priceCents ?? NO_PRICE) || compareEntries('discount', a, b);

/** The store's other listings under the deal that `entry` shows, cheapest first. */
export function sameDeal(entry: Entry, category: Category | null): Entry[] {
  const group = entry.shown && dealGroups(entry.shelf, category).get(groupKey(entry, entry.shown));
  return (group ?? []).filter(({ record }) => record !== entry.record).sort(cheapestUnderDeal);
}

export function dealCards(shelf: Shelf, category: Category | null): Card[] {
  const cards: Card[] = [];
  for (const group of dealGroups(shelf, category).values()) {
    const entry = group.reduce((best, next) => (cheapestUnderDeal(next, best) < 0 ? next : best));
    if (!entry.shown) continue;
    const { priceCents, discountPct } = entry.shown;
    cards.push({
      id: dealIdOf(entry, entry.shown),
      shelf,
      priceCents,
      discountPct,
      moreCount: group.length - 1,
      entry,
    });
  }
  for (const offer of shelf.offers) {
    const { terms, categories } = offer.reading;
    if (!offer.general || !offer.running || (category && !categories.includes(category))) continue;
    if (shelf.entries.some(({ savings }) => savings.some((saving) => saving.offer === offer))) continue;
    const discountPct = terms && statedPct(terms);
    cards.push({ id: offer.id, shelf, priceCents: null, discountPct, moreCount: 0, entry: null, offer });
  }
  return cards;
}

/** Lower comes first. */
export function cardRank(sort: DealSort, card: Card): number {
  return sort === 'price' ? (card.priceCents ?? NO_PRICE) : -(card.discountPct ?? NO_DISCOUNT);
}

export function compareCards(sort: DealSort): Compare<NearCard> {
  return (a, b) =>
    cardRank(sort, a.card) - cardRank(sort, b.card) ||
    a.distanceMi - b.distanceMi ||
    compareIds(a.card.id, b.card.id);
}
