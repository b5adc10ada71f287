import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { MAX_QUERIES, pendingQuery } from '@/lib/chat';
import { NOW } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import phoneStore from '@/testing/phone-store-0.1.0.json';
import { launchApp, renderApp } from '@/testing/render-app';
import { ask, pricesIn, tap } from '@/testing/shopper';

import { UnreachableError } from './api-client';
import { loadSaved, save, STORAGE_KEYS } from './device-store';

/** The fixture holds each stored value parsed, to be readable. Never edit it: add one for each later format. */
async function installRelease(damage: Record<string, string> = {}) {
  await AsyncStorage.clear();
  const stored = Object.entries(phoneStore).map(([key, value]) => [
    key,
    damage[key] ?? JSON.stringify(value),
  ]);
  await AsyncStorage.multiSet(stored as [string, string][]);
}

function expectSettingsAndChat() {
  expect(screen.getByRole('button', { name: 'Detroit · 5 mi. Change location' })).toBeVisible();
  expect(pricesIn()).toEqual(['$20.00', '$24.00']);
  expect(screen.getByText('Try rephrasing')).toBeVisible();
}

test('what release 0.1.0 stored opens whole, with no server', async () => {
  await installRelease();
  const api = new MemoryApiClient();
  api.failure = new UnreachableError();
  await launchApp({ api });

  expectSettingsAndChat();
  expect(await loadSaved()).toEqual({
    installId: phoneStore['eighth-mile/install-id/v1'],
    settings: phoneStore['eighth-mile/settings/v1'],
    chat: phoneStore['eighth-mile/chat/v1'],
  });
  await tap('tab', 'Deals');
  expect(pricesIn()).toEqual(['$3.67', '$4.00', '$6.00', '$18.00']);
  expect(screen.getByText('Sample prices')).toBeVisible();
});

test.each(['{"buster":"1","clientSt', 'null', '{"clientState":{"queries":[7]}}'])(
  'the damaged cache %s costs neither the settings nor the chat',
  async (damaged) => {
    // The persister reports the damage on the console.
    const logs = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')].map((log) =>
      log.mockImplementation(),
    );
    await installRelease({ [STORAGE_KEYS.cache]: damaged });
    await launchApp();
    logs.forEach((log) => log.mockRestore());

    expectSettingsAndChat();
    await tap('tab', 'Deals');
    expect(pricesIn()).toHaveLength(4);
  },
);

test('a damaged question costs only itself, and damaged settings do not cost the chat', async () => {
  const [first, second] = phoneStore['eighth-mile/chat/v1'];
  await installRelease({
    [STORAGE_KEYS.chat]: JSON.stringify([first, null, { ...first, results: [{}] }, second]),
    [STORAGE_KEYS.settings]: '{"ageConfirmed":"yes"',
  });
  const { chat, settings } = await loadSaved();
  expect(chat).toEqual([first, second]);
  expect(settings.ageConfirmed).toBe(false);
});

test('the chat keeps its newest questions, and shows the earlier ones on request', async () => {
  const app = await renderApp();
  const createdAt = new Date(NOW).toISOString();
  const asked = (_: unknown, place: number) =>
    pendingQuery({ id: `${place}`, text: `question ${place}`, createdAt, radiusMi: 10 });
  await save('chat', Array.from({ length: MAX_QUERIES }, asked));
  await app.restart();
  await ask('vape');

  const texts = (await loadSaved()).chat.map(({ text }) => text);
  expect([texts.length, texts[0], texts.at(-1)]).toEqual([MAX_QUERIES, 'question 1', 'vape']);
  expect(screen.queryByText('question 40')).toBeNull();
  await tap('button', 'Show earlier questions');
  expect(screen.getByText('question 40')).toBeVisible();
});

test('a chat that cannot be saved says so, and stays on screen', async () => {
  await renderApp();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation()!;
  setItem.mockRejectedValue(new Error('disk full'));
  await ask('blue dream');
  setItem.mockImplementation(working);

  expect(screen.getByText('Not saved')).toBeVisible();
  expect(pricesIn()).toEqual(['$20.00', '$24.00']);
});
