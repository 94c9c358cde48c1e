import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/src/utils/clock';

import { ACCOUNT_QUERY_KEY } from './account';
import { ApiError } from './apiError';
import { refreshQueries } from './refreshQueries';

export function createQueryClient(gcTime?: number): QueryClient {
  // A 402 means that the cached entitlement or quota is out of date.
  const onError = (error: Error) => {
    if (error instanceof ApiError && error.status === 402) {
      void refreshQueries(queryClient, ACCOUNT_QUERY_KEY);
    }
  };

  // With networkMode `always`, local queries run offline and remote ones fail instead of pausing.
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: MINUTE_MS,
        gcTime,
      },
      mutations: { networkMode: 'always', gcTime },
    },
  });
  return queryClient;
}
