import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Answers, HOUR_MS, RANKED_FOR_MS, seededRandom } from '@eighth-mile/core';
import { buildSampleMarket } from '../../collector/sample';
import { openCatalog } from '../database';
import { removeStore, saveStores } from '../stores';
import { differences, listingNames, plainAnswersAt, randomTrial } from '../testing/compare';
import { scratchFile } from '../testing/scratch';
import { DOWNTOWN, item, jan, openShop, store } from '../testing/shop';
import { MarketIndex } from './market-index';
import { STORES_PER_SEGMENT } from './slots';

test('the index answers as plain filtering and sorting does, across midnight, happy hours and the seven-day limit', () => {
  const file = scratchFile('sample.db');
  buildSampleMarket(file, { now: jan(4), stores: 24, listingsPerStore: 80, historyDays: 40 });
  const db = openCatalog(file);
  const index = new MarketIndex(db);
  const indexed = new Answers((now) => index.at(now));
  const random = seededRandom(7);
  const names = listingNames(db);

  const everywhere = { ...DOWNTOWN, radiusMi: 50 };
  const { deal } = indexed.ask({ ...everywhere, text: 'happy hours today' }, jan(5, '03:00')).results[0]!;
  const { listing } = indexed.ask({ ...everywhere, text: 'cheapest eighth' }, jan(10, '03:00')).results[0]!;
  const expiry = Date.parse(listing.checkedAt) + RANKED_FOR_MS;
  const boundaries = [
    jan(5, '00:00'),
    Date.parse(deal!.startsAt!),
    Date.parse(deal!.endsAt!),
    jan(9, '00:00'),
    expiry,
  ];
  for (const now of [
    jan(4),
    ...boundaries.flatMap((at) => [at - 1, at]),
    expiry + 3 * HOUR_MS,
    jan(4, '17:00'),
  ]) {
    const trials = Array.from({ length: 60 }, () => randomTrial(random, names));
    assert.deepEqual(
      differences(trials, indexed, plainAnswersAt(db, now), now),
      [],
      new Date(now).toISOString(),
    );
  }
});

test('so it does over several segments full of ties, while stores change, come and go', () => {
  const random = seededRandom(3);
  const stores = Array.from({ length: 2 * STORES_PER_SEGMENT + 9 }, (_, at) => store(`s${at}`, at % 7));
  const shop = openShop(stores);
  const names = ['Blue Dream', 'Blue Cream', 'Lemon Dream', 'Lemon Cherry', 'Cherry Kush', 'Lemon Shake'];
  const restock = (id: string, now: number) =>
    shop.apply(
      id,
      now,
      Array.from({ length: random.between(1, 8) }, (_, at) =>
        item(random.pick(names), random.pick([10, 20, 45]), {
          itemId: String(at),
          sizeLabel: random.pick(['1g', '3.5g', '28g']),
          ...random.pick([{}, { was: 50 }, { deal: 'Buy one get one free' }]),
        }),
      ),
    );
  for (const { id } of stores) restock(id, jan(4));

  const changes = [
    () => names.push('Papaya Dream') && restock('s1', jan(4, '12:01')),
    () => restock(`s${STORES_PER_SEGMENT + 3}`, jan(4, '12:02')),
    () => removeStore(shop.db, 's10'),
    () => (saveStores(shop.db, [store('a', 0)]), restock('a', jan(4, '12:03'))),
  ];
  for (const change of changes) {
    change();
    const now = jan(4, '13:00');
    const trials = Array.from({ length: 150 }, () => randomTrial(random, names));
    assert.deepEqual(differences(trials, shop.answers, plainAnswersAt(shop.db, now), now), []);
  }
});

test('only the stores that changed are rebuilt, as many at a time as asked', () => {
  const shop = openShop();
  const index = new MarketIndex(openCatalog(shop.file));
  const before = index.at(jan(4)).shelfOf('far');
  for (const id of ['a', 'b']) shop.apply(id, jan(4), [item('Soap', 20)]);
  assert.deepEqual([index.catchUp(jan(4), 1), index.catchUp(jan(4), 1)], [false, true]);
  assert.equal(index.shelfOf('far'), before);
  assert.deepEqual(
    index.shelves.map(({ entries }) => entries.length),
    [1, 1, 0],
  );
});
