import { ageItem, type Category, type Instant, type ListingReply } from '@eighth-mile/core';
import type { ReactElement } from 'react';

import { leadingPrice } from '@/lib/shown-price';

import { ListingRow } from './listing-row';
import { RowList } from './row-list';

interface Props {
  item: ListingReply;
  category?: Category;
  now: Instant;
}

/** The other listings that a deal's card stands for. */
export function SameDeal({
  item: { deal, sameDeal, sameDealCount },
  category,
  now,
}: Props): ReactElement | null {
  if (!deal || sameDeal.length === 0) return null;

  const rows = sameDeal.map((saved) => {
    const other = ageItem(saved, now);
    const { cents, condition } = leadingPrice(other, true, now);
    return (
      <ListingRow
        key={other.listing.id}
        item={other}
        title={other.product.name}
        detail={[other.listing.size, other.product.brand].filter(Boolean).join(' · ')}
        priceCents={cents}
        priceNote={other.deal?.priceCents === null ? 'before this offer' : condition}
        category={category}
        now={now}
      />
    );
  });
  const unlisted = sameDealCount - sameDeal.length;
  return (
    <RowList
      title={`${sameDealCount} more with this deal`}
      rows={rows}
      note={unlisted > 0 ? `The store’s menu has ${unlisted} more.` : null}
    />
  );
}
