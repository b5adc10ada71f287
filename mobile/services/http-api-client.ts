import { ApiError, ERROR_STATUS, type ErrorCode } from '@eighth-mile/core';

import { UnreachableError, type ApiClient } from './api-client';

export const TIMEOUT_MS = 10_000;
export const INSTALL_ID_HEADER = 'X-Install-Id';

type Parameters = Record<string, string | number | boolean | undefined>;

function withParameters(path: string, parameters: Parameters): string {
  const given = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** Read from the status alone, since a proxy's error page has no body of ours. */
function refusal(status: number): ApiError {
  const codes = Object.keys(ERROR_STATUS) as ErrorCode[];
  return new ApiError(
    codes.find((code) => ERROR_STATUS[code] === status) ?? 'internal',
    `The server answered ${status}`,
  );
}

export function createHttpApiClient(address: string, installId: string): ApiClient {
  async function send<Reply>(path: string, init: RequestInit): Promise<Reply> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(address + path, { ...init, credentials: 'omit', signal: timeout.signal });
      if (!response.ok) throw refusal(response.status);
      return await response.json();
    } catch (error) {
      throw error instanceof ApiError ? error : new UnreachableError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  const get = <Reply>(path: string, parameters: Parameters = {}): Promise<Reply> =>
    send(withParameters(path, parameters), { headers: { [INSTALL_ID_HEADER]: installId } });

  return {
    ask: (request) =>
      send('/ask', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...request, installId }),
      }),
    deals: (request) => get('/deals', { ...request }),
    stores: (request) => get('/stores', { ...request }),
    store: ({ id, ...page }) => get(`/stores/${encodeURIComponent(id)}`, page),
    listing: ({ id, area, dealId, category }) =>
      get(`/listings/${encodeURIComponent(id)}`, { ...area, dealId, category }),
    history: ({ id, range }) => get(`/listings/${encodeURIComponent(id)}/history`, { range }),
    health: () => get('/health'),
  };
}
