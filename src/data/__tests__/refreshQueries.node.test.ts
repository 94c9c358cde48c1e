import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshQueries } from '../refreshQueries';

const queryKey = ['account'];

function observeTier(queryFn: () => Promise<string>, initialData?: string) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });
  new QueryObserver(queryClient, { queryKey, queryFn, initialData }).subscribe(() => {});
  return queryClient;
}

test('a first request that predates the write does not provide the result', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('free').mockResolvedValueOnce('trial');
  const queryClient = observeTier(queryFn);

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('trial');
});

test('data that was stored during the cancelled request survives a failed refresh', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('free').mockRejectedValue(new Error('Offline'));
  const queryClient = observeTier(queryFn, 'free');
  queryClient.setQueryData(queryKey, 'trial');

  await refreshQueries(queryClient, queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe('trial');
});
