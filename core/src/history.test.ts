import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  describeHistory,
  isLowestEver,
  isUsualPrice,
  recordPrice,
  summarizeHistory,
  type PriceRun,
} from './history';
import { dateOfDay } from './time';

const run = (firstDay: number, lastDay: number, priceCents: number) => ({ firstDay, lastDay, priceCents });

test('runs hold what a row a day would, in any order of recording, and are as few as can be', () => {
  const sightings = fc.array(fc.tuple(fc.integer({ min: 1, max: 20 }), fc.constantFrom(100, 200, 300)), {
    minLength: 1,
    maxLength: 60,
  });
  fc.assert(
    fc.property(sightings, (seen) => {
      const runs = seen.reduce<PriceRun[]>((so, [day, price]) => recordPrice(so, day, price), []);
      const days = [...new Map(seen)].sort(([a], [b]) => a - b);
      assert.deepEqual(
        describeHistory('l', runs, 'year', 20).points,
        days.map(([day, priceCents]) => ({ listingId: 'l', date: dateOfDay(day), priceCents })),
      );
      const starts = days.filter(
        ([day, price], at) => days[at - 1]?.[0] !== day - 1 || days[at - 1]?.[1] !== price,
      );
      assert.equal(runs.length, starts.length);
    }),
    { seed: 3, numRuns: 400 },
  );
});

test('the lowest flag needs seven points and no lower one', () => {
  assert.equal(isLowestEver(100, summarizeHistory([run(1, 6, 100)], 6)), false);
  assert.equal(isLowestEver(100, summarizeHistory([run(1, 7, 100)], 7)), true);
  assert.equal(isLowestEver(100, summarizeHistory([run(1, 1, 99), run(2, 9, 100)], 9)), false);
});

test('a usual price was seen on 14 of the last 30 days and never beaten upwards in them', () => {
  assert.equal(isUsualPrice(100, summarizeHistory([run(1, 70, 200), run(87, 100, 100)], 100)), true);
  assert.equal(isUsualPrice(100, summarizeHistory([run(1, 71, 200), run(87, 100, 100)], 100)), false);
  assert.equal(isUsualPrice(100, summarizeHistory([run(88, 100, 100)], 100)), false);
});

test('the range limits the points, and not the lowest price', () => {
  const week = describeHistory('l', [run(1, 2, 50), run(3, 40, 100)], 'week', 40);
  assert.equal(week.points.length, 7);
  assert.deepEqual([week.lowest, week.unchangedDays], [{ date: '1970-01-03', priceCents: 50 }, null]);
  assert.equal(describeHistory('l', [run(1, 2, 50), run(5, 9, 50)], 'week', 9).unchangedDays, 9);
});
