import { selectionAsync } from 'expo-haptics';

export function tickSelection(): void {
  // Not every device can vibrate, and nothing depends on it.
  selectionAsync().catch(() => undefined);
}
