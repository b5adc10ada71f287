import { ApiError } from '@eighth-mile/core';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { animateToRegion, markerRendered } from '@/testing/maps-mock';
import { MARKET, NOW } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import { passTime } from '@/testing/render-app';
import { tap } from '@/testing/shopper';

import { layOutMap, openMap, pills } from './testing/map-screen';

const [LANTERN, NORTHLINE] = MARKET;
const TEN_PM = NOW + 12 * 3_600_000;
const summary = () => screen.getByTestId('map-summary');
const northlineAt = (lat, lng) => new MemoryApiClient([LANTERN, { ...NORTHLINE, lat, lng }]);

test('opens on eighths of flower, fitted to the radius, with the map’s own extras off', async () => {
  await openMap();
  expect(pills()).toEqual([
    'Lantern Leaf, $9 3.5g, cheapest',
    'Northline Provisions, $15 3.5g, mid price',
    'Quiet Acre, $22 3.5g, high price, may be outdated',
  ]);
  expect(summary()).toHaveTextContent('3 of 3 stores · from $9 · typical $15');
  expect(screen.getByTestId('map-radius').props.radius).toBeCloseTo(16_093, 0);
  const { props } = screen.getByTestId('map');
  // Twenty miles are 0.39 degrees of longitude here.
  expect(props.initialRegion.longitudeDelta).toBeCloseTo(0.39 * (390 / (390 - 60)), 2);
  expect(props).toMatchObject({
    showsUserLocation: false,
    toolbarEnabled: false,
    showsPointsOfInterests: false,
  });
});

test('chips change the pins, keep the view, and are remembered', async () => {
  const app = await openMap();
  animateToRegion.mockClear();
  await tap('checkbox', 'No shake');
  expect(pills()[0]).toBe('Northline Provisions, $15 3.5g, cheapest');
  await tap('radio', '28g');
  expect(summary()).toHaveTextContent('2 of 3 stores · from $90');
  expect(screen.getAllByTestId('map-dot')).toHaveLength(1);
  await tap('radio', 'Edible');
  expect(pills()[0]).toBe('Lantern Leaf, $5 200mg, cheapest');
  expect(animateToRegion).not.toHaveBeenCalled();

  await app.restart({ url: '/map' });
  await layOutMap();
  expect(screen.getByRole('radio', { name: 'Edible' })).toBeChecked();
  await tap('radio', 'Flower');
  expect(screen.getByRole('radio', { name: '28g' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'No shake' })).toBeChecked();
});

test('"Open now" follows the clock with no new request', async () => {
  const { api } = await openMap({ now: TEN_PM - 61 * 60_000 });
  await tap('checkbox', 'Open now');
  expect(pills()).toHaveLength(2);
  await passTime(60_000);
  expect(pills()).toEqual(['Northline Provisions, $15 3.5g, cheapest']);
  expect(api.requests).toHaveLength(1);
});

test('a merged pin zooms in, and the button comes back to the radius', async () => {
  await openMap({ api: northlineAt(42.335, -83.07) });
  await tap('button', /^2 stores, from \$9/);
  expect(pills()).toHaveLength(2);
  expect(screen.queryByTestId('store-sheet')).toBeNull();
  await tap('button', 'Show the whole radius');
  expect(pills()).toHaveLength(1);
});

