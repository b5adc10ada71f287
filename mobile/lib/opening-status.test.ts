import { isOpen, MINUTE_MS } from '@eighth-mile/core';
import * as fc from 'fast-check';
import { everyDay } from './map/testing/stores';
import { openingStatus } from './opening-status';

const DAYTIME = everyDay('09:00', '21:00');
const LATE = everyDay('10:00', '02:00');
const on = (weekdays, open, close) => weekdays.map((weekday) => ({ weekday, open, close }));

// 6 January 2027 is a Wednesday. Detroit's clocks go forward on 14 March and back on 7 November.
test.each([
  [DAYTIME, '2027-01-06T08:59-05:00', false, 'opens 9 AM'],
  [DAYTIME, '2027-01-06T09:00-05:00', true, 'closes 9 PM'],
  [DAYTIME, '2027-01-06T21:00-05:00', false, 'opens 9 AM tomorrow'],
  [DAYTIME, '2027-01-07T10:30+09:00', true, 'closes 9 PM'],
  [DAYTIME, '2027-03-14T13:00Z', true, 'closes 9 PM'],
  [DAYTIME, '2027-11-07T13:30Z', false, 'opens 9 AM'],
  [LATE, '2027-01-06T23:00-05:00', true, 'closes 2 AM'],
  [LATE, '2027-01-07T01:59-05:00', true, 'closes 2 AM'],
  [LATE, '2027-01-07T02:00-05:00', false, 'opens 10 AM'],
  [LATE, '2027-03-14T01:30-05:00', true, 'closes 3 AM'],
  [LATE, '2027-11-07T01:30-05:00', true, 'closes 2 AM'],
  [everyDay('09:30', '00:00'), '2027-01-06T12:00-05:00', true, 'closes midnight'],
  [on([1, 2, 3, 4, 5], '09:30', '17:00'), '2027-01-08T18:00-05:00', false, 'opens 9:30 AM Monday'],
  [on([3], '09:00', '17:00'), '2027-01-06T18:00-05:00', false, 'opens 9 AM next Wednesday'],
  [on([3, 4, 5], '00:00', '00:00'), '2027-01-06T18:00-05:00', true, 'closes midnight Friday'],
  [everyDay('00:00', '00:00'), '2027-01-06T23:59-05:00', true, null],
  [everyDay('07:00', '07:00'), '2027-01-06T03:00-05:00', true, null],
])('case %#', (hours, at, open, nextChange) => {
  expect(openingStatus(hours, Date.parse(at))).toMatchObject({ open, nextChange });
});

test.each([
  [DAYTIME, 'Today 9 AM – 9 PM'],
  [everyDay('00:00', '00:00'), 'Today 24 hours'],
  [[...on([3], '14:00', '00:00'), ...on([3], '09:00', '13:00')], 'Today 9 AM – 1 PM, 2 PM – midnight'],
  [on([4], '09:00', '21:00'), 'No hours today'],
])('today’s hours, case %#', (hours, today) => {
  expect(openingStatus(hours, Date.parse('2027-01-06T22:00-05:00')).today).toBe(today);
});

test('no hours on record is no status', () => {
  expect(openingStatus([], 0)).toBeNull();
});

test('the badge agrees with "Open now" for any hours at any minute of the year', () => {
  const clock = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const spell = fc.record({ weekday: fc.integer({ min: 0, max: 6 }), open: clock, close: clock });
  fc.assert(
    fc.property(fc.array(spell, { minLength: 1 }), fc.integer({ min: 0, max: 525_600 }), (hours, minute) => {
      const now = Date.parse('2027-01-01T00:00Z') + minute * MINUTE_MS;
      return openingStatus(hours, now).open === isOpen(hours, now);
    }),
    { seed: 8, numRuns: 500 },
  );
});
