import type { HistoryRange, HistoryReply } from './api';
import type { PricePoint } from './model';
import type { Cents } from './money';
import { dateOfDay, type Day } from './time';

/** Days in a row on which a listing was seen at one price. A history is its runs, oldest first. */
export interface PriceRun {
  firstDay: Day;
  lastDay: Day;
  priceCents: Cents;
}

export interface HistorySummary {
  days: number;
  lowestCents: Cents;
  recentDays: number;
  recentHighestCents: Cents;
}

export const RANGE_DAYS: Record<HistoryRange, number> = { week: 7, month: 30, year: 365 };
const POINTS_FOR_LOWEST_FLAG = 7;
const RECENT_DAYS_FOR_USUAL_PRICE = 14;

export function wasSeenOn(runs: readonly PriceRun[], day: Day): boolean {
  return runs.some((run) => run.firstDay <= day && day <= run.lastDay);
}

/** The history with `priceCents` as the one price of `day`. */
export function recordPrice(runs: readonly PriceRun[], day: Day, priceCents: Cents): PriceRun[] {
  const before = runs.filter((run) => run.firstDay < day);
  const after = runs.filter((run) => run.lastDay > day);
  const added = { firstDay: day, lastDay: day, priceCents };

  const previous = before.pop();
  if (previous?.priceCents === priceCents && previous.lastDay >= day - 1) added.firstDay = previous.firstDay;
  else if (previous) before.push({ ...previous, lastDay: Math.min(previous.lastDay, day - 1) });

  const next = after.shift();
  if (next?.priceCents === priceCents && next.firstDay <= day + 1) added.lastDay = next.lastDay;
  else if (next) after.unshift({ ...next, firstDay: Math.max(next.firstDay, day + 1) });

  return [...before, added, ...after];
}

export function summarizeHistory(runs: readonly PriceRun[], today: Day): HistorySummary {
  const summary = { days: 0, lowestCents: runs[0]?.priceCents ?? 0, recentDays: 0, recentHighestCents: 0 };
  const recentFrom = today - RANGE_DAYS.month + 1;
  for (const { firstDay, lastDay, priceCents } of runs) {
    summary.days += lastDay - firstDay + 1;
    summary.lowestCents = Math.min(summary.lowestCents, priceCents);
    if (lastDay < recentFrom) continue;
    summary.recentDays += lastDay - Math.max(firstDay, recentFrom) + 1;
    summary.recentHighestCents = Math.max(summary.recentHighestCents, priceCents);
  }
  return summary;
}

export function isLowestEver(price: Cents, history: HistorySummary): boolean {
  return history.days >= POINTS_FOR_LOWEST_FLAG && price <= history.lowestCents;
}

export function isUsualPrice(price: Cents, history: HistorySummary): boolean {
  return history.recentDays >= RECENT_DAYS_FOR_USUAL_PRICE && history.recentHighestCents <= price;
}

/** `runs` is never empty: a listing exists because it was seen. The lowest price is dated by its last day. */
export function describeHistory(
  listingId: string,
  runs: readonly PriceRun[],
  range: HistoryRange,
  today: Day,
): Omit<HistoryReply, 'lowestEver'> {
  const points: PricePoint[] = [];
  for (const { firstDay, lastDay, priceCents } of runs) {
    for (let day = Math.max(firstDay, today - RANGE_DAYS[range] + 1); day <= lastDay; day++) {
      points.push({ listingId, date: dateOfDay(day), priceCents });
    }
  }
  const lowest = runs.reduce((low, run) => (run.priceCents <= low.priceCents ? run : low));
  const neverMoved = runs.every((run) => run.priceCents === lowest.priceCents);
  return {
    points,
    lowest: { date: dateOfDay(lowest.lastDay), priceCents: lowest.priceCents },
    unchangedDays: neverMoved ? lowest.lastDay - (runs[0] ?? lowest).firstDay + 1 : null,
  };
}
