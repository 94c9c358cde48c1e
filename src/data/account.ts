import { useQuery, type QueryClient } from '@tanstack/react-query';

import { getData, type Schemas } from './apiClient';
import { useApi } from './useApi';

export type Account = Schemas['Account'];

export const ACCOUNT_QUERY_KEY = ['account'];

/** The user, entitlement, quotas and the features that the server has providers for. */
export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => getData(api.GET('/me', { signal })),
  });
}

/** True for the trial and premium tiers; false while the account is loading. */
export function useIsPremium(): boolean {
  const tier = useAccount().data?.entitlement.tier;
  return tier === 'trial' || tier === 'premium';
}

/** Stores the quota that a lookup or grammar response reported. */
export function setQuota(
  queryClient: QueryClient,
  name: keyof Account['quotas'],
  quota: Schemas['Quota'],
): void {
  queryClient.setQueryData<Account>(
    ACCOUNT_QUERY_KEY,
    (account) => account && { ...account, quotas: { ...account.quotas, [name]: quota } },
  );
}
