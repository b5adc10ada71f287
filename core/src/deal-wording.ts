import type { Deal } from './model';
import { DAY_MS, dayOf, formatClock, minuteOf, type Day, type Instant } from './time';

function formatDay(day: Day, parts: Intl.DateTimeFormatOptions): string {
  return new Date(day * DAY_MS).toLocaleDateString('en-US', { ...parts, timeZone: 'UTC' });
}

/** "Jan 6", in Detroit. */
export function formatDate(at: Instant): string {
  return formatDay(dayOf(at), { month: 'short', day: 'numeric' });
}

/** When the deal starts, if that is still to come. */
export function startOfUpcoming({ startsAt }: Deal, now: Instant): Instant | null {
  return startsAt !== null && Date.parse(startsAt) > now ? Date.parse(startsAt) : null;
}

function describeEnd(end: Instant, now: Instant): string {
  // A deal that ends at midnight belongs to the day before it.
  const lastMoment = end - 1;
  const daysLeft = dayOf(lastMoment) - dayOf(now);
  const atMidnight = minuteOf(end) === 0;
  if (daysLeft === 0) return atMidnight ? 'ends at midnight' : `ends ${formatClock(end)}`;
  if (daysLeft >= 7) return `ends ${formatDate(lastMoment)}`;
  const day = daysLeft === 1 ? 'tomorrow' : formatDay(dayOf(lastMoment), { weekday: 'short' });
  return atMidnight ? `ends ${day}` : `ends ${formatClock(end)} ${day}`;
}

/** "ends 11 AM", or "4 PM to 6 PM" for a happy hour still to come. Null for a deal with no known end. */
export function describeDealTime(deal: Deal, now: Instant): string | null {
  const start = startOfUpcoming(deal, now);
  const end = deal.endsAt === null ? null : Date.parse(deal.endsAt);
  if (start === null) return end === null ? null : describeEnd(end, now);
  return end === null ? `from ${formatClock(start)}` : `${formatClock(start)} to ${formatClock(end)}`;
}

/** Null where the description is ours (a plain markdown's), or only repeats the summary. */
export function storeWordsOf({ id, listingId, description, summary }: Deal): string | null {
  const addsNothing =
    id === `${listingId}-sale` || description.toLowerCase() === summary?.split(' · ')[0]?.toLowerCase();
  return addsNothing ? null : description;
}
