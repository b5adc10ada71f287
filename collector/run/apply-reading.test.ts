import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '@eighth-mile/core';
import { countListings, lastCollectedAt } from '../../catalog/store-reads';
import { item, jan, menu, openShop } from '../../catalog/testing/shop';
import { applyReading, recordMiss } from './apply-reading';
import { coverageOf, storeStatuses } from './status';

function shop() {
  const { db } = openShop();
  /** The outcome, and how many listings are active after it. */
  const read = (at: number, count: number, problems: string[] = []) => {
    const items = Array.from({ length: count }, (_, number) => item(`Kush ${number}`, 20));
    const reading = { menu: menu(items, { complete: problems.length === 0 }), leftOut: {}, problems };
    return `${applyReading(db, 'a', reading, at).outcome} ${countListings(db, 'a')}`;
  };
  return { db, read };
}

test('a sudden loss retires nothing until a second day confirms it', () => {
  const { read } = shop();
  assert.equal(read(jan(1), 40), 'ok 40');
  assert.equal(read(jan(2, '07:00'), 10), 'partial 40');
  assert.equal(read(jan(2, '23:30'), 10), 'partial 40');
  assert.equal(read(jan(3), 11), 'ok 11');
});

test('a menu that comes back clears the doubt', () => {
  const { read } = shop();
  const days = [40, 10, 40, 10].map((count, at) => read(jan(at + 1), count));
  assert.deepEqual(days, ['ok 40', 'partial 40', 'ok 40', 'partial 40']);
});

test('a broken, empty or far shorter menu confirms nothing', () => {
  const { read } = shop();
  read(jan(1), 40);
  read(jan(2), 18);
  assert.equal(read(jan(3), 18, ['page 2 failed']), 'partial 40');
  assert.equal(read(jan(4), 0), 'failed 40');
  assert.equal(read(jan(5), 2), 'partial 40');
  assert.equal(read(jan(6), 2), 'ok 2');
});

test('losing half a menu, or a few items of a tiny one, is believed', () => {
  const { read } = shop();
  const days = [20, 10, 5, 1].map((count, at) => read(jan(at + 1), count));
  assert.deepEqual(days, ['ok 20', 'ok 10', 'ok 5', 'ok 1']);
});

test('a menu imported late is no loss, and settles neither a doubt nor the outcome', () => {
  const { db, read } = shop();
  read(jan(5), 40);
  read(jan(6), 10);
  assert.equal(read(jan(2), 3), 'ok 40');
  assert.equal(storeStatuses(db)[0]!.outcome, 'partial');
  assert.equal(read(jan(7), 10), 'ok 10');
});

test('a miss keeps the last good read, and a week without prices ends the coverage', () => {
  const { db, read } = shop();
  assert.equal(lastCollectedAt(db), null);
  read(jan(1), 3);
  recordMiss(db, 'a', 'refused', 'HTTP 403', jan(2));
  const { outcome, reason, lastGoodRead, listings } = storeStatuses(db)[0]!;
  assert.deepEqual([outcome, reason, lastGoodRead, listings], ['refused', 'HTTP 403', toIso(jan(1)), 3]);
  assert.equal(lastCollectedAt(db), jan(1));
  assert.deepEqual(coverageOf(db, jan(2)), { priced: 1, licensed: 3 });
  assert.deepEqual(coverageOf(db, jan(9)), { priced: 0, licensed: 3 });
});
