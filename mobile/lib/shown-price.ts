import {
  formatClock,
  formatShortMoney,
  startOfUpcoming,
  type Cents,
  type Deal,
  type Instant,
  type Listing,
  type PricedItem,
} from '@eighth-mile/core';

/** The large price on a card. */
export interface ShownPrice {
  cents: Cents;
  regularCents: Cents | null;
  /** What it takes to get this price, where that is more than buying one now. */
  condition: string | null;
}

export function listingPrice(listing: Listing): ShownPrice {
  return { cents: listing.priceCents, regularCents: listing.originalPriceCents, condition: null };
}

function conditionOf(deal: Deal, now: Instant): string | null {
  const start = startOfUpcoming(deal, now);
  if (start !== null) return `from ${formatClock(start)}`;
  if (deal.type === 'happy_hour') return 'in happy hour';
  return deal.type === 'sale' ? null : 'each, with deal';
}

/** Null for an offer with no price worked out. */
export function dealPrice(deal: Deal, now: Instant): ShownPrice | null {
  if (deal.priceCents === null) return null;
  return { cents: deal.priceCents, regularCents: deal.regularPriceCents, condition: conditionOf(deal, now) };
}

/** A question about deals leads with the deal's price; any other with what one costs at any hour. */
export function leadingPrice(
  { listing, deal }: PricedItem,
  aboutDeals: boolean | undefined,
  now: Instant,
): ShownPrice {
  return (aboutDeals && deal && dealPrice(deal, now)) || listingPrice(listing);
}

/** History follows what one costs at any hour, so beside any other price the badge names the one that it means. */
export function lowestEverLabel(
  { listing, lowestEver }: Pick<PricedItem, 'listing' | 'lowestEver'>,
  shown: ShownPrice,
): string | null {
  if (!lowestEver) return null;
  if (shown.cents === listing.priceCents) return 'Lowest ever';
  return `Lowest ever without deal: ${formatShortMoney(listing.priceCents)}`;
}
