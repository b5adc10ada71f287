import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { isOpen } from './hours';
import {
  dateOfDay,
  dayOf,
  dayOfDate,
  DETROIT,
  formatClock,
  fromIso,
  instantOf,
  minuteOf,
  toIso,
  weekdayOf,
} from './time';

test('days, weekdays and minutes are those of Detroit', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2031, 0) }), (at) => {
      const time = DateTime.fromMillis(at, { zone: DETROIT });
      assert.equal(dateOfDay(dayOf(at)), time.toISODate());
      assert.equal(weekdayOf(dayOf(at)), time.weekday % 7);
      assert.equal(minuteOf(at), time.hour * 60 + time.minute);
      assert.equal(instantOf(dayOf(at)), time.startOf('day').toMillis());
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('a skipped time comes an hour on, and a repeated one is its first', () => {
  assert.equal(toIso(instantOf(dayOfDate('2027-03-14'), 150)), '2027-03-14T07:30:00.000Z');
  assert.equal(toIso(instantOf(dayOfDate('2027-03-14'), 540)), '2027-03-14T13:00:00.000Z');
  assert.equal(toIso(instantOf(dayOfDate('2027-11-07'), 90)), '2027-11-07T05:30:00.000Z');
  assert.equal(toIso(instantOf(dayOfDate('2027-11-07'), 540)), '2027-11-07T14:00:00.000Z');
});

test('a time with no zone is Detroit time', () => {
  assert.equal(fromIso('2027-01-06T21:00'), Date.parse('2027-01-07T02:00Z'));
  assert.equal(formatClock(fromIso('2027-01-06T00:05')!), '12:05 AM');
  assert.equal(fromIso('yesterday'), null);
});

test("Friday's hours run past midnight", () => {
  const hours = [{ weekday: 5, open: '10:00', close: '02:00' }];
  const open = ['01-08T09:59', '01-08T10:00', '01-09T01:59', '01-09T02:00'].map((time) =>
    isOpen(hours, fromIso(`2027-${time}`)!),
  );
  assert.deepEqual(open, [false, true, true, false]);
});
