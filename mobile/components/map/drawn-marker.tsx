import type { Point } from '@eighth-mile/core';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import type { Size } from '@/lib/map/camera';

interface Props extends Point, Omit<MapMarkerProps, 'coordinate'> {
  box: Size;
  /** Changes whenever the children look different. */
  look: string;
}

const CENTRE = { x: 0.5, y: 0.5 };
/** Text is painted a few frames after it is laid out. */
const PAINT_MS = 250;

/**
 * Android shows a marker as a bitmap of its view. Copying it on every frame is slow, and stopping too soon
 * leaves it blank or out of date, so each look is tracked until it has been laid out and painted.
 */
export function DrawnMarker({ lat, lng, box, look, children, ...props }: Props): ReactElement {
  const [laidOut, setLaidOut] = useState(false);
  const [painted, setPainted] = useState<string | null>(null);
  if (painted !== null && painted !== look) setPainted(null);
  useEffect(() => {
    if (!laidOut) return;
    const timer = setTimeout(() => setPainted(look), PAINT_MS);
    return () => clearTimeout(timer);
  }, [laidOut, look]);

  return (
    <Marker
      {...props}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      tracksViewChanges={painted === null}
      style={box}
    >
      {/* Android sizes the bitmap by the first child, which must not be flattened away. */}
      <View collapsable={false} onLayout={() => setLaidOut(true)} style={box}>
        {children}
      </View>
    </Marker>
  );
}
