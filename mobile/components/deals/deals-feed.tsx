import type { Area, Category, DealSort } from '@eighth-mile/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBanners } from '@/components/ui/banners';
import { Button } from '@/components/ui/button';
import { CATEGORY_CHOICES, ChipRow, type Choice } from '@/components/ui/chip-row';
import { Segmented } from '@/components/ui/segmented';
import { space } from '@/constants/theme';
import { useDeals } from '@/hooks/use-deals';
import { useIsOffline } from '@/hooks/use-is-offline';

import { DealsList } from './deals-list';
import { NoDeals } from './no-deals';

const SORT_CHOICES: readonly Choice<DealSort>[] = [
  { value: 'price', label: 'Lowest price' },
  { value: 'discount', label: 'Top discount' },
];

export function DealsFeed({ area }: { area: Area }): ReactElement {
  const [sort, setSort] = useState<DealSort>('price');
  const [category, setCategory] = useState<Category | null>(null);
  const request = { ...area, sort, category: category ?? undefined };
  const query = useDeals(request);
  const offline = useIsOffline();

  return (
    <>
      <StatusBanners sample={query.pages?.[0]?.sample} refreshFailed={query.refreshFailed} />
      <View style={styles.sorting}>
        <View style={styles.sort}>
          <Segmented label="Sort deals" choices={SORT_CHOICES} value={sort} onChange={setSort} />
        </View>
        {/* A browser and a screen reader have no pull to refresh. */}
        <Button
          label="Refresh deals"
          icon="refresh"
          iconOnly
          kind="plain"
          disabled={offline || query.refreshing}
          onPress={query.refetch}
        />
      </View>
      <ChipRow label="Category" choices={CATEGORY_CHOICES} value={category} onChange={setCategory} />
      <DealsList
        // Another list starts at its top.
        key={JSON.stringify(request)}
        query={query}
        category={category}
        empty={<NoDeals onShowAll={category && (() => setCategory(null))} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sorting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.page,
    paddingRight: space.sm,
    marginBottom: space.xs,
  },
  sort: { flex: 1 },
});
