import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { loadSaved } from '@/services/device-store';
import { passTime, renderApp } from '@/testing/render-app';
import { ask, tap } from '@/testing/shopper';

async function startClearingOneQuestion() {
  await renderApp();
  await ask('flower');
  await tap('tab', 'Settings');
  await passTime(2000);
  await tap('button', /^Clear chat history/);
}

test('the chat is cleared only once that is confirmed', async () => {
  await startClearingOneQuestion();
  await tap('button', 'Cancel');
  expect(screen.getByText('1 saved question')).toBeVisible();
  expect((await loadSaved()).chat).toHaveLength(1);

  await tap('button', /^Clear chat history/);
  await tap('button', 'Delete');
  expect(screen.getByText('No saved questions')).toBeVisible();
  expect((await loadSaved()).chat).toEqual([]);
});

test('a chat that can’t be cleared is not said to be', async () => {
  await startClearingOneQuestion();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await tap('button', 'Delete');
  expect(screen.getByText(/couldn’t save/)).toBeVisible();
  expect((await loadSaved()).chat).toHaveLength(1);
});

test('Settings shows the place and radius, and opens Location setup', async () => {
  const app = await renderApp({ url: '/settings', settings: { radiusMi: 25 } });
  await tap('button', /Detroit 48226 · 25 mi/);
  expect(app.getPathname()).toBe('/location');
});

test('About has the notices and the data credits', async () => {
  await renderApp({ url: '/settings' });
  await tap('button', /^About/);
  for (const words of [
    /10% excise tax and 6% sales tax/,
    /not affiliated/,
    /No account, no ads, no trackers/,
    /Use responsibly/,
    /GeoNames/,
    /OpenStreetMap/,
    /Natural Earth/,
    /GSHHG/,
    /us-atlas/,
  ]) {
    expect(screen.getByText(words)).toBeVisible();
  }
});
