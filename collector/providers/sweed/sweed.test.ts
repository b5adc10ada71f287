import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweed } from '.';
import { saved } from '../../files/testing/input';
import { requesterFor, sweedPage, type FakeStore } from '../testing/replies';

const SOURCE = { menuId: '376', apiUrl: null, menuUrl: 'https://shop.example' };
const storeWith = (raw: object, rest: Partial<FakeStore> = {}): FakeStore => ({
  menuId: '376',
  items: [{ id: '1', name: "Fern's Gully #2", category: 'Pre-Rolls', priceCents: 3000, raw }],
  ...rest,
});
const read = (store: FakeStore) => sweed.readMenu(SOURCE, requesterFor('sweed', store));
const itemWith = async (raw: object) => (await read(storeWith(raw))).menu.items[0]!;

/** The offers on an item that carries one promo, which the reply describes apart. */
async function offersFor(
  promo: object,
  scheduleDisplayText: object | null = null,
  promoPrice: number | null = 24,
) {
  const raw = { promoPrice, promos: [{ id: 9, shortName: '20% Off', isActiveBySchedule: true, ...promo }] };
  const { menu, notes } = await read(storeWith(raw, { offers: [{ id: 9, scheduleDisplayText }] }));
  return { offers: menu.items[0]!.offers, notes };
}

test('the promo price is the price, and the link is built from the store, category and variant', async () => {
  const item = await itemWith({ promoPrice: 19.5, discount: 0 });
  assert.deepEqual([item.priceCents, item.originalPriceCents, item.variantId], [1950, 3000, 'v1']);
  assert.equal(
    item.url,
    'https://shop.example/376/recreational/menu/pre-rolls-40/ferns-gully-2-3-5g-v1?stockType=Default',
  );
});

test('a size is the whole package', async () => {
  const sizeOf = async (value: number, unitAbbr: string, unitsInPackage: number) => {
    const { sizeLabel, thcMg } = await itemWith({
      name: 'Blue',
      unitSize: { value, unitAbbr },
      unitsInPackage,
    });
    return [sizeLabel, thcMg];
  };
  assert.deepEqual(await sizeOf(0.5833, 'G', 6), ['3.5g', null]);
  assert.deepEqual(await sizeOf(20, 'MG', 10), ['200mg', 200]);
  assert.deepEqual(await sizeOf(1, 'EA', 3), ['Blue', null]);
});

test('a product that comes twice keeps both of its variants', () => {
  const items = ['a', 'b'].map((id) => ({ id: '1', name: 'Fern', priceCents: 2000, raw: { id } }));
  const { menu } = sweed.readSaved([saved(sweedPage({ menuId: '376', items }))]);
  assert.deepEqual([menu.complete, menu.items.map(({ variantId }) => variantId)], [true, ['a', 'b']]);
});

test('medical and sold-out variants are counted, and a medical or test store fails', async () => {
  assert.deepEqual((await read(storeWith({ saleType: 'Medical' }))).leftOut, { 'medical only': 1 });
  assert.deepEqual((await read(storeWith({ availableQty: 0 }))).leftOut, { 'sold out': 1 });
  await assert.rejects(read(storeWith({}, { medicalOnly: true })), /saleTypes: the store is medical only/);
  await assert.rejects(read(storeWith({}, { raw: { isMock: true } })), /isMock/);
});

test('midnight until closing is all day, and a shorter window is a schedule', async () => {
  const allDay = { rangeType: 'Daily', days: '', timePart: '12:00 AM - 08:00 PM', datePart: 'till May 3' };
  assert.deepEqual((await offersFor({}, allDay)).offers, [{ text: '20% Off (till May 3)' }]);
  const mornings = { rangeType: 'Weekly', days: 'Mon, Wed', timePart: '09:00 AM - 11:00 AM' };
  assert.deepEqual((await offersFor({ isActiveBySchedule: false }, mornings, null)).offers, [
    { text: '20% Off', schedule: { weekdays: [1, 3], hours: { from: 540, to: 660 } } },
  ]);
});

test('a promo that is not running and has no weekly schedule is dropped', async () => {
  const monthly = { rangeType: 'Monthly', days: '20', timePart: '09:00 AM - 11:00 AM' };
  assert.deepEqual((await offersFor({ isActiveBySchedule: false }, monthly, null)).offers, []);
  assert.deepEqual((await offersFor({ isActiveBySchedule: false }, null, null)).offers, []);
});

test('an unreadable schedule sets no price, and the field is named', async () => {
  const { offers, notes } = await offersFor({}, { timePart: 'after lunch' });
  assert.deepEqual(offers, [{ text: '20% Off', conditional: true }]);
  assert.match(notes!.join(), /scheduleDisplayText.timePart is "after lunch"/);
});

test('only a multi-buy or a buy-and-get stands without a promo price', async () => {
  for (const shortName of ['2 for $45', 'BOGO $0.01']) {
    assert.deepEqual((await offersFor({ shortName }, null, null)).offers, [{ text: shortName }]);
  }
  assert.deepEqual((await offersFor({}, null, null)).offers, [{ text: '20% Off', conditional: true }]);
  assert.deepEqual((await offersFor({ minCartAmount: 100 })).offers, [
    { text: '20% Off', conditional: true },
  ]);
});

test('requests name the store in a header, at the usual address or the given one', async () => {
  for (const [apiUrl, root] of [
    [null, 'https://web-ui-production.sweedpos.com/_api/proxy'],
    ['https://shop.example/_api', 'https://shop.example/_api'],
  ]) {
    const asked: unknown[] = [];
    const request = requesterFor(
      'sweed',
      storeWith({}),
      (_, { url, headers }) => void asked.push([url, headers]),
    );
    await sweed.readMenu({ ...SOURCE, apiUrl: apiUrl! }, request);
    assert.deepEqual(asked[1], [`${root}/Products/GetProductList`, { storeid: '376' }]);
  }
});
