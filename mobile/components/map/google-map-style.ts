import type { MapStyleElement } from 'react-native-maps';

import { mapColors } from './map-colors';

const hidden = [{ visibility: 'off' }];

/** Android's map. Apple Maps takes no style, and is asked for its own muted dark one. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: hidden },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: mapColors.boundary }] },
  { featureType: 'poi', stylers: hidden },
  { featureType: 'transit', stylers: hidden },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: mapColors.freeway }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
