import type { MenuOffer, Schedule } from '@eighth-mile/core';
import { z } from 'zod';
import { quoted } from '../../files/input';
import { parseClockRange, parseWeekdays } from '../../files/week';
import { isQuantityOffer } from '../offer-words';
import { flag, identifier, numeric, optionalText } from '../replies';

/** Stores write "all day" as midnight until they close. */
const EVENING_CLOSE = 18 * 60;

export const promoShape = z.object({
  id: identifier.nullish(),
  name: optionalText,
  shortName: optionalText,
  isBogo: flag,
  isConditional: flag,
  isActiveBySchedule: flag,
  minCartAmount: numeric.nullish(),
  scheduleDisplayText: z
    .object({ rangeType: optionalText, days: optionalText, timePart: optionalText, datePart: optionalText })
    .nullish(),
});
export type Promo = z.output<typeof promoShape>;

export interface PromoContext {
  /** By id. A variant's own copy of a promo may lack its name and schedule. */
  promos: ReadonlyMap<string, Promo>;
  notes: string[];
}

/** The weekly schedule, or else the field that could not be read. */
function readSchedule(stated: Promo['scheduleDisplayText']): Partial<Schedule> | string {
  const schedule: Partial<Schedule> = {};
  // A monthly promo's days are dates. It is listed as active on those alone.
  if (stated?.days && stated.rangeType !== 'Monthly') {
    const weekdays = parseWeekdays(stated.days);
    if (!weekdays) return `scheduleDisplayText.days is ${quoted(stated.days)}`;
    if (new Set(weekdays).size < 7) schedule.weekdays = weekdays;
  }
  if (stated?.timePart) {
    const hours = parseClockRange(stated.timePart);
    if (!hours) return `scheduleDisplayText.timePart is ${quoted(stated.timePart)}`;
    if (hours.from > 0 || (hours.to > 0 && hours.to < EVENING_CLOSE)) schedule.hours = hours;
  }
  return schedule;
}

export function offerOf(promo: Promo, markedDown: boolean, { promos, notes }: PromoContext): MenuOffer[] {
  const full = promos.get(promo.id ?? '');
  const title = promo.name ?? full?.name ?? promo.shortName;
  if (!title) return [];
  const stated = promo.scheduleDisplayText ?? full?.scheduleDisplayText;
  const text = stated?.datePart ? `${title} (${stated.datePart})` : title;
  const isActive = promo.isActiveBySchedule !== false;

  const schedule = readSchedule(stated);
  if (typeof schedule === 'string') {
    notes.push(`no price worked out for the promo ${quoted(title)}: ${schedule}`);
    return isActive ? [{ text, conditional: true }] : [];
  }
  const recurs = Object.keys(schedule).length > 0;
  const offer: MenuOffer = { text, ...(recurs && { schedule }) };
  if (!isActive && (!recurs || stated?.rangeType === 'Monthly')) return [];
  if (promo.isConditional || (promo.minCartAmount ?? full?.minCartAmount))
    return [{ ...offer, conditional: true }];
  if (isQuantityOffer(title)) return [offer];
  // `promoPrice` is final: a discount that is running and has left it unset asks for something more.
  return !promo.isBogo && (markedDown || !isActive) ? [offer] : [{ ...offer, conditional: true }];
}
