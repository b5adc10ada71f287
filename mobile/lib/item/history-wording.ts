import {
  dateOfDay,
  dayOfDate,
  formatDate,
  formatMoney,
  instantOf,
  type Day,
  type HistoryRange,
  type HistoryReply,
  type PricedItem,
} from '@eighth-mile/core';

import type { PriceSeries } from './price-chart';

const yearOf = (day: Day): string => dateOfDay(day).slice(0, 4);

/** "Jan 6", and "Dec 8, 2026" in another year than today's. */
export function formatPastDay(day: Day, today: Day): string {
  const date = formatDate(instantOf(day));
  return yearOf(day) === yearOf(today) ? date : `${date}, ${yearOf(day)}`;
}

/** The chart in words, for screen readers. */
export function describeSeries(series: PriceSeries, range: HistoryRange, today: Day): string {
  const { prices, latest, lowestCents, highestCents, firstDay, lastDay } = series;
  const spread =
    lowestCents === highestCents
      ? `always ${formatMoney(lowestCents)}`
      : `between ${formatMoney(lowestCents)} and ${formatMoney(highestCents)}`;
  return [
    `Price over the past ${range}: ${spread}.`,
    `Seen on ${prices.length} of ${lastDay - firstDay + 1} days,`,
    `last at ${formatMoney(latest.priceCents)} on ${formatPastDay(latest.day, today)}.`,
  ].join(' ');
}

export interface Verdict {
  isLowest: boolean;
  headline: string;
  detail: string | null;
}

/** The item and its history are saved apart, so a claim is made only where the two agree. */
export function judgePrice(
  { listing, lowestEver }: Pick<PricedItem, 'listing' | 'lowestEver'>,
  history: HistoryReply,
  today: Day,
): Verdict {
  const { lowest, unchangedDays } = history;
  const isLowest = lowestEver && history.lowestEver;
  const unmoved = unchangedDays !== null && unchangedDays > 1 && lowest.priceCents === listing.priceCents;
  return {
    isLowest,
    headline: isLowest
      ? 'Lowest since we started tracking'
      : `Lowest recorded: ${formatMoney(lowest.priceCents)} on ${formatPastDay(dayOfDate(lowest.date), today)}`,
    detail: unmoved ? `Price unchanged for ${unchangedDays} days` : null,
  };
}
