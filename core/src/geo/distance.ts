export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MI = 3958.7613;
const RADIANS = Math.PI / 180;

/** A point on a globe of radius 1. Measuring between two takes no sines. */
type Direction = [x: number, y: number, z: number];

export function directionOf({ lat, lng }: Point): Direction {
  const fromAxis = Math.cos(lat * RADIANS);
  return [fromAxis * Math.cos(lng * RADIANS), fromAxis * Math.sin(lng * RADIANS), Math.sin(lat * RADIANS)];
}

/** The great-circle distance between two directions that differ by `x`, `y` and `z`. */
export function milesAcross(x: number, y: number, z: number): number {
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(x * x + y * y + z * z) / 2));
}

export function distanceMi(from: Point, to: Point): number {
  const [a, b] = [directionOf(from), directionOf(to)];
  return milesAcross(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

/** "4.1 mi" */
export function formatMiles(miles: number): string {
  return `${miles.toFixed(1)} mi`;
}
