import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ageItem, toIso, type NearbyDeal } from '@eighth-mile/core';
import { DOWNTOWN, item, jan, openShop } from '../testing/shop';

const MONDAY = jan(4);
const gummies = (name: string, price: number, rest = {}) =>
  item(name, price, { category: 'Edibles', sizeLabel: '200mg', ...rest });
const brief = (deals: NearbyDeal[]) =>
  deals.map(
    (deal) =>
      `${deal.type} ${deal.listing?.sourceId} ${deal.priceCents} ${deal.discountPct}% +${deal.moreCount}`,
  );

test('acceptance checks 5 and 6: each type is worked out, sorted with no discount last, and filtered by category', () => {
  const shop = openShop();
  const items = [
    gummies('Peach', 5, { deal: '3 for $11' }),
    item('Soap', 24.99, { deal: 'BOGO free' }),
    item('Runtz', 30, { deal: 'B2G1 free' }),
    item('Gelato', 18, { was: 20 }),
  ];
  shop.apply('a', MONDAY, items, { deals: ['10% off for loyalty members'] });
  const [bogo, b2g1, multibuy, sale, members] = [
    'bogo Soap 1250 50% +0',
    'bogo Runtz 2000 33.3% +0',
    'multibuy Peach 367 26.7% +0',
    'sale Gelato 1800 10% +0',
    'sale undefined null null% +0',
  ];
  assert.deepEqual(brief(shop.deals(MONDAY, { sort: 'discount' })), [bogo, b2g1, multibuy, sale, members]);
  assert.deepEqual(brief(shop.deals(MONDAY, { sort: 'price' })), [multibuy, bogo, sale, b2g1, members]);
  assert.deepEqual(brief(shop.deals(MONDAY, { category: 'edible' })), [multibuy]);
  assert.deepEqual(shop.deals(MONDAY, { category: 'topical' }), []);
  assert.equal(shop.deals(MONDAY)[0]!.summary, '3 for $11 · $3.67 each');
  assert.deepEqual(shop.brief('cheapest eighth', MONDAY), ['a Gelato 1800', 'a Soap 2499', 'a Runtz 3000']);
  assert.deepEqual(shop.brief('eighths on sale', MONDAY), ['a Soap 2499', 'a Runtz 3000', 'a Gelato 1800']);
});

test("a brand's discount sets the price, and is not taken off a markdown again", () => {
  const shop = openShop();
  const brand = 'Fernway';
  const items = [
    item('Soap', 20, { brand }),
    item('Runtz', 21, { brand, was: 30 }),
    item('Gelato', 16, { brand: 'Other Farm' }),
  ];
  shop.apply('a', MONDAY, items, { deals: ['30% off Fernway'] });
  assert.deepEqual(shop.brief('eighth', MONDAY), ['a Soap 1400', 'a Gelato 1600', 'a Runtz 2100']);
  const [card, ...others] = shop.deals(MONDAY);
  assert.deepEqual(brief([card!, ...others]), ['sale Soap 1400 30% +1']);
  assert.deepEqual(shop.history(card!.listingId!, MONDAY), ['01-04 1400']);
  const detail = shop.answers.listing({ id: card!.listingId!, dealId: card!.id }, MONDAY);
  assert.deepEqual(
    detail.sameDeal.map(({ listing }) => listing.sourceId),
    ['Runtz'],
  );
});

test('a Saturday price read on Saturday is gone on Sunday morning, on the server and on the phone', () => {
  const shop = openShop();
  shop.apply('a', jan(9), [item('Soap', 14, { was: 20, deal: '30% OFF (SATURDAYS ONLY)' })]);
  shop.apply('b', jan(9), [item('Runtz', 21, { was: 30, brand: 'Fernway' })], {
    deals: ['30% OFF - FERNWAY (SATURDAYS ONLY)'],
  });
  assert.deepEqual(shop.brief('eighth', jan(9, '23:59')), ['a Soap 1400', 'b Runtz 2100']);
  const saved = shop.ask('eighth', jan(9)).results;

  assert.deepEqual(shop.brief('eighth', jan(10, '00:00')), ['a Soap 2000', 'b Runtz 3000']);
  assert.deepEqual(shop.deals(jan(10, '00:00')), []);
  assert.deepEqual(
    saved.map((match) => ageItem(match, jan(10, '00:00'))),
    shop.ask('eighth', jan(10, '00:00')).results,
  );
});

test('a Monday offer still runs at 21:00 in Detroit, when it is Tuesday in UTC', () => {
  const shop = openShop();
  shop.apply('a', jan(3), [gummies('Peach', 10), item('Soap', 20)], {
    deals: ['Munchie Monday: 15% off all edibles'],
  });
  assert.deepEqual(
    [jan(3), jan(4, '21:00'), jan(5)].map((now) => brief(shop.deals(now))),
    [[], ['sale Peach 850 15% +0'], []],
  );
});

