/** Sunday first, as `OpeningHours.weekday` counts. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const EVERY_WEEKDAY = WEEKDAY_NAMES.map((_, weekday) => weekday);
const RANGE_SEPARATOR = /\s*[-–—]\s*|\s+to\s+/i;

/** "9:00 PM", "9pm" or "21:00" in minutes after midnight, else null. */
export function parseClock(text: string): number | null {
  const [, hours, minutes, half] =
    /^(\d{1,2})(?::([0-5]\d)(?::[0-5]\d)?)?\s*(?:([ap])\.?m\.?)?$/.exec(text.trim().toLowerCase()) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes ?? 0)];
  if (half) return hour >= 1 && hour <= 12 ? ((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute : null;
  return minutes && hour * 60 + minute <= 24 * 60 ? (hour % 24) * 60 + minute : null;
}

/** "9:00 AM - 11:00 AM", else null. */
export function parseClockRange(text: string): { from: number; to: number } | null {
  const [from = null, to = null, ...rest] = text.split(RANGE_SEPARATOR).map(parseClock);
  return from === null || to === null || rest.length > 0 ? null : { from, to };
}

/** "21:00" */
export function toClockText(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function parseWeekday(text: string): number {
  const start = text.trim().toLowerCase().replace(/\.$/, '');
  return start.length < 2 ? -1 : WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(start));
}

/** "Mon-Thu", "Fri-Sun", "Tue, Thu" or "Daily", else null. */
export function parseWeekdays(text: string): number[] | null {
  if (/^(daily|every ?day)$/i.test(text.trim())) return EVERY_WEEKDAY;
  const weekdays: number[] = [];
  for (const part of text.split(/[,&/]|\band\b/i)) {
    const [first = -1, last = first, ...rest] = part.split(RANGE_SEPARATOR).map(parseWeekday);
    if (first < 0 || last < 0 || rest.length > 0) return null;
    for (let step = 0; step <= (last - first + 7) % 7; step++) weekdays.push((first + step) % 7);
  }
  return weekdays;
}
