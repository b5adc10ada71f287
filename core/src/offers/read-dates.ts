import { DAY_MINUTES, DAY_MS, instantOf, weekdayOf, type Day } from '../time';
import { CLOCK, minutesOf, UNTIL } from './read-hours';
import { WEEKDAY, weekdayNamed } from './read-weekdays';
import type { Schedule } from './schedule';
import type { Wording } from './wording';

type Dates = Pick<Schedule, 'startsAt' | 'endsAt'>;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
/** A fraction of an ounce, a price and "2/25% off" only look like dates. */
const DATE_ENDS = '\\b(?![/%]|[.:]\\d| ?(?:oz|ounce|g|gram|mg|[ap]m)s?\\b)';
const DATE = `(?:${MONTH}\\.? ${DAY_OF_MONTH}(?:,? 20\\d\\d)?|\\d{1,2}/\\d{1,2}(?:/(?:20)?\\d\\d)?)${DATE_ENDS}`;
const DATED = `(?:${WEEKDAY},? )?(${DATE})`;
const EDGE = '(?<![\\w$./])';
const ENDING = `(?:${UNTIL}|end(?:s|ing)|expires|exp)(?: on)?:?`;

const RANGE = new RegExp(
  `${EDGE}(?:from )?${DATED} ?(?:-|to|${UNTIL}) ?(?:${DATED}|(?<! - )(${DAY_OF_MONTH})${DATE_ENDS}(?! for))`,
  'g',
);
const END = new RegExp(`\\b${ENDING} (?:(${CLOCK}),? )?${DATED}(?:,? (?:at )?(${CLOCK})(?! ?-))?`, 'g');
const START = new RegExp(`\\b(?:start(?:s|ing)|begin(?:s|ning)|from)(?: on)? ${DATED}`, 'g');
const END_WEEKDAY = new RegExp(
  `(?<!day |\\b(?:mon|tues?|wed|thu|thurs|fri|sat|sun) )\\b${ENDING} (${WEEKDAY})`,
  'g',
);
const OUNCE_FRACTION = '1/[248]\\b(?!/)';
const ONE_DAY = new RegExp(`${EDGE}(?!${OUNCE_FRACTION})${DATED}`, 'g');
const TODAY = /\b(?:ends )?(?:today|tonight)s?(?: only)?\b/g;

/** "1/8 only" is an eighth, or a day in January. */
export const SIZE_OR_DATE = new RegExp(`${EDGE}${OUNCE_FRACTION}(?: only|\\)| ?- ?${OUNCE_FRACTION})`);
export const MONTH_NAME = new RegExp(`\\b(?!may|mar\\b)${MONTH}\\b`, 'g');

/** NaN for a date that no calendar has. One without a year is the one nearest to `near`. */
function dayNamed(date: string, near: Day): Day {
  const named = MONTHS.indexOf(date.slice(0, 3)) + 1;
  const numbers = (date.match(/\d+/g) ?? []).map(Number);
  const [month = NaN, day = NaN, year] = named ? [named, ...numbers] : numbers;
  const nearYear = new Date(near * DAY_MS).getUTCFullYear();
  const years = year === undefined ? [nearYear - 1, nearYear, nearYear + 1] : [2000 + (year % 100)];
  const [nearest = NaN] = years
    .map((each) => new Date(Date.UTC(each, month - 1, day)))
    .filter((each) => each.getUTCMonth() === month - 1)
    .map((each) => each.getTime() / DAY_MS)
    .sort((a, b) => Math.abs(a - near) - Math.abs(b - near));
  return nearest;
}

/** The first day and the last, with the minute at which that one ends. */
type Span = [first: Day | null, last: Day | null, endMinute?: number];

function spansIn(wording: Wording, today: Day): Span[] {
  const ranges = wording.take(RANGE).map(([from = '', to = '', dayAlone = '']): Span => {
    const first = dayNamed(from, today);
    // The end is the next such date, so it is sought half a year on.
    return [first, dayNamed(to || from.replace(/(?<=[ /])\d+/, dayAlone), first + 182)];
  });
  return [
    ...ranges,
    ...wording.take(END).map(([before, date = '', after]): Span => {
      const clock = before || after;
      return [null, dayNamed(date, today), clock && clock !== 'midnight' ? minutesOf(clock) : DAY_MINUTES];
    }),
    ...wording.take(START).map(([date = '']): Span => [dayNamed(date, today), null]),
    ...wording
      .take(END_WEEKDAY)
      .map(([name = '']): Span => [null, today + ((weekdayNamed(name) - weekdayOf(today) + 7) % 7)]),
    ...wording.take(ONE_DAY).map(([date = '']): Span => [dayNamed(date, today), dayNamed(date, today)]),
    ...wording.take(TODAY).map((): Span => [today, today]),
  ];
}

/** The stretch on which every mention agrees. Undefined where a date is impossible, or there is no such stretch. */
export function readDates(wording: Wording, today: Day): Dates | undefined {
  let [start, end] = [-Infinity, Infinity];
  for (const [first, last, endMinute = DAY_MINUTES] of spansIn(wording, today)) {
    if ([first, last, endMinute].some(Number.isNaN)) return undefined;
    if (first !== null) start = Math.max(start, instantOf(first));
    if (last !== null) end = Math.min(end, instantOf(last, endMinute));
  }
  if (start >= end) return undefined;
  return { startsAt: start === -Infinity ? null : start, endsAt: end === Infinity ? null : end };
}
