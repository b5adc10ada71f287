import { type DealsReply, type DealsRequest } from '@eighth-mile/core';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/api-context';

export function useDeals(request: DealsRequest): UseInfiniteQueryResult<InfiniteData<DealsReply>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['deals', request],
    queryFn: ({ pageParam }) => api.deals({ ...request, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}
