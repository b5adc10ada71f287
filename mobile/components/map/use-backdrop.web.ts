import type { FeatureCollection } from 'geojson';
import {
  canvas,
  geoJSON,
  layerGroup,
  rectangle,
  type LatLngTuple,
  type Map as LeafletMap,
  type PathOptions,
} from 'leaflet';
import { useEffect, useMemo, useState } from 'react';

import { useIsOffline } from '@/hooks/use-is-offline';
import type { Town } from '@/lib/map/town-labels';

import { mapColors } from './map-colors';

/** In the order in which they are painted. */
const LAYER_STYLES = {
  countyLines: { color: mapColors.boundary, weight: 1, dashArray: '2 4' },
  water: { color: mapColors.shore, weight: 1, fillColor: mapColors.water, fillOpacity: 1 },
  islands: { color: mapColors.shore, weight: 1, fillColor: mapColors.land, fillOpacity: 1 },
  roads: { color: mapColors.road, weight: 1 },
  freeways: { color: mapColors.freeway, weight: 1.5 },
} satisfies Record<string, PathOptions>;

const EXTENT: LatLngTuple[] = [
  [41.6, -84.6],
  [43.4, -82],
];
/** Faint frames of land, one over another, fade the ground out where the data is cut off. */
const FADE_WEIGHTS = [4, 4, 4, 8, 12, 16, 20, 26, 32, 38, 44, 52, 60];

type LayerName = keyof typeof LAYER_STYLES;
type Backdrop = Record<LayerName, FeatureCollection> & {
  towns: [name: string, lat: number, lng: number, population: number][];
};

/** Paints water and roads under the map, and gives the towns, largest first. The pins don't wait for it. */
export function useBackdrop(map: LeafletMap): Town[] {
  const [backdrop, setBackdrop] = useState<Backdrop | null>(null);
  const offline = useIsOffline();

  // The file is a download of its own. If that fails the ground stays plain, until the connection is back.
  useEffect(() => {
    import('@/assets/map/backdrop.json').then(
      (file) => setBackdrop(file.default as unknown as Backdrop),
      () => undefined,
    );
  }, [offline]);

  useEffect(() => {
    if (!backdrop) return;
    // Leaflet's lowest pane, which has no tiles to hold here.
    const renderer = canvas({ pane: 'tilePane', padding: 0.5 });
    const layers = (Object.keys(LAYER_STYLES) as LayerName[]).map((name) =>
      geoJSON(backdrop[name], { style: { ...LAYER_STYLES[name], renderer }, interactive: false }),
    );
    const fade = FADE_WEIGHTS.map((weight) =>
      rectangle(EXTENT, {
        renderer,
        weight,
        color: mapColors.land,
        opacity: 0.2,
        fill: false,
        interactive: false,
      }),
    );
    const ground = layerGroup([...layers, ...fade]).addTo(map);
    return () => {
      ground.remove();
      renderer.remove();
    };
  }, [map, backdrop]);

  return useMemo(() => backdrop?.towns.map(([name, lat, lng]) => ({ name, lat, lng })) ?? [], [backdrop]);
}
