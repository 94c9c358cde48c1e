import { type ApiClient, getData } from '@/src/data/apiClient';

import type { SyncTransport } from './syncRound';

/** Compiles only while the stored record types match the server's generated ones. */
export function createSyncTransport(api: ApiClient): SyncTransport {
  return (body) => getData(api.POST('/sync', { body }));
}
