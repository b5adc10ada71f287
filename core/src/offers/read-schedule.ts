import { dayOf, type Instant } from '../time';
import { MONTH_NAME, readDates, SIZE_OR_DATE } from './read-dates';
import { readHours } from './read-hours';
import { readWeekdays } from './read-weekdays';
import { ALWAYS, type Schedule } from './schedule';
import { anyOf, type Wording } from './wording';

/** A weekday that is not the offer's day each week. */
const QUALIFIED_WEEKDAY =
  /\b(?:black|cyber|green|first|1st|2nd|3rd|last|next|other|except|excl\w{0,5}|not|not valid|but|start\w{0,3}|begins)(?: on)? @/;
const UNREAD_TIME = anyOf([
  /\d ?[ap]m\b|\d:\d\d\b|\d ?[ap]? ?- ?\d{1,2} ?[ap]?\b(?! ?(?:pack|pk|g|mg)\b|[.%/])/,
  /\b(?:tomorrow|noon|mornings|evenings|nights|until|till|ends|expires|starts|starting|expired|coming soon|next week)\b/,
  /\b(?:late night|morning special|at lunch|rainy days?|(?<!all )(?:day|eve) only)\b/,
  /\b(?:first|last) hour\b|\bof (?:the|each|every) month\b|@ (?:excluded|morning|afternoon|evening|night)/,
]);

export interface ScheduleReading {
  schedule: Schedule;
  /** False where the words limit the time in a way that was not understood. */
  sure: boolean;
}

export function readSchedule(wording: Wording, seenAt: Instant): ScheduleReading {
  const ambiguous = wording.has(SIZE_OR_DATE);
  const dates = readDates(wording, dayOf(seenAt));
  const hours = readHours(wording);
  const weekdays = readWeekdays(wording);
  const qualified = wording.has(QUALIFIED_WEEKDAY);
  const monthAlone = wording.take(MONTH_NAME).length > 0 && !dates?.endsAt;
  return {
    schedule: { ...ALWAYS, ...dates, hours: hours ?? null, weekdays: qualified ? null : (weekdays ?? null) },
    sure:
      ![dates, hours, weekdays].includes(undefined) &&
      !ambiguous &&
      !qualified &&
      !monthAlone &&
      !wording.has(UNREAD_TIME),
  };
}
