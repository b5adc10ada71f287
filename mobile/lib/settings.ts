import { DEFAULT_RADIUS_MI, lookUpZip, RADII_MI, type Area, type RadiusMi } from '@eighth-mile/core';
import { boolean, number, object, string, type ObjectSchema } from 'yup';

export interface Settings {
  ageConfirmed: boolean;
  locationMode: 'gps' | 'zip';
  zip: string | null;
  /** The ZIP's centroid or the GPS point, already rounded. */
  lat: number | null;
  lng: number | null;
  radiusMi: RadiusMi;
}

export const FIRST_SETTINGS: Settings = {
  ageConfirmed: false,
  locationMode: 'zip',
  zip: null,
  lat: null,
  lng: null,
  radiusMi: DEFAULT_RADIUS_MI,
};

const schema: ObjectSchema<Settings> = object({
  ageConfirmed: boolean().defined(),
  locationMode: string()
    .oneOf(['gps', 'zip'] as const)
    .defined(),
  zip: string().nullable().defined(),
  lat: number().nullable().defined(),
  lng: number().nullable().defined(),
  radiusMi: number<RadiusMi>().oneOf(RADII_MI).defined(),
}).defined();

export function readSettings(saved: unknown): Settings {
  return schema.isValidSync(saved, { strict: true }) ? saved : FIRST_SETTINGS;
}

export function areaOf({ lat, lng, radiusMi }: Settings): Area | null {
  return lat === null || lng === null ? null : { lat, lng, radiusMi };
}

export function placeNameOf({ locationMode, zip, lat }: Settings): string | null {
  if (lat === null) return null;
  return locationMode === 'gps' || zip === null ? 'My location' : (lookUpZip(zip).found?.place ?? zip);
}

export function widerRadius(radiusMi: number): RadiusMi | null {
  return RADII_MI.find((wider) => wider > radiusMi) ?? null;
}
