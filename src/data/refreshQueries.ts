import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Fetches the queries under `queryKey` again after a write. Invalidation alone would keep a first
 * request that is still in flight, whose response can predate the write.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
