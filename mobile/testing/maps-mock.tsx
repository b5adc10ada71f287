import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Each region that the app has moved the map to. */
export const animateToRegion = jest.fn();
/** The identifier of each marker, each time that it renders. */
export const markerRendered = jest.fn();

/** A map that is ready at once and arrives wherever it is sent. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      animateToRegion(region);
      props.onRegionChangeComplete(region);
    },
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a map gets ready once
  useEffect(() => props.onMapReady(), []);
  return <View {...props} />;
}

export function Marker(props) {
  markerRendered(props.identifier);
  return <Pressable {...props} />;
}

export const Circle = (props) => <View testID="map-radius" {...props} />;
