import type { Area } from '../api';
import { directionOf, milesAcross } from '../geo/distance';
import { remember } from '../remember';
import type { Shelf } from './shelf';

/** The miles to each of the market's shelves, by its place among them. Those left out are `OUT_OF_REACH`. */
export type Reach = readonly number[];
export const OUT_OF_REACH = Infinity;

/** Distances are rounded before they are compared, so that the phone can break a tie as the server does. */
export const STEPS_PER_MILE = 10_000;

/** Side by side in memory, since each request reads them all. */
const directionsOf = remember((shelves: readonly Shelf[]) =>
  Float64Array.from(shelves.flatMap(({ store }) => directionOf(store))),
);

export function reachOf(shelves: readonly Shelf[], area: Area): Reach {
  const directions = directionsOf(shelves);
  const [x, y, z] = directionOf(area);
  const reach: number[] = [];
  for (let at = 0; at < directions.length; at += 3) {
    const miles = milesAcross(
      x - (directions[at] ?? NaN),
      y - (directions[at + 1] ?? NaN),
      z - (directions[at + 2] ?? NaN),
    );
    reach.push(miles <= area.radiusMi ? Math.round(miles * STEPS_PER_MILE) / STEPS_PER_MILE : OUT_OF_REACH);
  }
  return reach;
}

export function narrowed(reach: Reach, isWanted: (place: number) => boolean): Reach {
  return reach.map((miles, place) => (miles !== OUT_OF_REACH && isWanted(place) ? miles : OUT_OF_REACH));
}

export interface NearShelf {
  shelf: Shelf;
  place: number;
  distanceMi: number;
}

/** Of two as near, the one with the earlier place comes first. */
export function nearestFirst(reach: Reach, shelves: readonly Shelf[]): NearShelf[] {
  // Distance and place as one number, which sorts with no comparison to call.
  const keys: number[] = [];
  reach.forEach((miles, place) => {
    if (miles !== OUT_OF_REACH) keys.push(Math.round(miles * STEPS_PER_MILE) * reach.length + place);
  });
  const near: NearShelf[] = [];
  for (const key of new Float64Array(keys).sort()) {
    const place = key - Math.floor(key / reach.length) * reach.length;
    const shelf = shelves[place];
    if (shelf !== undefined) near.push({ shelf, place, distanceMi: reach[place] ?? OUT_OF_REACH });
  }
  return near;
}
