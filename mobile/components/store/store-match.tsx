import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemCard } from '@/components/item-card';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import type { MapStores } from '@/hooks/use-map-stores';
import { useNow } from '@/hooks/use-now';
import { comparisonLine } from '@/lib/map/comparison-line';
import { describeFilter, type StoresFilter } from '@/lib/map/map-filter';

interface Props {
  id: string;
  stores: MapStores;
  filter: StoresFilter;
}

/** The store's cheapest match and how it compares. Nothing for a store out of range, or while the filter loads. */
export function StoreMatch({ id, stores, filter }: Props): ReactElement | null {
  const now = useNow();
  const entry = stores.ranked.find(({ store }) => store.id === id);
  if (!entry || stores.status !== 'ready') return null;
  const { store, best } = entry;
  const line = store.cheapest ? comparisonLine(entry, stores.ranked) : 'No match on this store’s menu';
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="caps" tone="cyan" numberOfLines={2} style={styles.heading}>
          {describeFilter(filter)}
        </Text>
        {line && (
          <Text
            variant={store.cheapest ? 'strong' : 'body'}
            tone={best ? 'mint' : store.cheapest ? 'text' : 'muted'}
          >
            {line}
          </Text>
        )}
      </View>
      {store.cheapest && <ItemCard match={{ ...store.cheapest, store }} now={now} best={best} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  // In capitals, 3.5g would read as 3.5G.
  heading: { textTransform: 'none', fontSize: 12, letterSpacing: 0.2 },
});
