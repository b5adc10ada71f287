import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeDealTime } from './deal-wording';
import type { Deal } from './model';
import { fromIso, toIso } from './time';

const NOW = fromIso('2027-01-06T10:00')!;
const at = (time: string | null) => time && toIso(fromIso(`2027-01-${time}`)!);

for (const [start, end, words] of [
  [null, null, null],
  ['06T09:00', '06T11:00', 'ends 11 AM'],
  ['06T16:20', '06T18:00', '4:20 PM to 6 PM'],
  [null, '07T00:00', 'ends at midnight'],
  [null, '07T02:00', 'ends 2 AM tomorrow'],
  [null, '08T00:00', 'ends tomorrow'],
  [null, '11T00:00', 'ends Sun'],
  [null, '09T17:00', 'ends 5 PM Sat'],
  [null, '14T00:00', 'ends Jan 13'],
]) {
  test(`on Wednesday the 6th at 10 AM, a deal from ${start} to ${end} reads: ${words}`, () => {
    assert.equal(describeDealTime({ startsAt: at(start), endsAt: at(end) } as Deal, NOW), words);
  });
}
