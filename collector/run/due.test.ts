import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, formatClock, fromIso, MINUTE_MS } from '@eighth-mile/core';
import { recordRead, type Outcome } from '../../catalog/store-reads';
import { jan, openShop, store } from '../../catalog/testing/shop';
import { isDue, storesToRead } from './due';

/** The times at which a store that always ends alike is read, when the schedule looks each minute. */
function readsOver(days: number, from: number, outcome: Outcome): string[] {
  let at = from;
  const times = [];
  for (let now = from; now < from + days * DAY_MS; now += MINUTE_MS) {
    if (isDue({ at, outcome }, now)) times.push(formatClock((at = now)));
  }
  return times;
}

test('a store is read once each morning, also when the clocks change', () => {
  for (const evening of ['2027-01-05T20:00', '2027-03-12T20:00', '2027-11-05T20:00'])
    assert.deepEqual(readsOver(3, fromIso(evening)!, 'ok'), ['7 AM', '7 AM', '7 AM']);
});

test('a failed or partial store is tried again that day, and a refusal waits for the next', () => {
  for (const outcome of ['failed', 'partial'] as const)
    assert.deepEqual(readsOver(1, jan(5, '20:00'), outcome), ['7 AM', '10 AM', '1 PM', '5 PM']);
  assert.deepEqual(readsOver(1, jan(5, '20:00'), 'refused'), ['7 AM']);
});

test('a missed morning is caught up at any hour, and a new store is read at once', () => {
  const last = { at: jan(5, '07:05'), outcome: 'ok' } as const;
  const times = [jan(6, '06:59'), jan(6, '23:00'), jan(7, '03:00'), jan(30, '03:00')];
  assert.deepEqual(
    times.map((now) => isDue(last, now)),
    [false, true, true, true],
  );
  assert.ok(isDue(undefined, jan(5, '03:00')));
});

test('the stores that have waited longest come first, and one with no provider not at all', () => {
  const { db } = openShop([...'abc'].map((id) => store(id, 1, { provider: 'csv' })).concat(store('d', 1)));
  recordRead(db, 'a', { at: jan(6), outcome: 'ok', reason: null });
  recordRead(db, 'b', { at: jan(5), outcome: 'ok', reason: null });
  const idsOf = (dueAt?: number) => storesToRead(db, dueAt).map(({ id }) => id);
  assert.deepEqual(idsOf(), ['c', 'b', 'a']);
  assert.deepEqual(idsOf(jan(6, '14:00')), ['c', 'b']);
});
