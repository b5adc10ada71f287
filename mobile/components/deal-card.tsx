import { ageItem, isStale, type Category, type Instant, type StoreDeal } from '@eighth-mile/core';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { DealTerms } from '@/components/deal-terms';
import { ItemBadges } from '@/components/item-badges';
import { PriceCard } from '@/components/price-card';
import { PriceRow } from '@/components/price-row';
import { Text } from '@/components/ui/text';
import { itemHref } from '@/lib/item-href';
import { dealPrice, listingPrice, lowestEverLabel } from '@/lib/shown-price';

interface Props {
  /** Without a distance, the card is on the store's own page. */
  deal: StoreDeal & { distanceMi?: number };
  now: Instant;
  /** The chip that the card is under. */
  category?: Category | null;
}

function destinationOf({ deal, category }: Props): Href | null {
  if (deal.listing) return itemHref(deal.listing, deal, category);
  return deal.distanceMi === undefined ? null : { pathname: '/store/[id]', params: { id: deal.storeId } };
}

export function DealCard(props: Props): ReactElement {
  const { deal, now } = props;
  const { product, store, moreCount } = deal;
  const item = deal.listing && ageItem({ listing: deal.listing, deal, lowestEver: deal.lowestEver }, now);
  const price =
    item && (dealPrice(deal, now) ?? { ...listingPrice(item.listing), condition: 'before this offer' });
  const stale = isStale(deal.checkedAt, now);
  return (
    <PriceCard
      testID="deal-card"
      href={destinationOf(props)}
      store={store}
      distanceMi={deal.distanceMi}
      menuUrl={item?.listing.itemUrl ?? store.menuUrl}
      checkedAt={deal.checkedAt}
      now={now}
      compact
    >
      <ItemBadges
        deal={deal}
        grade={product?.grade}
        lowest={item && price && lowestEverLabel(item, price)}
        stale={stale}
        showDiscount
      />
      {item && product && price ? (
        <>
          <PriceRow product={product} listing={item.listing} price={price} />
          <DealTerms deal={deal} now={now} moreCount={moreCount} />
        </>
      ) : (
        <>
          <Text variant="heading">{deal.description}</Text>
          <DealTerms deal={{ ...deal, description: '' }} now={now} />
        </>
      )}
    </PriceCard>
  );
}
