import {
  ageItem,
  compareCheapest,
  compareIds,
  isOpen,
  isStale,
  type Instant,
  type NearbyStore,
  type PricedItem,
} from '@eighth-mile/core';
import { project, type Projected } from './camera';
import { tiersOf, type Tier } from './price-tiers';

/** A store as the map, its list and its sheet all see it at one moment. */
export interface MapStore extends Projected {
  store: NearbyStore;
  /** The item that its pin prices. Null with no match, or when "Open now" rules the store out. */
  match: PricedItem | null;
  /** The cheapest in range. */
  best: boolean;
  tier: Tier | null;
  /** Known to be closed: false when the hours are unknown. */
  closed: boolean;
  stale: boolean;
}

export function byDistance({ store: a }: MapStore, { store: b }: MapStore): number {
  return a.distanceMi - b.distanceMi || compareIds(a.id, b.id);
}

function byPrice(a: MapStore, b: MapStore): number {
  if (!a.match || !b.match) return Number(!a.match) - Number(!b.match) || byDistance(a, b);
  return compareCheapest(
    { listing: a.match.listing, distanceMi: a.store.distanceMi },
    { listing: b.match.listing, distanceMi: b.store.distanceMi },
  );
}

/** Cheapest first, in Ask's order, then the stores with no match. The reply may be a saved one, so it is aged. */
export function rankStores(stores: readonly NearbyStore[], openOnly: boolean, now: Instant): MapStore[] {
  const ranked = stores
    .map((store): MapStore => {
      const cheapest = store.cheapest && ageItem(store.cheapest, now);
      const open = isOpen(store.hours, now);
      const match = openOnly && !open ? null : cheapest;
      const { x, y } = project(store);
      return {
        x,
        y,
        store: { ...store, cheapest },
        match,
        best: false,
        tier: null,
        closed: !open && store.hours.length > 0,
        stale: match !== null && isStale(match.listing.checkedAt, now),
      };
    })
    .sort(byPrice);
  const tierOf = tiersOf(ranked.flatMap(({ match }) => match?.listing ?? []));
  ranked.forEach((entry, place) => {
    if (!entry.match) return;
    entry.best = place === 0;
    entry.tier = tierOf(entry.match.listing.priceCents);
  });
  return ranked;
}
