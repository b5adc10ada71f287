import { lookUpZip } from '@eighth-mile/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, renderRouter } from 'expo-router/testing-library';

import { GivenApiContext } from '@/contexts/api-context';
import { FIRST_SETTINGS, type Settings } from '@/lib/settings';
import { UnreachableError } from '@/services/api-client';
import { save } from '@/services/device-store';

import { NOW } from './market';
import { MemoryApiClient } from './memory-api-client';

const { zip, lat, lng } = lookUpZip('48226').found!;
const AT_DOWNTOWN: Settings = { ...FIRST_SETTINGS, ageConfirmed: true, zip, lat, lng };

interface Launch {
  url?: string;
  api?: MemoryApiClient;
  now?: number;
}

/** Moves the fake clock on, and lets what it sets off finish. */
export async function passTime(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Starts the app on whatever the phone has stored. */
export async function launchApp({ url = '/', api = new MemoryApiClient(), now = NOW }: Launch = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  onlineManager.setOnline(true);
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <GivenApiContext value={api}>{children}</GivenApiContext>,
  });
  await passTime(10);
  await passTime(10);

  return {
    api,
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    /** Kills the app, once it has had time to save, and opens it again. */
    async restart(again: Launch = {}) {
      await passTime(2000);
      view.unmount();
      return launchApp({ api, now: Date.now(), ...again });
    },
    async setAirplaneMode(on: boolean) {
      api.failure = on ? new UnreachableError() : null;
      const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
      act(() => listener({ isConnected: !on, isInternetReachable: !on } as never));
      await passTime(10);
    },
  };
}

/** A new install. It is past the age gate, at 48226 and 10 miles, unless `settings` changes that or is null. */
export async function renderApp({
  settings = {},
  ...launch
}: Launch & { settings?: Partial<Settings> | null } = {}) {
  await AsyncStorage.clear();
  if (settings) await save('settings', { ...AT_DOWNTOWN, ...settings });
  return launchApp(launch);
}
