import Constants from 'expo-constants';
import { fireEvent, screen } from 'expo-router/testing-library';

import { passTime, renderApp } from '@/testing/render-app';

const VIEW = { width: 390, height: 520 };

/** Gives the map its size, as a phone's layout would. */
export async function layOutMap() {
  await passTime(10);
  fireEvent(screen.getByTestId('map-area'), 'layout', { nativeEvent: { layout: VIEW } });
  await passTime(10);
}

export async function openMap({
  hasAndroidMapKey = true,
  ...launch
}: Parameters<typeof renderApp>[0] & { hasAndroidMapKey?: boolean } = {}) {
  Constants.expoConfig!.extra = { hasAndroidMapKey };
  const app = await renderApp({ url: '/map', ...launch });
  await layOutMap();
  return app;
}

/** What each pill says, cheapest first. */
export const pills = () =>
  screen.queryAllByLabelText(/, (from )?\$\d/).map(({ props }) => props.accessibilityLabel);
