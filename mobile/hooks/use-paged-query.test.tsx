import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { MOST_PAGES_RELOADED, usePagedQuery } from './use-paged-query';

test('a long list reloads only its first pages, and then goes on from there', async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const fetchPage = jest.fn(async (cursor) => ({ nextCursor: `${Number(cursor ?? 0) + 1}` }));
  const { result } = renderHook(() => usePagedQuery(['endless'], fetchPage), {
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  const shows = (count) => waitFor(() => expect(result.current.pages).toHaveLength(count), { interval: 2 });
  await shows(1);
  for (let count = 2; count <= MOST_PAGES_RELOADED + 4; count++) {
    await act(() => result.current.loadMore());
    await shows(count);
  }

  fetchPage.mockClear();
  await act(() => client.refetchQueries());
  await shows(MOST_PAGES_RELOADED);
  expect(fetchPage).toHaveBeenCalledTimes(MOST_PAGES_RELOADED);

  await act(() => result.current.loadMore());
  await shows(MOST_PAGES_RELOADED + 1);
  expect(fetchPage).toHaveBeenLastCalledWith(`${MOST_PAGES_RELOADED}`);
});
