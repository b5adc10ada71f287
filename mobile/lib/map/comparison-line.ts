import { formatMiles, formatShortMoney } from '@eighth-mile/core';
import type { MapStore } from './map-stores';

/** Below this, the difference would be written "0.0 mi". */
const SAME_DISTANCE_MI = 0.05;

/** "$3 more than the cheapest, 4.1 mi closer". Null when there is nothing to compare. */
export function comparisonLine(own: MapStore, ranked: readonly MapStore[]): string | null {
  const [best, runnerUp] = ranked;
  const listing = own.store.cheapest?.listing;
  if (!listing || !best?.match) return null;
  // "Open now" can leave out a store that undercuts all the open ones.
  const someLeftOut = ranked.some(({ store, match }) => store.cheapest && !match);
  if (own.best && someLeftOut) return 'The cheapest open now';
  if (own.best) return runnerUp?.match ? 'The cheapest in range' : 'The only match in range';

  const rival = best.match.listing;
  const extra = listing.priceCents - rival.priceCents;
  const cheapest = someLeftOut ? 'the cheapest open now' : 'the cheapest';
  const amount = `${formatShortMoney(Math.abs(extra))} ${extra > 0 ? 'more' : 'less'} than`;
  const size = rival.size === listing.size ? '' : ` (${rival.size})`;
  const price = `${extra === 0 ? 'Same price as' : amount} ${cheapest}${size}`;

  const farther = own.store.distanceMi - best.store.distanceMi;
  if (Math.abs(farther) < SAME_DISTANCE_MI) return `${price}, just as far`;
  return `${price}, ${formatMiles(Math.abs(farther))} ${farther > 0 ? 'farther' : 'closer'}`;
}
