export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MI = 3958.7613;
const RADIANS = Math.PI / 180;

/** The great-circle distance. */
export function distanceMi(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "4.1 mi" */
export function formatMiles(miles: number): string {
  return `${miles.toFixed(1)} mi`;
}
