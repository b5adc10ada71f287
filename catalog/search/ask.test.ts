import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeStore, setLicenseProblem } from '../stores';
import { DOWNTOWN, item, jan, openShop, store } from '../testing/shop';

const NOW = jan(4);

test('acceptance check 4: the three cheapest eighths in range, ties to the nearer store', () => {
  const shop = openShop();
  shop.apply('a', NOW, [item('Soap', 20), item('Runtz', 25), item('Gram', 5, { sizeLabel: '1g' })]);
  shop.apply('b', NOW, [
    item('Gelato', 20),
    item('Zkittlez', 15),
    item('Cone', 6, { category: 'Pre-Rolls' }),
  ]);
  shop.apply('far', NOW, [item('Soap', 5)]);
  assert.deepEqual(shop.brief('cheapest 1/8th today', NOW), [
    'b Zkittlez 1500',
    'a Soap 2000',
    'b Gelato 2000',
  ]);
  assert.equal(shop.ask('cheapest 1/8th today', NOW).nextStore, null);
});

test('at one price the lower price per gram beats the nearer store', () => {
  const shop = openShop();
  shop.apply('a', NOW, [item('Soap', 20)]);
  shop.apply('b', NOW, [item('Runtz', 20, { sizeLabel: '7g' })]);
  assert.deepEqual(shop.brief('cheapest flower', NOW), ['b Runtz 2000', 'a Soap 2000']);
});

test('when one store holds all three, the best elsewhere is named', () => {
  const shop = openShop();
  shop.apply(
    'a',
    NOW,
    [10, 11, 12, 13].map((price) => item(`Kush ${price}`, price)),
  );
  shop.apply('b', NOW, [item('Soap', 30), item('Runtz', 25)]);
  assert.equal(shop.ask('eighth', NOW).nextStore?.listing.sourceId, 'Runtz');
});

test('placeholders, weightless flower, gear and CBD hemp stay out of a plain search', () => {
  const shop = openShop();
  shop.apply('a', NOW, [
    item('Promo Kush', 0.01),
    item('Mystery Bag', 2, { sizeLabel: null }),
    item('CBD Hemp Flower', 4, { category: 'CBD' }),
    item('510 Battery', 3, { category: 'Accessories', sizeLabel: null }),
    item('Soap', 20),
  ]);
  assert.deepEqual(shop.brief('cheapest flower', NOW), ['a Soap 2000']);
  assert.deepEqual(shop.brief('cbd', NOW), ['a CBD Hemp Flower 400']);
  assert.deepEqual(shop.brief('battery', NOW), ['a 510 Battery 300']);
});

test('a typo is forgiven only for a word that no listing has', () => {
  const shop = openShop();
  shop.apply('a', NOW, [item('Blue Dream', 20), item('Gelato 33', 10)]);
  shop.apply('far', NOW, [item('Blue Cream', 20)]);
  assert.deepEqual(shop.brief('blue dreem', NOW), ['a Blue Dream 2000']);
  assert.deepEqual(shop.brief('bluedream', NOW), ['a Blue Dream 2000']);
  assert.deepEqual(shop.brief('blue cream', NOW), []);
  assert.deepEqual(shop.brief('gelato 31', NOW), []);
  assert.deepEqual(shop.brief('quixotry', NOW), []);
  assert.throws(() => shop.ask('???', NOW), { code: 'not_understood' });
});

test('a listing is ranked until seven days after it was seen', () => {
  const shop = openShop();
  shop.apply('a', NOW, [item('Soap', 20)]);
  assert.deepEqual(shop.brief('eighth', jan(11) - 1), ['a Soap 2000']);
  assert.deepEqual(shop.brief('eighth', jan(11)), []);
});

test('a removed or unlicensed store is shown nowhere', () => {
  const shop = openShop();
  for (const id of ['a', 'b']) shop.apply(id, NOW, [item('Soap', 20)]);
  const { id } = shop.ask('soap', NOW).results[0]!.listing;
  removeStore(shop.db, 'a');
  setLicenseProblem(shop.db, 'b', 'void');
  assert.deepEqual(shop.answers.stores(DOWNTOWN, NOW).stores, []);
  assert.throws(() => shop.answers.store({ id: 'a' }, NOW), { code: 'not_found' });
  assert.throws(() => shop.answers.listing({ id }, NOW), { code: 'not_found' });
  setLicenseProblem(shop.db, 'b', null);
  assert.deepEqual(shop.brief('soap', NOW), ['b Soap 2000']);
});

test('"open now", "no shake" and a price limit filter', () => {
  const shop = openShop([
    store('a', 1, { hours: [{ weekday: 1, open: '09:00', close: '21:00' }] }),
    store('b', 2),
  ]);
  shop.apply('a', NOW, [item('Soap', 20), item('Runtz Shake', 5), item('Gelato', 40)]);
  shop.apply('b', NOW, [item('Soap', 10)]);
  assert.deepEqual(shop.brief('eighth no shake under $30 open now', NOW), ['a Soap 2000']);
  assert.deepEqual(shop.brief('cheapest soap open now', jan(4, '21:00') - 1), ['a Soap 2000']);
  assert.deepEqual(shop.brief('eighth open now', jan(4, '21:00')), []);
});

test("the map has each store in range, and its best pin is Ask's first card", () => {
  const shop = openShop();
  shop.apply('a', NOW, [item('Soap', 20), item('Runtz Shake', 5)]);
  const pins = (rest: object) =>
    shop.answers
      .stores({ ...DOWNTOWN, ...rest }, NOW)
      .stores.map(({ id, cheapest }) => `${id} ${cheapest?.listing.sourceId}`);
  assert.deepEqual(pins({ category: 'flower', size: '3.5g' }), ['a Runtz Shake', 'b undefined']);
  assert.deepEqual(pins({ noShake: true }), ['a Soap', 'b undefined']);
  assert.deepEqual(pins({ q: 'soap eighth' }), ['a Soap', 'b undefined']);
});

test('other stores with the product come by price, its own size first', () => {
  const shop = openShop([store('a', 1), store('b', 2), store('c', 3), store('far', 20)]);
  const soap = (price: number, sizeLabel = '3.5g') =>
    item('Soap', price, { brand: 'Fernway Farms', sizeLabel });
  shop.apply('a', NOW, [soap(10)]);
  shop.apply('b', NOW, [soap(30), soap(12, '1g')]);
  shop.apply('c', NOW, [soap(25), item('Runtz', 11, { brand: 'Fernway Farms' })]);
  shop.apply('far', NOW, [soap(11)]);
  const { elsewhere } = shop.answers.listing(
    { id: shop.ask('soap', NOW).results[0]!.listing.id, area: DOWNTOWN },
    NOW,
  );
  assert.deepEqual(
    elsewhere.map(({ listing }) => `${listing.storeId} ${listing.priceCents}`),
    ['c 2500', 'b 3000', 'b 1200'],
  );
});
