import { distanceMi, type Area } from '@eighth-mile/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StoreContent } from '@/components/store/store-content';
import { StoreMatch } from '@/components/store/store-match';
import { StatusBanners } from '@/components/ui/banners';
import { BackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { WaitingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useSettings } from '@/contexts/settings-context';
import { useMapFilter } from '@/hooks/use-map-filter';
import { useMapStores } from '@/hooks/use-map-stores';
import { useStoreDeals } from '@/hooks/use-store-deals';
import { toStoresFilter, type MapFilter } from '@/lib/map/map-filter';

function MatchForMap({ id, area, chips }: { id: string; area: Area; chips: MapFilter }): ReactElement {
  const filter = toStoresFilter(chips, null);
  return <StoreMatch id={id} stores={useMapStores(area, filter, chips.openNow)} filter={filter} />;
}

export default function StoreScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { area } = useSettings();
  const [chips] = useMapFilter();
  const { bottom } = useSafeAreaInsets();
  const deals = useStoreDeals(id);
  const reply = deals.pages?.[0];
  return (
    <Screen>
      <BackHeader title="Store" />
      <StatusBanners sample={reply?.sample} refreshFailed={deals.refreshFailed} />
      {reply ? (
        <StoreContent
          store={reply.store}
          distanceMi={area && distanceMi(area, reply.store)}
          deals={deals}
          title={
            <Text role="heading" variant="display" style={styles.name}>
              {reply.store.name}
            </Text>
          }
          match={area && chips && <MatchForMap id={id} area={area} chips={chips} />}
          bottomInset={bottom}
        />
      ) : (
        <WaitingState query={deals} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { paddingVertical: space.sm } });
