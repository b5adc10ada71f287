import { join } from 'node:path';
import { seededRandom, type NearbyStore } from '@eighth-mile/core';
import { readInput } from '../collector/files/input';
import { readTable } from '../collector/files/table';
import { MAX_ZOOM, MIN_ZOOM } from '../mobile/lib/map/camera';
import { rankStores } from '../mobile/lib/map/map-stores';
import { layoutPins } from '../mobile/lib/map/pin-layout';
import { miscounted, mispriced, overlaps } from '../mobile/lib/map/testing/layout-faults';
import { nearbyStore, NOW } from '../mobile/lib/map/testing/stores';
import type { Score } from './score';

const ZOOMS = Array.from({ length: (MAX_ZOOM + 1 - MIN_ZOOM) * 8 + 1 }, (_, step) => MIN_ZOOM + step / 8);
/** The share of stores with a match. Prices decide which store leads a pin, so each share gets its own. */
const MATCH_RATES = [1, 0.9, 0.5, 0.1];

function pricedStores(sharedDir: string): NearbyStore[][] {
  const input = readInput(join(sharedDir, 'michigan', 'metro-retailers.csv'));
  const { rows } = readTable(input, { required: ['lat', 'lng'] });
  const random = seededRandom(8);
  return MATCH_RATES.map((rate) =>
    rows.map(({ line, cells }) =>
      nearbyStore(`line ${line}`, random.chance(rate) ? random.between(8, 45) * 100 : null, {
        lat: Number(cells.lat),
        lng: Number(cells.lng),
      }),
    ),
  );
}

/** Lays out the real positions of metro Detroit's retailers, with seeded prices, at every eighth of a zoom level. */
export function checkPinLayout(sharedDir: string): Score[] {
  const layouts = pricedStores(sharedDir).flatMap((stores) => {
    const ranked = rankStores(stores, false, NOW);
    return ZOOMS.map((zoom) => ({ stores, zoom, pins: layoutPins(ranked, zoom) }));
  });
  const score = (name: string, faultsOf: (layout: (typeof layouts)[number]) => string[]): Score => {
    const misses = layouts.flatMap((layout) => {
      const [fault] = faultsOf(layout);
      return fault ? [`zoom ${layout.zoom}: ${fault}`] : [];
    });
    return { name, right: layouts.length - misses.length, total: layouts.length, misses };
  };
  return [
    score('Map layouts with no overlap', ({ pins, zoom }) => overlaps(pins, zoom)),
    score('Map layouts with each store in one pin', ({ pins, stores }) => miscounted(pins, stores)),
    score('Map layouts with each pin at its lowest price', ({ pins }) => mispriced(pins)),
  ];
}
