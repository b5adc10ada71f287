import type { Provider } from '../../../catalog/store-record';
import { writeTable } from '../../files/table';
import { WEEKDAY_NAMES } from '../../files/week';
import type { ProviderRequest, Requester } from '../provider';

/** One item in one size. */
export interface FakeItem {
  id: string;
  name: string;
  brand?: string;
  category?: string;
  size?: string;
  priceCents: number;
  originalPriceCents?: number | null;
  /** Laid over the provider's own entry for the item. */
  raw?: object;
}

/** It is open from 9 AM to 9 PM every day. */
export interface FakeStore {
  menuId: string;
  items: FakeItem[];
  name?: string;
  address?: string;
  city?: string;
  zip?: string;
  state?: string;
  lat?: number;
  lng?: number;
  phone?: string;
  licenseNo?: string;
  medicalOnly?: boolean;
  /** Entries a page, in place of the 100 that readers ask for. */
  pageSize?: number;
  /** Laid over the provider's own entry for the store. */
  raw?: object;
  /** Dutchie's current specials, Weedmaps' deals or Sweed's promos, in the provider's shape. */
  offers?: object[];
}

/** `url` may be a path alone, and `body` is a POST's text. */
export interface Asked {
  url?: string;
  headers?: Record<string, string | string[] | undefined>;
  body?: string;
}

export interface Answer {
  kind: 'store' | 'menu' | 'offers' | 'search';
  /** Of a menu, counted from 1 for every provider. */
  page?: number;
  contentType: string;
  body: string;
}

const USUAL = {
  name: 'Gratiot Greens',
  address: '100 Gratiot Ave',
  city: 'Detroit',
  zip: '48226',
  state: 'MI',
  lat: 42.335,
  lng: -83.046,
  phone: '313-555-0142',
};

const everyDay = <T>(spell: (name: string) => string, hours: T) =>
  Object.fromEntries(WEEKDAY_NAMES.map((name) => [spell(name), hours]));
const regularOf = (item: FakeItem) => (item.originalPriceCents ?? item.priceCents) / 100;
const saleOf = (item: FakeItem) => (item.originalPriceCents ? item.priceCents / 100 : null);

function pageOf({ items, pageSize = 100 }: FakeStore, page: number) {
  return items.slice((page - 1) * pageSize, page * pageSize);
}

export function dutchieStores(stores: FakeStore[]) {
  const filteredDispensaries = stores.map((store) => {
    const { name, address, city, zip, state, lat, lng, phone } = { ...USUAL, ...store };
    const effectiveHours = everyDay((day) => day, { active: true, start: '9:00 AM', end: '9:00 PM' });
    return {
      id: store.menuId,
      cName: `slug-${store.menuId.toLowerCase()}`,
      name,
      phone,
      status: 'open',
      recDispensary: !store.medicalOnly,
      location: { ln1: address, city, state, zipcode: zip, geometry: { coordinates: [lng, lat] } },
      hoursSettings: { inStorePickup: { effectiveHours } },
      taxConfig: { taxes: [{ rate: 0.1, recreational: true, stages: [{ op: 'add', type: 'checkout' }] }] },
      ...store.raw,
    };
  });
  return { data: { filteredDispensaries } };
}

export function dutchiePage(store: FakeStore, page = 1) {
  const products = pageOf(store, page).map((item) => ({
    id: item.id,
    DispensaryID: store.menuId,
    Name: item.name,
    cName: `item-${item.id}`,
    brandName: item.brand ?? null,
    type: item.category ?? 'Flower',
    Status: 'Active',
    Options: [item.size ?? '3.5g'],
    recPrices: [regularOf(item)],
    recSpecialPrices: saleOf(item) ? [saleOf(item)] : [],
    ...item.raw,
  }));
  const totalPages = Math.ceil(store.items.length / (store.pageSize ?? 100));
  return {
    data: { filteredProducts: { products, queryInfo: { totalCount: store.items.length, totalPages } } },
  };
}

function weedmapsListing(store: FakeStore) {
  const { name, address, city, zip, state, lat, lng, phone } = { ...USUAL, ...store };
  return {
    id: `number-of-${store.menuId}`,
    wmid: 7001,
    slug: store.menuId,
    name,
    address,
    city,
    state: state === 'MI' ? 'Michigan' : state,
    zip_code: zip,
    latitude: lat,
    longitude: lng,
    phone_number: phone,
    web_url: `https://weedmaps.com/dispensaries/${store.menuId}`,
    license_type: store.medicalOnly ? 'medical' : 'recreational',
    license_number: store.licenseNo ?? null,
    business_hours: everyDay((day) => day.toLowerCase(), { open: '9:00am', close: '9:00pm' }),
    current_deals_count: store.offers?.length ?? 0,
    ...store.raw,
  };
}

export function weedmapsPage(store: FakeStore, page = 1) {
  const menu_items = pageOf(store, page).map((item) => ({
    id: item.id,
    name: item.name,
    slug: `item-${item.id}`,
    menu_id: 7001,
    license_type: 'recreational',
    brand_endorsement: item.brand ? { brand_name: item.brand } : null,
    category: { name: 'Indica' },
    edge_category: { name: item.category ?? 'Flower', ancestors: [] },
    prices: {
      grams_per_eighth: 3.5,
      gram: [{ label: item.size ?? '3.5g', price: item.priceCents / 100, original_price: regularOf(item) }],
    },
    ...item.raw,
  }));
  return { data: { menu_items }, meta: { total_menu_items: store.items.length, has_taxes_included: false } };
}

