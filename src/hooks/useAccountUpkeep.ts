import { useQuery, useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY, useAccount } from '@/src/data/account';
import { getData } from '@/src/data/apiClient';
import { getDeviceTimeZone } from '@/src/data/profile';
import { useSubmitPurchase } from '@/src/data/purchases';
import { useApi } from '@/src/data/useApi';
import { useServices } from '@/src/services/services';
import { replaceToken } from '@/src/services/session/sessionLifecycle';
import { useSession, useUserId } from '@/src/services/session/sessionStore';
import { DAY_MS } from '@/src/utils/clock';

/**
 * Keeps the token, the time zone and the subscription current. Each task is a query, so one that
 * is stale or has failed runs again when the app reconnects or returns to the foreground.
 */
export function useAccountUpkeep(): void {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const submitPurchase = useSubmitPurchase();
  const userId = useUserId();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const { data: account } = useAccount();

  useQuery({
    queryKey: ['upkeep', 'token'],
    enabled: isSignedIn,
    staleTime: DAY_MS,
    async queryFn() {
      const { token } = await getData(api.POST('/auth/session/renew'));
      await replaceToken(services, userId, token);
      return null;
    },
  });

  useQuery({
    queryKey: ['upkeep', 'timeZone'],
    enabled: isSignedIn && account !== undefined,
    async queryFn() {
      const timeZone = getDeviceTimeZone();
      if (timeZone === account?.user.timeZone) return null;
      await api.PATCH('/me', { body: { timeZone } });
      await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      return null;
    },
  });

  // Delivers renewals, and a purchase whose receipt did not reach the server.
  useQuery({
    queryKey: ['upkeep', 'purchase'],
    enabled: isSignedIn,
    async queryFn() {
      const purchase = await services.billing.getEntitlement();
      return purchase && submitPurchase(purchase);
    },
  });
}
