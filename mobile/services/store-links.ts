import type { Store } from '@eighth-mile/core';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { openWebLink } from './web-link';

/** The number comes from a store's menu, so only its digits reach the dialer. Null if it is no US number. */
export function dialUrl(phone: string | null): string | null {
  const digits = /^1?(\d{10})$/.exec(phone?.replace(/\D/g, '') ?? '')?.[1];
  return digits ? `tel:+1${digits}` : null;
}

/** By position, since a maps app may misread an address. It is not told where the shopper is. */
function directionsUrl({ lat, lng, name }: Store): string {
  const place = `${lat},${lng}`;
  // Brackets end a geo: link's label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
    android: `geo:${place}?q=${place}(${label})`,
    default: `https://www.openstreetmap.org/directions?to=${place}`,
  });
}

/** Whether an app took the link: a tablet may have no dialer. */
export function openInApp(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

/** A browser has no maps app to hand over to, so there the route opens in a new tab. */
export function openDirections(store: Store): Promise<boolean> {
  const open = Platform.OS === 'web' ? openWebLink : openInApp;
  return open(directionsUrl(store));
}
