import { ageItem, isStale, type Instant, type Match } from '@eighth-mile/core';
import type { ReactElement } from 'react';

import { DealTerms } from '@/components/deal-terms';
import { ItemBadges } from '@/components/item-badges';
import { PriceCard } from '@/components/price-card';
import { PriceRow } from '@/components/price-row';
import { dealPrice, listingPrice } from '@/lib/shown-price';

interface Props {
  match: Match;
  now: Instant;
  /** The shopper asked about deals, so the deal's price leads and not the price of one at any hour. */
  leadWithDeal?: boolean;
  best?: boolean;
}

/** A listing as it stands at `now`, however long ago it was saved. */
export function ItemCard({ match, now, leadWithDeal, best }: Props): ReactElement {
  const { listing, product, store, distanceMi, deal, lowestEver } = ageItem(match, now);
  const price = (leadWithDeal && deal && dealPrice(deal, now)) || listingPrice(listing);
  const stale = isStale(listing.checkedAt, now);
  return (
    <PriceCard
      testID="item-card"
      href={{ pathname: '/item/[id]', params: { id: listing.id, ...(deal && { deal: deal.id }) } }}
      store={store}
      distanceMi={distanceMi}
      menuUrl={listing.itemUrl}
      checkedAt={listing.checkedAt}
      now={now}
      best={best}
    >
      <ItemBadges deal={deal} grade={product.grade} lowestEver={lowestEver} stale={stale} />
      <PriceRow product={product} listing={listing} price={price} best={best} showTax />
      {deal && <DealTerms deal={deal} now={now} />}
    </PriceCard>
  );
}
