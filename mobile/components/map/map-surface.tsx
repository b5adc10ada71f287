import Constants from 'expo-constants';
import { memo, useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { METRES_PER_MILE, type Camera } from '@/lib/map/camera';
import { cameraOf, regionOf } from '@/lib/map/region';

import { DrawnMarker } from './drawn-marker';
import { GOOGLE_MAP_STYLE } from './google-map-style';
import { mapColors } from './map-colors';
import { boxOf, HERE_BOX, HereView, layerOf, PinView } from './pin-view';
import { markersOf, type MarkerProps, type SurfaceProps } from './surface-props';

const MOVE_MS = 350;
/** Apple Maps can report a tap on a pin as a tap on the ground too, once it has ruled out a double tap. */
const SAME_TAP_MS = 700;

/** Google's map crashes an Android build that has no key. */
export const canDrawMap = (): boolean =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

const PinMarker = memo(function PinMarker({ id, lat, lng, onPress, ...face }: MarkerProps): ReactElement {
  return (
    <DrawnMarker
      identifier={id}
      lat={lat}
      lng={lng}
      box={boxOf(face)}
      look={JSON.stringify(face)}
      zIndex={layerOf(face)}
      accessibilityRole="button"
      accessibilityLabel={face.label}
      stopPropagation
      onPress={() => onPress(id)}
    >
      <PinView {...face} />
    </DrawnMarker>
  );
});

export function MapSurface(props: SurfaceProps): ReactElement {
  const { area, view, camera, onPinPress, onGroundPress } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(camera.current, view));
  const [ready, setReady] = useState(false);
  const [targetAtStart] = useState(camera.target);
  // A map may take its first region before it knows its size, so it is given it again when ready.
  const move = useEffectEvent((target: Camera) =>
    target === targetAtStart
      ? map.current?.animateToRegion(initialRegion, 0)
      : map.current?.animateToRegion(regionOf(target, view), MOVE_MS),
  );
  useEffect(() => {
    if (ready) move(camera.target);
  }, [ready, camera.target]);

  const pinPressedAt = useRef(0);
  const pressPin = useCallback(
    (id: string) => {
      pinPressedAt.current = Date.now();
      onPinPress(id);
    },
    [onPinPress],
  );

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => ready && camera.onSettled(cameraOf(region, view))}
      onPress={() => Date.now() - pinPressedAt.current > SAME_TAP_MS && onGroundPress()}
      userInterfaceStyle="dark"
      mapType={Platform.select({ ios: 'mutedStandard', default: 'standard' })}
      customMapStyle={GOOGLE_MAP_STYLE}
      // Pins are laid out for a flat map with north up.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      showsCompass={false}
      toolbarEnabled={false}
    >
      <Circle
        center={{ latitude: area.lat, longitude: area.lng }}
        radius={area.radiusMi * METRES_PER_MILE}
        strokeColor={mapColors.radiusLine}
        strokeWidth={1.5}
        fillColor={mapColors.radiusFill}
      />
      <DrawnMarker
        lat={area.lat}
        lng={area.lng}
        box={HERE_BOX}
        look="here"
        zIndex={0}
        accessibilityLabel="Your location"
      >
        <HereView />
      </DrawnMarker>
      {markersOf(props).map(({ key, marker }) => (
        <PinMarker key={key} {...marker} onPress={pressPin} />
      ))}
    </MapView>
  );
}
