import { lookUpZip } from '@eighth-mile/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { loadSaved } from '@/services/device-store';
import { passTime, renderApp } from '@/testing/render-app';
import { ask, tap } from '@/testing/shopper';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const device = jest.mocked(Location);
const focus = jest.mocked(TextInput.prototype.focus);
const NOWHERE = { zip: null, lat: null, lng: null };
const at = (latitude: number, longitude: number) => ({ coords: { latitude, longitude } });
const BELLE_ISLE = at(42.340712, -82.980349);

beforeEach(() => {
  focus.mockClear();
  device.hasServicesEnabledAsync.mockReset().mockResolvedValue(true);
  device.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status: 'granted' });
  device.getCurrentPositionAsync.mockReset().mockResolvedValue(BELLE_ISLE);
});

const openSetup = () => renderApp({ url: '/location', settings: NOWHERE });
const stored = async () => (await loadSaved()).settings;
const focusedFields = () => focus.mock.contexts.map(({ props }) => props['aria-label']);

async function typeZip(text: string, pauseMs = 500) {
  fireEvent.changeText(screen.getByLabelText('ZIP code'), text);
  await passTime(pauseMs);
}

test('acceptance 2: 60601 is refused and can’t be saved, and 48226 saves', async () => {
  const app = await openSetup();
  await typeZip('60601');
  expect(screen.getByText('Michigan ZIP only')).toBeVisible();
  await tap('button', 'Save');
  expect(app.getPathname()).toBe('/location');
  expect(await stored()).toMatchObject(NOWHERE);

  await typeZip('48226');
  expect(screen.getByText('Detroit, MI')).toBeVisible();
  await tap('button', 'Save');
  expect(screen.getAllByRole('tab')).toHaveLength(4);
  const { lat, lng } = lookUpZip('48226').found!;
  expect(await stored()).toMatchObject({ locationMode: 'zip', zip: '48226', lat, lng, radiusMi: 10 });
});

test('acceptance 3: denied permission focuses the ZIP field with the reason, and stores nothing', async () => {
  device.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await openSetup();
  expect(device.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await tap('button', 'Use my location');
  expect(screen.getByText('Location permission was denied. Enter a ZIP instead.')).toBeVisible();
  expect(focusedFields()).toContain('ZIP code');
  expect(device.getCurrentPositionAsync).not.toHaveBeenCalled();
  await tap('button', 'Save');
  expect(await stored()).toMatchObject(NOWHERE);
});

test.each([
  ['switched off', () => device.hasServicesEnabledAsync.mockResolvedValue(false), /switched off/],
  ['never found', () => device.getCurrentPositionAsync.mockReturnValue(new Promise(() => {})), /too long/],
  ['failing', () => device.getCurrentPositionAsync.mockRejectedValue(new Error('no fix')), /isn’t available/],
  [
    'in Windsor',
    () => device.getCurrentPositionAsync.mockResolvedValue(at(42.3149, -83.0364)),
    /^Coverage is Michigan only/,
  ],
  [
    'in Toledo',
    () => device.getCurrentPositionAsync.mockResolvedValue(at(41.6528, -83.5379)),
    /^Coverage is Michigan only/,
  ],
])('a position that is %s leads to the ZIP field', async (_name, arrange, reason) => {
  arrange();
  await openSetup();
  await tap('button', 'Use my location');
  await passTime(15_000);
  expect(screen.getByText(reason)).toBeVisible();
  expect(focusedFields()).toContain('ZIP code');
  await tap('button', 'Save');
  expect(await stored()).toMatchObject(NOWHERE);
});

test('a position on Belle Isle is rounded to about 100 m before it is stored or sent', async () => {
  const app = await openSetup();
  await typeZip('60601');
  await tap('button', 'Use my location');
  await tap('radio', '25 mi');
  await tap('button', 'Save');
  const area = { lat: 42.341, lng: -82.98, radiusMi: 25 };
  expect(await stored()).toMatchObject({ ...area, locationMode: 'gps', zip: null });

  await ask('flower');
  expect(app.api.requests).toEqual([{ endpoint: 'ask', request: { ...area, text: 'flower' } }]);
});

test('a position that arrives late does not replace a typed ZIP', async () => {
  await openSetup();
  device.getCurrentPositionAsync.mockImplementation(
    () => new Promise((done) => setTimeout(done, 5000, BELLE_ISLE)),
  );
  await tap('button', 'Use my location');
  await typeZip('48104', 6000);
  await tap('button', 'Save');
  expect(await stored()).toMatchObject({ locationMode: 'zip', zip: '48104' });
});

test('the ZIP is checked after a pause, and never while it is too short to judge', async () => {
  await openSetup();
  await typeZip('482');
  expect(screen.queryByText(/five-digit/)).toBeNull();
  await typeZip('48000', 100);
  expect(screen.queryByText('Michigan ZIP only')).toBeNull();
  await passTime(400);
  expect(screen.getByText('Michigan ZIP only')).toBeVisible();
  await typeZip('48011');
  expect(screen.getByText(/48011 is not a ZIP in use/)).toBeVisible();
  await typeZip('482');
  await tap('button', 'Save');
  expect(screen.getByText('Enter a five-digit ZIP')).toBeVisible();
});

test.each(['48226-1234', ' 48226 '])('"%s" is saved as 48226', async (typed) => {
  await openSetup();
  await typeZip(typed);
  await tap('button', 'Save');
  expect((await stored()).zip).toBe('48226');
});

test.each(['/', '/deals', '/map', '/settings'])(
  'the header of %s reopens the form, and Save leads back',
  async (url) => {
    const app = await renderApp({ url });
    await tap('button', /Change location$/);
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('48226');
    await tap('radio', '50 mi');
    await tap('button', 'Save');
    expect(app.getPathname()).toBe(url);
    expect(screen.getByRole('button', { name: /^Detroit · 50 mi/ })).toBeVisible();
  },
);

test('a saved position takes a new radius without asking the device again', async () => {
  await renderApp({
    url: '/location',
    settings: { locationMode: 'gps', zip: null, lat: 42.341, lng: -82.98 },
  });
  await tap('radio', '5 mi');
  await tap('button', 'Save');
  expect(await stored()).toMatchObject({ locationMode: 'gps', lat: 42.341, radiusMi: 5 });
  expect(device.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a failed save is shown, and keeps what was typed', async () => {
  const app = await openSetup();
  await typeZip('48104');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await tap('button', 'Save');
  expect(screen.getByText(/couldn’t save/)).toBeVisible();
  expect(app.getPathname()).toBe('/location');
  expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('48104');
});
