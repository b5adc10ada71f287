import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromIso } from '../time';
import { ALWAYS, isRunning, spellToday } from './schedule';

const at = (time: string) => fromIso(`2027-01-${time}`)!;

test('days in a row are one spell', () => {
  const weekend = { ...ALWAYS, weekdays: [6, 0] };
  assert.deepEqual(spellToday(weekend, at('10T08:00')), { start: at('09T00:00'), end: at('11T00:00') });
  assert.equal(spellToday(weekend, at('08T23:59')), null);
  assert.deepEqual(spellToday(ALWAYS, at('08T12:00')), { start: -Infinity, end: Infinity });
});

test('hours may pass midnight, and belong to the day that they start on', () => {
  const fridayNight = { ...ALWAYS, weekdays: [5], hours: { from: 22 * 60, to: 60 } };
  const running = ['08T00:30', '08T21:59', '08T22:00', '09T00:59', '09T01:00'].map((time) =>
    isRunning(fridayNight, at(time)),
  );
  assert.deepEqual(running, [false, false, true, true, false]);
});

test('dates cut a spell short', () => {
  const dated = { ...ALWAYS, startsAt: at('06T15:00'), endsAt: at('08T00:00') };
  assert.equal(spellToday(dated, at('05T12:00')), null);
  assert.deepEqual(spellToday(dated, at('06T12:00')), { start: at('06T15:00'), end: at('08T00:00') });
  assert.equal(spellToday(dated, at('08T00:00')), null);
});
