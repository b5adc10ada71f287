import { ApiError, HOUR_MS } from '@eighth-mile/core';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';

import { MARKET, NOW } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import { passTime, renderApp } from '@/testing/render-app';
import { ask, newestAnswer, pricesIn, tap, type } from '@/testing/shopper';

const cards = () => newestAnswer().getAllByTestId('item-card');
const lanternLeafWith = (change) =>
  new MemoryApiClient([{ ...MARKET[0], items: [{ ...MARKET[0].items[0], ...change }] }]);

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

test('acceptance 4: the cheapest eighth gives three cards in rising price, each with its store, size, check and link', async () => {
  await renderApp();
  await ask('cheapest 1/8th today');

  expect(screen.getByText('Flower · 3.5g · cheapest · 10 mi')).toBeVisible();
  expect(pricesIn()).toEqual(['$9.00', '$15.00', '$20.00']);
  for (const [place, store] of ['Lantern Leaf', 'Northline Provisions', 'Lantern Leaf'].entries()) {
    const card = within(cards()[place]);
    expect(card.getByText(store)).toBeVisible();
    expect(card.getByText(/^3\.5g · \$\d\.\d\d\/g/)).toBeVisible();
    expect(card.getByText('checked 3 h ago')).toBeVisible();
    fireEvent.press(card.getByRole('button', { name: 'Open store menu' }));
  }
  await passTime(10);
  expect(jest.mocked(openBrowserAsync).mock.calls.map(([url]) => url)).toEqual(
    ['102', '202', '101'].map((id) => `https://menu.example/items/${id}`),
  );
  expect(screen.getByText(/pre-tax\. Confirm on the store’s menu/)).toBeVisible();
  expect(screen.queryByText('Sample prices')).toBeNull();
});

test('acceptance 10: a listing checked 40 hours ago may be outdated, and a fresh one is not', async () => {
  await renderApp();
  await ask('sour compass');
  expect(cards()[0]).toHaveTextContent(/may be outdated.*checked 40 h ago/);
  await ask('blue dream');
  expect(newestAnswer().queryByText('may be outdated')).toBeNull();
});

test('acceptance 11: five cleared questions stay cleared after a restart', async () => {
  const app = await renderApp();
  for (const text of ['vape', 'edible', 'flower', 'blue dream', 'cheapest ounce']) await ask(text);
  const reopened = await app.restart();
  expect(screen.getAllByTestId('exchange')).toHaveLength(5);

  await tap('tab', 'Settings');
  await tap('button', /^Clear chat history/);
  await tap('button', 'Delete');
  await reopened.restart();

  expect(screen.queryAllByTestId('exchange')).toHaveLength(0);
  expect(screen.getByText('Try asking')).toBeVisible();
});

test('acceptance 12: $20.00 is estimated at $23.32 with tax', async () => {
  await renderApp();
  await ask('blue dream');
  expect(pricesIn(within(cards()[0]))).toEqual(['$20.00']);
  expect(within(cards()[0]).getByText('est. $23.32 with tax')).toBeVisible();
});

test('a suggestion is asked with one tap, and shake that wins can be left out with another', async () => {
  await renderApp();
  await tap('button', 'Cheapest 1/8th today');
  expect(within(cards()[0]).getByText('Shake')).toBeVisible();
  expect(within(cards()[1]).getByText('Smalls')).toBeVisible();
  expect(within(cards()[2]).getByText('Lowest ever')).toBeVisible();

  await tap('button', 'Without shake');
  expect(pricesIn(newestAnswer())).toEqual(['$15.00', '$20.00', '$22.00']);
  await ask('cheapest shake');
  expect(pricesIn(newestAnswer())).toEqual(['$9.00']);
  expect(screen.queryByRole('button', { name: 'Without shake' })).toBeNull();
});

test('when one store holds all three cards, the next cheapest store is named', async () => {
  await renderApp();
  await ask('cheapest ounce');
  expect(screen.getByTestId('next-store')).toHaveTextContent(/Next cheapest store.*Quiet Acre.*\$120\.00/);
});

