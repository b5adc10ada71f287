import type { DealSort } from '../api';
import { groupBy } from '../group-by';
import type { Category } from '../model';
import type { Cents } from '../money';
import { statedPct } from '../offers';
import { ANYTHING } from '../questions';
import { remember } from '../remember';
import { filterOf, matches } from './filter';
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
function groupKey(entry: Entry): string {
  const { shown, record } = entry;
  const { brand, category, size } = record.facts;
  if (!shown) return '';
  if (shown.offer || brand === null) return dealIdOf(entry, shown);
  return `${category} ${size} ${shown.priceCents} ${brand.toLowerCase()}`;
}

const cheapestUnderDeal: Compare<Entry> = (a, b) =>
  (a.shown?.priceCents ?? NO_PRICE) - (b.shown?.priceCents ?? NO_PRICE) || compareEntries('discount', a, b);

type DealGroups = Map<string, [Entry, ...Entry[]]>;

/** The listings under each running deal, cheapest first. */
function dealGroups(shelf: Shelf, category: Category | null): DealGroups {
  const filter = filterOf({ ...ANYTHING, category }, []);
  const underDeals = shelf.entries
    .filter((entry) => entry.savings.length > 0 && matches(entry, filter))
    .flatMap((entry) => entry.savings.filter(isRunningNow).map((saving) => showing(entry, saving)));
  const groups = groupBy(underDeals, groupKey);
  for (const group of groups.values()) group.sort(cheapestUnderDeal);
  return groups;
}

const groupsByCategory = remember<Shelf, Map<Category | null, DealGroups>>(() => new Map());

/** The store's other listings under the deal that `entry` shows, cheapest first. */
export function sameDeal(entry: Entry, category: Category | null): Entry[] {
  const known = groupsByCategory(entry.shelf);
  const groups = known.get(category) ?? dealGroups(entry.shelf, category);
  known.set(category, groups);
  return groups.get(groupKey(entry))?.filter(({ record }) => record !== entry.record) ?? [];
}

export function dealCards(shelf: Shelf, category: Category | null): Card[] {
  const cards: Card[] = [];
  for (const group of dealGroups(shelf, category).values()) {
    const [entry] = group;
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
