import { ApiError } from '@eighth-mile/core';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { API_ADDRESS } from './api-address';
import { UnreachableError, type ApiClient } from './api-client';
import { INSTALL_ID_HEADER, TIMEOUT_MS } from './http-api-client';

const RETRY_MS = 5000;

/** The same client, taking the app offline whenever a request gets no answer. */
export function noticingOutages(api: ApiClient): ApiClient {
  const notice = (error: unknown): never => {
    if (error instanceof UnreachableError) onlineManager.setOnline(false);
    throw error;
  };
  return {
    ask: (request) => api.ask(request).catch(notice),
    deals: (request) => api.deals(request).catch(notice),
    stores: (request) => api.stores(request).catch(notice),
    store: (request) => api.store(request).catch(notice),
    listing: (request) => api.listing(request).catch(notice),
    history: (request) => api.history(request).catch(notice),
    health: () => api.health(),
  };
}

/** Keeps TanStack Query's online and focus states true to the phone and our server. Returns how to stop. */
export function watchConnection(api: ApiClient, installId: string): () => void {
  // Left alone, netinfo would probe an address of Google's.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${API_ADDRESS}/health`,
    reachabilityHeaders: { [INSTALL_ID_HEADER]: installId },
    reachabilityRequestTimeout: TIMEOUT_MS,
    reachabilityTest: async () => true,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false) onlineManager.setOnline(false);
    else if (isInternetReachable) onlineManager.setOnline(true);
  });

  // netinfo knows nothing of a request that failed between its probes, so it would never report that recovery.
  const retrying = setInterval(async () => {
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    const answered = await api.health().then(
      () => true,
      (error) => error instanceof ApiError,
    );
    if (answered) onlineManager.setOnline(true);
  }, RETRY_MS);

  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopListening();
    clearInterval(retrying);
    appState.remove();
  };
}
