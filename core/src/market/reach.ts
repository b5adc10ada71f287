import type { Area } from '../api';
import { directionOf, milesAcross } from '../geo/distance';
import { remember } from '../remember';
import type { Shelf } from './shelf';

/** Distances are rounded to whole steps before they are compared, so that the phone can break a tie as the server does. */
export const STEPS_PER_MILE = 10_000;
export type Steps = number;
/** `Math.round` takes a branch that the CPU can't predict, and a request rounds once for each store. */
export const stepsOf = (miles: number): Steps => (miles * STEPS_PER_MILE + 0.5) | 0;
export const milesOf = (steps: Steps): number => steps / STEPS_PER_MILE;

/** How far each of the market's shelves is, by its place among them. Those left out are `OUT_OF_REACH`. */
export type Reach = readonly Steps[];
export const OUT_OF_REACH = -1;

/** Side by side in memory, since each request reads them all. */
const directionsOf = remember((shelves: readonly Shelf[]) =>
  Float64Array.from(shelves.flatMap(({ store }) => directionOf(store))),
);

export function reachOf(shelves: readonly Shelf[], area: Area): Reach {
  const directions = directionsOf(shelves);
  const [x, y, z] = directionOf(area);
  return shelves.map((_, place) => {
    const miles = milesAcross(
      x - (directions[3 * place] ?? NaN),
      y - (directions[3 * place + 1] ?? NaN),
      z - (directions[3 * place + 2] ?? NaN),
    );
    return miles <= area.radiusMi ? stepsOf(miles) : OUT_OF_REACH;
  });
}

/** Used again, since making a typed array costs as much as sorting it. */
let keys = new Float64Array(0);

/** The places in reach. Of two as near, the earlier comes first. */
export function nearestFirst(reach: Reach): number[] {
  // Distance and place as one number, which sorts with no comparison to call.
  if (keys.length < reach.length) keys = new Float64Array(reach.length);
  let count = 0;
  reach.forEach((steps, place) => {
    if (steps !== OUT_OF_REACH) keys[count++] = steps * reach.length + place;
  });
  keys.subarray(0, count).sort();
  const places: number[] = [];
  for (let at = 0; at < count; at++) {
    const key = keys[at] ?? 0;
    places.push((key - Math.floor(key / reach.length) * reach.length) | 0);
  }
  return places;
}

interface NearShelf {
  shelf: Shelf;
  place: number;
  distanceMi: number;
}

export function shelvesIn(
  reach: Reach,
  shelves: readonly Shelf[],
  places = nearestFirst(reach),
): NearShelf[] {
  const near: NearShelf[] = [];
  for (const place of places) {
    const shelf = shelves[place];
    if (shelf !== undefined) near.push({ shelf, place, distanceMi: milesOf(reach[place] ?? 0) });
  }
  return near;
}
