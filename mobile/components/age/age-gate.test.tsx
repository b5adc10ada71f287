import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { passTime, renderApp } from '@/testing/render-app';
import { tap } from '@/testing/shopper';

const GUARDED = ['/deals', '/map', '/settings', '/location', '/about', '/item/101', '/store/s1', '/nowhere'];

test('acceptance 1: declining shows a blocking message, and the tabs are out of reach', async () => {
  const app = await renderApp({ settings: null });
  await tap('button', 'I am under 21');
  expect(screen.getByText('You must be 21 or older')).toBeVisible();
  expect(screen.queryAllByRole('button')).toEqual([]);

  for (const path of ['/', ...GUARDED]) {
    act(() => router.push(path));
    await passTime(100);
    expect(app.getPathname()).toBe('/age');
    expect(screen.queryAllByRole('tab')).toEqual([]);
    expect(screen.queryAllByRole('button')).toEqual([]);
  }
  expect(app.api.requests).toEqual([]);
  expect((await app.restart()).getPathname()).toBe('/age');
});

test.each(GUARDED)('a link to %s opens the age gate on a new install', async (url) => {
  const app = await renderApp({ settings: null, url });
  expect(app.getPathname()).toBe('/age');
  expect(app.api.requests).toEqual([]);
});

test('the gate shows its three notices, leads to Location setup, and is not asked again', async () => {
  const app = await renderApp({ settings: null });
  for (const notice of [/21 and older/, /sell nothing/, /not affiliated/]) {
    expect(screen.getByText(notice)).toBeVisible();
  }
  await tap('button', 'I am 21 or older');
  expect(app.getPathname()).toBe('/location');
  expect((await app.restart()).getPathname()).toBe('/');
});

test('a confirmation that can’t be saved says so', async () => {
  const app = await renderApp({ settings: null });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await tap('button', 'I am 21 or older');
  expect(screen.getByText(/couldn’t save/)).toBeVisible();
  expect(app.getPathname()).toBe('/age');
});

test('past the gate, an unknown link offers the way to Ask', async () => {
  const app = await renderApp({ url: '/nowhere' });
  await tap('button', 'Go to Ask');
  expect(app.getPathname()).toBe('/');
});
