import type { Area } from '@eighth-mile/core';
import { useMemo, useState } from 'react';

import { fitArea, sameView, type Camera, type Size } from '@/lib/map/camera';
import { PILL_BOX } from '@/lib/map/pin-layout';

export interface MapCamera {
  /** Where the map last came to rest. Pins are laid out for this. */
  current: Camera;
  /** Where the map was last sent. It moves whenever this becomes another object. */
  target: Camera;
  moveTo(camera: Camera): void;
  fitRadius(): void;
  onSettled(camera: Camera): void;
}

/** Until the shopper moves it, the map stays fitted to the radius, also when a banner takes some of its room. */
export function useMapCamera({ lat, lng, radiusMi }: Area, view: Size): MapCamera {
  // With a pill's size as the margin, a store on the very edge of the radius is still whole.
  const home = useMemo(() => fitArea({ lat, lng, radiusMi }, view, PILL_BOX), [lat, lng, radiusMi, view]);
  const areaKey = `${lat} ${lng} ${radiusMi}`;
  const [away, setAway] = useState<Camera | null>(null);
  // Coming to rest never changes the target: the end of one move could otherwise cancel the next.
  const [target, setTarget] = useState(home);
  const current = away ?? home;

  function fitRadius(): void {
    setAway(null);
    setTarget({ ...home });
  }
  function moveTo(camera: Camera): void {
    setAway(current);
    setTarget(camera);
  }

  const [fitted, setFitted] = useState({ home, areaKey });
  if (fitted.home !== home) {
    setFitted({ home, areaKey });
    if (!away || fitted.areaKey !== areaKey) fitRadius();
  }
  return {
    current,
    target,
    moveTo,
    fitRadius,
    onSettled: (camera) => setAway(sameView(camera, home) ? null : camera),
  };
}
