import { ageItem, formatMoney, type Instant, type Listing, type Match } from '@eighth-mile/core';

export interface Comparison {
  sameSize: Match[];
  otherSizes: Match[];
}

/** Sorted again here, since a saved price may have gone back up since the server sorted them. */
export function compareStores(own: Listing, elsewhere: readonly Match[], now: Instant): Comparison {
  const matches = elsewhere
    .map((match) => ageItem(match, now))
    .sort((a, b) => a.listing.priceCents - b.listing.priceCents);
  return {
    sameSize: matches.filter(({ listing }) => listing.size === own.size),
    otherSizes: matches.filter(({ listing }) => listing.size !== own.size),
  };
}

/** Null where the two can't be set side by side: the item is gone, or the sizes differ or are unknown. */
export function priceGap(own: Listing, other: Listing): number | null {
  const comparable = own.active && own.size === other.size && (own.sizeGrams ?? own.sizeMg) !== null;
  return comparable ? other.priceCents - own.priceCents : null;
}

export function describeGap(gap: number): string {
  if (gap === 0) return 'same price';
  return `${formatMoney(Math.abs(gap))} ${gap < 0 ? 'less' : 'more'}`;
}
