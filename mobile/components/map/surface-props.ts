import type { Area, Point } from '@eighth-mile/core';

import type { MapCamera } from '@/hooks/use-map-camera';
import type { Size } from '@/lib/map/camera';
import { faceOf, type PinFace } from '@/lib/map/pin-face';
import type { Pin } from '@/lib/map/pin-layout';

/** All that a drawing surface is told. It decides nothing. */
export interface SurfaceProps {
  area: Area;
  view: Size;
  camera: MapCamera;
  pins: readonly Pin[];
  selectedId: string | null;
  /** Must keep its identity, or every pin is drawn again. */
  onPinPress: (id: string) => void;
  onGroundPress: () => void;
}

export interface MarkerProps extends PinFace, Point {
  /** Its lead store's. */
  id: string;
  selected: boolean;
  onPress: (id: string) => void;
}

/** A marker never changes size: one that turns from dot to pill gets a new key. */
export function markersOf({
  pins,
  selectedId,
}: SurfaceProps): { key: string; marker: Omit<MarkerProps, 'onPress'> }[] {
  return pins.map((pin) => {
    const { id, lat, lng } = pin.lead.store;
    const selected = pin.stores.some(({ store }) => store.id === selectedId);
    return {
      key: `${pin.lead.match ? 'pill' : 'dot'} ${id}`,
      marker: { ...faceOf(pin), id, lat, lng, selected },
    };
  });
}
