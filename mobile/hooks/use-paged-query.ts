import { ApiError } from '@eighth-mile/core';
import { useInfiniteQuery, useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

export interface PagedQuery<Page> {
  /** Undefined until the first page is in. */
  pages: Page[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  /** The server refused, and `pages` are from before. */
  refreshFailed: boolean;
  refreshing: boolean;
  loadMore(): Promise<void>;
  /** Starts again from the first page. */
  refetch(): Promise<void>;
}

/** A reload asks for its pages back to back, and a longer run of them could meet the server's rate limit. */
export const MOST_PAGES_RELOADED = 8;

const isStaleCursor = (error: unknown): boolean => error instanceof ApiError && error.code === 'stale_cursor';

export function usePagedQuery<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page>,
): PagedQuery<Page> {
  const client = useQueryClient();
  const [pulled, setPulled] = useState(false);
  function isReloading(): boolean {
    const state = client.getQueryState(queryKey);
    return state !== undefined && state.fetchStatus !== 'idle' && !state.fetchMeta?.fetchMore;
  }
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    // Not undefined, which the saved cache would give back as null.
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }, { length }) =>
      length >= MOST_PAGES_RELOADED && isReloading() ? null : nextCursor,
  });
  const hasMore = Boolean(query.data?.pages.at(-1)?.nextCursor);

  return {
    pages: query.data?.pages,
    error: query.error,
    hasMore,
    loadingMore: query.isFetchingNextPage,
    refreshFailed: query.data !== undefined && query.isError && !isStaleCursor(query.error),
    refreshing: pulled && query.isFetching,
    async loadMore() {
      if (!hasMore || query.fetchStatus !== 'idle') return;
      const { error } = await query.fetchNextPage();
      // The loaded pages are fetched again, so that the shopper keeps their place in the changed list.
      if (isStaleCursor(error)) await query.refetch();
    },
    async refetch() {
      client.setQueryData<InfiniteData<Page>>(
        queryKey,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
        { updatedAt: query.dataUpdatedAt },
      );
      setPulled(true);
      await query.refetch();
      setPulled(false);
    },
  };
}
