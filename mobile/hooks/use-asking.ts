import type { RadiusMi } from '@eighth-mile/core';
import { router } from 'expo-router';

import { useChat } from '@/contexts/chat-context';
import { useSettings } from '@/contexts/settings-context';

import { useIsOffline } from './use-is-offline';

interface Asking {
  offline: boolean;
  /** Whether the question went out. With no location set, Location setup opens instead. */
  send(text: string, radiusMi?: RadiusMi): boolean;
}

export function useAsking(): Asking {
  const { area } = useSettings();
  const { ask } = useChat();
  const offline = useIsOffline();
  return {
    offline,
    send(text, radiusMi) {
      if (offline) return false;
      if (area) ask(text, { ...area, radiusMi: radiusMi ?? area.radiusMi });
      else router.push('/location');
      return area !== null;
    },
  };
}
