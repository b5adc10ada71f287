import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weedmaps } from '.';
import { saved } from '../../files/testing/input';
import { WrongStoreError, type MenuReading } from '../provider';
import { requesterFor, weedmapsPage, type FakeStore } from '../testing/replies';

const SOURCE = { menuId: 'gratiot', apiUrl: null, menuUrl: 'https://shop.example' };
const storeWith = (raw: object, rest: Partial<FakeStore> = {}): FakeStore => ({
  menuId: 'gratiot',
  items: [{ id: '1', name: 'Fern', priceCents: 3000, raw }],
  ...rest,
});
const read = (store: FakeStore) => weedmaps.readMenu(SOURCE, requesterFor('weedmaps', store));
const pricesOf = ({ menu }: MenuReading) =>
  menu.items.map((item) => [item.sizeLabel, item.priceCents, item.originalPriceCents]);

const olderPage = (attributes: object) => ({
  meta: { total: 1 },
  data: [
    {
      id: 1,
      attributes: { name: 'Fern', category_name: 'Flower', prices: { price_unit: 30 }, ...attributes },
      links: { self: '/dispensaries/gratiot/menu/fern', order: 'https://shop.example/fern' },
      relationships: { brand: null, listing: { data: { id: 55 } } },
    },
  ],
});
const readOlder = (attributes: object, source = SOURCE) =>
  weedmaps.readSaved([saved(olderPage(attributes))], source);

test('every tier is a size, at its price after the sale', async () => {
  const ounce = [
    { label: '1/8 oz', price: 20, original_price: 25, on_sale: true },
    { label: '1 oz', price: 120, original_price: 120 },
  ];
  const unit = { label: 'each', price: 40, compliance_net_mg: 7000 };
  const reading = await read(storeWith({ prices: { grams_per_eighth: 3.5, ounce, unit, gram: null } }));
  assert.deepEqual(pricesOf(reading), [
    ['1/8 oz', 2000, 2500],
    ['1 oz', 12000, null],
    ['7 g', 4000, null],
  ]);
  assert.equal(reading.menu.items[0]!.url, 'https://weedmaps.com/dispensaries/gratiot/menu/item-1');
});

test("the category is the edge category's, and an edible's net mg is its dose", async () => {
  const edge_category = { name: 'Gummies', ancestors: [{ name: 'Edibles' }] };
  const prices = { unit: { label: 'each', price: 5, compliance_net_mg: 200 } };
  const [item] = (await read(storeWith({ edge_category, prices }))).menu.items;
  assert.deepEqual(
    [item!.category, item!.subcategory, item!.sizeLabel, item!.thcMg],
    ['Edibles', 'Gummies', null, 200],
  );
});

test('medical and unpriced items are counted, and an item with no price field at all is a fault', async () => {
  assert.deepEqual((await read(storeWith({ license_type: 'medical' }))).leftOut, { 'medical only': 1 });
  assert.deepEqual((await read(storeWith({ prices: null }))).leftOut, { 'no price': 1 });
  await assert.rejects(read(storeWith({ prices: undefined })), /prices: is missing/);
});

test('a menu that includes tax says so, and keeps its prices as stated', () => {
  const page = weedmapsPage(storeWith({}));
  const taxed = saved({ ...page, meta: { ...page.meta, has_taxes_included: true } });
  const { menu } = weedmaps.readSaved([taxed]);
  assert.deepEqual([menu.taxIncluded, menu.items[0]!.priceCents], [true, 3000]);
  assert.throws(() => weedmaps.readSaved([taxed, saved(page)]), /has_taxes_included differs/);
});

test('a reply that does not give its length is partial', () => {
  assert.equal(
    weedmaps.readSaved([saved({ ...weedmapsPage(storeWith({})), meta: {} })]).menu.complete,
    false,
  );
});

test('in the older shape 0 is not sold, and the sale is still to be taken off', () => {
  const prices = { price_unit: 0, price_gram: 9.99, price_eighth: 30, prices_other: {} };
  assert.deepEqual(pricesOf(readOlder({ prices, sale: { amount: 15, type: 'percentage' } })), [
    ['1 g', 849, 999],
    ['1/8 oz', 2550, 3000],
  ]);
  assert.throws(() => readOlder({ sale: { amount: 5, type: 'dollars' } }), /attributes.sale.type/);
});

