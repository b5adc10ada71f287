import type { Area } from '@eighth-mile/core';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';

import type { MapCamera } from '@/hooks/use-map-camera';
import { reveal, type Size } from '@/lib/map/camera';
import type { MapStore } from '@/lib/map/map-stores';
import { cameraToSplit, layoutPins, layoutZoom, PILL_BOX, pinsNearView } from '@/lib/map/pin-layout';
import { tickSelection } from '@/services/haptics';

import { MapButton } from './map-button';
import { MapSurface } from './map-surface';

interface Props {
  area: Area;
  view: Size;
  camera: MapCamera;
  ranked: readonly MapStore[];
  selectedId: string | null;
  /** How much of the map the sheet covers when it opens. */
  sheetHeight: number;
  /** One store, several at one spot, or none. */
  onSelect: (ids: string[]) => void;
}

/** Decides which pins there are and what a tap on one does. The surface under it only draws. */
export function StoreMap({
  area,
  view,
  camera,
  ranked,
  selectedId,
  sheetHeight,
  onSelect,
}: Props): ReactElement {
  const { current } = camera;
  const zoom = layoutZoom(current.zoom);
  const allPins = useMemo(() => layoutPins(ranked, zoom), [ranked, zoom]);
  const pins = useMemo(() => pinsNearView(allPins, current, view), [allPins, current, view]);

  function pressPin(id: string): void {
    const pin = pins.find(({ lead }) => lead.store.id === id);
    if (!pin) return;
    tickSelection();
    const closer = cameraToSplit(pin, current.zoom, view);
    if (closer) camera.moveTo(closer);
    onSelect(closer ? [] : pin.stores.map(({ store }) => store.id));
  }
  // Markers keep one handler for life, so that selecting a pin draws no other again.
  const latestPress = useRef(pressPin);
  useLayoutEffect(() => {
    latestPress.current = pressPin;
  });
  const onPinPress = useCallback((id: string) => latestPress.current(id), []);

  const revealPin = useEffectEvent((id: string) => {
    const pin = allPins.find(({ stores }) => stores.some(({ store }) => store.id === id));
    const moved = pin && reveal(pin.lead, PILL_BOX, current, view, sheetHeight);
    if (moved) camera.moveTo(moved);
  });
  useEffect(() => {
    if (selectedId !== null) revealPin(selectedId);
  }, [selectedId, sheetHeight]);

  return (
    <>
      <MapSurface
        area={area}
        view={view}
        camera={camera}
        pins={pins}
        selectedId={selectedId}
        onPinPress={onPinPress}
        onGroundPress={() => onSelect([])}
      />
      {selectedId === null && (
        <MapButton label="Show the whole radius" icon="locate" place="topRight" onPress={camera.fitRadius} />
      )}
    </>
  );
}
