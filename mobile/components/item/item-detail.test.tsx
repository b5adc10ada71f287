import { ApiError, HOUR_MS } from '@eighth-mile/core';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { MARKET, type FixtureItem } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import { passTime, renderApp } from '@/testing/render-app';
import { tap } from '@/testing/shopper';

const LOWEST = 'Lowest since we started tracking';
const summary = () => screen.getByTestId('item-summary');
const rows = () => screen.queryAllByTestId('listing-row');

/** The usual market, with some of its items changed. */
const marketWith = (changes: Record<string, Partial<FixtureItem>>) =>
  new MemoryApiClient(
    MARKET.map((store) => ({
      ...store,
      items: store.items.map((item) => ({ ...item, ...changes[item.id] })),
    })),
  );

async function openItem(id: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url: `/item/${id}`, ...options });
  await passTime(50);
  await passTime(50);
  return app;
}

const chooseRange = (name: string) => tap('tab', name);

test('acceptance 7: 30 points that are lowest today show the badge, and the year chart is drawn', async () => {
  await openItem('101');
  expect(screen.getByText(LOWEST)).toBeVisible();
  expect(screen.queryByText(/unchanged/)).toBeNull();

  await chooseRange('Year');
  fireEvent(screen.getByTestId('price-plot'), 'layout', { nativeEvent: { layout: { width: 373 } } });
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Price over the past year: between $20.00 and $25.00. Seen on 30 of 365 days, last at $20.00 on Jan 6.',
  );
  // A point a day: 20 days along the top, then 10 along the bottom.
  expect(screen.getByTestId('price-line').props.d).toBe('M339 8.5 359 8.5 359 111.5 369 111.5');

  await chooseRange('Week');
  expect(screen.getByRole('img')).toHaveAccessibleName(/past week: always \$20\.00\. Seen on 7 of 7 days/);
});

test('the item has its price, tax estimate, store and checked time, and links to both', async () => {
  const app = await openItem('101');
  expect(summary()).toHaveTextContent(
    /Blue Dream.*3\.5g.*\$20\.00.*est\. \$23\.32.*Lantern Leaf.*checked 3 h ago/,
  );
  expect(screen.getByText(/pre-tax/)).toBeVisible();
  expect(screen.queryByText('Sample prices')).toBeNull();
  await tap('button', 'Open store menu');
  expect(jest.mocked(openBrowserAsync).mock.lastCall![0]).toBe('https://menu.example/items/101');
  await tap('button', /^Lantern Leaf/);
  expect(app.getPathname()).toBe('/store/s1');
});

test('a price that has been lower gives the lowest and its date', async () => {
  const history = [
    { days: 5, priceCents: 1700 },
    { days: 10, priceCents: 2000 },
  ];
  await openItem('101', { api: marketWith({ 101: { history } }) });
  expect(screen.getByText('Lowest recorded: $17.00 on Dec 27, 2026')).toBeVisible();
  expect(screen.queryByText(LOWEST)).toBeNull();
});

test('a sale that has run all month is the usual price, and unchanged', async () => {
  await openItem('105');
  expect(summary()).toHaveTextContent(/Usual price here/);
  expect(screen.getByText(LOWEST)).toBeVisible();
  expect(screen.getByText('Price unchanged for 30 days')).toBeVisible();
});

test('other stores are those in range, by price, each beside this one’s', async () => {
  await openItem('101');
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/^Northline Provisions.*checked 3 h ago\$24\.00\$4\.00 more/);
});

test('a wider radius finds a cheaper store, which is badged and opens', async () => {
  const app = await openItem('101', { settings: { radiusMi: 25 } });
  expect(rows()).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(/^CheapestFar Meadow.*\$12\.00\$8\.00 less/);
  await tap('button', /^Cheapest/);
  expect(app.getPathname()).toBe('/item/401');
});

test('a smaller package is never called cheaper', async () => {
  await openItem('101', { api: marketWith({ 201: { size: '1g', priceCents: 800 } }) });
  expect(screen.getByText('None found with this size.')).toBeVisible();
  expect(rows()[0]).toHaveTextContent(/^Northline Provisions1g.*\$8\.00\$8\.00\/g/);
  expect(screen.queryByText('Cheapest')).toBeNull();
});

test('a multi-buy keeps the price of one, and lists the others under it', async () => {
  await openItem('103');
  expect(within(summary()).getByTestId('price')).toHaveTextContent('$5.00');
  expect(summary()).toHaveTextContent(/3 for \$11 · \$3\.67 each/);
  expect(screen.getByText('1 more with this deal')).toBeVisible();
  expect(rows()[0]).toHaveTextContent(/^Cherry Gummies.*\$3\.67each, with deal/);
});

test('a long list opens a part at a time', async () => {
  const gummies = MARKET[0].items[2];
  const items = Array.from({ length: 11 }, (_, at) => ({
    ...gummies,
    id: `${at + 1}`,
    name: `Plum ${at} Gummies`,
  }));
  await openItem('1', { api: new MemoryApiClient([{ ...MARKET[0], items }]) });
  expect(rows()).toHaveLength(4);
  await tap('button', 'Show 6 more');
  expect(rows()).toHaveLength(10);
});

test('offline, a sale that ends takes its price and its lowest badge with it', async () => {
  const offers = [
    { text: 'Half off', terms: { kind: 'percentOff', percent: 50 }, schedule: { weekdays: [3] } },
  ];
  const app = await openItem('101', { api: marketWith({ 101: { offers } }) });
  expect(within(summary()).getByTestId('price')).toHaveTextContent('$10.00');
  expect(screen.getByText(LOWEST)).toBeVisible();

  await app.setAirplaneMode(true);
  jest.setSystemTime(Date.now() + 15 * HOUR_MS);
  await passTime(60_000);
  expect(within(summary()).getByTestId('price')).toHaveTextContent('$20.00');
  expect(summary()).not.toHaveTextContent(/50% off/);
  expect(screen.queryByText(LOWEST)).toBeNull();
});

test('a listing that has left the menu says so, and is measured against nothing', async () => {
  await openItem('101', { api: marketWith({ 101: { active: false } }) });
  expect(screen.getByText('No longer on this store’s menu')).toBeVisible();
  expect(screen.queryByText(LOWEST)).toBeNull();
  expect(rows()[0]).not.toHaveTextContent(/more/);
});

test('stale and sample prices are marked', async () => {
  const api = new MemoryApiClient();
  api.sample = true;
  await openItem('301', { api });
  expect(screen.getByText('may be outdated')).toBeVisible();
  expect(screen.getByText('Sample prices')).toBeVisible();
});

test('an unknown item says so', async () => {
  await openItem('999');
  expect(screen.getByText('No longer listed')).toBeVisible();
});

test('a refused item can be tried again', async () => {
  const api = new MemoryApiClient();
  api.failure = new ApiError('internal', 'down');
  await openItem('101', { api });
  api.failure = null;
  await tap('button', 'Try again');
  expect(summary()).toHaveTextContent(/Blue Dream/);
});
