import { DAY_MINUTES, type Instant, type Schedule } from '@eighth-mile/core';
import { z } from 'zod';
import { parseClock, WEEKDAY_NAMES } from '../../files/week';
import { describeIssue, flag, identifier, numeric } from '../replies';

const YEAR_2000: Instant = 946_684_800_000;

/** No reply at hand shows these fields filled, so they are checked only when used and fail one special alone. */
export const timingFields = {
  isRecurring: flag,
  recurring: z.unknown().optional(),
  startStamp: z.unknown().optional(),
  endStamp: z.unknown().optional(),
};
export type Timing = z.output<z.ZodObject<typeof timingFields>>;

export const specialsReply = z.object({
  data: z.object({
    filteredSpecials: z.object({ specials: z.array(z.object({ _id: identifier, ...timingFields })) }),
  }),
});

const stamp = numeric.refine((at) => at > YEAR_2000, 'expected milliseconds since 1970').nullish();
const clock = z.string().transform(parseClock).pipe(z.number('expected a time of day')).nullish();
const stamps = z.object({ startStamp: stamp, endStamp: stamp });
const recurrence = z.object({
  recurring: z.object({ days: z.array(z.int().min(0).max(6)).nullish(), startTime: clock, endTime: clock }),
});

/** The schedule, or else which field could not be read. */
export function readTiming(timing: Timing, title: string): Partial<Schedule> | string {
  const dates = stamps.safeParse(timing);
  if (!dates.success) return describeIssue(dates.error);
  const { startStamp, endStamp } = dates.data;
  const schedule: Partial<Schedule> = {
    ...(startStamp && { startsAt: startStamp }),
    ...(endStamp && { endsAt: endStamp }),
  };
  if (!timing.isRecurring) return schedule;

  const repeats = recurrence.safeParse(timing);
  if (!repeats.success) return describeIssue(repeats.error);
  const { days, startTime, endTime } = repeats.data.recurring;
  if (days?.length) {
    // Day 0 is only probably Sunday, so a title that names a day is held against it.
    const inTitle = WEEKDAY_NAMES.findIndex((name) => title.toLowerCase().includes(name.toLowerCase()));
    if (inTitle >= 0 && !days.includes(inTitle)) return "recurring.days: disagrees with the special's title";
    if (new Set(days).size < 7) schedule.weekdays = days;
  }
  const [from, to] = [startTime ?? 0, endTime ?? 0];
  if (from !== 0 || (to !== 0 && to !== DAY_MINUTES - 1)) schedule.hours = { from, to };
  return schedule;
}
