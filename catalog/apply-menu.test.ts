import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openCatalog } from './database';
import { item, jan, openShop, store } from './testing/shop';

const idOf = (shop: ReturnType<typeof openShop>, text: string, now: number) =>
  shop.ask(text, now).results[0]!.listing.id;

test("a menu applied seven times in a day gives one PricePoint, the last check's", () => {
  const shop = openShop();
  for (const hour of [10, 11, 12, 23, 14, 15, 16])
    shop.apply('a', jan(4, `${hour}:00`), [item('Soap', hour)]);
  assert.deepEqual(shop.history(idOf(shop, 'soap', jan(5)), jan(5)), ['01-04 2300']);
});

test('an older menu fills in history and overwrites nothing newer', () => {
  const shop = openShop();
  shop.apply('a', jan(6), [item('Soap', 20)]);
  shop.apply('a', jan(4, '15:00'), [item('Soap', 30), item('Runtz', 5)], { deals: ['50% off all flower'] });
  shop.apply('a', jan(4, '09:00'), [item('Soap', 99)]);
  shop.apply('a', jan(5), [item('Gelato', 6)]);
  assert.deepEqual(shop.brief('eighth', jan(6)), ['a Soap 2000']);
  assert.deepEqual(shop.history(idOf(shop, 'soap', jan(6)), jan(6)), ['01-04 1500', '01-06 2000']);
});

test('only a complete menu retires, and a listing returns with its id and history', () => {
  const shop = openShop();
  shop.apply('a', jan(4), [item('Soap', 20), item('Runtz', 25)]);
  const id = idOf(shop, 'soap', jan(4));
  assert.equal(shop.apply('a', jan(5), [item('Runtz', 24)], { complete: false }).retired, 0);
  assert.deepEqual(shop.brief('eighth', jan(5)), ['a Soap 2000', 'a Runtz 2400']);

  assert.equal(shop.apply('a', jan(6), [item('Runtz', 24)]).retired, 1);
  assert.deepEqual(shop.brief('eighth', jan(6)), ['a Runtz 2400']);
  assert.equal(shop.answers.listing({ id }, jan(6)).listing.active, false);

  shop.apply('a', jan(7), [item('Soap (new batch)', 18, { itemId: 'Soap', sizeLabel: '3.5 G' })]);
  assert.equal(idOf(shop, 'soap', jan(7)), id);
  assert.deepEqual(shop.history(id, jan(7)), ['01-04 2000', '01-07 1800']);
});

test('an empty menu, or one that fails halfway, changes nothing', () => {
  const shop = openShop();
  shop.apply('a', jan(4), [item('Soap', 20)]);
  assert.throws(() => shop.apply('a', jan(5), []), /no item/);
  assert.throws(() => shop.apply('a', jan(5), [item('Soap', 10), item('Runtz', 1, { priceCents: 1.5 })]));
  assert.throws(() => shop.apply('nobody', jan(5), [item('Soap', 10)]), /no store "nobody"/);
  assert.deepEqual(shop.brief('eighth', jan(5)), ['a Soap 2000']);
});

test('tax comes out of prices and offers when the store or the menu says that it is in', () => {
  const shop = openShop([store('a', 1, { taxIncluded: true }), store('b', 2)]);
  shop.apply('a', jan(4), [item('Soap', 23.32, { deal: '2 for $34.98' })]);
  shop.apply('b', jan(4), [item('Soap', 11.66, { was: 23.32 })], { taxIncluded: true });
  const [b, a] = shop.ask('soap', jan(4)).results;
  assert.deepEqual(
    [b!.listing.priceCents, b!.listing.originalPriceCents, b!.deal!.discountPct],
    [1000, 2000, 50],
  );
  assert.deepEqual([a!.listing.priceCents, a!.deal!.summary], [2000, '2 for $30 · $15 each']);
  assert.deepEqual(shop.history(a!.listing.id, jan(4)), ['01-04 2000']);
});

test('a link that is not http(s) is never stored', () => {
  const shop = openShop();
  shop.apply('a', jan(4), [item('Soap', 20, { url: 'javascript:alert(1)' })]);
  assert.equal(shop.db.prepare('SELECT url FROM listings').pluck().get(), null);
  assert.equal(shop.ask('soap', jan(4)).results[0]!.listing.itemUrl, 'https://menus.example/a');
});

test('a better reader changes the size, and never the id or history', () => {
  const shop = openShop();
  shop.apply('a', jan(4), [item('Soap', 20)]);
  const id = idOf(shop, 'eighth', jan(4));
  shop.db.exec(
    `UPDATE listings SET facts = json_set(facts, '$.size', '7g'); UPDATE stores SET reader_version = -1, revision = 99`,
  );
  assert.deepEqual(shop.brief('eighth', jan(4)), []);
  openCatalog(shop.file).close();
  assert.equal(idOf(shop, 'eighth', jan(4)), id);
  assert.deepEqual(shop.history(id, jan(4)), ['01-04 2000']);
});

test('any menus in any order leave what a row a day would', () => {
  const names = ['Soap', 'Runtz', 'Gelato'];
  const prices = fc
    .array(fc.constantFrom(null, 10, 10, 10, 20), { minLength: 3, maxLength: 3 })
    .filter((row) => row.some(Boolean));
  const check = fc.record({ day: fc.integer({ min: 4, max: 9 }), prices, complete: fc.boolean() });
  fc.assert(
    fc.property(
      fc.uniqueArray(check, { minLength: 1, selector: ({ day }) => day }),
      fc.boolean(),
      (checks, inOrder) => {
        const shop = openShop();
        const byDay = checks.toSorted((a, b) => a.day - b.day);
        for (const { day, prices: row, complete } of inOrder ? byDay : checks) {
          shop.apply(
            'a',
            jan(day),
            names.flatMap((name, at) => (row[at] ? item(name, row[at]) : [])),
            { complete },
          );
        }
        names.forEach((name, at) => {
          const seen = byDay.filter((each) => each.prices[at]);
          const last = seen.at(-1);
          if (!last) return;
          const id = `a-${shop.db.prepare('SELECT id FROM listings WHERE item_id = ?').pluck().get(name)}`;
          const { active, priceCents, checkedAt } = shop.answers.listing({ id }, jan(10)).listing;
          const gone = byDay.some(({ day, complete }) => complete && day > last.day);
          assert.deepEqual(
            [active, priceCents, Date.parse(checkedAt)],
            [!gone, last.prices[at]! * 100, jan(last.day)],
          );
          assert.deepEqual(
            shop.history(id, jan(10)),
            seen.map((each) => `01-0${each.day} ${each.prices[at]! * 100}`),
          );
        });
      },
    ),
    { seed: 17, numRuns: 120 },
  );
});
