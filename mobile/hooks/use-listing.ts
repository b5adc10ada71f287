import type { ListingReply, ListingRequest } from '@eighth-mile/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/api-context';

export function useListing(request: ListingRequest): UseQueryResult<ListingReply> {
  const api = useApi();
  return useQuery({ queryKey: ['listing', request], queryFn: () => api.listing(request) });
}
