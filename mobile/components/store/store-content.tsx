import { hasEnded, type Store, type StoreDeal } from '@eighth-mile/core';
import type { ComponentType, ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { DealCard } from '@/components/deal-card';
import { Button } from '@/components/ui/button';
import { PriceNote } from '@/components/ui/price-note';
import { WaitingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { StoreDeals } from '@/hooks/use-store-deals';

import { StoreActions } from './store-actions';
import { StoreFacts } from './store-facts';

interface Props {
  store: Store;
  distanceMi: number | null;
  deals: StoreDeals;
  title: ReactElement;
  /** Its cheapest match for the map's filter. */
  match: ReactElement | null;
  /** A sheet needs a list of its own kind, which hands a drag on to it. */
  List?: ComponentType<FlatListProps<StoreDeal>>;
  bottomInset?: number;
}

function ListEnd({ deals, empty }: { deals: StoreDeals; empty: boolean }): ReactElement {
  if (!deals.pages) return <WaitingState query={deals} />;
  if (deals.loadingMore) return <ActivityIndicator aria-label="Loading" color={colors.violet} />;
  if (deals.hasMore) return <Button label="More deals" kind="secondary" onPress={deals.loadMore} />;
  return (
    <View style={styles.section}>
      {empty && <Text tone="muted">No deals at this store today.</Text>}
      <PriceNote />
    </View>
  );
}

/** What the Store sheet and Store detail both show. */
export function StoreContent(props: Props): ReactElement {
  const { store, distanceMi, deals, title, match, List = FlatList, bottomInset = 0 } = props;
  const now = useNow();
  const running = deals.pages?.flatMap((page) => page.deals).filter((deal) => !hasEnded(deal, now)) ?? [];
  return (
    <List
      testID="store-content"
      data={running}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DealCard deal={item} now={now} />}
      initialNumToRender={3}
      onEndReached={deals.loadMore}
      ListHeaderComponent={
        <View style={styles.section}>
          <View>
            {title}
            <StoreFacts store={store} distanceMi={distanceMi} now={now} />
          </View>
          <StoreActions store={store} />
          {match}
          <Text role="heading" variant="caps" tone="cyan" style={styles.dealsHeading}>
            Deals today
          </Text>
        </View>
      }
      ListFooterComponent={<ListEnd deals={deals} empty={running.length === 0} />}
      contentContainerStyle={[styles.list, { paddingBottom: space.page + bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.cardGap, paddingHorizontal: space.page },
  section: { gap: space.md },
  dealsHeading: { marginTop: space.sm },
});
