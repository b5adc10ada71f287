import {
  dayOf,
  DETROIT,
  HOUR_MS,
  listingWords,
  readItem,
  type MenuOffer,
  type PriceRun,
  type StockedListing,
  type StoreStock,
} from '@eighth-mile/core';

import market from './market.json';

/** A Wednesday, 10 AM in Detroit. */
export const NOW = Date.parse('2027-01-06T15:00:00Z');

export interface FixtureItem {
  id: string;
  name: string;
  brand: string | null;
  category: string;
  size: string | null;
  priceCents: number;
  originalPriceCents?: number;
  productId?: string;
  url?: string;
  offers?: MenuOffer[];
  /** Oldest first, ending on the day of the check. */
  history?: { days: number; priceCents: number }[];
  active?: boolean;
}

export interface FixtureStore {
  id: string;
  name: string;
  address: string;
  city: string;
  zip: string;
  lat: number;
  lng: number;
  phone: string | null;
  /** The same every day. */
  hours: { open: string; close: string } | null;
  /** Before `NOW`; 3 unless given. */
  checkedHoursAgo?: number;
  offers: MenuOffer[];
  items: FixtureItem[];
}

export const MARKET = market as FixtureStore[];

function historyOf({ history, priceCents }: FixtureItem, checkedAt: number): PriceRun[] {
  const runs = history ?? [{ days: 1, priceCents }];
  let day = dayOf(checkedAt) - runs.reduce((days, run) => days + run.days, 0);
  return runs.map((run) => ({ firstDay: day + 1, lastDay: (day += run.days), priceCents: run.priceCents }));
}

function listingOf(item: FixtureItem, checkedAt: number): StockedListing {
  const { id, name, brand, category, size, priceCents } = item;
  const text = {
    name,
    brand,
    category,
    sizeLabel: size,
    subcategory: null,
    strain: null,
    strainType: null,
    thcMg: null,
  };
  const facts = readItem(text);
  return {
    id,
    sourceId: id,
    productId: item.productId ?? id,
    facts,
    words: listingWords(text, facts),
    priceCents,
    originalPriceCents: item.originalPriceCents ?? null,
    url: item.url ?? `https://menu.example/items/${id}`,
    checkedAt,
    active: item.active ?? true,
    offers: item.offers ?? [],
    history: historyOf(item, checkedAt),
  };
}

export function stockOf(
  { items, offers, hours, checkedHoursAgo = 3, ...store }: FixtureStore,
  revision = 1,
): StoreStock {
  const checkedAt = NOW - checkedHoursAgo * HOUR_MS;
  return {
    store: {
      ...store,
      licenseNo: `TEST-${store.id}`,
      menuUrl: `https://menu.example/${store.id}`,
      hours: hours ? [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours })) : [],
      timezone: DETROIT,
    },
    revision,
    taxIncluded: false,
    listings: items.map((item) => listingOf(item, checkedAt)),
    offers: offers.map((offer) => ({ offer, checkedAt })),
  };
}
