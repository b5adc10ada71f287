import { hasEnded, type Category, type DealsReply } from '@eighth-mile/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { CardSkeletons } from '@/components/card-skeletons';
import { DealCard } from '@/components/deal-card';
import { Button } from '@/components/ui/button';
import { PriceNote } from '@/components/ui/price-note';
import { WaitingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { colors, space, TOUCH_TARGET } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import type { PagedQuery } from '@/hooks/use-paged-query';

interface Props {
  query: PagedQuery<DealsReply>;
  category: Category | null;
  empty: ReactElement;
}

function ListEnd({ query }: Pick<Props, 'query'>): ReactElement {
  const offline = useIsOffline();
  if (!query.hasMore) return <Text tone="muted">That’s every deal in range.</Text>;
  if (offline) return <Text tone="muted">More deals will load when you’re back online.</Text>;
  if (query.loadingMore) return <ActivityIndicator aria-label="Loading more deals" color={colors.violet} />;
  return <Button label="Load more deals" kind="secondary" onPress={query.loadMore} />;
}

export function DealsList({ query, category, empty }: Props): ReactElement {
  const now = useNow();
  const { pages } = query;
  const deals = useMemo(
    () => (pages ?? []).flatMap((page) => page.deals).filter((deal) => !hasEnded(deal, now)),
    [pages, now],
  );
  const listed = deals.length > 0 || query.hasMore;
  const waiting = <WaitingState query={query} skeleton={<CardSkeletons count={3} label="Loading deals" />} />;

  return (
    <FlashList
      testID="deals-list"
      data={deals}
      extraData={now}
      keyExtractor={({ id }) => id}
      getItemType={({ listing }) => (listing ? 'item' : 'offer')}
      renderItem={({ item }) => (
        <View style={styles.card}>
          <DealCard deal={item} now={now} category={category} />
        </View>
      )}
      // A refresh that brings a better deal must show it, not hold the old first card in place.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={query.refreshing}
          onRefresh={query.refetch}
          tintColor={colors.violet}
          colors={[colors.violet]}
          progressBackgroundColor={colors.raised}
        />
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.note}>{listed && <PriceNote />}</View>}
      ListEmptyComponent={pages ? (listed ? null : empty) : waiting}
      ListFooterComponent={<View style={styles.end}>{listed && <ListEnd query={query} />}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page },
  note: { paddingTop: 2, paddingBottom: space.sm },
  card: { paddingBottom: space.cardGap },
  end: { minHeight: TOUCH_TARGET, marginBottom: space.md, alignItems: 'center', justifyContent: 'center' },
});
