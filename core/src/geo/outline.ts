import type { Point } from './distance';
import outline from './michigan-outline.json';

/** The state's waters count. A line due east from a point inside crosses the border an odd number of times. */
export function isInMichigan({ lat, lng }: Point): boolean {
  let inside = false;
  for (const ring of outline.coordinates) {
    ring.forEach(([toLng = 0, toLat = 0], at) => {
      const [fromLng = 0, fromLat = 0] = ring.at(at - 1) ?? [];
      if (fromLat > lat === toLat > lat) return;
      if (lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng)) inside = !inside;
    });
  }
  return inside;
}
