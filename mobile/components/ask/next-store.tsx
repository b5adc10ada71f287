import {
  ageItem,
  formatChecked,
  formatMiles,
  formatMoney,
  isStale,
  type Instant,
  type Match,
} from '@eighth-mile/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemBadges } from '@/components/item-badges';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { leadingPrice } from '@/lib/shown-price';
import { itemHref } from '@/lib/item-href';

interface Props {
  match: Match;
  now: Instant;
  aboutDeals: boolean;
}

/** The best match anywhere else, for when one store holds all three cards. */
export function NextStore({ match, now, aboutDeals }: Props): ReactElement {
  const item = ageItem(match, now);
  const { listing, product, store, distanceMi, deal } = item;
  const price = leadingPrice(item, aboutDeals, now);
  return (
    <Card flush testID="next-store">
      <Pressable onPress={() => router.push(itemHref(listing, deal))} style={styles.row}>
        <View style={styles.words}>
          <Text variant="caps" tone="cyan">
            {aboutDeals ? 'Next best store' : 'Next cheapest store'}
          </Text>
          <Text variant="strong">
            {store.name} <Text tone="muted">{formatMiles(distanceMi)}</Text>
          </Text>
          <Text variant="small" tone="muted">
            {product.name} · {listing.size} · {formatChecked(listing.checkedAt, now)}
          </Text>
          <ItemBadges grade={product.grade} stale={isStale(listing.checkedAt, now)} />
        </View>
        <View style={styles.amount}>
          <Text variant="smallPrice">{formatMoney(price.cents)}</Text>
          {price.condition && <Text variant="small">{price.condition}</Text>}
        </View>
        <Icon name="chevron-forward" tone="muted" size={16} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 3 },
  amount: { alignItems: 'flex-end' },
});
