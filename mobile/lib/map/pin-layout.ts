import { fitPlaces, MAX_ZOOM, positionInView, worldWidth, type Camera, type Size } from './camera';
import type { MapStore } from './map-stores';

/** All that a pill draws, its badges included, lies in this box around its store. */
export const PILL_BOX: Size = { width: 60, height: 44 };
/** The part of a dot's touch target that no pill may cover. */
export const DOT_BOX: Size = { width: 24, height: 24 };
/** Room for a map that rounds each pin to a whole pixel. */
const GAP = 2;
const DOT_SPACING = 36;
/** Fine, since rounding the zoom down merges pins that had room. */
const ZOOM_STEP = 1 / 32;

export interface Pin {
  /** The cheapest of its stores. The pin stands on it and shows its price. */
  lead: MapStore;
  /** Cheapest first, beginning with the lead. */
  stores: MapStore[];
}

/** How near, centre to centre, a store may come to a pin before it joins that pin. */
const PILL_TO_PILL: Size = { width: PILL_BOX.width + GAP, height: PILL_BOX.height + GAP };
const DOT_TO_PILL: Size = {
  width: (PILL_BOX.width + DOT_BOX.width) / 2 + GAP,
  height: (PILL_BOX.height + DOT_BOX.height) / 2 + GAP,
};
const DOT_TO_DOT: Size = { width: DOT_SPACING, height: DOT_SPACING };

function reachOf(store: MapStore, { lead }: Pin): Size {
  if (store.match) return PILL_TO_PILL;
  return lead.match ? DOT_TO_PILL : DOT_TO_DOT;
}

/** Rounded down, since pins that are apart at one zoom are apart at every closer one. */
export function layoutZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.floor(zoom / ZOOM_STEP + 1e-6) * ZOOM_STEP);
}

/**
 * Takes the stores as `rankStores` orders them. Each gets a pin of its own unless that would touch an earlier
 * one, and then it joins the nearest such pin. Pins never move once placed, so none can come to overlap,
 * and each is led by its cheapest store.
 */
export function layoutPins(ranked: readonly MapStore[], zoom: number): Pin[] {
  const scale = worldWidth(layoutZoom(zoom));
  const rows = Math.ceil(scale / PILL_TO_PILL.height) + 2;
  // Cells are as large as the longest reach, so only the nine around a store can hold a pin that it touches.
  const grid = new Map<number, Pin[]>();
  const pins: Pin[] = [];
  const cellOf = ({ x, y }: MapStore): number =>
    Math.floor((x * scale) / PILL_TO_PILL.width) * rows + Math.floor((y * scale) / PILL_TO_PILL.height);
  // Counting cells from the first store keeps the keys small integers, which a Map finds fastest.
  const origin = ranked[0] ? cellOf(ranked[0]) : 0;
  const neighbours = [-rows, 0, rows].flatMap((column) => [column - 1, column, column + 1]);

  function nearestTouched(store: MapStore, cell: number): Pin | null {
    let nearest: Pin | null = null;
    let least = Infinity;
    for (const offset of neighbours) {
      const candidates = grid.get(cell + offset);
      if (!candidates) continue;
      for (const pin of candidates) {
        const across = Math.abs(pin.lead.x - store.x) * scale;
        const down = Math.abs(pin.lead.y - store.y) * scale;
        const reach = reachOf(store, pin);
        const apart = across * across + down * down;
        if (across >= reach.width || down >= reach.height || apart >= least) continue;
        nearest = pin;
        least = apart;
      }
    }
    return nearest;
  }

  for (const store of ranked) {
    const cell = cellOf(store) - origin;
    const touched = nearestTouched(store, cell);
    if (touched) {
      touched.stores.push(store);
      continue;
    }
    const pin = { lead: store, stores: [store] };
    pins.push(pin);
    grid.set(cell, [...(grid.get(cell) ?? []), pin]);
  }
  return pins;
}

/** The pins within one screen of the view. On Android each marker is a bitmap, so the rest are not drawn. */
export function pinsNearView(pins: readonly Pin[], camera: Camera, view: Size): Pin[] {
  return pins.filter(({ lead }) => {
    const { x, y } = positionInView(lead, camera, view);
    return x > -view.width && x < 2 * view.width && y > -view.height && y < 2 * view.height;
  });
}

/** The view in which a merged pin comes apart. Null if its stores stand at one spot, which no zoom separates. */
export function cameraToSplit({ stores }: Pin, zoom: number, view: Size): Camera | null {
  const staysMerged = (at: number): boolean => layoutPins(stores, at).length === 1;
  if (staysMerged(MAX_ZOOM)) return null;
  let splitsAt = layoutZoom(zoom);
  while (staysMerged(splitsAt)) splitsAt += ZOOM_STEP;
  const fitted = fitPlaces(stores, view, { width: 1.5 * PILL_BOX.width, height: 2 * PILL_BOX.height });
  // Fitting two neighbours to the whole screen would lose the streets around them.
  const closer = Math.min(fitted.zoom, splitsAt + 1.5);
  return { ...fitted, zoom: Math.max(closer, splitsAt) };
}
