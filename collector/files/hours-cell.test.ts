import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatHours, parseHours } from './hours-cell';
import { toClockText } from './week';

test('days that are not named are closed, and a range may wrap the week', () => {
  assert.deepEqual(parseHours('Sat-Mon 10:00-02:00; Tue closed'), [
    { weekday: 0, open: '10:00', close: '02:00' },
    { weekday: 1, open: '10:00', close: '02:00' },
    { weekday: 6, open: '10:00', close: '02:00' },
  ]);
  assert.deepEqual(parseHours(''), []);
});

test('hours are read as people type them', () => {
  for (const [typed, plain] of [
    ['Daily 9am – 9:30 PM', 'Mon-Sun 09:00-21:30'],
    ['monday to thurs: 12pm-12am;', 'Mon-Thu 12:00-00:00'],
    ['Tues, Fri & Sat 9:00-24:00', 'Tue 09:00-00:00; Fri-Sat 09:00-00:00'],
    ['Mon 9:00-12:00, 13:00-18:00', 'Mon 09:00-12:00, 13:00-18:00'],
    ['Fri 24 hours', 'Fri 00:00-00:00'],
  ]) {
    assert.equal(formatHours(parseHours(typed!)!), plain);
  }
});

test('hours that could mean two things are not guessed', () => {
  const unclear = ['Mon 10:00-8:00', 'Mon 9-5', 'T 9am-5pm', 'Mon 9:00-25:00', '9am-9pm', 'Daily closed'];
  for (const typed of [...unclear, 'Mon-Fri 9am-5pm; Fri 9am-9pm'])
    assert.equal(parseHours(typed), null, typed);
});

test('any week reads back as it was written', () => {
  const clock = fc.integer({ min: 0, max: 47 }).map((half) => toClockText(half * 30));
  const day = fc.array(fc.record({ open: clock, close: clock }, { noNullPrototype: true }), { maxLength: 2 });
  fc.assert(
    fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (days) => {
      const hours = days.flatMap((spells, weekday) => spells.map((spell) => ({ weekday, ...spell })));
      assert.deepEqual(parseHours(formatHours(hours)), hours);
    }),
    { seed: 8 },
  );
});
