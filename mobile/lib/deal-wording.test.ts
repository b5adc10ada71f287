import { fromIso, toIso, type Deal } from '@eighth-mile/core';

import { NOW } from '@/testing/market';

import { describeDealTime } from './deal-wording';

const at = (time: string | null) => time && toIso(fromIso(`2027-01-${time}`)!);

test.each([
  [null, null, null],
  ['06T09:00', '06T11:00', 'ends 11 AM'],
  ['06T16:20', '06T18:00', '4:20 PM to 6 PM'],
  [null, '07T00:00', 'ends at midnight'],
  [null, '07T02:00', 'ends 2 AM tomorrow'],
  [null, '08T00:00', 'ends tomorrow'],
  [null, '11T00:00', 'ends Sun'],
  [null, '09T17:00', 'ends 5 PM Sat'],
  [null, '14T00:00', 'ends Jan 13'],
])('on Wednesday the 6th at 10 AM, a deal from %s to %s reads: %s', (start, end, words) => {
  expect(describeDealTime({ startsAt: at(start), endsAt: at(end) } as Deal, NOW)).toBe(words);
});
