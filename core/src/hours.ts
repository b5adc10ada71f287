import type { OpeningHours } from './model';
import { DAY_MINUTES, dayOf, instantOf, weekdayOf, type Day, type Instant } from './time';

export interface OpenSpell {
  opensAt: Instant;
  closesAt: Instant;
}

const toMinutes = (clock: string): number => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** The spells that begin on `day`, earliest first. */
export function openSpells(hours: readonly OpeningHours[], day: Day): OpenSpell[] {
  return hours
    .filter(({ weekday }) => weekday === weekdayOf(day))
    .map(({ open, close }) => ({
      opensAt: instantOf(day, toMinutes(open)),
      closesAt: instantOf(day, toMinutes(close) + (close <= open ? DAY_MINUTES : 0)),
    }))
    .sort((a, b) => a.opensAt - b.opensAt);
}

/** False when the hours are unknown. */
export function isOpen(hours: readonly OpeningHours[], now: Instant): boolean {
  const covers = (spell: OpenSpell): boolean => spell.opensAt <= now && now < spell.closesAt;
  const today = dayOf(now);
  return openSpells(hours, today).some(covers) || openSpells(hours, today - 1).some(covers);
}
