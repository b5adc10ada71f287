import type { Cents, Listing } from '@eighth-mile/core';

export type Tier = 'cheap' | 'middling' | 'dear';

/**
 * Sorts a price into the lower, middle or upper third of the listings. Equal prices share a tier.
 * Packages of different or unknown sizes have no tiers, since a gram is not cheap for costing less than an ounce.
 */
export function tiersOf(listings: readonly Listing[]): (price: Cents) => Tier | null {
  const size = listings[0]?.size;
  const comparable = listings.every(
    (listing) => listing.size === size && (listing.sizeGrams ?? listing.sizeMg),
  );
  const prices = listings.map(({ priceCents }) => priceCents).sort((a, b) => a - b);
  const third = Math.floor((prices.length - 1) / 3);
  const [low, high] = [prices[third], prices[prices.length - 1 - third]];
  if (!comparable || low === undefined || high === undefined) return () => null;
  return (price) => {
    if (price <= low && price < high) return 'cheap';
    return price >= high && price > low ? 'dear' : 'middling';
  };
}
