import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { StorePurchase } from '@/src/services/billing/billing';
import { useServices } from '@/src/services/services';

import { ACCOUNT_QUERY_KEY, type Account } from './account';
import { getData } from './apiClient';
import { refreshQueries } from './refreshQueries';
import { useApi } from './useApi';

export function usePlans() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
}

/** Returns a function that has the server verify a purchase, and resolves to the entitlement. */
export function useSubmitPurchase() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async ({ receipt }: StorePurchase) => {
    const entitlement = await getData(api.POST('/billing/receipts', { body: { receipt } }));
    queryClient.setQueryData<Account>(
      ACCOUNT_QUERY_KEY,
      (account) => account && { ...account, entitlement },
    );
    // The quota limits depend on the tier.
    await refreshQueries(queryClient, ACCOUNT_QUERY_KEY);
    return entitlement;
  };
}
