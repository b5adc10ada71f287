import type { OpeningHours } from '@eighth-mile/core';
import { parseClockRange, parseWeekdays, toClockText, WEEKDAY_NAMES } from './week';

const LATEST_NIGHT_CLOSE = 6 * 60;
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function parseSpell(text: string): Omit<OpeningHours, 'weekday'> | null {
  const range = parseClockRange(/^24 ?(h|hrs|hours)$/i.test(text) ? '00:00-00:00' : text);
  if (!range) return null;
  // "10:00-8:00" is far likelier a missing PM than a 22-hour day.
  if (range.to <= range.from && range.to > LATEST_NIGHT_CLOSE && !/(m\.?|\d\d:\d\d)$/i.test(text))
    return null;
  return { open: toClockText(range.from), close: toClockText(range.to) };
}

/** Reads "Mon-Thu 10:00-23:00; Fri-Sat 10am-2am". An empty cell is unknown hours; null is an unreadable one. */
export function parseHours(cell: string): OpeningHours[] | null {
  const hours: OpeningHours[] = [];
  const named = new Set<number>();
  for (const part of cell.split(';').filter((text) => text.trim())) {
    const [, days = '', times = ''] = /^(\D+?)[\s:]*(\d.*|closed)$/i.exec(part.trim()) ?? [];
    const weekdays = parseWeekdays(days);
    const spells = /^closed$/i.test(times) ? [] : times.split(',').map((text) => parseSpell(text.trim()));
    if (!weekdays) return null;
    for (const weekday of weekdays) {
      if (named.has(weekday)) return null;
      named.add(weekday);
      for (const spell of spells) {
        if (!spell) return null;
        hours.push({ weekday, ...spell });
      }
    }
  }
  if (named.size > 0 && hours.length === 0) return null;
  return hours.sort((a, b) => a.weekday - b.weekday);
}

export function formatHours(hours: readonly OpeningHours[]): string {
  const runs: { days: string[]; times: string }[] = [];
  for (const weekday of MONDAY_FIRST) {
    const spells = hours.filter((spell) => spell.weekday === weekday);
    const times = spells.map(({ open, close }) => `${open}-${close}`).join(', ');
    const day = WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? '';
    const last = runs.at(-1);
    if (last?.times === times) last.days[1] = day;
    else runs.push({ days: [day], times });
  }
  return runs
    .filter(({ times }) => times)
    .map(({ days, times }) => `${days.join('-')} ${times}`)
    .join('; ');
}
