import {
  formatChecked,
  formatMoney,
  isStale,
  type Category,
  type Cents,
  type Instant,
  type PricedItem,
} from '@eighth-mile/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemBadges } from '@/components/item-badges';
import { MenuButton } from '@/components/menu-button';
import { Badge } from '@/components/ui/badge';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';

interface Props {
  item: PricedItem;
  title: string;
  detail: string;
  priceCents: Cents;
  /** Goes under the price. */
  priceNote: string | null;
  best?: boolean;
  showDeal?: boolean;
  /** The chip that the deal's card was under. */
  category?: Category;
  now: Instant;
}

/** One ruled row of a comparison. A tap opens the listing, and the square button its store's menu. */
export function ListingRow(props: Props): ReactElement {
  const { item, title, detail, priceCents, priceNote, best, showDeal, category, now } = props;
  const { listing, product, deal } = item;
  const params = { id: listing.id, ...(deal && { deal: deal.id }), ...(category && { category }) };
  return (
    <View testID="listing-row" style={styles.row}>
      <Pressable onPress={() => router.push({ pathname: '/item/[id]', params })} style={styles.body}>
        {best && <Badge label="Cheapest" tone="mint" />}
        <View style={styles.columns}>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {detail}
            </Text>
            <Text variant="small" tone="muted">
              {formatChecked(listing.checkedAt, now)}
            </Text>
          </View>
          <View style={styles.amounts}>
            <Text variant="smallPrice" tone={best ? 'mint' : 'text'}>
              {formatMoney(priceCents)}
            </Text>
            {priceNote && (
              <Text variant="small" tone="muted">
                {priceNote}
              </Text>
            )}
          </View>
        </View>
        <ItemBadges
          deal={showDeal ? deal : null}
          grade={product.grade}
          stale={isStale(listing.checkedAt, now)}
        />
      </Pressable>
      <MenuButton url={listing.itemUrl} label={`Menu page: ${title}`} kind="secondary" iconOnly />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  body: { flex: 1, gap: 6, paddingVertical: space.cardGap },
  // With large text the price wraps under the name.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  words: { flexGrow: 1, flexBasis: 110 },
  amounts: { alignItems: 'flex-end', maxWidth: '100%' },
});
