import { isInMichigan, MINUTE_MS, type Point } from '@eighth-mile/core';
import * as Location from 'expo-location';

export type LocationProblem = 'denied' | 'switchedOff' | 'timedOut' | 'unavailable' | 'outsideMichigan';
export type LocationReading = { point: Point } | { problem: LocationProblem };

const FIX_TIMEOUT_MS = 15_000;
// In a browser expo-location accepts a cached position of any age, unless told otherwise.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: MINUTE_MS };

/** Three decimals are about 100 m. */
const blur = (degrees: number): number => Math.round(degrees * 1000) / 1000;

async function readPosition(): Promise<LocationReading> {
  const { latitude: lat, longitude: lng } = (await Location.getCurrentPositionAsync(FIX_OPTIONS)).coords;
  return isInMichigan({ lat, lng })
    ? { point: { lat: blur(lat), lng: blur(lng) } }
    : { problem: 'outsideMichigan' };
}

function readPositionInTime(): Promise<LocationReading> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ problem: 'timedOut' }), FIX_TIMEOUT_MS);
    readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for permission, so call it only from the shopper's tap. The exact position never leaves this module. */
export async function locateDevice(): Promise<LocationReading> {
  try {
    // With location switched off iOS reports a refusal, which would send the shopper to the wrong setting.
    if (!(await Location.hasServicesEnabledAsync())) return { problem: 'switchedOff' };
    const { status } = await Location.requestForegroundPermissionsAsync();
    return status === 'granted' ? await readPositionInTime() : { problem: 'denied' };
  } catch {
    return { problem: 'unavailable' };
  }
}
