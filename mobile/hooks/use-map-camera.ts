import type { Area } from '@eighth-mile/core';
import { useMemo, useState } from 'react';

import { fitArea, sameView, type Camera, type Size } from '@/lib/map/camera';
import { PILL_BOX } from '@/lib/map/pin-layout';

export interface MapCamera {
  /** Where the map last came to rest. Pins are laid out for this. */
  current: Camera;
  /** Where the map is to go. It moves whenever this becomes another object. */
  target: Camera | null;
  moveTo(camera: Camera): void;
  fitRadius(): void;
  onSettled(camera: Camera): void;
}

/** Until the shopper moves it, the map stays fitted to the radius, also when a banner takes some of its room. */
export function useMapCamera({ lat, lng, radiusMi }: Area, view: Size): MapCamera {
  // With a pill's size as the margin, a store on the very edge of the radius is still whole.
  const home = useMemo(() => fitArea({ lat, lng, radiusMi }, view, PILL_BOX), [lat, lng, radiusMi, view]);
  const areaKey = `${lat} ${lng} ${radiusMi}`;
  const [away, setAway] = useState<{ areaKey: string; current: Camera; target: Camera | null } | null>(null);
  if (away && away.areaKey !== areaKey) setAway(null);

  const { current, target } = away ?? { current: home, target: home };
  return {
    current,
    target,
    moveTo: (camera) => setAway({ areaKey, current, target: camera }),
    fitRadius: () => setAway(null),
    onSettled: (camera) =>
      setAway(sameView(camera, home) ? null : { areaKey, current: camera, target: null }),
  };
}
