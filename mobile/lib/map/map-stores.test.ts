import { HOUR_MS, toIso } from '@eighth-mile/core';
import { comparisonLine } from './comparison-line';
import { DEFAULT_FILTER, readFilter, toStoresFilter } from './map-filter';
import { rankStores } from './map-stores';
import { faceOf } from './pin-face';
import { layoutPins } from './pin-layout';
import { summaryLine } from './summary-line';
import { everyDay, nearbyStore, NOW } from './testing/stores';

const GRAM = { size: '1g', sizeGrams: 1 };
const EVENINGS = everyDay('17:00', '23:00');
const rank = (stores, openOnly = false) => rankStores(stores, openOnly, NOW);
const atPrices = (...dollars) =>
  rank(dollars.map((price, id) => nearbyStore(`s${id}`, price && price * 100)));

test('stores rank by price, then price per gram, distance and id, with no match last', () => {
  const ranked = rank([
    nearbyStore('none', null, { distanceMi: 0 }),
    nearbyStore('gram', 1000, { distanceMi: 1, listing: GRAM }),
    nearbyStore('far', 1000, { distanceMi: 9 }),
    nearbyStore('b', 1000, { distanceMi: 2 }),
    nearbyStore('a', 1000, { distanceMi: 2 }),
    nearbyStore('cheapest', 999, { distanceMi: 10 }),
  ]);
  expect(ranked.map(({ store }) => store.id)).toEqual(['cheapest', 'a', 'b', 'far', 'gram', 'none']);
  expect(ranked.filter(({ best }) => best)).toEqual([ranked[0]]);
});

test('a saved sale price goes back up when the sale ends, and loses its rank', () => {
  const sale = { originalPriceCents: 3000, priceEndsAt: toIso(NOW + HOUR_MS) };
  const stores = [nearbyStore('sale', 1000, { listing: sale }), nearbyStore('steady', 2000)];
  const shown = (now) =>
    rankStores(stores, false, now).map(({ store, match }) => [store.id, match.listing.priceCents]);
  expect(shown(NOW)).toEqual([
    ['sale', 1000],
    ['steady', 2000],
  ]);
  expect(shown(NOW + HOUR_MS)).toEqual([
    ['steady', 2000],
    ['sale', 3000],
  ]);
});

test('"Open now" unprices closed stores and those with unknown hours, and keeps them on the map', () => {
  const stores = [
    nearbyStore('closed', 800, { hours: EVENINGS }),
    nearbyStore('unknown', 900, { hours: [] }),
    nearbyStore('open', 2000),
  ];
  expect(rank(stores, true).map(({ store, match, closed }) => [store.id, match !== null, closed])).toEqual([
    ['open', true, false],
    ['closed', false, true],
    ['unknown', false, false],
  ]);
});

test.each([
  [[10, 12, 20, 22, 30, 40], 'cheap cheap middling middling dear dear'],
  [[10, 20], 'cheap dear'],
  [[20, 20, 20], 'middling middling middling'],
  [[10, 20, 20, 20, 20, 20, 30], 'cheap middling middling middling middling middling dear'],
])('the tiers of %j', (dollars, tiers) => {
  expect(
    atPrices(...dollars)
      .map(({ tier }) => tier)
      .join(' '),
  ).toBe(tiers);
});

test('mixed or unknown sizes have no tiers', () => {
  const each = { listing: { size: 'each', sizeGrams: null } };
  const tiers = (stores) => rank(stores).map(({ tier }) => tier);
  expect(tiers([nearbyStore('a', 500, { listing: GRAM }), nearbyStore('b', 2000)])).toEqual([null, null]);
  expect(tiers([nearbyStore('a', 500, each), nearbyStore('b', 2000, each)])).toEqual([null, null]);
});

test.each([
  [[30, null, 12, 20], '3 of 4 stores · from $12 · typical $20'],
  [[12.5, 20, 25, 90], '4 of 4 stores · from $12.50 · typical $20'],
  [[12], '1 of 1 store · from $12'],
  [[null, null], '0 of 2 stores'],
])('the summary of %j', (dollars, line) => {
  expect(summaryLine(atPrices(...dollars))).toBe(line);
});

test.each([
  [1500, { distanceMi: 1.9 }, '$3 more than the cheapest, 4.1 mi closer'],
  [1250, { distanceMi: 7 }, '$0.50 more than the cheapest, 1.0 mi farther'],
  [1200, { distanceMi: 6.02 }, 'Same price as the cheapest, just as far'],
  [1300, { distanceMi: 5, listing: GRAM }, '$1 more than the cheapest (3.5g), 1.0 mi closer'],
  [1000, { distanceMi: 5 }, 'The cheapest in range'],
  [null, {}, null],
])('against $12 at 6 miles, %s cents and %j', (price, details, line) => {
  const ranked = rank([nearbyStore('rival', 1200, { distanceMi: 6 }), nearbyStore('own', price, details)]);
  const own = ranked.find(({ store }) => store.id === 'own');
  expect(comparisonLine(own, ranked)).toBe(line);
});

test('when "Open now" leaves out the cheapest store, no other is called the cheapest in range', () => {
  const ranked = rank(
    [
      nearbyStore('open', 1200, { distanceMi: 6 }),
      nearbyStore('dearer', 1300, { distanceMi: 7 }),
      nearbyStore('closed', 1000, { distanceMi: 5, hours: EVENINGS }),
    ],
    true,
  );
  expect(ranked.map((own) => comparisonLine(own, ranked))).toEqual([
    'The cheapest open now',
    '$1 more than the cheapest open now, 1.0 mi farther',
    '$2 less than the cheapest open now, 1.0 mi closer',
  ]);
});

test('a pin says in words all that it shows in colour', () => {
  const old = { checkedAt: toIso(NOW - 40 * HOUR_MS) };
  const ranked = rank([
    nearbyStore('a', 1200, { hours: EVENINGS }),
    nearbyStore('b', 1500),
    nearbyStore('c', 2999, { lat: 42.6, listing: old }),
    nearbyStore('d', null, { lat: 42.9 }),
  ]);
  expect(layoutPins(ranked, 10).map((pin) => faceOf(pin).label)).toEqual([
    '2 stores, from $12 3.5g, cheapest, at Store a, closed',
    'Store c, $29.99 3.5g, high price, may be outdated',
    'Store d, no price',
  ]);
});

test('"No shake" is asked of flower alone, and a question replaces every chip', () => {
  const filter = { ...DEFAULT_FILTER, noShake: true };
  expect(toStoresFilter(filter, null)).toEqual({ category: 'flower', size: '3.5g', noShake: true });
  expect(toStoresFilter({ ...filter, category: 'edible' }, null)).toEqual({
    category: 'edible',
    size: '200mg',
  });
  expect(toStoresFilter(filter, 'gummies')).toEqual({ q: 'gummies' });
});

test.each([
  null,
  'flower',
  { ...DEFAULT_FILTER, category: 'seeds' },
  { ...DEFAULT_FILTER, sizes: { ...DEFAULT_FILTER.sizes, edible: '3.5g' } },
])('a damaged saved filter gives the default: %j', (saved) => {
  expect(readFilter(saved)).toBe(DEFAULT_FILTER);
});