test('a happy hour is in the feed only while it runs, and never sets a price', () => {
  const shop = openShop();
  const deals = ['Early Bird 20% off all flower Mon-Thurs 9am - 11am'];
  shop.apply('a', jan(4, '09:30'), [item('Soap', 20), item('Runtz', 24, { was: 30 })], { deals });
  const feeds = ['08:59', '09:00', '11:00'].map((time) => brief(shop.deals(jan(5, time))));
  assert.deepEqual(feeds, [[], ['happy_hour Soap 1600 20% +1'], []]);
  assert.deepEqual(shop.brief('eighth', jan(5, '10:00')), ['a Soap 2000', 'a Runtz 3000']);
});

test('"happy hours today" gives one result a store, soonest first', () => {
  const shop = openShop();
  shop.apply('a', jan(4, '07:00'), [item('Soap', 10), item('Runtz', 12)], {
    deals: ['Happy hour 4pm-6pm 10% off all flower'],
  });
  shop.apply('b', jan(4, '07:00'), [item('Soap', 30), item('Runtz', 20)], {
    deals: ['Happy hour 9am-11am 20% off all flower'],
  });
  assert.deepEqual(shop.brief('happy hours today', jan(4, '10:00')), ['b Runtz 2000', 'a Soap 1000']);
  const [later, ...rest] = shop.ask('happy hours today', MONDAY).results;
  assert.deepEqual([later!.deal!.startsAt, later!.deal!.priceCents, rest], [toIso(jan(4, '16:00')), 900, []]);
});

test("a members' price is not the price", () => {
  const shop = openShop();
  shop.apply('a', MONDAY, [item('Soap', 18, { was: 20, deal: '10% off for loyalty members' })]);
  assert.deepEqual(shop.brief('soap', MONDAY), ['a Soap 2000']);
  assert.deepEqual(brief(shop.deals(MONDAY)), ['sale Soap null null% +0']);
});

test("one brand's like markdowns are one card, and unbranded ones are not", () => {
  const shop = openShop();
  const names = ['Soap', 'Runtz', 'Gelato'];
  shop.apply(
    'a',
    MONDAY,
    names.map((name) => item(name, 10, { was: 20, brand: 'Fernway' })),
  );
  shop.apply(
    'b',
    MONDAY,
    names.map((name) => item(name, 10, { was: 20 })),
  );
  assert.deepEqual(
    shop.deals(MONDAY).map((deal) => `${deal.storeId} +${deal.moreCount}`),
    ['a +2', 'b +0', 'b +0', 'b +0'],
  );
});

test('a sale that has been the price for two weeks is called usual', () => {
  const shop = openShop();
  for (let day = 1; day <= 14; day++) {
    shop.apply('a', jan(day), [item('Soap', 10, { was: 20 })]);
    const [card] = shop.deals(jan(day));
    assert.deepEqual([card!.usualPrice, card!.lowestEver, card!.discountPct], [day === 14, day >= 7, 50]);
  }
});

test('paging repeats and skips nothing, and says when the data changed under it', () => {
  const shop = openShop();
  const items = Array.from({ length: 23 }, (_, at) => item(`Kush ${at}`, 10 + (at % 3), { was: 20 }));
  for (const id of ['a', 'b']) shop.apply(id, MONDAY, items);
  const page = (cursor?: string, now = MONDAY) => shop.answers.deals({ ...DOWNTOWN, limit: 7, cursor }, now);
  const paged = [page()];
  while (paged.at(-1)!.nextCursor) paged.push(page(paged.at(-1)!.nextCursor!));
  assert.deepEqual(
    paged.flatMap(({ deals }) => deals),
    shop.deals(MONDAY, { limit: 100 }),
  );
  assert.equal(new Set(paged.flatMap(({ deals }) => deals.map(({ id }) => id))).size, 46);

  const cursor = paged[0]!.nextCursor!;
  shop.apply('far', MONDAY, items);
  assert.deepEqual(page(cursor), paged[1]);
  assert.throws(() => page(cursor, jan(5)), { code: 'stale_cursor' });
  shop.apply('b', MONDAY, items.slice(1));
  assert.throws(() => page(cursor), { code: 'stale_cursor' });
});

test('an offer on every weight of a strain prices only the weight that it names', () => {
  const shop = openShop();
  const deal = '$45 quarters';
  shop.apply('a', MONDAY, [
    item('Soap', 60, { sizeLabel: '7g', deal }),
    item('Soap', 180, { sizeLabel: '28g', deal }),
  ]);
  assert.deepEqual(shop.brief('soap', MONDAY), ['a Soap 4500', 'a Soap 18000']);
});

test("a half-price item keeps its price under the brand's BOGO", () => {
  const shop = openShop();
  shop.apply('a', MONDAY, [gummies('Peach', 8, { was: 16, brand: 'Acme' })], { deals: ['BOGO Acme'] });
  assert.deepEqual(shop.brief('cheapest edible', MONDAY), ['a Peach 800']);
});
