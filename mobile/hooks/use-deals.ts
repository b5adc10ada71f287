import type { DealsReply, DealsRequest } from '@eighth-mile/core';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApi } from '@/contexts/api-context';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

const DEALS_KEY = 'deals';

export function useDeals(request: DealsRequest): PagedQuery<DealsReply> {
  const api = useApi();
  const client = useQueryClient();
  // A tab stays mounted, so coming back to it would otherwise never bring newer deals.
  useFocusEffect(
    useCallback(() => {
      client.refetchQueries({ queryKey: [DEALS_KEY], type: 'active', stale: true }, { cancelRefetch: false });
    }, [client]),
  );
  return usePagedQuery([DEALS_KEY, request], (cursor) => api.deals({ ...request, cursor }));
}
