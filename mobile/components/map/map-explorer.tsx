import type { Area } from '@eighth-mile/core';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useDebounce } from 'use-debounce';

import { StatusBanners } from '@/components/ui/banners';
import { PriceNote } from '@/components/ui/price-note';
import { colors } from '@/constants/theme';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapStores } from '@/hooks/use-map-stores';
import type { Size } from '@/lib/map/camera';
import { toStoresFilter, type MapFilter } from '@/lib/map/map-filter';

import { FilterBar, QuestionBar } from './filter-bar';
import { MapButton } from './map-button';
import { MapNotice } from './map-notice';
import { canDrawMap } from './map-surface';
import { StoreList } from './store-list';
import { StoreMap } from './store-map';
import { StoreSheet } from './store-sheet';
import { SummaryBar } from './summary-bar';

interface Props {
  area: Area;
  filter: MapFilter;
  onFilter: (filter: MapFilter) => void;
  question: string | null;
  onDismissQuestion: () => void;
}

const SHOW_LIST = { label: 'Show list', icon: 'list', caption: 'List', place: 'bottomRight' } as const;
const SHOW_MAP = { label: 'Show map', icon: 'map', caption: 'Map', place: 'bottomCentre' } as const;
const UNMEASURED: Size = { width: 0, height: 0 };
/** Enough for the hours, the buttons and the matching item. */
const TALLEST_SHEET = 420;
const SHORTEST_SHEET = 200;
/** The strip of map that holds the selected pin. */
const MAP_ABOVE_SHEET = 72;
/** A quick reply replaces the pins before they would be dimmed. */
const DIM_AFTER_MS = 200;

export function MapExplorer({ area, filter, onFilter, question, onDismissQuestion }: Props): ReactElement {
  // A question starts without "Open now", so that its best pin is Ask's first card.
  const [openForQuestion, setOpenForQuestion] = useState(false);
  const storesFilter = toStoresFilter(filter, question);
  const openNow = question === null ? filter.openNow : openForQuestion;
  const setOpenNow = (open: boolean): void =>
    question === null ? onFilter({ ...filter, openNow: open }) : setOpenForQuestion(open);
  const stores = useMapStores(area, storesFilter, openNow);
  const [slow] = useDebounce(stores.status === 'loading', DIM_AFTER_MS);
  const [view, setView] = useState(UNMEASURED);
  const camera = useMapCamera(area, view);
  const [wantsList, setWantsList] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const closeSheet = useCallback(() => setSelectedIds([]), []);

  const [shownQuestion, setShownQuestion] = useState(question);
  if (question !== shownQuestion) {
    setShownQuestion(question);
    if (question !== null) {
      setOpenForQuestion(false);
      setWantsList(false);
      closeSheet();
      camera.fitRadius();
    }
  }

  const selected = stores.ranked.filter(({ store }) => selectedIds.includes(store.id));
  if (selected.length === 0 && selectedIds.length > 0) closeSheet();
  const selectOne = (id: string): void => setSelectedIds([id]);
  const listed = wantsList || !canDrawMap();
  const sheetHeight = Math.max(SHORTEST_SHEET, Math.min(TALLEST_SHEET, view.height - MAP_ABOVE_SHEET));

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser measures a hidden tab as empty.
    const changed = layout.width !== view.width || layout.height !== view.height;
    if (changed && layout.height > 0) setView({ width: layout.width, height: layout.height });
  }

  return (
    <>
      <StatusBanners sample={stores.sample} refreshFailed={stores.query.isRefetchError} />
      <View style={styles.body}>
        {question === null ? (
          <FilterBar filter={filter} onChange={onFilter} />
        ) : (
          <QuestionBar question={question} onDismiss={onDismissQuestion} />
        )}
        <SummaryBar stores={stores} openNow={openNow} onOpenNow={setOpenNow} onSelect={selectOne} />
        <View testID="map-area" onLayout={measure} style={[styles.body, styles.stage]}>
          {/* First, so that a screen reader meets it before the pins. */}
          {canDrawMap() && selected.length === 0 && (
            <MapButton {...(listed ? SHOW_MAP : SHOW_LIST)} onPress={() => setWantsList(!wantsList)} />
          )}
          {!listed && view !== UNMEASURED && (
            <StoreMap
              area={area}
              view={view}
              camera={camera}
              ranked={stores.ranked}
              selectedId={selected[0]?.store.id ?? null}
              sheetHeight={sheetHeight}
              onSelect={setSelectedIds}
            />
          )}
          <View style={!listed && styles.floating}>
            <MapNotice stores={stores} />
          </View>
          {listed && stores.status !== 'unavailable' && stores.ranked.length > 0 && (
            <StoreList ranked={stores.ranked} onSelect={selectOne} />
          )}
          {slow && stores.status === 'loading' && <View style={styles.veil} />}
        </View>
        <View style={styles.foot}>
          <PriceNote />
        </View>
        {selected.length > 0 && (
          <StoreSheet
            selected={selected}
            stores={stores}
            filter={storesFilter}
            height={sheetHeight}
            onSelect={selectOne}
            onClose={closeSheet}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  stage: { borderTopWidth: 1, borderTopColor: colors.border },
  foot: { paddingVertical: 2, borderTopWidth: 1, borderTopColor: colors.border },
  // Above the List button.
  floating: { position: 'absolute', left: 0, right: 0, bottom: 52, pointerEvents: 'box-none' },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: `${colors.ground}80`, pointerEvents: 'none' },
});
