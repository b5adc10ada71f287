import { DEFAULT_RADIUS_MI, lookUpZip, RADII_MI, type Area, type RadiusMi } from '@eighth-mile/core';
import { boolean, number, object, string, type ObjectSchema } from 'yup';

export interface Settings {
  ageConfirmed: boolean;
  locationMode: 'gps' | 'zip';
  zip: string | null;
  /** The ZIP's centroid or the GPS point. */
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

/** Three decimals are about 100 m. */
const blur = (degrees: number): number => Math.round(degrees * 1000) / 1000;

/** All that a request says of where the shopper is. A ZIP's centroid is no secret, and goes as it is. */
export function areaOf({ locationMode, lat, lng, radiusMi }: Settings): Area | null {
  if (lat === null || lng === null) return null;
  return locationMode === 'gps' ? { lat: blur(lat), lng: blur(lng), radiusMi } : { lat, lng, radiusMi };
}

export function placeNameOf({ locationMode, zip, lat }: Settings): string | null {
  if (lat === null) return null;
  return locationMode === 'gps' || zip === null ? 'My location' : (lookUpZip(zip).found?.place ?? zip);
}

export function widerRadius(radiusMi: number): RadiusMi | null {
  return RADII_MI.find((wider) => wider > radiusMi) ?? null;
}
