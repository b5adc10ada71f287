import type { Area, NearbyStore, StoresReply } from '@eighth-mile/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApi } from '@/contexts/api-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { useReloadOnFocus } from '@/hooks/use-reload-on-focus';
import type { StoresFilter } from '@/lib/map/map-filter';
import { rankStores, type MapStore } from '@/lib/map/map-stores';

export interface MapStores {
  query: UseQueryResult<StoresReply>;
  /** Unless this is `ready`, `ranked` is left over from the filter before. */
  status: 'ready' | 'loading' | 'unavailable';
  ranked: MapStore[];
  sample: boolean;
}

const withoutPrice = (store: NearbyStore): NearbyStore => ({ ...store, cheapest: null });

/**
 * The stores in range, cheapest first. While a new filter loads, the last pins stay. If it can't load, they
 * lose their prices, which would pass for the new filter's.
 */
export function useMapStores(area: Area, filter: StoresFilter, openOnly: boolean): MapStores {
  const api = useApi();
  const now = useNow();
  const offline = useIsOffline();
  const request = { ...area, ...filter };
  const query = useQuery({
    queryKey: ['stores', request],
    queryFn: () => api.stores(request),
    // Ask's answers are never reused, and the map of one must agree with it.
    ...(filter.q !== undefined && { staleTime: 0 }),
  });
  useReloadOnFocus('stores');

  const areaKey = JSON.stringify(area);
  const [last, setLast] = useState<{ reply: StoresReply; areaKey: string } | null>(null);
  if (query.data && query.data !== last?.reply) setLast({ reply: query.data, areaKey });

  const waiting = offline || query.isError ? 'unavailable' : 'loading';
  const status = query.data ? 'ready' : waiting;
  const reply = query.data ?? (status === 'loading' || last?.areaKey === areaKey ? last?.reply : undefined);
  const priced = status !== 'unavailable';
  const ranked = useMemo(() => {
    const stores = reply?.stores ?? [];
    return rankStores(priced ? stores : stores.map(withoutPrice), openOnly, now);
  }, [reply, priced, openOnly, now]);
  return { query, status, ranked, sample: reply?.sample ?? false };
}
