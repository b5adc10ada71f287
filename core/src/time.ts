import { DateTime, IANAZone } from 'luxon';

/** Milliseconds since 1970. */
export type Instant = number;
/** A Detroit calendar day, counted from 1970-01-01. */
export type Day = number;

export const DETROIT = 'America/Detroit';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

const zone = IANAZone.create(DETROIT);
const offsetByHour = new Map<number, number>();

/** Remembered by the hour, since asking Intl costs more than answering a whole question. */
function offsetMs(at: Instant): number {
  const hour = Math.floor(at / HOUR_MS);
  let offset = offsetByHour.get(hour);
  if (offset === undefined) offsetByHour.set(hour, (offset = zone.offset(hour * HOUR_MS) * MINUTE_MS));
  return offset;
}

export function dayOf(at: Instant): Day {
  return Math.floor((at + offsetMs(at)) / DAY_MS);
}

/** What Detroit's clocks show, in minutes after midnight. */
export function minuteOf(at: Instant): number {
  return Math.floor(((at + offsetMs(at)) % DAY_MS) / MINUTE_MS);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (day + 4) % 7;
}

/** When Detroit's clocks first show `minute` on `day`. A time that the spring change skips comes an hour on. */
export function instantOf(day: Day, minute = 0): Instant {
  const clock = day * DAY_MS + minute * MINUTE_MS;
  const before = clock - offsetMs(clock - DAY_MS);
  const after = clock - offsetMs(clock + DAY_MS);
  return before + offsetMs(before) !== clock && after + offsetMs(after) === clock ? after : before;
}

export function toIso(at: Instant): string {
  return new Date(at).toISOString();
}

/** A time with no zone is Detroit's. Null if the text is no ISO time. */
export function fromIso(text: string): Instant | null {
  const time = DateTime.fromISO(text, { zone });
  return time.isValid ? time.toMillis() : null;
}

const dateByDay = new Map<Day, string>();

/** "2027-01-06". Remembered, since a year of history asks for 365. */
export function dateOfDay(day: Day): string {
  let date = dateByDay.get(day);
  if (date === undefined) dateByDay.set(day, (date = toIso(day * DAY_MS).slice(0, 10)));
  return date;
}

export function dayOfDate(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

/** "9 PM" and "9:30 AM", in Detroit. */
export function formatClock(at: Instant): string {
  const minute = minuteOf(at);
  const hour = Math.floor(minute / 60);
  const minutes = minute % 60 ? `:${String(minute % 60).padStart(2, '0')}` : '';
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}
