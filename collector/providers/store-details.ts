import { isInMichigan, type OpeningHours, type Point } from '@eighth-mile/core';
import { readPhone } from '../files/phone';
import { parseClock, toClockText } from '../files/week';
import type { StoreDetails } from './provider';

/** Each weekday's opening and closing times in the provider's spelling, Sunday first. */
type StatedWeek = (readonly (string | null | undefined)[])[][];

/** One unreadable time makes the whole week unknown, since a missing day would read as closed. */
function readWeek(week: StatedWeek): OpeningHours[] {
  const hours: OpeningHours[] = [];
  for (const [weekday, spells] of week.entries()) {
    for (const times of spells) {
      const [open = null, close = null] = times.map((time) => parseClock(time ?? ''));
      if (open === null || close === null) return [];
      hours.push({ weekday, open: toClockText(open), close: toClockText(close) });
    }
  }
  return week.length === 7 ? hours : [];
}

export function toDetails(statedPhone: string | null, week: StatedWeek): StoreDetails {
  const phone = readPhone(statedPhone ?? '');
  const hours = readWeek(week);
  return { ...(phone && { phone }), ...(hours.length > 0 && { hours }) };
}

interface Standing extends Point {
  name: string;
  state: string | null;
  adultUse: boolean;
}

export function whyRuledOut(store: Standing): string | null {
  if (!/^(mi|michigan)$/i.test(store.state ?? '') || !isInMichigan(store)) return 'not in Michigan';
  if (/\b(test|testing|demo|sandbox|do not use)\b/i.test(store.name)) return 'a test store';
  return store.adultUse ? null : 'medical only';
}
