import type { Category, Deal, Listing } from '@eighth-mile/core';
import type { Href } from 'expo-router';

/** Item detail, showing the same deal as the card that leads to it. */
export function itemHref(listing: Listing, deal: Deal | null, category?: Category | null): Href {
  return {
    pathname: '/item/[id]',
    params: { id: listing.id, ...(deal && { deal: deal.id }), ...(category && { category }) },
  };
}
