import { ApiError, DAY_MS, HOUR_MS, MINUTE_MS } from '@eighth-mile/core';
import NetInfo from '@react-native-community/netinfo';
import { screen } from 'expo-router/testing-library';

import { NOW } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import { passTime, renderApp } from '@/testing/render-app';
import { ask, pricesIn, tap, type } from '@/testing/shopper';

import { UnreachableError } from './api-client';

jest.mock('./api-address', () => ({ API_ADDRESS: 'https://prices.example' }));

const ALL_DEALS = ['$3.67', '$4.00', '$6.00', '$18.00', '$22.00'];
const AFTER_HAPPY_HOUR = ['$3.67', '$6.00', '$18.00', '$22.00'];
const send = () => screen.getByRole('button', { name: 'Send' });

test('acceptance 9: in airplane mode the banner shows, cached deals stay and Send is disabled', async () => {
  const app = await renderApp({ url: '/deals' });
  await app.setAirplaneMode(true);
  expect(screen.getByText('Offline')).toBeVisible();
  expect(pricesIn()).toEqual(ALL_DEALS);

  await tap('tab', 'Ask');
  await type('blue dream');
  expect(send()).toBeDisabled();
  await app.setAirplaneMode(false);
  expect(send()).toBeEnabled();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('deals, answers and their sample mark outlast restarts with the server down, and keep ageing', async () => {
  const api = new MemoryApiClient();
  api.sample = true;
  const app = await renderApp({ api });
  await ask('blue dream');
  await tap('tab', 'Deals');

  api.failure = new UnreachableError();
  const later = await app.restart({ url: '/deals', now: NOW + 30 * MINUTE_MS });
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Sample prices')).toBeVisible();
  expect(pricesIn()).toEqual(ALL_DEALS);
  await passTime(30 * MINUTE_MS);
  expect(pricesIn()).toEqual(AFTER_HAPPY_HOUR);

  await later.restart({ url: '/deals', now: NOW + 34 * HOUR_MS });
  expect(pricesIn()).toEqual(AFTER_HAPPY_HOUR);
  await tap('tab', 'Ask');
  expect(pricesIn()).toEqual(['$20.00', '$24.00']);
  expect(screen.getAllByText('checked 37 h ago')).toHaveLength(2);
  expect(screen.getAllByText('may be outdated')).toHaveLength(2);
  expect(screen.getByText('Sample prices')).toBeVisible();
});

test('deals saved more than a week ago are not shown, though the cache was written since', async () => {
  const app = await renderApp({ url: '/deals' });
  app.api.failure = new UnreachableError();
  const later = await app.restart({ url: '/deals', now: NOW + 6 * DAY_MS });
  expect(pricesIn()).toEqual(AFTER_HAPPY_HOUR);
  await later.restart({ url: '/deals', now: NOW + 8 * DAY_MS });
  expect(screen.getByText('Nothing saved for this view')).toBeVisible();
});

test('a request with no answer takes the app offline, and it recovers by itself', async () => {
  const { api } = await renderApp({ url: '/deals' });
  api.failure = new UnreachableError();
  await tap('radio', 'Edible');
  await passTime(MINUTE_MS);
  expect(screen.getByText('Nothing saved for this view')).toBeVisible();

  api.failure = null;
  await passTime(6000);
  expect(screen.queryByText('Offline')).toBeNull();
  expect(pricesIn()).toEqual(['$3.67', '$6.00']);
});

test.each(['rate_limited', 'internal'] as const)(
  'a refusal (%s) keeps the cache, after a restart too',
  async (code) => {
    const app = await renderApp({ url: '/deals' });
    app.api.failure = new ApiError(code, 'no');
    await tap('button', 'Refresh deals');
    expect(screen.getByText('Can’t refresh')).toBeVisible();

    await app.restart({ url: '/deals', now: NOW + 10 * MINUTE_MS });
    expect(pricesIn()).toEqual(ALL_DEALS);
    expect(screen.getByText('Can’t refresh')).toBeVisible();

    app.api.failure = null;
    await passTime(30_000);
    expect(screen.queryByText('Can’t refresh')).toBeNull();
  },
);

test('a question left pending by a killed app has failed when it opens again', async () => {
  const api = new MemoryApiClient();
  api.ask = () => new Promise(() => {});
  const app = await renderApp({ api });
  await ask('blue dream');
  expect(screen.getByLabelText('Finding the best matches')).toBeVisible();

  await app.restart();
  expect(screen.getByText('The app closed while it was waiting.')).toBeVisible();
});

test('netinfo is pointed at our own server before anything listens to it', async () => {
  const [configure, listen] = [jest.mocked(NetInfo.configure), jest.mocked(NetInfo.addEventListener)];
  configure.mockClear();
  listen.mockClear();
  await renderApp();
  expect(configure.mock.lastCall![0].reachabilityUrl).toBe('https://prices.example/health');
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(listen.mock.invocationCallOrder[0]);
});
