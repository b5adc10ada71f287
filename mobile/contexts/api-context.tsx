import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useProvided } from '@/hooks/use-provided';
import { API_ADDRESS } from '@/services/api-address';
import type { ApiClient } from '@/services/api-client';
import { noticingOutages, watchConnection } from '@/services/connection';
import { createHttpApiClient } from '@/services/http-api-client';
import { createPersistOptions, createQueryClient } from '@/services/query-cache';

/** A client provided above the app takes the place of the HTTP one. */
export const GivenApiContext = createContext<ApiClient | null>(null);
const ApiContext = createContext<ApiClient | null>(null);

export function ApiProvider({
  installId,
  children,
}: {
  installId: string;
  children: ReactNode;
}): ReactElement {
  const given = use(GivenApiContext);
  if (!given && !API_ADDRESS)
    throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');

  const [api] = useState(() => noticingOutages(given ?? createHttpApiClient(API_ADDRESS, installId)));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  useEffect(() => watchConnection(api, installId), [api, installId]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}

export function useApi(): ApiClient {
  return useProvided(ApiContext);
}
