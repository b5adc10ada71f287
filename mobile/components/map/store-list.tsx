import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Segmented } from '@/components/ui/segmented';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { byDistance, type MapStore } from '@/lib/map/map-stores';

import { StoreRow } from './store-row';

const ORDERS = [
  { value: 'price', label: 'By price' },
  { value: 'distance', label: 'By distance' },
] as const;

interface Props {
  ranked: readonly MapStore[];
  onSelect: (id: string) => void;
}

export function StoreList({ ranked, onSelect }: Props): ReactElement {
  const [order, setOrder] = useState<'price' | 'distance'>('price');
  const now = useNow();
  return (
    <FlatList
      testID="store-list"
      data={order === 'price' ? ranked : [...ranked].sort(byDistance)}
      keyExtractor={({ store }) => store.id}
      renderItem={({ item }) => <StoreRow entry={item} now={now} onPress={onSelect} />}
      ListHeaderComponent={
        <Segmented label="Sort stores" choices={ORDERS} value={order} onChange={setOrder} />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    gap: space.cardGap,
    padding: space.page,
    paddingTop: space.cardGap,
    paddingBottom: TOUCH_TARGET + space.page,
  },
});
