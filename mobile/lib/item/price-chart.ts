import {
  dayOfDate,
  RANGE_DAYS,
  type Cents,
  type Day,
  type HistoryRange,
  type PricePoint,
} from '@eighth-mile/core';

export interface DayPrice {
  day: Day;
  priceCents: Cents;
}

/** The days that a chart spans, and the prices seen in them. */
export interface PriceSeries {
  firstDay: Day;
  lastDay: Day;
  prices: DayPrice[];
  latest: DayPrice;
  lowestCents: Cents;
  highestCents: Cents;
}

export interface Spot {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** `points` are oldest first. Null if none falls in the range. */
export function seriesOf(points: readonly PricePoint[], range: HistoryRange, today: Day): PriceSeries | null {
  const all = points.map(({ date, priceCents }) => ({ day: dayOfDate(date), priceCents }));
  // The phone's clock may be behind the server's.
  const lastDay = Math.max(today, all.at(-1)?.day ?? today);
  const firstDay = lastDay - RANGE_DAYS[range] + 1;
  const prices = all.filter(({ day }) => day >= firstDay);
  const latest = prices.at(-1);
  if (!latest) return null;
  const amounts = prices.map(({ priceCents }) => priceCents);
  return {
    firstDay,
    lastDay,
    prices,
    latest,
    lowestCents: Math.min(...amounts),
    highestCents: Math.max(...amounts),
  };
}

/** A price that never moves runs through the middle. */
export function heightOf(price: Cents, { lowestCents, highestCents }: PriceSeries, frame: Frame): number {
  const share = highestCents === lowestCents ? 0.5 : (price - lowestCents) / (highestCents - lowestCents);
  return frame.bottom - share * (frame.bottom - frame.top);
}

/** The corners of each unbroken line. A price holds for its whole day, and a day not seen breaks the line. */
export function stepLines(series: PriceSeries, frame: Frame): Spot[][] {
  const dayWidth = (frame.right - frame.left) / (series.lastDay - series.firstDay + 1);
  const startOf = (day: Day): number => frame.left + (day - series.firstDay) * dayWidth;
  const lines: Spot[][] = [];
  let line: Spot[] = [];
  let previous: DayPrice | undefined;
  for (const price of series.prices) {
    const y = heightOf(price.priceCents, series, frame);
    if (previous?.day !== price.day - 1) lines.push((line = []));
    if (line.length > 0 && previous?.priceCents === price.priceCents) line.pop();
    else line.push({ x: startOf(price.day), y });
    line.push({ x: startOf(price.day + 1), y });
    previous = price;
  }
  return lines;
}