function sweedStore(store: FakeStore) {
  return {
    id: store.menuId,
    url: `https://shop.example/${store.menuId}`,
    isMock: false,
    saleTypes: store.medicalOnly ? ['Medical'] : ['Medical', 'Recreational'],
    contacts: { phone: store.phone ?? USUAL.phone },
    schedules: [{ id: 'StoreHours', days: WEEKDAY_NAMES.map(() => [['09:00', '21:00']]) }],
    ...store.raw,
  };
}

/** An item's `raw` is laid over its one variant. */
export function sweedPage(store: FakeStore, page = 1) {
  const list = pageOf(store, page).map((item) => {
    const [, value = '1', unit = 'ea'] = /^([\d.]+)(m?g)$/.exec(item.size ?? '3.5g') ?? [];
    const variant = {
      id: `v${item.id}`,
      name: item.size ?? '3.5g',
      price: regularOf(item),
      promoPrice: saleOf(item),
      unitSize: { value: Number(value), unitAbbr: unit.toUpperCase() },
      unitsInPackage: 1,
      saleType: 'Both',
      ...item.raw,
    };
    const category = { id: 40, name: item.category ?? 'Flower' };
    return { id: item.id, name: item.name, brand: { name: item.brand }, category, variants: [variant] };
  });
  return { page, total: store.items.length, list, promos: store.offers ?? [] };
}

function csvFeed({ items }: FakeStore): string {
  return writeTable(
    ['item_id', 'name', 'brand', 'category', 'size', 'price', 'original_price'],
    items.map((item) => ({
      item_id: item.id,
      name: item.name,
      brand: item.brand,
      category: item.category ?? 'Flower',
      size: item.size ?? '3.5g',
      price: item.priceCents / 100,
      original_price: saleOf(item) && regularOf(item),
    })),
  );
}

function asJson(kind: Answer['kind'], reply: unknown, page?: number): Answer {
  return { kind, page, contentType: 'application/json', body: JSON.stringify(reply) };
}

function answerAsDutchie(stores: FakeStore[], body: string): Answer {
  const { query, variables } = JSON.parse(body);
  const filter = variables.productsFilter ?? variables.dispensaryFilter;
  if (filter?.nearLat) return asJson('search', dutchieStores(stores));
  const id = filter?.dispensaryId ?? filter?.cNameOrID ?? /dispensaryId: "(.*?)"/.exec(query)?.[1];
  const store = stores.find(({ menuId }) => menuId === id) ?? stores[0]!;
  if (!filter) return asJson('offers', { data: { filteredSpecials: { specials: store.offers ?? [] } } });
  if (filter.cNameOrID) return asJson('store', dutchieStores([store]));
  return asJson('menu', dutchiePage(store, variables.page + 1), variables.page + 1);
}

function answerAsWeedmaps(stores: FakeStore[], url: URL): Answer {
  const page = Number(url.searchParams.get('page'));
  if (url.pathname.endsWith('/deals')) {
    const deals = stores.flatMap(({ offers = [], menuId }) =>
      offers.map((deal) => ({ listing: { slug: menuId }, ...deal })),
    );
    return asJson('offers', { data: { deals }, meta: { total_deals: deals.length } });
  }
  if (url.pathname.endsWith('/listings')) {
    const listings = stores
      .slice((page - 1) * 100, page * 100)
      .map((store) => ({ ...weedmapsListing(store), license_number: undefined, business_hours: undefined }));
    return asJson('search', { data: { listings }, meta: { total_listings: stores.length } });
  }
  const store = stores.find(({ menuId }) => url.pathname.split('/').includes(menuId)) ?? stores[0]!;
  return url.pathname.endsWith('/menu_items')
    ? asJson('menu', weedmapsPage(store, page), page)
    : asJson('store', { data: { listing: weedmapsListing(store) } });
}

/** What the provider would reply. Of several stores it answers for the one asked about, or else the first. */
export function answerAs(provider: Provider, served: FakeStore | FakeStore[], asked: Asked): Answer {
  const stores = [served].flat();
  const url = new URL(asked.url ?? '/', 'http://localhost');
  if (provider === 'dutchie') return answerAsDutchie(stores, asked.body!);
  if (provider === 'weedmaps') return answerAsWeedmaps(stores, url);
  if (provider === 'csv')
    return { kind: 'menu', page: 1, contentType: 'text/csv', body: csvFeed(stores[0]!) };
  const store = stores.find(({ menuId }) => menuId === asked.headers?.storeid) ?? stores[0]!;
  if (url.pathname.endsWith('/GetStoreInfo')) return asJson('store', sweedStore(store));
  const { page } = JSON.parse(asked.body!);
  return asJson('menu', sweedPage(store, page), page);
}

/** The provider with no network between. `alter` may change a reply's text, or throw as a failed request does. */
export function requesterFor(
  provider: Provider,
  served: FakeStore | FakeStore[],
  alter: (answer: Answer, request: ProviderRequest) => string | undefined = () => undefined,
): Requester {
  return async (request) => {
    const answer = answerAs(provider, served, { ...request, body: JSON.stringify(request.json) });
    return Buffer.from(alter(answer, request) ?? answer.body);
  };
}
