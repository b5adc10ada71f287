import { seededRandom, type OpeningHours, type Random } from '@eighth-mile/core';
import type { StoreRecord } from '../../catalog/store-record';
import { seedOf, shuffled } from './chance';
import { inventPlace } from './places';

export interface SampleStore {
  record: StoreRecord;
  seed: number;
  /** The hours of the clock that it keeps every day; past 24 is after midnight. */
  opens: number;
  closes: number;
  /** Its menu was last read too long ago to trust. */
  stale: boolean;
}

const NAMES = `Alder Street, Amber Lantern, Anvil & Ivy, Bellwether, Birch & Brass, Blue Awning, Brickyard,
  Carriage House, Cattail, Chrome Fern, Cinder Lane, Copper Finch, Crankshaft, Dovetail, Drydock, Elm & Ember,
  Ferry Bell, Flywheel, Freighter, Gaslamp, Glass Heron, Hood Ornament, Juniper Row, Kingfisher, Lamplighter,
  Linden Park, Little Pheasant, Maple Depot, Marquee, Mayfly, Millrace, Night Ferry, Old Trolley, Paper Crane,
  Pinstripe, Porch Light, Red Viaduct, Ribbon Farm, Rivet, Roundhouse, Salt Mine, Second Shift, Silver Piston,
  Streetcar, Tailfin, Tin Ceiling, Turntable, Velvet Oak, Water Tower, Whitewall`.split(/,\s+/);
const TRADES = ['Cannabis', 'Provisions', 'Dispensary', 'Remedies', 'Botanicals', 'Supply Co.'];

const DAILY_HOURS: [opens: number, closes: number][] = [
  [9, 21],
  [9, 21],
  [9, 22],
  [9, 22],
  [10, 20],
  [10, 22],
  [8, 23],
  [7, 23],
  [9, 24],
  [8, 26],
];

function weekOf(opens: number, closes: number, random: Random): OpeningHours[] {
  const clock = (hour: number): string => `${String(hour % 24).padStart(2, '0')}:00`;
  const weekendExtra = closes < 26 ? random.pick([0, 0, 1, 2]) : 0;
  const weekdays = random.chance(0.05) ? [1, 2, 3, 4, 5, 6] : [0, 1, 2, 3, 4, 5, 6];
  return weekdays.map((weekday) => ({
    weekday,
    open: clock(opens),
    close: clock(closes + (weekday >= 5 ? weekendExtra : 0)),
  }));
}

/** Invented stores, the most central first. */
export function sampleStores(seed: number, count: number): SampleStore[] {
  const names = shuffled(NAMES, seededRandom(seed));
  return Array.from({ length: count }, (_, index) => {
    const storeSeed = seedOf(seed, index);
    const random = seededRandom(storeSeed);
    const trade = TRADES[(index + Math.floor(index / NAMES.length) * 5) % TRADES.length];
    const branch = Math.floor(index / (NAMES.length * TRADES.length));
    const name = `${names[index % NAMES.length]} ${trade}${branch ? ` No. ${branch + 1}` : ''}`;
    const number = String(index + 1).padStart(4, '0');
    const [opens, closes] = random.pick(DAILY_HOURS);
    const record: StoreRecord = {
      id: `sample-${number}`,
      name,
      // The state's numbers are far below this range.
      licenseNo: `AU-R-99${number}`,
      ...inventPlace(index / count, random),
      phone: index % 17 === 8 ? null : `(313) 555-01${number.slice(-2)}`,
      menuUrl: `https://${name.toLowerCase().replace(/[^a-z\d]/g, '')}.example/menu`,
      hours: index % 19 === 6 ? [] : weekOf(opens, closes, random),
      taxIncluded: false,
      provider: null,
      menuId: null,
      apiUrl: null,
    };
    return { record, seed: storeSeed, opens, closes, stale: index % 29 === 11 };
  });
}
