import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dutchie } from '.';
import { requesterFor, type Answer } from '../testing/replies';

const SOURCE = { menuId: 'Ab12', apiUrl: null, menuUrl: 'https://shop.example' };
const count = (quantity: number) => ({ totalQuantity: { enabled: true, quantity } });
const SALE = { specialId: 's1', specialName: 'Fern sale', discount: 20, percentDiscount: true };
const PERCENT_OFF = { kind: 'percentOff', percent: 20 };

/** The offers on a $30 eighth. */
async function read(raw: object, current: object[] = [], alter?: (answer: Answer) => undefined) {
  const store = {
    menuId: 'Ab12',
    items: [{ id: 'p1', name: 'Fern', priceCents: 3000, raw }],
    offers: current,
  };
  const { menu, notes } = await dutchie.readMenu(SOURCE, requesterFor('dutchie', store, alter));
  return { offers: menu.items[0]!.offers, notes, complete: menu.complete };
}
const onSale = (salePrice: number | null, ...saleSpecials: object[]) => ({
  recSpecialPrices: salePrice ? [salePrice] : [],
  specialData: { saleSpecials, bogoSpecials: null },
});
const bogo = async (special: object) =>
  (await read({ specialData: { bogoSpecials: [{ specialName: 'Special', ...special }] } })).offers;
const recurring = (schedule: object) => [{ _id: 's1', isRecurring: true, recurring: schedule }];

test('each layout of "N for $X" is a multi-buy', async () => {
  for (const layout of [
    {
      bogoConditions: [count(3)],
      discountBundle: { enabled: true, discountType: 'targetPrice', value: '75' },
    },
    { bogoRewards: [count(3)], itemsForAPrice: { enabled: true, value: '75.00' } },
    { bogoRewards: [{ ...count(3), discountType: 'targetPrice', discountAmount: 25 }] },
    { bogoRewards: [{ ...count(3), targetPrice: 25 }] },
  ]) {
    assert.deepEqual(await bogo(layout), [
      { text: 'Special', terms: { kind: 'multibuy', quantity: 3, totalCents: 7500 } },
    ]);
  }
});

test('a reward on part of the items is a buy-and-get', async () => {
  const penny = { discountType: 'targetPrice', discountAmount: 0.01 };
  const onOne = { applicationRules: [{ applicationType: 'totalQuantity', quantity: 1 }] };
  assert.deepEqual((await bogo({ bogoRewards: [{ ...count(3), ...penny, ...onOne }] }))[0]!.terms, {
    kind: 'buyAndGet',
    buy: 2,
    get: 1,
    percentOff: 100,
    eachCents: 1,
  });
  const half = { discountType: 'percentDiscount', discountAmount: 50 };
  assert.deepEqual((await bogo({ bogoConditions: [count(1)], bogoRewards: [half] }))[0]!.terms, {
    kind: 'buyAndGet',
    buy: 1,
    get: 1,
    percentOff: 50,
  });
});

test('unclear counts are left to a title that states them, and otherwise set no price', async () => {
  const unclear = {
    bogoConditions: [count(2)],
    bogoRewards: [{ discountType: 'percentDiscount', discountAmount: 100 }],
  };
  assert.deepEqual(await bogo({ ...unclear, specialName: 'Buy 2 get 1 free' }), [
    { text: 'Buy 2 get 1 free' },
  ]);
  assert.deepEqual(await bogo({ ...unclear, specialName: '20% off' }), [
    { text: '20% off', conditional: true },
  ]);
});

test('an offer that needs another product or a minimum spend is conditional', async () => {
  const free = {
    bogoConditions: [count(1)],
    bogoRewards: [{ discountType: 'percentDiscount', discountAmount: 100 }],
  };
  for (const more of [
    { qualifyingConditionOptions: [] },
    { qualifyingRewardOptions: ['1g'] },
    { totalSpend: { enabled: true } },
    { bogoConditions: [count(1), count(1)] },
  ]) {
    assert.deepEqual(await bogo({ ...free, ...more }), [{ text: 'Special', conditional: true }]);
  }
});

test('a special for patients or for another size is not on the item', async () => {
  assert.deepEqual(await bogo({ menuType: 'medical' }), []);
  assert.deepEqual(await bogo({ qualifyingOptions: ['1oz'] }), []);
  assert.deepEqual((await read(onSale(24, { ...SALE, eligibleProductOptions: ['1oz'] }))).offers, []);
});

test("a sale counts only as far as the menu's own price bears it out", async () => {
  assert.deepEqual((await read(onSale(24, SALE, { ...SALE, discount: 50 }))).offers, [
    { text: 'Fern sale', terms: PERCENT_OFF },
  ]);
  assert.deepEqual((await read(onSale(null, SALE))).offers, []);
});

test('a schedule comes from the current specials, and keeps a sale that is due later', async () => {
  const current = [
    { ...recurring({ days: [1, 3], startTime: '4:20 PM', endTime: '19:10' })[0], endStamp: '1800000000000' },
  ];
  const schedule = { endsAt: 1_800_000_000_000, weekdays: [1, 3], hours: { from: 980, to: 1150 } };
  assert.deepEqual((await read(onSale(null, SALE), current)).offers, [
    { text: 'Fern sale', schedule, terms: PERCENT_OFF },
  ]);
  const allDay = recurring({ days: [2], startTime: '12:00 AM', endTime: '11:59 PM' });
  assert.deepEqual((await read(onSale(24, SALE), allDay)).offers[0]!.schedule, { weekdays: [2] });
});

test('a schedule that is unsure sets no price, and the field is named', async () => {
  for (const [current, field] of [
    [
      recurring({ days: [1], startTime: '1620', endTime: '1910' }),
      /recurring.startTime: expected a time of day/,
    ],
    [recurring({ days: [7] }), /recurring.days.0/],
    [recurring({ days: [0] }), /recurring.days: disagrees/],
    [[{ _id: 's1', endStamp: '1800000000' }], /endStamp: expected milliseconds/],
  ] as const) {
    const { offers, notes } = await read(onSale(24, { ...SALE, specialName: 'Monday Fern' }), [...current]);
    assert.equal(offers[0]!.conditional, true);
    assert.match(notes!.join(), field);
  }
});

test('if the specials cannot be fetched, the menu stands and says so', async () => {
  const { complete, notes } = await read(onSale(24, SALE), [], ({ kind }) => {
    if (kind === 'offers') throw new Error('HTTP 400');
  });
  assert.deepEqual([complete, notes], [true, ['schedules not read: HTTP 400']]);
});
