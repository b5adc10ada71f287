import { EARTH_RADIUS_MI, type Area, type Point } from '@eighth-mile/core';

export interface Size {
  width: number;
  height: number;
}

/** What the map looks at. At zoom 0 the world is 256 points wide, and each step doubles it. */
export interface Camera extends Point {
  zoom: number;
}

/** A place on the Web Mercator square, from 0 to 1 eastward and southward. */
export interface Projected {
  x: number;
  y: number;
}

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 17;
export const METRES_PER_MILE = 1609.344;
const WORLD_POINTS = 256;
const RADIANS = Math.PI / 180;

export const worldWidth = (zoom: number): number => WORLD_POINTS * 2 ** zoom;

export function project({ lat, lng }: Point): Projected {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI) };
}

export function unproject({ x, y }: Projected): Point {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: (x - 0.5) * 360 };
}

/** Where a place is drawn, in points from the view's top left corner. */
export function positionInView(place: Projected, camera: Camera, view: Size): Projected {
  const centre = project(camera);
  const scale = worldWidth(camera.zoom);
  return {
    x: (place.x - centre.x) * scale + view.width / 2,
    y: (place.y - centre.y) * scale + view.height / 2,
  };
}

/** The closest view of all the places that leaves `margin` free, half of it on each side. */
export function fitPlaces(places: readonly Projected[], view: Size, margin: Size): Camera {
  const xs = places.map(({ x }) => x);
  const ys = places.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(1, view.width - margin.width) / (right - left),
    Math.max(1, view.height - margin.height) / (bottom - top),
  );
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, Math.log2(scale / WORLD_POINTS)));
  return { ...unproject({ x: (left + right) / 2, y: (top + bottom) / 2 }), zoom };
}

export function fitArea({ lat, lng, radiusMi }: Area, view: Size, margin: Size): Camera {
  const angle = radiusMi / EARTH_RADIUS_MI;
  const north = angle / RADIANS;
  const east = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  const corners = [
    { lat: lat + north, lng: lng - east },
    { lat: lat - north, lng: lng + east },
  ];
  return fitPlaces(corners.map(project), view, margin);
}

/** The pan that brings a pin of `size` into the view above a sheet; null if it is there already. */
export function reveal(
  place: Projected,
  size: Size,
  camera: Camera,
  view: Size,
  sheetHeight: number,
): Camera | null {
  const at = positionInView(place, camera, view);
  const shift = (position: number, inset: number, room: number): number =>
    position >= inset && position <= room - inset ? 0 : position - room / 2;
  const right = shift(at.x, size.width, view.width);
  const down = shift(at.y, size.height, view.height - sheetHeight);
  if (Math.abs(right) < 1 && Math.abs(down) < 1) return null;
  const centre = project(camera);
  const scale = worldWidth(camera.zoom);
  return { ...unproject({ x: centre.x + right / scale, y: centre.y + down / scale }), zoom: camera.zoom };
}

/** Whether two cameras show the same, give or take a map's rounding. */
export function sameView(a: Camera, b: Camera): boolean {
  const { x, y } = positionInView(project(a), b, { width: 0, height: 0 });
  return Math.abs(a.zoom - b.zoom) < 0.01 && Math.hypot(x, y) < 2;
}
