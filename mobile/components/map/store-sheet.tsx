import BottomSheet, { BottomSheetFlatList, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoreContent } from '@/components/store/store-content';
import { StoreMatch } from '@/components/store/store-match';
import { colors, radius, space } from '@/constants/theme';
import { useBackToClose } from '@/hooks/use-back-to-close';
import type { MapStores } from '@/hooks/use-map-stores';
import { useNow } from '@/hooks/use-now';
import { useStoreDeals } from '@/hooks/use-store-deals';
import type { StoresFilter } from '@/lib/map/map-filter';
import type { MapStore } from '@/lib/map/map-stores';

import { SheetTitle } from './sheet-title';
import { StoreRow } from './store-row';

interface Props {
  /** One store, or the several that stand at one spot. */
  selected: readonly MapStore[];
  stores: MapStores;
  filter: StoresFilter;
  /** How tall it opens. It can be dragged to the top. */
  height: number;
  onSelect: (id: string) => void;
  onClose: () => void;
}

// The library's own handle and background announce themselves as sliders.
const Handle = (): ReactElement => (
  <View testID="sheet-handle" style={styles.handle}>
    <View style={styles.grip} />
  </View>
);
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.background]} />
);

function OneStore({ entry: { store }, stores, filter, onClose }: Props & { entry: MapStore }): ReactElement {
  return (
    <StoreContent
      List={BottomSheetFlatList}
      title={<SheetTitle title={store.name} onClose={onClose} />}
      store={store}
      distanceMi={store.distanceMi}
      match={<StoreMatch id={store.id} stores={stores} filter={filter} />}
      deals={useStoreDeals(store.id)}
    />
  );
}

function OneSpot({ selected, onSelect, onClose }: Props): ReactElement {
  const now = useNow();
  return (
    <BottomSheetFlatList
      data={selected}
      keyExtractor={({ store }: MapStore) => store.id}
      renderItem={({ item }: { item: MapStore }) => <StoreRow entry={item} now={now} onPress={onSelect} />}
      ListHeaderComponent={<SheetTitle title={`${selected.length} stores here`} onClose={onClose} />}
      contentContainerStyle={styles.spot}
    />
  );
}

export function StoreSheet(props: Props): ReactElement {
  const { selected, height, onClose } = props;
  const snapPoints = useMemo(() => [height, '100%'], [height]);
  const only = selected.length === 1 ? selected[0] : undefined;
  useBackToClose(onClose);
  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
      handleComponent={Handle}
      backgroundComponent={Background}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <View
        testID="store-sheet"
        role="dialog"
        aria-label={only?.store.name ?? 'Stores here'}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {only ? <OneStore key={only.store.id} entry={only} {...props} /> : <OneSpot {...props} />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    boxShadow: '0 -8px 24px rgba(0, 0, 0, 0.55)',
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  grip: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: `${colors.muted}80` },
  content: { flex: 1 },
  spot: { gap: space.cardGap, paddingHorizontal: space.page, paddingBottom: space.page },
});
