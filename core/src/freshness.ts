import type { Deal, Listing } from './model';
import { DAY_MS, HOUR_MS, type Instant } from './time';

const STALE_AFTER_MS = 36 * HOUR_MS;
/** A listing or offer not seen for this long is no longer ranked. */
export const RANKED_FOR_MS = 7 * DAY_MS;

export function isStale(checkedAt: string, now: Instant): boolean {
  return now - Date.parse(checkedAt) > STALE_AFTER_MS;
}

/** "checked 3 h ago" */
export function formatChecked(checkedAt: string, now: Instant): string {
  const hours = Math.floor((now - Date.parse(checkedAt)) / HOUR_MS);
  if (hours < 1) return 'checked under 1 h ago';
  return hours < 72 ? `checked ${hours} h ago` : `checked ${Math.floor(hours / 24)} days ago`;
}

export function hasEnded(deal: Deal, now: Instant): boolean {
  return deal.endsAt !== null && Date.parse(deal.endsAt) <= now;
}

/** A saved item as it stands now: an ended deal is gone, and the price that it set is the regular one again. */
export function ageItem<Item extends { listing: Listing; deal: Deal | null; lowestEver: boolean }>(
  item: Item,
  now: Instant,
): Item {
  const { listing, deal } = item;
  const aged = deal && hasEnded(deal, now) ? { ...item, deal: null } : item;
  if (listing.priceEndsAt === null || Date.parse(listing.priceEndsAt) > now) return aged;
  const priceCents = listing.originalPriceCents ?? listing.priceCents;
  return {
    ...aged,
    lowestEver: false,
    listing: { ...listing, priceCents, originalPriceCents: null, priceEndsAt: null },
  };
}