test('with no match, one tap widens the radius and asks again', async () => {
  await renderApp();
  await ask('amber tide');
  expect(screen.getByText('No matches within 10 mi')).toBeVisible();

  await tap('button', 'Widen to 25 mi');
  expect(pricesIn(newestAnswer())).toEqual(['$30.00']);
  expect(screen.getByRole('button', { name: /25 mi\. Change location/ })).toBeVisible();
});

test('a multi-buy leads with the single price, unless the question is about deals', async () => {
  await renderApp();
  await ask('cheapest peach');
  expect(cards()[0]).toHaveTextContent(/\$5\.00est\. \$5\.83 with tax3 for \$11 · \$3\.67 each/);
  await ask('peach on sale');
  expect(cards()[0]).toHaveTextContent(/\$3\.67each, with deal/);
});

test('a happy hour says when it starts, when it ends, and gives its price back when over', async () => {
  await renderApp({ now: NOW - 2 * HOUR_MS });
  await ask('happy hours today');
  expect(cards()[0]).toHaveTextContent(/\$4\.00from 9 AM.*9 AM to 11 AM/);
  await passTime(HOUR_MS);
  expect(cards()[0]).toHaveTextContent(/\$4\.00in happy hour.*ends 11 AM/);
  await passTime(2 * HOUR_MS);
  expect(pricesIn()).toEqual(['$5.00']);
  expect(cards()[0]).toHaveTextContent(/has ended/);
});

test('asking to order is told that the app sells nothing', async () => {
  await renderApp();
  await ask('order me blue dream');
  expect(screen.getByText(/sells nothing and takes no orders/)).toBeVisible();
});

test('a card leads to its item, and "See on map" takes the question along', async () => {
  const app = await renderApp();
  await ask('blue dream');
  await tap('button', /\$20\.00/);
  expect(app.getPathname()).toBe('/item/101');
  act(() => router.back());
  await tap('button', 'See on map');
  expect([app.getPathname(), app.getSearchParams()]).toEqual(['/map', { q: 'blue dream' }]);
});

test('with no location, sending opens Location setup and keeps the text', async () => {
  const app = await renderApp({ settings: { zip: null, lat: null, lng: null } });
  await ask('blue dream');
  expect([app.getPathname(), app.api.requests]).toEqual(['/location', []]);
  act(() => router.back());
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('blue dream');
});

test('a question takes 1 to 200 characters', async () => {
  await renderApp();
  const send = () => screen.getByRole('button', { name: 'Send' });
  await type('   ');
  expect(send()).toBeDisabled();
  await type('a'.repeat(201));
  expect(send()).toBeDisabled();
  expect(screen.getByText('Keep it to 200 characters')).toBeVisible();
  await type('a'.repeat(200));
  expect(send()).toBeEnabled();
});

test('the keyboard lifts the Ask box by as much as it would cover', async () => {
  await renderApp();
  const lifted = screen.UNSAFE_getByType(KeyboardAvoidingView);
  const [view] = lifted.findAll(({ type }) => type === 'View');
  fireEvent(view, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } },
  });
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500, height: 344 } }));
  await passTime(10);

  expect(view).toContainElement(screen.getByLabelText('Your question'));
  expect(view).toHaveStyle({ paddingBottom: 260 });
});

test('text that names nothing fails with "Try rephrasing"', async () => {
  await renderApp();
  await ask('???');
  expect(screen.getByText('Try rephrasing')).toBeVisible();
});

test.each(['rate_limited', 'internal'] as const)(
  'a refusal (%s) fails the question, which can be asked again',
  async (code) => {
    const { api } = await renderApp();
    api.failure = new ApiError(code, 'no');
    await ask('blue dream');
    expect(screen.getByText('Try rephrasing or try later')).toBeVisible();
    expect(screen.queryByText('Offline')).toBeNull();

    api.failure = null;
    await tap('button', 'Ask again');
    expect(pricesIn()).toEqual(['$20.00', '$24.00']);
  },
);

test.each(['javascript:alert(1)', 'tel:5550100', 'intent://menu#Intent;end'])(
  'the link %s does not open',
  async (url) => {
    await renderApp({ api: lanternLeafWith({ url }) });
    await ask('blue dream');
    await tap('button', 'Open store menu');
    expect(openBrowserAsync).not.toHaveBeenCalled();
    expect(screen.getByText('Couldn’t open the menu')).toBeVisible();
  },
);
