import { WEEKDAY_MARK, type Wording } from './wording';

const INITIALS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const EVERY_DAY = INITIALS.map((_, weekday) => weekday);

export const WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)days?';
const ANY_DAY = `(?:${WEEKDAY}|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)\\b`;
const THROUGH = '(?:-|to|thru|through)';
const JOINED = `\\.? ?(?:${THROUGH}|,? ?(?:and|&)|[,+/ ]) ?`;
/** "Sun" and "Sat" alone are as often sun-grown and sativa, and Sunday Driver is a strain. */
const LONE_DAY = `(?:${WEEKDAY}(?! driver)|mon|tues?|weds?|thu(?:rs?)?|fri|week(?:day|end)s?|m-f)\\b|(?:sun|sat)(?= only| ?[|:)]| ?$)`;
const DAY_LIST = new RegExp(`\\b(${ANY_DAY}(?:${JOINED}${ANY_DAY}){1,6}|${LONE_DAY})`, 'g');
const DAY_OR_RANGE = new RegExp(`(${ANY_DAY})(?:\\.? ?${THROUGH} ?(${ANY_DAY}))?`, 'g');

export const weekdayNamed = (name: string): number => INITIALS.indexOf(name.slice(0, 2));

function daysIn(list: string): number[] {
  if (list.startsWith('weekend')) return [0, 6];
  if (list.startsWith('weekday') || list === 'm-f') return [1, 2, 3, 4, 5];
  return [...list.matchAll(DAY_OR_RANGE)].flatMap(([, first = '', last = first]) => {
    const start = weekdayNamed(first);
    const length = ((weekdayNamed(last) - start + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => (start + step) % 7);
  });
}

/** The days on which every mention agrees. Undefined where there is none. */
export function readWeekdays(wording: Wording): number[] | null | undefined {
  const mentions = wording.take(DAY_LIST, WEEKDAY_MARK).map(([list = '']) => daysIn(list));
  const weekdays = EVERY_DAY.filter((day) => mentions.every((days) => days.includes(day)));
  if (weekdays.length === 0) return undefined;
  return weekdays.length === EVERY_DAY.length ? null : weekdays;
}
