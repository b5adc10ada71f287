import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { STORAGE_KEYS } from './device-store';
import { createPersistOptions, createQueryClient, MAX_CACHE_CHARACTERS } from './query-cache';

jest.useFakeTimers();

async function savedAndRestored(replies: unknown[]) {
  const [before, after] = [createQueryClient(), createQueryClient()];
  replies.forEach((reply, place) =>
    before.setQueryData([place], reply, { updatedAt: Date.now() - 1000 + place }),
  );
  const saving = persistQueryClientSave({ queryClient: before, ...createPersistOptions() });
  await jest.advanceTimersByTimeAsync(10);
  await saving;
  await persistQueryClientRestore({ queryClient: after, ...createPersistOptions() });
  return replies.map((_, place) => after.getQueryData([place]));
}

test('the saved cache keeps the newest replies that fit its bound', async () => {
  const restored = await savedAndRestored(Array(5).fill('x'.repeat(MAX_CACHE_CHARACTERS * 0.3)));
  expect(restored.map((reply) => reply !== undefined)).toEqual([false, false, true, true, true]);
  expect((await AsyncStorage.getItem(STORAGE_KEYS.cache))!.length).toBeLessThanOrEqual(MAX_CACHE_CHARACTERS);
});

test('a long list is saved as its first three pages', async () => {
  const [list] = await savedAndRestored([{ pages: [1, 2, 3, 4, 5], pageParams: [null, 'b', 'c', 'd', 'e'] }]);
  expect(list).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});
