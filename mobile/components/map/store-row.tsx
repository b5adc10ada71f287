import { formatChecked, formatMiles, formatShortMoney, type Instant } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemBadges } from '@/components/item-badges';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';
import type { MapStore } from '@/lib/map/map-stores';
import { RANK_WORDS, rankOf } from '@/lib/map/pin-face';
import { openingStatus } from '@/lib/opening-status';

import { RANK_LOOKS, RankMark } from './rank-mark';

interface Props {
  entry: MapStore;
  now: Instant;
  onPress: (id: string) => void;
}

export function StoreRow({ entry, now, onPress }: Props): ReactElement {
  const { store, match, best, stale } = entry;
  const status = openingStatus(store.hours, now);
  const rank = rankOf(entry);
  return (
    <Card flush style={best && styles.best}>
      <Pressable testID="store-row" onPress={() => onPress(store.id)} style={styles.row}>
        <View style={styles.words}>
          <Text variant="heading">{store.name}</Text>
          <Text variant="small" tone="muted">
            {formatMiles(store.distanceMi)} ·{' '}
            {status ? (
              <Text variant="small" tone={status.open ? 'mint' : 'coral'}>
                {status.open ? 'Open' : 'Closed'}
              </Text>
            ) : (
              'Hours unknown'
            )}
            {status?.nextChange && ` · ${status.nextChange}`}
          </Text>
          {match && (
            <>
              <Text numberOfLines={2}>{match.product.name}</Text>
              <Text variant="small" tone="muted">
                {formatChecked(match.listing.checkedAt, now)}
              </Text>
              <ItemBadges grade={match.product.grade} stale={stale} />
            </>
          )}
        </View>
        {match ? (
          <View style={styles.price}>
            <Text variant="smallPrice" tone={rank && RANK_LOOKS[rank].tone === 'mint' ? 'mint' : 'text'}>
              {formatShortMoney(match.listing.priceCents)}
            </Text>
            <Text variant="small" tone="muted">
              {match.listing.size}
            </Text>
            {rank && (
              <View style={styles.rank}>
                <RankMark rank={rank} />
                <Text variant="caps" tone={RANK_LOOKS[rank].tone}>
                  {RANK_WORDS[rank]}
                </Text>
              </View>
            )}
          </View>
        ) : (
          !store.cheapest && (
            <Text variant="small" tone="muted">
              No match
            </Text>
          )
        )}
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  best: { borderColor: `${colors.mint}66` },
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end', gap: 2 },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
