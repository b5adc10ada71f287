import { distanceMi, lookUpZip, type Point, type Random, type ZipPlace } from '@eighth-mile/core';

export interface Place extends Point {
  address: string;
  city: string;
  zip: string;
}

type Spot = [lat: number, lng: number, houseNumber: number];
type Road = [name: string, weight: number, from: Spot, to: Spot];

const DOWNTOWN: Point = { lat: 42.3316, lng: -83.0474 };

/** Straight stretches of main roads, all well inland. */
const ROADS: Road[] = [
  ['E 8 Mile Rd', 6, [42.4462, -83.1, 100], [42.4497, -82.95, 17_000]],
  ['W 8 Mile Rd', 6, [42.446, -83.105, 100], [42.4422, -83.3, 25_000]],
  ['Woodward Ave', 2, [42.3385, -83.0525, 2200], [42.4465, -83.123, 20_500]],
  ['Woodward Ave', 3, [42.448, -83.124, 20_800], [42.546, -83.21, 34_900]],
  ['Gratiot Ave', 2, [42.342, -83.038, 1300], [42.45, -82.966, 15_200]],
  ['Gratiot Ave', 3, [42.452, -82.965, 21_000], [42.58, -82.887, 38_000]],
  ['Michigan Ave', 2, [42.3315, -83.062, 1200], [42.33, -83.15, 8800]],
  ['Michigan Ave', 3, [42.304, -83.26, 23_000], [42.281, -83.39, 36_000]],
  ['Grand River Ave', 3, [42.34, -83.066, 2900], [42.428, -83.277, 24_000]],
  ['Fort St', 2, [42.306, -83.112, 6900], [42.254, -83.168, 14_000]],
  ['Fort St', 2, [42.25, -83.175, 1600], [42.16, -83.195, 20_000]],
  ['Van Dyke Ave', 4, [42.405, -83.023, 11_000], [42.63, -83.033, 45_500]],
  ['John R Rd', 3, [42.45, -83.103, 21_000], [42.54, -83.108, 33_000]],
  ['Telegraph Rd', 2, [42.22, -83.268, 1000], [42.47, -83.283, 25_000]],
  ['Ford Rd', 2, [42.329, -83.2, 15_000], [42.323, -83.42, 38_000]],
  ['Dixie Hwy', 1, [42.66, -83.33, 2200], [42.72, -83.39, 6200]],
  ['Washtenaw Ave', 1, [42.246, -83.63, 900], [42.262, -83.71, 3400]],
];
const WEIGHTED_ROADS = ROADS.flatMap((road) => Array.from({ length: road[1] }, () => road));

/** Of every 140 licensed stores, how many stand within each distance of downtown. */
const RINGS = [
  { fromMi: 0.5, toMi: 4.8, stores: 13 },
  { fromMi: 5.2, toMi: 9.8, stores: 71 },
  { fromMi: 10.2, toMi: 24.8, stores: 136 },
];
const OUTSKIRTS = { fromMi: 25.2, toMi: 50, stores: 140 };

let metroZips: ZipPlace[] | undefined;

function nearestZip(point: Point): ZipPlace {
  metroZips ??= Array.from({ length: 399 }, (_, at) => lookUpZip(String(48_001 + at)).found ?? []).flat();
  return metroZips.reduce((best, zip) => (distanceMi(point, zip) < distanceMi(point, best) ? zip : best));
}

/** An invented address. `share` runs from 0, for the most central store, towards 1. */
export function inventPlace(share: number, random: Random): Place {
  const { fromMi, toMi } = RINGS.find(({ stores }) => share < stores / OUTSKIRTS.stores) ?? OUTSKIRTS;
  for (;;) {
    const [road, , from, to] = random.pick(WEIGHTED_ROADS);
    const along = random.next();
    const at = (part: 0 | 1 | 2): number => from[part] + (to[part] - from[part]) * along;
    const point = { lat: Number(at(0).toFixed(5)), lng: Number(at(1).toFixed(5)) };
    const miles = distanceMi(DOWNTOWN, point);
    if (miles < fromMi || miles > toMi) continue;
    const { place, zip } = nearestZip(point);
    return { ...point, address: `${Math.round(at(2))} ${road}`, city: place, zip };
  }
}
