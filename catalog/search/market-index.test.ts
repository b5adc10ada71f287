import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Answers, HOUR_MS, RANKED_FOR_MS, seededRandom } from '@eighth-mile/core';
import { buildSampleMarket } from '../../collector/sample';
import { openCatalog } from '../database';
import { differences, listingNames, plainAnswersAt, randomTrial } from '../testing/compare';
import { scratchFile } from '../testing/scratch';
import { DOWNTOWN, item, jan, openShop } from '../testing/shop';
import { MarketIndex } from './market-index';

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
