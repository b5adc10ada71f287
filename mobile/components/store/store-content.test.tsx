import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, Linking, Platform } from 'react-native';

import { openMap } from '@/components/map/testing/map-screen';
import { MARKET } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import { passTime, renderApp } from '@/testing/render-app';
import { tap } from '@/testing/shopper';

const opened = jest.spyOn(Linking, 'openURL');
beforeEach(() => opened.mockReset().mockResolvedValue(true));

const [LANTERN] = MARKET;
const sheet = () => within(screen.getByTestId('store-sheet'));

test('acceptance check 8: closed at 22:00 in Detroit; Call opens the dialer and Directions the maps app', async () => {
  await openMap({ now: Date.parse('2027-01-06T22:00-05:00') });
  await tap('button', /^Lantern Leaf, /);
  expect(sheet().getByText('Closed')).toBeOnTheScreen();
  expect(sheet().getByText('opens 9 AM tomorrow')).toBeOnTheScreen();
  expect(sheet().getByText('Today 9 AM – 9 PM')).toBeOnTheScreen();

  await tap('button', 'Call');
  await tap('button', 'Directions');
  const directions = {
    ios: 'https://maps.apple.com/?daddr=42.3315,-83.078&dirflg=d',
    android: 'geo:42.3315,-83.078?q=42.3315,-83.078(Lantern%20Leaf)',
  };
  expect(opened.mock.calls).toEqual([['tel:+13135550101'], [directions[Platform.OS]]]);
});

test('a store’s name and number stay text in those links', async () => {
  const api = new MemoryApiClient([{ ...LANTERN, name: 'A&B (8 Mile)#?', phone: '(313) 555-0101' }]);
  await renderApp({ url: '/store/s1', api });
  await tap('button', 'Call');
  await tap('button', 'Directions');
  const [[call], [directions]] = opened.mock.calls;
  expect(call).toBe('tel:+13135550101');
  expect(directions).toMatch(Platform.OS === 'ios' ? /&dirflg=d$/ : /\(A%26B%20%288%20Mile%29%23%3F\)$/);
});

test('a phone with no dialer shows the number', async () => {
  opened.mockRejectedValue(new Error('No app'));
  await renderApp({ url: '/store/s1' });
  await tap('button', 'Call');
  expect(screen.getByText(/The number is \+13135550101/)).toBeOnTheScreen();
});

test('with no number or hours there is no Call, and the hours are unknown', async () => {
  await openMap();
  await tap('button', /^Quiet Acre, /);
  expect(sheet().getByText('Hours unknown')).toBeOnTheScreen();
  expect(sheet().queryByRole('button', { name: 'Call' })).toBeNull();
  await tap('button', 'Menu');
  expect(jest.mocked(openBrowserAsync).mock.lastCall[0]).toBe('https://menu.example/s3');
});

test('the sheet compares its match, lists the deals, and its cards open Item detail', async () => {
  const app = await openMap();
  await tap('button', /^Northline Provisions, /);
  expect(sheet().getByText(/^\$6 more than the cheapest, \d\.\d mi farther$/)).toBeOnTheScreen();
  expect(sheet().getAllByTestId('deal-card')).toHaveLength(2);
  fireEvent.press(sheet().getByText('Night Ferry Smalls'));
  await passTime(10);
  expect(app.getPathname()).toBe('/item/202');
});

test('a happy hour leaves an open sheet when it ends', async () => {
  await openMap({ now: Date.parse('2027-01-06T10:59-05:00') });
  await tap('button', /^Northline Provisions, /);
  expect(sheet().getAllByTestId('deal-card')).toHaveLength(2);
  await passTime(60_000);
  expect(sheet().getAllByTestId('deal-card')).toHaveLength(1);
});

test('a dot opens its sheet too, and Back closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openMap();
  await tap('radio', 'Vape');
  await tap('button', 'Quiet Acre, no price');
  expect(sheet().getByText('No match on this store’s menu')).toBeOnTheScreen();
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByTestId('store-sheet')).toBeNull();
  expect(app.getPathname()).toBe('/map');
});

test('Store detail shows the same, and pages its deals, also across a new day’s menus', async () => {
  const items = Array.from({ length: 130 }, (_, n) => ({
    ...LANTERN.items[0],
    id: `9${n}`,
    productId: `9${n}`,
    history: undefined,
    priceCents: 1000 + n,
    originalPriceCents: 3000,
  }));
  const store = { ...LANTERN, offers: [], items };
  const { api } = await renderApp({ url: '/store/s1', api: new MemoryApiClient([store]) });
  await passTime(10);
  expect(screen.getByText('closes 9 PM')).toBeOnTheScreen();
  expect(screen.getByTestId('item-card')).toHaveTextContent(/\$10\.00/);

  const loaded = () => screen.getByTestId('store-content').props.data.map(({ id }) => id);
  expect(loaded().length).toBeLessThan(130);
  api.restock([store]);
  for (let page = 0; page < 10; page++) {
    fireEvent(screen.getByTestId('store-content'), 'endReached');
    await passTime(100);
  }
  expect(loaded()).toHaveLength(130);
  expect(new Set(loaded()).size).toBe(130);
});

test('an unknown store says so', async () => {
  await renderApp({ url: '/store/nowhere' });
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});
