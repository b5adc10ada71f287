import { formatChecked, isStale, type Instant, type ListingReply } from '@eighth-mile/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DealTerms } from '@/components/deal-terms';
import { ItemBadges } from '@/components/item-badges';
import { MenuButton } from '@/components/menu-button';
import { PriceRow } from '@/components/price-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';
import { listingPrice } from '@/lib/shown-price';

export function ItemSummary({ item, now }: { item: ListingReply; now: Instant }): ReactElement {
  const { listing, product, store, deal } = item;
  const price = { ...listingPrice(listing), condition: listing.active ? null : 'last price seen' };
  return (
    <Card testID="item-summary" style={styles.card}>
      <ItemBadges deal={deal} grade={product.grade} stale={isStale(listing.checkedAt, now)} showDiscount />
      <PriceRow product={product} listing={listing} price={price} showTax />
      {deal && <DealTerms deal={deal} now={now} inFull />}
      <Pressable
        onPress={() => router.push({ pathname: '/store/[id]', params: { id: store.id } })}
        style={styles.store}
      >
        <Icon name="storefront-outline" tone="muted" />
        <View style={styles.storeWords}>
          <Text variant="strong">{store.name}</Text>
          <Text variant="small" tone="muted">
            {store.city} · {formatChecked(listing.checkedAt, now)}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </Pressable>
      <MenuButton url={listing.active ? listing.itemUrl : store.menuUrl} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.cardGap },
  store: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cardGap,
    paddingTop: space.cardGap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  storeWords: { flex: 1 },
});
