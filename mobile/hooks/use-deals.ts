import type { DealsReply, DealsRequest } from '@eighth-mile/core';

import { useApi } from '@/contexts/api-context';

import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useReloadOnFocus } from './use-reload-on-focus';

const DEALS_KEY = 'deals';

export function useDeals(request: DealsRequest): PagedQuery<DealsReply> {
  const api = useApi();
  useReloadOnFocus(DEALS_KEY);
  return usePagedQuery([DEALS_KEY, request], (cursor) => api.deals({ ...request, cursor }));
}
