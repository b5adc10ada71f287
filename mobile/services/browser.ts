import { openBrowserAsync } from 'expo-web-browser';

import { colors } from '@/constants/theme';

export async function showInBrowser(url: string): Promise<void> {
  await openBrowserAsync(url, { toolbarColor: colors.bar, controlsColor: colors.violet });
}
