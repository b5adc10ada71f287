import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dutchie } from '.';
import { saved } from '../../files/testing/input';
import { WrongStoreError } from '../provider';
import { dutchiePage, dutchieStores, requesterFor, type FakeStore } from '../testing/replies';

const SOURCE = { menuId: 'Ab12', apiUrl: null, menuUrl: 'https://shop.example' };
const storeWith = (raw: object, rest: Partial<FakeStore> = {}): FakeStore => ({
  menuId: 'Ab12',
  items: [{ id: 'p1', name: 'Fern', priceCents: 3000, raw }],
  ...rest,
});
const read = (store: FakeStore, source: object = {}) =>
  dutchie.readMenu({ ...SOURCE, ...source }, requesterFor('dutchie', store));
const taxes = (...ops: string[]) => ({
  raw: { taxConfig: { taxes: ops.map((op) => ({ rate: 0.06, stages: [{ op, type: 'checkout' }] })) } },
});

test('sizes and prices are read side by side, and a sale price counts only below the list price', async () => {
  const { menu } = await read(
    storeWith({
      Options: ['1g', '1/8oz', '1oz'],
      recPrices: [10, 30, 150],
      recSpecialPrices: [0, 19.99, 160],
    }),
  );
  assert.deepEqual(
    menu.items.map((item) => [item.sizeLabel, item.priceCents, item.originalPriceCents]),
    [
      ['1g', 1000, null],
      ['1/8oz', 1999, 3000],
      ['1oz', 15000, null],
    ],
  );
  assert.equal(menu.items[0]!.url, 'https://dutchie.com/dispensary/slug-ab12/product/item-p1');
});

test('lists of unequal length are never paired up', async () => {
  const sizes = { Options: ['1g', '1oz'], recPrices: [10, 150] };
  await assert.rejects(
    read(storeWith({ ...sizes, recPrices: [10] })),
    /recPrices: is not as long as Options/,
  );
  await assert.rejects(
    read(storeWith({ ...sizes, recSpecialPrices: [8] })),
    /recSpecialPrices: is not as long/,
  );
});

test('a size is sold out only where the reply says so', async () => {
  const children = [
    { option: '1g', quantityAvailable: 0 },
    { option: '2g', quantityAvailable: null },
  ];
  const sizes = { Options: ['1g', '2g', '3g', '4g'], recPrices: [1, 2, 3, 4] };
  const { menu, leftOut } = await read(
    storeWith({ ...sizes, optionsBelowThreshold: ['3g'], POSMetaData: { children } }),
  );
  assert.deepEqual([menu.items.map((item) => item.sizeLabel), leftOut], [['2g', '4g'], { 'sold out': 2 }]);
});

test('a medical price is never used', async () => {
  assert.deepEqual((await read(storeWith({ medicalOnly: true }))).leftOut, { 'medical only': 1 });
  assert.deepEqual((await read(storeWith({ recPrices: [], Prices: [20] }))).leftOut, { 'no price': 1 });
  await assert.rejects(read(storeWith({}, { medicalOnly: true })), /the store is medical only/);
});

test('a tax setting that is not plainly pre-tax fails, until the operator says that tax is included', async () => {
  await assert.rejects(read(storeWith({}, taxes('noop'))), /taxConfig adds no tax.*tax_included/);
  assert.equal((await read(storeWith({}, taxes('noop')), { taxIncluded: true })).menu.items.length, 1);
  await assert.rejects(read(storeWith({}, taxes('noop', 'add')), { taxIncluded: true }), /only some taxes/);
});

test('a count a little above what arrives is complete, and one far above is not', () => {
  const isComplete = (totalCount: number) => {
    const page = dutchiePage(storeWith({}));
    page.data.filteredProducts.queryInfo.totalCount = totalCount;
    return dutchie.readSaved([saved(page)]).menu.complete;
  };
  assert.deepEqual([isComplete(4), isComplete(90)], [true, false]);
});

test('an error inside a 200 is a failure, whatever data comes with it', () => {
  const page = { ...dutchiePage(storeWith({})), errors: [{ message: 'prices timed out' }] };
  assert.throws(() => dutchie.readSaved([saved(page)]), /answered with the error "prices timed out"/);
});

test("another store's items are thrown out, live or saved", async () => {
  const foreign = storeWith({ DispensaryID: 'Cd34' });
  await assert.rejects(read(foreign), WrongStoreError);
  assert.throws(
    () => dutchie.readSaved([saved(dutchiePage(foreign))], SOURCE),
    /for store "Cd34", not "Ab12"/,
  );
});

test('a slug serves as the menu id', async () => {
  const source = { ...SOURCE, menuId: 'slug-ab12' };
  assert.equal((await read(storeWith({}), source)).menu.items.length, 1);
  const [item] = dutchie.readSaved([saved(dutchiePage(storeWith({})))], source).menu.items;
  assert.equal(item!.url, 'https://dutchie.com/dispensary/slug-ab12/product/item-p1');
});

test("the store's own reply may be saved beside the pages; an inactive day is closed", () => {
  const store = storeWith({});
  const reply = dutchieStores([store]);
  reply.data.filteredDispensaries[0]!.hoursSettings.inStorePickup.effectiveHours.Sunday = {
    active: false,
    start: '',
    end: '',
  };
  const { details } = dutchie.readSaved([saved(dutchiePage(store)), saved(reply)]);
  assert.deepEqual(
    details?.hours?.map(({ weekday }) => weekday),
    [1, 2, 3, 4, 5, 6],
  );
});

test('requests go to the usual address or the given one, for adult-use prices', async () => {
  for (const [apiUrl, expected] of [
    [null, 'https://dutchie.com/graphql'],
    ['https://shop.example/', 'https://shop.example/graphql'],
    ['https://shop.example/api-2/graphql', 'https://shop.example/api-2/graphql'],
  ]) {
    const asked: { url: string; json?: unknown }[] = [];
    await dutchie.readMenu(
      { ...SOURCE, apiUrl: apiUrl! },
      requesterFor('dutchie', storeWith({}), (_, request) => void asked.push(request)),
    );
    assert.deepEqual(
      asked.map(({ url }) => url),
      [expected, expected],
    );
    assert.match(JSON.stringify(asked[1]!.json), /"pricingType":"rec".*"page":0,"perPage":100/);
  }
});

test('a search measures distance again, and says which stores can be none of ours', async () => {
  const stores = [
    { menuId: 'near' },
    { menuId: 'far', lat: 42.73, lng: -84.55 },
    { menuId: 'windsor', state: 'ON', lat: 42.3, lng: -83.02 },
    { menuId: 'trial', name: 'Demo Store' },
    { menuId: 'patients', medicalOnly: true },
    { menuId: 'shut', raw: { status: 'closed' } },
  ].map((store) => ({ ...store, items: [] }));
  const found = await dutchie.findStores!(
    { lat: 42.33, lng: -83.05, radiusMi: 10 },
    requesterFor('dutchie', stores),
  );
  assert.deepEqual(Object.fromEntries(found.map(({ menuId, ruledOut }) => [menuId, ruledOut])), {
    near: null,
    windsor: 'not in Michigan',
    trial: 'a test store',
    patients: 'medical only',
    shut: 'not open for business',
  });
  assert.deepEqual([found[0]!.lat, found[0]!.lng, found[0]!.address], [42.335, -83.046, '100 Gratiot Ave']);
});