test('the end of an earlier move does not call the map back, and the list keeps its view', async () => {
  await openMap({ api: northlineAt(42.335, -83.07) });
  const home = screen.getByTestId('map').props.initialRegion;
  animateToRegion.mockClear();
  act(() => {
    fireEvent.press(screen.getByRole('button', { name: /^2 stores/ }));
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', home);
  });
  expect(animateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(home.longitudeDelta / 2);
  await tap('button', 'Show list');
  await tap('button', 'Show map');
  expect(pills()).toHaveLength(2);
});

test('the summary opens the cheapest store, even from inside a merged pin', async () => {
  await openMap({ api: northlineAt(42.335, -83.07) });
  await tap('button', /See cheapest/);
  expect(
    within(screen.getByTestId('store-sheet')).getByRole('heading', { name: 'Lantern Leaf' }),
  ).toBeOnTheScreen();
});

test('stores at one spot open as a short list', async () => {
  await openMap({ api: northlineAt(LANTERN.lat, LANTERN.lng) });
  await tap('button', /^2 stores/);
  expect(screen.getByText('2 stores here')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByTestId('store-row')[1]);
  await passTime(10);
  expect(screen.getByText('$6 more than the cheapest, just as far')).toBeOnTheScreen();
});

test('selecting a pin renders only the pins that change, and a passing minute none', async () => {
  await openMap();
  const rendered = async (step) => {
    markerRendered.mockClear();
    await step();
    return new Set(markerRendered.mock.calls.map(([id]) => id).filter(Boolean));
  };
  expect(await rendered(() => tap('button', /^Lantern Leaf, /))).toEqual(new Set(['s1']));
  expect(await rendered(() => tap('button', /^Northline Provisions, /))).toEqual(new Set(['s1', 's2']));
  expect(await rendered(() => passTime(60_000))).toEqual(new Set());
});

test('a marker is tracked until it is drawn, and again when its look changes', async () => {
  await openMap();
  const marker = () => screen.getByRole('button', { name: /^Lantern Leaf, / });
  await passTime(1000);
  expect(marker().props.tracksViewChanges).toBe(true);
  fireEvent(within(marker()).getByTestId('map-pin'), 'layout');
  await passTime(300);
  expect(marker().props.tracksViewChanges).toBe(false);
  await tap('button', /^Lantern Leaf, /);
  expect(marker().props.tracksViewChanges).toBe(true);
  await passTime(300);
  expect(marker().props.tracksViewChanges).toBe(false);
});

test('a question’s best pin is Ask’s first card, whatever the chips were', async () => {
  const { api } = await openMap({ now: TEN_PM });
  await tap('checkbox', 'Open now');
  await tap('checkbox', 'No shake');
  act(() => router.navigate({ pathname: '/map', params: { q: 'blue dream' } }));
  await passTime(10);
  const { lat, lng, radiusMi } = api.requests[0].request;
  const [first] = (await api.ask({ text: 'blue dream', lat, lng, radiusMi })).results;
  expect(pills()[0]).toBe(`${first.store.name}, $20 3.5g, cheapest, closed`);
  await tap('button', /^Dismiss/);
  expect(pills()).toEqual(['Northline Provisions, $15 3.5g, cheapest']);
});

test('coming back to the tab fetches prices that have grown old', async () => {
  const { api } = await openMap();
  await tap('tab', 'Ask');
  api.restock([NORTHLINE]);
  await passTime(10 * 60_000);
  await tap('tab', 'Map');
  expect(pills()).toEqual(['Northline Provisions, $15 3.5g, cheapest']);
});

test('a question that can’t be read says so and can be dismissed', async () => {
  await openMap({ url: '/map?q=%3F%3F%3F' });
  expect(screen.getByText('Couldn’t read that question')).toBeOnTheScreen();
  await tap('button', /^Dismiss/);
  expect(pills()).toHaveLength(3);
});

test('the list has the same stores, by price or by distance', async () => {
  await openMap();
  await tap('checkbox', 'No shake');
  await tap('button', 'Show list');
  const first = () => screen.getAllByTestId('store-row')[0];
  expect(screen.getAllByTestId('store-row')).toHaveLength(3);
  expect(first()).toHaveTextContent(/Northline Provisions.*checked 3 h ago.*\$15/);
  await tap('radio', 'By distance');
  expect(first()).toHaveTextContent(/Lantern Leaf/);
});

test('an Android build with no map key shows the list', async () => {
  await openMap({ hasAndroidMapKey: false });
  const android = Platform.OS === 'android';
  expect(screen.queryAllByTestId('map')).toHaveLength(android ? 0 : 1);
  expect(screen.queryAllByTestId('store-row')).toHaveLength(android ? 3 : 0);
});

test('pins stay while a filter loads, and lose their prices if it fails', async () => {
  const { api } = await openMap();
  let refuse;
  api.stores = () => new Promise((_, reject) => (refuse = reject));
  await tap('radio', 'Vape');
  expect(summary()).toHaveTextContent('Finding prices…');
  expect(pills()).toHaveLength(3);
  refuse(new ApiError('internal', 'down'));
  await passTime(10);
  expect(pills()).toEqual([]);
  expect(screen.getAllByTestId('map-dot')).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('offline, the saved pins show under the banner, and never under another chip', async () => {
  const app = await (await openMap()).restart({ url: '/map' });
  await app.setAirplaneMode(true);
  await layOutMap();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(pills()).toHaveLength(3);
  await tap('radio', 'Vape');
  expect(pills()).toEqual([]);
  expect(screen.getByText('Nothing saved for this view')).toBeOnTheScreen();
});

test('with no store in range, it offers a wider radius', async () => {
  await openMap({ api: new MemoryApiClient([MARKET[2]]), settings: { radiusMi: 5 } });
  expect(screen.getByText('No stores within 5 mi')).toBeOnTheScreen();
  await tap('button', 'Widen to 10 mi');
  expect(pills()).toHaveLength(1);
});
