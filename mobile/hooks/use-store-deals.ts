import type { StoreReply } from '@eighth-mile/core';

import { useApi } from '@/contexts/api-context';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';

export type StoreDeals = PagedQuery<StoreReply>;

export function useStoreDeals(id: string): StoreDeals {
  const api = useApi();
  return usePagedQuery(['store', id], (cursor) => api.store({ id, cursor }));
}
