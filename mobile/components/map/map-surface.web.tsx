import 'leaflet/dist/leaflet.css';

import { circle, map as createMap, type Map as LeafletMap } from 'leaflet';
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { MAX_ZOOM, METRES_PER_MILE, MIN_ZOOM } from '@/lib/map/camera';
import { townsToLabel } from '@/lib/map/town-labels';

import { LeafletMarker } from './leaflet-marker.web';
import { mapColors } from './map-colors';
import { boxOf, HERE_BOX, HereView, layerOf, PinView } from './pin-view';
import { markersOf, type MarkerProps, type SurfaceProps } from './surface-props';
import { useBackdrop } from './use-backdrop.web';

type OnMap<Props> = Props & { map: LeafletMap };

const TOWN_BOX = { width: 160, height: 14 };

export const canDrawMap = (): boolean => true;

const PinMarker = memo(function PinMarker({
  map,
  id,
  lat,
  lng,
  onPress,
  ...face
}: OnMap<MarkerProps>): ReactElement {
  const button = { label: face.label, expanded: face.selected, onPress: () => onPress(id) };
  return (
    <LeafletMarker map={map} lat={lat} lng={lng} box={boxOf(face)} layer={layerOf(face)} button={button}>
      <PinView {...face} />
    </LeafletMarker>
  );
});

function useMovement({ map, view, camera, onGroundPress }: OnMap<SurfaceProps>): void {
  const settle = useEffectEvent(() => {
    const { lat, lng } = map.getCenter();
    camera.onSettled({ lat, lng, zoom: map.getZoom() });
  });
  const pressGround = useEffectEvent(onGroundPress);

  // Resizing ends in a `moveend` too, which is no move of the shopper's, so the listener is added after it.
  useEffect(() => {
    map.invalidateSize({ animate: false });
    const handlers = { moveend: () => settle(), click: () => pressGround() };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, view]);

  const { target } = camera;
  const [targetAtStart] = useState(target);
  useEffect(() => {
    const animate = !matchMedia('(prefers-reduced-motion: reduce)').matches;
    if (target !== targetAtStart) map.flyTo(target, target.zoom, { animate, duration: 0.35 });
  }, [map, target, targetAtStart]);
}

function Layers(props: OnMap<SurfaceProps>): ReactElement {
  const { map, area, pins } = props;
  const { zoom } = props.camera.current;
  useMovement(props);
  const towns = useBackdrop(map);
  const labelled = useMemo(() => townsToLabel(towns, pins, area, zoom), [towns, pins, area, zoom]);

  useEffect(() => {
    const ring = circle(area, {
      radius: area.radiusMi * METRES_PER_MILE,
      color: mapColors.radiusLine,
      weight: 1.5,
      fillColor: mapColors.radiusFill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => void ring.remove();
  }, [map, area]);

  return (
    <>
      {labelled.map(({ name, lat, lng }) => (
        <LeafletMarker key={`${name} ${lat}`} map={map} lat={lat} lng={lng} box={TOWN_BOX} layer={-1}>
          <Text style={styles.town}>{name}</Text>
        </LeafletMarker>
      ))}
      <LeafletMarker map={map} lat={area.lat} lng={area.lng} box={HERE_BOX} layer={0}>
        <HereView />
      </LeafletMarker>
      {markersOf(props).map(({ key, marker }) => (
        <PinMarker key={key} map={map} {...marker} onPress={props.onPinPress} />
      ))}
    </>
  );
}

export function MapSurface(props: SurfaceProps): ReactElement {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [start] = useState(props.camera.current);
  const attach = useCallback(
    (element: HTMLDivElement) => {
      const created = createMap(element, {
        center: start,
        zoom: start.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0,
        // Leaflet's zoom transition outlives a map that is removed during it, and then throws.
        zoomAnimation: false,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
      });
      setMap(created);
      return () => void created.remove();
    },
    [start],
  );

  return (
    <>
      <div ref={attach} data-testid="map" role="group" aria-label="Map of stores" style={CONTAINER} />
      {map && <Layers map={map} {...props} />}
    </>
  );
}

/** With a z-index of its own, Leaflet's panes stay under the buttons and the sheet. */
const CONTAINER = { position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land } as const;

const styles = StyleSheet.create({
  town: {
    display: 'flex',
    justifyContent: 'center',
    color: mapColors.label,
    fontSize: 11,
    lineHeight: TOWN_BOX.height,
  },
});
