import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { readChat, type Query } from '@/lib/chat';
import { readSettings, type Settings } from '@/lib/settings';

export interface Saved {
  installId: string;
  settings: Settings;
  chat: Query[];
}

/** Each part has a key of its own, so that damage to one costs no other, and the key carries its format's version. */
export const STORAGE_KEYS = {
  installId: 'eighth-mile/install-id/v1',
  settings: 'eighth-mile/settings/v1',
  chat: 'eighth-mile/chat/v1',
  cache: 'eighth-mile/cache',
} as const;

export function save<Part extends keyof Saved>(part: Part, value: Saved[Part]): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEYS[part], JSON.stringify(value));
}

async function load(part: keyof Saved): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_KEYS[part])) ?? 'null');
  } catch {
    return null;
  }
}

async function loadInstallId(): Promise<string> {
  const saved = await load('installId');
  if (typeof saved === 'string' && /^[\da-f-]{36}$/.test(saved)) return saved;
  const installId = randomUUID();
  // An id that can't be saved still serves until the app closes.
  await save('installId', installId).catch(() => undefined);
  return installId;
}

/** Never rejects: a part that can't be read starts afresh. */
export async function loadSaved(): Promise<Saved> {
  const [installId, settings, chat] = await Promise.all([loadInstallId(), load('settings'), load('chat')]);
  return { installId, settings: readSettings(settings), chat: readChat(chat) };
}
