import { formatShortMoney } from '@eighth-mile/core';
import type { MapStore } from './map-stores';

/** "64 of 71 stores · from $12 · typical $20". Typical is the median, and always a price that a store charges. */
export function summaryLine(ranked: readonly MapStore[]): string {
  const prices = ranked.flatMap(({ match }) => match?.listing.priceCents ?? []);
  const [lowest, typical] = [prices[0], prices[Math.floor((prices.length - 1) / 2)]];
  const parts = [`${prices.length} of ${ranked.length} ${ranked.length === 1 ? 'store' : 'stores'}`];
  if (lowest !== undefined) parts.push(`from ${formatShortMoney(lowest)}`);
  if (typical !== undefined && prices.length > 2) parts.push(`typical ${formatShortMoney(typical)}`);
  return parts.join(' · ');
}
