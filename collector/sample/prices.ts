import type { Cents, Day, PriceRun } from '@eighth-mile/core';
import type { Stocked } from './assortment';
import { drawFor } from './chance';

export interface MenuPrice {
  priceCents: Cents;
  originalPriceCents: Cents | null;
}

/** A price holds for a stretch, and a regular price for a season of stretches. */
const STRETCH_DAYS = 12;
const SEASON_STRETCHES = 6;
const NEVER_MOVES = 0.12;
const ALWAYS_ON_SALE = 0.015;
const ON_SALE = 0.11;
const MARKDOWNS = [10, 15, 20, 20, 25, 25, 30, 30, 35, 40];

/** To the dollar, or to the half dollar on a small price. */
export function shelfPrice(cents: number): Cents {
  const step = cents < 1000 ? 50 : 100;
  return Math.round(cents / step) * step;
}

const stretchOf = ({ priceSeed }: Stocked, day: Day): number =>
  Math.floor((day + (priceSeed % 360)) / STRETCH_DAYS);

const markedDown = (regular: Cents, percent: number): MenuPrice => ({
  priceCents: Math.round((regular * (100 - percent)) / 100),
  originalPriceCents: regular,
});

/** A function of the date alone, so that one day's market continues the day before. */
export function priceOn(stocked: Stocked, day: Day): MenuPrice {
  const { priceSeed, baseCents } = stocked;
  const habit = priceSeed / 2 ** 32;
  if (habit < ALWAYS_ON_SALE) return markedDown(shelfPrice(baseCents * 1.3), 25);
  if (habit < NEVER_MOVES) return { priceCents: shelfPrice(baseCents), originalPriceCents: null };

  const stretch = stretchOf(stocked, day);
  const season = Math.floor(stretch / SEASON_STRETCHES);
  const regular = shelfPrice(baseCents * (0.9 + drawFor(priceSeed - season) * 0.25));
  // Past the end of the list, there is no markdown.
  const percent = MARKDOWNS[Math.floor((drawFor(priceSeed + stretch) / ON_SALE) * MARKDOWNS.length)];
  return percent ? markedDown(regular, percent) : { priceCents: regular, originalPriceCents: null };
}

/** The menu's prices from `firstDay` to `lastDay`, but for the days on which the menu went unread. */
export function pastPrices(
  stocked: Stocked,
  firstDay: Day,
  lastDay: Day,
  unread: ReadonlySet<Day>,
): PriceRun[] {
  const runs: PriceRun[] = [];
  let stretch = NaN;
  let priceCents = 0;
  let run: PriceRun | undefined;
  for (let day = firstDay; day <= lastDay; day++) {
    if (unread.has(day)) continue;
    if (stretch !== stretchOf(stocked, day)) {
      stretch = stretchOf(stocked, day);
      priceCents = priceOn(stocked, day).priceCents;
    }
    if (run?.lastDay === day - 1 && run.priceCents === priceCents) run.lastDay = day;
    else runs.push((run = { firstDay: day, lastDay: day, priceCents }));
  }
  return runs;
}
