import { ageItem, isStale, type Instant, type Match } from '@eighth-mile/core';
import type { ReactElement } from 'react';

import { DealTerms } from '@/components/deal-terms';
import { ItemBadges } from '@/components/item-badges';
import { PriceCard } from '@/components/price-card';
import { PriceRow } from '@/components/price-row';
import { Text } from '@/components/ui/text';
import { itemHref } from '@/lib/item-href';
import { leadingPrice, lowestEverLabel } from '@/lib/shown-price';

interface Props {
  /** Without a distance, the card is on the store's own page. */
  match: Omit<Match, 'distanceMi'> & { distanceMi?: number };
  now: Instant;
  leadWithDeal?: boolean;
  best?: boolean;
}

/** A listing as it stands at `now`, however long ago it was saved. */
export function ItemCard({ match, now, leadWithDeal, best }: Props): ReactElement {
  const item = ageItem(match, now);
  const { listing, product, store, distanceMi, deal } = item;
  const price = leadingPrice(item, leadWithDeal, now);
  const stale = isStale(listing.checkedAt, now);
  return (
    <PriceCard
      testID="item-card"
      href={itemHref(listing, deal)}
      store={store}
      distanceMi={distanceMi}
      menuUrl={listing.itemUrl}
      checkedAt={listing.checkedAt}
      now={now}
      best={best}
    >
      <ItemBadges deal={deal} grade={product.grade} lowest={lowestEverLabel(item, price)} stale={stale} />
      <PriceRow product={product} listing={listing} price={price} best={best} showTax />
      {deal && <DealTerms deal={deal} now={now} />}
      {match.deal && !deal && <Text tone="muted">The deal on this item has ended.</Text>}
    </PriceCard>
  );
}
