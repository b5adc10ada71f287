import { lookUpZip, RADII_MI, type Point, type RadiusMi } from '@eighth-mile/core';
import { mixed, number, object, string, type InferType } from 'yup';

import type { Settings } from './settings';

/** The device's position, where there is one, stands in for the ZIP. */
export const locationForm = object({
  point: mixed<Point>().nullable().defined(),
  zip: string()
    .defined()
    .test('michigan', (typed, { parent, createError }) => {
      const { problem } = lookUpZip(typed);
      return parent.point !== null || problem === undefined || createError({ message: problem });
    }),
  radiusMi: number<RadiusMi>().oneOf(RADII_MI).defined(),
});

export type LocationValues = InferType<typeof locationForm>;

export function valuesOf({ locationMode, zip, lat, lng, radiusMi }: Settings): LocationValues {
  const point = locationMode === 'gps' && lat !== null && lng !== null ? { lat, lng } : null;
  return { point, zip: zip ?? '', radiusMi };
}

export function settingsOf({ point, zip, radiusMi }: LocationValues): Partial<Settings> {
  if (point) return { locationMode: 'gps', zip: null, ...point, radiusMi };
  const { found, problem } = lookUpZip(zip);
  if (!found) throw new Error(problem);
  return { locationMode: 'zip', zip: found.zip, lat: found.lat, lng: found.lng, radiusMi };
}
