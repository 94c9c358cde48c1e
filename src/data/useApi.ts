import { useMemo } from 'react';

import { useServices } from '@/src/services/services';
import { endSession, expireSession } from '@/src/services/session/sessionLifecycle';
import { useSession, useUserId } from '@/src/services/session/sessionStore';

import { createApiClient, type ApiClient } from './apiClient';

/** Returns the API client of the current user. It never sends the token of a later user. */
export function useApi(timeoutMs?: number): ApiClient {
  const services = useServices();
  const userId = useUserId();

  return useMemo(
    () =>
      createApiClient({
        baseUrl: services.apiBaseUrl,
        fetch: services.fetch,
        timeoutMs,
        getToken: () => {
          const { user, token } = useSession.getState();
          return user?.id === userId ? token : null;
        },
        onUnauthorized: (error) => {
          if (error.code !== 'account_deleted') return expireSession();
          endSession(services, { shouldWipeData: true }).catch(services.reportError);
        },
      }),
    [services, userId, timeoutMs],
  );
}
