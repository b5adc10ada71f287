import { MINUTE_MS, type Instant } from '@eighth-mile/core';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Timers sleep while the app does, so its return to the front counts as a tick. */
function onEachMinute(tick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        wait();
        tick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const stopWatchingFocus = focusManager.subscribe(tick);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}

const thisMinute = (): Instant => Date.now() - (Date.now() % MINUTE_MS);

/** The start of the current minute. Deals and opening hours turn on the minute. */
export function useNow(): Instant {
  return useSyncExternalStore(onEachMinute, thisMinute);
}
