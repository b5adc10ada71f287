import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reconcileProducts } from '.';
import { flower, openMarket, vape } from './testing/market';

const SEEDED = { seed: 8, numRuns: 40 };
const revisions = ({ db }: ReturnType<typeof openMarket>) =>
  db.prepare('SELECT revision FROM stores ORDER BY id LIMIT 3').pluck().all() as number[];

const anyItem = fc
  .tuple(
    fc.constantFrom(
      'Night Ferry',
      'Nght Ferry',
      'NightFerry',
      'Tin Lantern',
      'Tin Lantren',
      'Suds',
      'Paper Moth',
    ),
    fc.constantFrom('', 'Tidewater ', 'Tidewater | ', 'Kettle ', 'Uplander | '),
    fc.constantFrom('Cart', 'Vape', 'Disposable', 'Live Resin Cart'),
    fc.constantFrom('Kettle', 'Kettle Co', 'Kettleby', 'Parcel 9', null),
  )
  .map(([strain, line, form, brand]) => vape(`${line}${strain} ${form}`, brand));
const anyMenus = fc
  .array(fc.array(anyItem, { minLength: 1, maxLength: 25, size: 'max' }), { minLength: 2, maxLength: 6 })
  .map((menus) => menus.map((items, index) => ['abcdef'[index]!, items] as const));

test('a merge keeps the older id, and marks only the stores that it changes', () => {
  const market = openMarket();
  const [first, second] = [flower('Tin Lntrn'), flower('Tin Lantern')];
  market.read('a', [first]);
  const id = market.idOf('a', first);
  market.list('b', [second]);
  const [a, b, c] = revisions(market);
  assert.deepEqual(reconcileProducts(market.db), { merged: 1 });
  assert.deepEqual([market.idOf('a', first), market.idOf('b', second)], [id, id]);
  assert.deepEqual(revisions(market), [a, b! + 1, c]);

  market.list('c', [second]);
  assert.equal(market.idOf('c', second), id, 'a known spelling needs no reconcile');
});

test('a day with no new names costs no writes', () => {
  const market = openMarket();
  market.read('a', [flower('Tin Lntrn')]);
  market.read('b', [flower('Tin Lantern')]);
  market.list('b', [{ ...flower('Tin Lantern'), priceCents: 1500 }], 5);
  const writes = market.db.prepare('SELECT total_changes()').pluck();
  const before = writes.get();
  assert.deepEqual(reconcileProducts(market.db), { merged: 0 });
  assert.equal(writes.get(), before);
});

test('an item keeps its product when its store corrects the name, or lists it anew', () => {
  const market = openMarket();
  const misspelt = flower('Tin Lantren');
  market.read('a', [misspelt]);
  market.read('b', [misspelt]);
  const id = market.idOf('a', misspelt);
  market.read('a', [{ ...misspelt, name: 'Tin Lantern' }], 5);
  market.read('b', [flower('Tin Lantern')], 5);
  assert.deepEqual([market.idOf('a', misspelt), market.idOf('b', flower('Tin Lantern'))], [id, id]);
});

test('a match is undone when a store lists both, and each gets its first id back', () => {
  const market = openMarket();
  const [one, other] = [flower('Tin Lantern'), flower('Tin Lanterne')];
  market.read('a', [one]);
  market.list('b', [other]);
  const ids = () => [market.idOf('a', one), market.idOf('b', other)];
  const first = ids();
  reconcileProducts(market.db);
  assert.deepEqual(ids(), [first[0], first[0]]);
  market.read('c', [one, other]);
  assert.deepEqual(ids(), first);
  assert.deepEqual([market.idOf('c', one), market.idOf('c', other)], first);
});

test('products are the same whether menus come at once, singly or in reverse', () => {
  fc.assert(
    fc.property(anyMenus, (menus) => {
      const [atOnce, singly, reversed] = [openMarket(), openMarket(), openMarket()];
      for (const [storeId, items] of menus) {
        atOnce.list(storeId, items);
        singly.read(storeId, items);
      }
      reconcileProducts(atOnce.db);
      for (const [storeId, items] of menus.toReversed()) reversed.read(storeId, items);
      assert.deepEqual(singly.products(), atOnce.products());
      assert.deepEqual(reversed.products(), atOnce.products());
    }),
    SEEDED,
  );
});

test('the next reconcile finishes one that stopped between transactions', (t) => {
  // A clock that leaps makes each step a transaction of its own.
  let now = 0;
  t.mock.method(performance, 'now', () => (now += 1000));
  let interrupted = 0;
  fc.assert(
    fc.property(anyMenus, fc.nat(3), (menus, rangesDone) => {
      const [whole, stopped] = [openMarket(), openMarket()];
      for (const market of [whole, stopped])
        for (const [storeId, items] of menus) market.list(storeId, items);
      reconcileProducts(whole.db);

      let left = rangesDone;
      stopped.db.function('step', () => assert.ok(left-- > 0, 'stopped'));
      stopped.db.exec('CREATE TEMP TRIGGER stop AFTER DELETE ON unsettled_ranges BEGIN SELECT step(); END');
      try {
        reconcileProducts(stopped.db);
      } catch (error) {
        assert.match(String(error), /stopped/);
        interrupted++;
      }
      const strays =
        'SELECT count(*) FROM listings WHERE product_id NOT IN (SELECT id FROM products WHERE merged_into IS NULL)';
      assert.equal(stopped.db.prepare(strays).pluck().get(), 0);
      stopped.db.exec('DROP TRIGGER stop');
      reconcileProducts(stopped.db);
      assert.deepEqual(stopped.products(), whole.products());
    }),
    SEEDED,
  );
  assert.ok(interrupted > 20);
});

test('any name and brand gets a product, and the same one at another store if it has a brand', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ maxLength: 400, size: 'max' }));
  fc.assert(
    fc.property(text, text, (name, brand) => {
      const market = openMarket();
      const odd = flower(name, `Kettle ${brand}`, { itemId: '1' });
      market.read('a', [odd, flower(name, brand, { itemId: '2' })]);
      market.read('b', [odd]);
      assert.equal(market.idOf('a', odd), market.idOf('b', odd));
    }),
    { ...SEEDED, numRuns: 150 },
  );
});