test('in the older shape variants give the sizes, and THC in mg the dose', () => {
  const variants = [
    { label: '2.5 g', price: { amount: '22.50' } },
    { label: '1 g', price: { amount: '10.00' }, inventory_quantity: 0 },
  ];
  const reading = readOlder({ prices: { price_gram: 10 }, variants });
  assert.deepEqual([pricesOf(reading), reading.leftOut], [[['2.5 g', 2250, null]], { 'sold out': 1 }]);
  const doseOf = (value: string, unit: string) =>
    readOlder({ measurements: [{ name: 'THC', unit, value }] }).menu.items[0]!.thcMg;
  assert.deepEqual([doseOf('100.0', 'mg'), doseOf('0.1', 'mg'), doseOf('24.0', '%')], [100, null, null]);
});

test("another store's items are thrown out, in either shape", async () => {
  await assert.rejects(read(storeWith({ menu_id: 9 })), WrongStoreError);
  assert.throws(
    () => readOlder({}, { ...SOURCE, menuId: 'corktown' }),
    /for store "gratiot", not "corktown"/,
  );
});

test("a store's number is read by the older route", async () => {
  const { menu } = await weedmaps.readMenu({ ...SOURCE, menuId: '55' }, async ({ url }) => {
    assert.equal(url, 'https://api-g.weedmaps.com/wm/v1/listings/55/menu_items?page=1&page_size=100');
    return saved(olderPage({})).bytes;
  });
  assert.deepEqual([menu.complete, menu.items[0]!.url], [true, 'https://shop.example/fern']);
});

test("deals go on the items that they name, or else on the store, and never a neighbour's", async () => {
  const offers = [
    { id: 1, title: '2 for $50', body: '<p>Fridays&nbsp;only</p>', menu_item_ids: [1] },
    { id: 2, title: '30% off', first_time_customer: true, storewide: true },
    { id: 3, title: '10% off', categories: [{ name: 'Edibles' }] },
    { id: 4, title: '90% off', storewide: true, listing: { slug: 'next-door' } },
    { id: 5, title: '80% off', menu_item_ids: [2] },
  ];
  const { menu } = await read(storeWith({ current_deal_title: '2 for $50' }, { offers }));
  assert.deepEqual(menu.items[0]!.offers, [{ text: '2 for $50 - Fridays only' }]);
  assert.deepEqual(menu.offers, [{ text: '30% off', conditional: true }, { text: '10% off (Edibles)' }]);
});

test('a deal known by its title alone takes nothing off a price, since its conditions are unseen', () => {
  const offersFor = (title: string) =>
    weedmaps.readSaved([saved(weedmapsPage(storeWith({ current_deal_title: title })))]).menu.items[0]!.offers;
  assert.deepEqual(offersFor('30% off'), [{ text: '30% off', conditional: true }]);
  assert.deepEqual(offersFor('2 for $50'), [{ text: '2 for $50' }]);
});

test('a closed day is left out, and one unreadable time makes the hours unknown', async () => {
  const hoursOf = async (sunday: object) => {
    const business_hours = { sunday, friday: { open: '10:00am', close: '2:00am' } };
    return (await read(storeWith({}, { raw: { business_hours } }))).details?.hours;
  };
  assert.deepEqual(await hoursOf({ is_closed: true }), [{ weekday: 5, open: '10:00', close: '02:00' }]);
  assert.equal(await hoursOf({ open: 'dawn', close: 'dusk' }), undefined);
});

test("the menu stands without the store's own reply, and says so", async () => {
  const request = requesterFor('weedmaps', storeWith({}), ({ kind }) => (kind === 'store' ? '{' : undefined));
  const { menu, notes } = await weedmaps.readMenu(SOURCE, request);
  assert.deepEqual(
    [menu.complete, notes],
    [true, ['hours and phone not read: store: broken or cut-off JSON']],
  );
});

test('a search reads every page, and fetches the licence of each store that could be ours', async () => {
  const stores = Array.from({ length: 120 }, (_, at) => ({
    menuId: `s${at}`,
    items: [],
    licenseNo: `AU-R-${at}`,
    medicalOnly: at === 0,
  }));
  const found = await weedmaps.findStores!(
    { lat: 42.33, lng: -83.05, radiusMi: 5 },
    requesterFor('weedmaps', stores),
  );
  assert.equal(found.length, 120);
  assert.deepEqual([found[0]!.ruledOut, found[0]!.licenseNumbers], ['medical only', []]);
  assert.deepEqual([found[119]!.ruledOut, found[119]!.licenseNumbers], [null, ['AU-R-119']]);
});
