import { DAY_MINUTES } from '../time';
import type { Schedule } from './schedule';
import type { Wording } from './wording';

type Hours = NonNullable<Schedule['hours']>;

const NOON = 12 * 60;
const LATEST_OPENING = 10 * 60;
const EARLIEST_CLOSING = 18 * 60;

export const UNTIL = '(?:until|till?|thru|through)';
export const CLOCK = '(?:\\d{1,2}(?::\\d\\d)? ?[ap]m|noon|midnight)';
const START = `(?:${CLOCK}|\\d{1,2}(?::\\d\\d)?|open(?:ing)?)`;
const RANGE = new RegExp(
  `(?<![\\w$./:])(?:from |between )?(${START}) ?(?:-|to|and(?<=between.{1,14})|${UNTIL}) ?(${CLOCK}|clos(?:e|ing))\\b`,
  'g',
);
const ONE_SIDED = new RegExp(`\\b(after|before|${UNTIL}) (${CLOCK})\\b`, 'g');

/** Minutes after midnight, or NaN for no time of day. A store's opening and closing count as the day's ends. */
export function minutesOf(clock: string): number {
  if (clock === 'noon') return NOON;
  if (/^(?:open|clos|midnight)/.test(clock)) return 0;
  const [, hour, minute = 0, half] = /^(1[0-2]|0?[1-9])(?::([0-5]\d))? ?([ap])m$/.exec(clock) ?? [];
  return (Number(hour) % 12) * 60 + Number(minute) + (half === 'p' ? NOON : 0);
}

/** "9 - 2 PM" starts at the last 9 o'clock before its end. */
function rangeOf([start = '', end = '']: string[]): Hours {
  const to = minutesOf(end);
  if (!/\d$/.test(start)) return { from: minutesOf(start), to };
  const morning = minutesOf(`${start}am`);
  const isMorning = morning < to && to <= morning + NOON;
  return { from: isMorning ? morning : morning + NOON, to };
}

/** Undefined where the words give hours that are impossible, or more than one stretch. */
export function readHours(wording: Wording): Hours | null | undefined {
  const stated = [
    ...wording.take(RANGE).map(rangeOf),
    ...wording
      .take(ONE_SIDED)
      .map(([side, clock = '']) =>
        side === 'after' ? { from: minutesOf(clock), to: 0 } : { from: 0, to: minutesOf(clock) },
      ),
  ];
  const [hours] = stated;
  if (!hours) return null;
  return stated.every(({ from, to }) => from === hours.from && to === hours.to) ? hours : undefined;
}

/** Hours from opening to closing time are the whole day. */
export function isPartOfDay({ from, to }: Hours): boolean {
  const end = to <= from ? to + DAY_MINUTES : to;
  return from > LATEST_OPENING || end < EARLIEST_CLOSING;
}
