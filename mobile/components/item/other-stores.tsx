import { formatMiles, formatUnitPrice, type Instant, type ListingReply, type Match } from '@eighth-mile/core';
import type { ReactElement } from 'react';

import { NoLocationState } from '@/components/ui/states';
import { useSettings } from '@/contexts/settings-context';
import { compareStores, describeGap, priceGap } from '@/lib/item/comparison';

import { ListingRow } from './listing-row';
import { RowList } from './row-list';

export function OtherStores({ item, now }: { item: ListingReply; now: Instant }): ReactElement {
  const { area } = useSettings();
  if (!area) return <NoLocationState />;

  const { sameSize, otherSizes } = compareStores(item.listing, item.elsewhere, now);
  const rowOf = (match: Match, place: number): ReactElement => {
    const { listing, store, distanceMi } = match;
    const gap = priceGap(item.listing, listing);
    return (
      <ListingRow
        key={listing.id}
        item={match}
        title={store.name}
        detail={`${listing.size} · ${formatMiles(distanceMi)}`}
        priceCents={listing.priceCents}
        priceNote={gap === null ? formatUnitPrice(listing.priceCents, listing) : describeGap(gap)}
        best={place === 0 && gap !== null && gap < 0}
        showDeal
        now={now}
      />
    );
  };
  const missing = otherSizes.length > 0 ? 'this size' : 'this product';

  return (
    <>
      <RowList
        title={`Other stores within ${area.radiusMi} mi`}
        rows={sameSize.map(rowOf)}
        note={sameSize.length === 0 ? `None found with ${missing}.` : null}
      />
      {otherSizes.length > 0 && <RowList title="Other sizes at other stores" rows={otherSizes.map(rowOf)} />}
    </>
  );
}
