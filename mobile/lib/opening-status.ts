import {
  DAY_MS,
  dayOf,
  formatClock,
  minuteOf,
  openSpells,
  weekdayOf,
  type Day,
  type Instant,
  type OpeningHours,
  type OpenSpell,
} from '@eighth-mile/core';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const DAYS_AHEAD = 7;

export interface OpeningStatus {
  open: boolean;
  /** "closes 9 PM", "opens 9 AM tomorrow"; null for a store that never closes. */
  nextChange: string | null;
  /** "Today 9 AM – 9 PM" */
  today: string;
}

/** From yesterday to a week ahead, with spells that meet joined: a store does not close between them. */
function unbrokenSpells(hours: readonly OpeningHours[], today: Day): OpenSpell[] {
  const joined: OpenSpell[] = [];
  for (let day = today - 1; day <= today + DAYS_AHEAD; day++) {
    for (const spell of openSpells(hours, day)) {
      const last = joined.at(-1);
      if (last && spell.opensAt <= last.closesAt) last.closesAt = Math.max(last.closesAt, spell.closesAt);
      else joined.push(spell);
    }
  }
  return joined;
}

const clockOf = (at: Instant): string => (minuteOf(at) === 0 ? 'midnight' : formatClock(at));

function dayWords(day: Day, today: Day): string {
  if (day === today) return '';
  if (day === today + 1) return ' tomorrow';
  return ` ${day === today + DAYS_AHEAD ? 'next ' : ''}${WEEKDAYS[weekdayOf(day)]}`;
}

function describeClosing(closesAt: Instant, now: Instant): string | null {
  const today = dayOf(now);
  if (dayOf(closesAt) > today + DAYS_AHEAD) return null;
  // Midnight belongs to the day that it ends, and "closes 2 AM" needs no "tomorrow".
  const day = closesAt - now < DAY_MS ? today : dayOf(closesAt - 1);
  return `closes ${clockOf(closesAt)}${dayWords(day, today)}`;
}

function describeDay(hours: readonly OpeningHours[], day: Day): string {
  const spells = openSpells(hours, day).map(({ opensAt, closesAt }) =>
    minuteOf(opensAt) === 0 && minuteOf(closesAt) === 0
      ? '24 hours'
      : `${clockOf(opensAt)} – ${clockOf(closesAt)}`,
  );
  return spells.length > 0 ? `Today ${spells.join(', ')}` : 'No hours today';
}

/** In Detroit time, wherever the phone is. Null when the hours are unknown. */
export function openingStatus(hours: readonly OpeningHours[], now: Instant): OpeningStatus | null {
  const day = dayOf(now);
  const spell = unbrokenSpells(hours, day).find(({ closesAt }) => closesAt > now);
  if (!spell) return null;
  const open = spell.opensAt <= now;
  const nextChange = open
    ? describeClosing(spell.closesAt, now)
    : `opens ${formatClock(spell.opensAt)}${dayWords(dayOf(spell.opensAt), day)}`;
  return { open, nextChange, today: describeDay(hours, day) };
}
