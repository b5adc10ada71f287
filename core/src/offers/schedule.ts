import { DAY_MINUTES, dayOf, instantOf, weekdayOf, type Day, type Instant } from '../time';

/** When an offer runs, in Detroit time. A null part sets no limit. */
export interface Schedule {
  /** 0 is Sunday. */
  weekdays: number[] | null;
  /** Minutes after midnight. A `to` at or before `from` is on the next day. */
  hours: { from: number; to: number } | null;
  startsAt: Instant | null;
  endsAt: Instant | null;
}

export const ALWAYS: Schedule = { weekdays: null, hours: null, startsAt: null, endsAt: null };

/** An unbroken stretch in which an offer runs. Its end is not part of it, and an open end is infinite. */
export interface Spell {
  start: Instant;
  end: Instant;
}

function spellOn({ weekdays, hours }: Schedule, day: Day): Spell | null {
  const runsOn = (other: Day): boolean => weekdays?.includes(weekdayOf(other)) ?? true;
  if (!runsOn(day)) return null;
  if (hours) {
    const to = hours.to <= hours.from ? hours.to + DAY_MINUTES : hours.to;
    return { start: instantOf(day, hours.from), end: instantOf(day, to) };
  }
  let [first, last] = [day, day];
  while (last - day < 7 && runsOn(last + 1)) last++;
  if (last - day === 7) return { start: -Infinity, end: Infinity };
  while (runsOn(first - 1)) first--;
  return { start: instantOf(first), end: instantOf(last + 1) };
}

/** The spell running at `now`, else one that starts later that day, else null. */
export function spellToday(schedule: Schedule, now: Instant): Spell | null {
  const today = dayOf(now);
  for (const day of [today - 1, today]) {
    const spell = spellOn(schedule, day);
    if (!spell) continue;
    const start = Math.max(spell.start, schedule.startsAt ?? -Infinity);
    const end = Math.min(spell.end, schedule.endsAt ?? Infinity);
    if (start < end && now < end && start < instantOf(today + 1)) return { start, end };
  }
  return null;
}

export function isRunning(schedule: Schedule, now: Instant): boolean {
  const spell = spellToday(schedule, now);
  return spell !== null && spell.start <= now;
}
