import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOffline = (): boolean => !onlineManager.isOnline();

/** True while the phone has no network or our server does not answer. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOffline);
}
