import { ageItem, CATEGORIES } from '@eighth-mile/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryCard } from '@/components/item/history-card';
import { ItemSummary } from '@/components/item/item-summary';
import { OtherStores } from '@/components/item/other-stores';
import { SameDeal } from '@/components/item/same-deal';
import { Banner, StatusBanners } from '@/components/ui/banners';
import { BackHeader } from '@/components/ui/header';
import { PriceNote } from '@/components/ui/price-note';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { WaitingState } from '@/components/ui/states';
import { useSettings } from '@/contexts/settings-context';
import { useListing } from '@/hooks/use-listing';
import { useNow } from '@/hooks/use-now';

export default function ItemDetail(): ReactElement {
  const params = useLocalSearchParams<{ id: string; deal?: string; category?: string }>();
  const category = CATEGORIES.find((known) => known === params.category);
  const { area } = useSettings();
  const now = useNow();
  const query = useListing({ id: params.id, area: area ?? undefined, dealId: params.deal, category });
  const item = query.data && ageItem(query.data, now);

  return (
    <Screen>
      <BackHeader title="Item detail" />
      <StatusBanners sample={item?.sample} refreshFailed={query.isRefetchError} />
      {item?.listing.active === false && (
        <Banner icon="close-circle" tone="coral" title="Gone" detail="No longer on this store’s menu" />
      )}
      {item ? (
        <ScreenScroll>
          <ItemSummary item={item} now={now} />
          <PriceNote />
          <HistoryCard item={item} now={now} />
          <OtherStores item={item} now={now} />
          <SameDeal item={item} category={category} now={now} />
        </ScreenScroll>
      ) : (
        <WaitingState query={query} />
      )}
    </Screen>
  );
}
