import type { HistoryReply } from '@eighth-mile/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/api-context';

/** The year holds the week and the month, so the chart's tabs switch at once, and offline too. */
export function usePriceHistory(listingId: string): UseQueryResult<HistoryReply> {
  const api = useApi();
  return useQuery({
    queryKey: ['history', listingId],
    queryFn: () => api.history({ id: listingId, range: 'year' }),
  });
}
