import { Answers, fromIso, type Instant, type Menu, type MenuItem } from '@eighth-mile/core';
import { applyMenu } from '../apply-menu';
import { openCatalog } from '../database';
import { MarketIndex } from '../search/market-index';
import type { StoreRecord } from '../store-record';
import { saveStores } from '../stores';
import { scratchFile } from './scratch';

export const DOWNTOWN = { lat: 42.3333, lng: -83.0484, radiusMi: 10 };

/** A Detroit time in January 2027, whose 4th is a Monday: `jan(9, '14:30')`. */
export const jan = (day: number, time = '12:00'): Instant =>
  fromIso(`2027-01-${String(day).padStart(2, '0')}T${time}`)!;

/** A store about `miles` north of downtown. */
export function store(id: string, miles: number, rest: Partial<StoreRecord> = {}): StoreRecord {
  return {
    id,
    name: `Store ${id}`,
    licenseNo: `AU-R-${id}`,
    address: '1 Example St',
    city: 'Detroit',
    zip: '48226',
    lat: DOWNTOWN.lat + miles / 69.09,
    lng: DOWNTOWN.lng,
    phone: null,
    menuUrl: `https://menus.example/${id}`,
    hours: [],
    taxIncluded: false,
    provider: null,
    menuId: null,
    apiUrl: null,
    ...rest,
  };
}

/** An eighth of flower, unless told otherwise. */
export function item(
  name: string,
  dollars: number,
  rest: Partial<MenuItem> & { deal?: string; was?: number } = {},
): MenuItem {
  const { deal, was, ...fields } = rest;
  return {
    itemId: name,
    variantId: null,
    name,
    brand: null,
    category: 'Flower',
    subcategory: null,
    strain: null,
    strainType: null,
    sizeLabel: '3.5g',
    thcMg: null,
    priceCents: Math.round(dollars * 100),
    originalPriceCents: was === undefined ? null : Math.round(was * 100),
    url: null,
    offers: deal ? [{ text: deal }] : [],
    ...fields,
  };
}

export function menu(items: MenuItem[], rest: Partial<Menu> & { deals?: string[] } = {}): Menu {
  const { deals = [], ...fields } = rest;
  return { items, offers: deals.map((text) => ({ text })), complete: true, taxIncluded: false, ...fields };
}

/** A real catalog with stores a (1 mi), b (3 mi) and far (20 mi), and an index on a connection of its own. */
export function openShop(stores = [store('a', 1), store('b', 3), store('far', 20)]) {
  const file = scratchFile('shop.db');
  const db = openCatalog(file);
  saveStores(db, stores);
  const index = new MarketIndex(openCatalog(file));
  const answers = new Answers((now) => index.at(now));
  return {
    file,
    db,
    answers,
    apply: (storeId: string, at: Instant, ...parts: Parameters<typeof menu>) =>
      applyMenu(db, storeId, menu(...parts), at),
    ask: (text: string, now: Instant) => answers.ask({ ...DOWNTOWN, text }, now),
    /** "a Blue Dream 2000" for each result. */
    brief: (text: string, now: Instant) =>
      answers
        .ask({ ...DOWNTOWN, text }, now)
        .results.map(({ listing }) => `${listing.storeId} ${listing.sourceId} ${listing.priceCents}`),
    deals: (now: Instant, rest: Partial<Parameters<Answers['deals']>[0]> = {}) =>
      answers.deals({ ...DOWNTOWN, ...rest }, now).deals,
    history: (id: string, now: Instant) =>
      answers
        .history({ id, range: 'year' }, now)
        .points.map(({ date, priceCents }) => `${date.slice(5)} ${priceCents}`),
  };
}
