import { distanceMi, RADII_MI, seededRandom } from '@eighth-mile/core';
import * as fc from 'fast-check';
import {
  fitArea,
  MAX_ZOOM,
  MIN_ZOOM,
  positionInView,
  project,
  reveal,
  sameView,
  unproject,
  worldWidth,
} from './camera';
import { rankStores } from './map-stores';
import { cameraToSplit, layoutPins, PILL_BOX, pinsNearView } from './pin-layout';
import { cameraOf, regionOf } from './region';
import { miscounted, mispriced, overlaps } from './testing/layout-faults';
import { DOWNTOWN, nearbyStore, NOW } from './testing/stores';
import { townsToLabel } from './town-labels';

const SEEDED = { seed: 8, numRuns: 300 };
const VIEW = { width: 360, height: 340 };
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const zooms = between(MIN_ZOOM, MAX_ZOOM + 2);

/** Stores from miles to metres apart, some on one street and some at one address, with tied and missing prices. */
const markets = fc.tuple(fc.integer(), fc.integer({ min: 0, max: 80 })).map(([seed, count]) => {
  const random = seededRandom(seed);
  const offset = () => (random.next() - 0.5) * random.pick([0, 0.001, 0.02, 0.3, 1.4]);
  return Array.from({ length: count }, (_, id) =>
    nearbyStore(`s${id}`, random.chance(0.75) ? random.between(8, 30) * 100 : null, {
      lat: DOWNTOWN.lat + offset(),
      lng: DOWNTOWN.lng + offset(),
    }),
  );
});
const pinsOf = (stores, zoom) => layoutPins(rankStores(stores, false, NOW), zoom);

test('at any zoom no pins overlap, each store is in one, and each shows its lowest price', () => {
  fc.assert(
    fc.property(markets, zooms, (stores, zoom) => {
      const pins = pinsOf(stores, zoom);
      expect([...overlaps(pins, zoom), ...miscounted(pins, stores), ...mispriced(pins)]).toEqual([]);
    }),
    SEEDED,
  );
});

test('the cheapest store leads a pin, and a store merges only with a pin that it would touch', () => {
  fc.assert(
    fc.property(markets, between(MIN_ZOOM, MAX_ZOOM), (stores, zoom) => {
      const pins = pinsOf(stores, zoom);
      expect(pins.filter(({ lead }) => lead.best)).toHaveLength(Number(stores.some((s) => s.cheapest)));
      const apart = pins.flatMap(({ lead, stores }) =>
        stores.map(({ x, y }) => Math.hypot(x - lead.x, y - lead.y) * worldWidth(zoom)),
      );
      expect(Math.max(0, ...apart)).toBeLessThan(1.25 * Math.hypot(PILL_BOX.width, PILL_BOX.height));
    }),
    SEEDED,
  );
});

test('the order of the reply changes no pin', () => {
  const ids = (pins) => pins.map(({ stores }) => stores.map(({ store }) => store.id));
  fc.assert(
    fc.property(markets, zooms, (stores, zoom) => {
      expect(ids(pinsOf([...stores].reverse(), zoom))).toEqual(ids(pinsOf(stores, zoom)));
    }),
    SEEDED,
  );
});

test('tapping a merged pin zooms in until it splits with its stores in view, unless they share a spot', () => {
  fc.assert(
    fc.property(markets, zooms, (stores, zoom) => {
      for (const pin of pinsOf(stores, zoom)) {
        const camera = cameraToSplit(pin, zoom, VIEW);
        if (!camera) {
          const miles = pin.stores.map(({ store }) => distanceMi(store, pin.lead.store));
          expect(Math.max(...miles)).toBeLessThan(0.05);
          continue;
        }
        expect(camera.zoom).toBeGreaterThan(zoom);
        expect(layoutPins(pin.stores, camera.zoom).length).toBeGreaterThan(1);
        const hidden = pin.stores
          .map((store) => positionInView(store, camera, VIEW))
          .filter(({ x, y }) => x < 0 || y < 0 || x > VIEW.width || y > VIEW.height);
        expect(hidden).toEqual([]);
      }
    }),
    SEEDED,
  );
});

test.each(RADII_MI)('the opening view holds %d miles, with room for a pill on the edge', (radiusMi) => {
  const camera = fitArea({ ...DOWNTOWN, radiusMi }, VIEW, PILL_BOX);
  const { x, y } = project(camera);
  const room = Math.min(VIEW.width - PILL_BOX.width, VIEW.height - PILL_BOX.height);
  const half = room / 2 / worldWidth(camera.zoom);
  expect(distanceMi(DOWNTOWN, unproject({ x: x + half, y })) / radiusMi).toBeCloseTo(1, 2);
});

test('a selected pin is brought above the sheet by a pan, and only if it needs one', () => {
  const camera = { ...DOWNTOWN, zoom: 11 };
  fc.assert(
    fc.property(between(-1, 1), between(-1, 1), between(0, 268), (north, east, sheet) => {
      const place = project({ lat: DOWNTOWN.lat + north / 5, lng: DOWNTOWN.lng + east / 5 });
      const moved = reveal(place, PILL_BOX, camera, VIEW, sheet) ?? camera;
      const { x, y } = positionInView(place, moved, VIEW);
      expect(moved.zoom).toBe(11);
      expect(Math.min(x, VIEW.width - x)).toBeGreaterThan(PILL_BOX.width / 2);
      expect(Math.min(y, VIEW.height - sheet - y)).toBeGreaterThan(PILL_BOX.height / 2);
      expect(reveal(place, PILL_BOX, moved, VIEW, sheet)).toBeNull();
    }),
    SEEDED,
  );
});

test('a camera survives the trip through a phone map’s region', () => {
  expect(regionOf({ lat: 0, lng: 0, zoom: 8 }, { width: 256, height: 256 }).longitudeDelta).toBe(360 / 256);
  fc.assert(
    fc.property(between(41, 48), between(-90, -82), zooms, (lat, lng, zoom) =>
      sameView(cameraOf(regionOf({ lat, lng, zoom }, VIEW), VIEW), { lat, lng, zoom }),
    ),
    SEEDED,
  );
});

test('pins far outside the view are not drawn', () => {
  const pins = pinsOf([nearbyStore('here', 900), nearbyStore('far', 800, { lat: 42.9 })], 13);
  expect(pinsNearView(pins, { ...DOWNTOWN, zoom: 13 }, VIEW).map(({ lead }) => lead.store.id)).toEqual([
    'here',
  ]);
});

test('a town is named only where no pin or larger town is', () => {
  const towns = [
    { name: 'Under a pill', lat: 42.5, lng: -83.2 },
    { name: 'Large', lat: 42.7, lng: -83.2 },
    { name: 'Small neighbour', lat: 42.701, lng: -83.21 },
  ];
  const pins = pinsOf([nearbyStore('a', 900, { lat: 42.5, lng: -83.2 })], 10);
  expect(townsToLabel(towns, pins, DOWNTOWN, 10).map(({ name }) => name)).toEqual(['Large']);
});
