import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/src/services/services';
import { endSession } from '@/src/services/session/sessionLifecycle';

import { useApi } from './useApi';

const REVOCATION_TIMEOUT_MS = 3000;

export function useSignOut() {
  const api = useApi(REVOCATION_TIMEOUT_MS);
  const services = useServices();
  return useMutation({
    async mutationFn() {
      // Signing out works offline: the device discards the token, which then expires unused.
      await api.DELETE('/auth/session').catch(() => undefined);
      await endSession(services, { shouldWipeData: false });
    },
  });
}

/** Deletes the account on the server, and only then the data on this device. */
export function useDeleteAccount(onSuccess: () => void) {
  const api = useApi();
  const services = useServices();
  return useMutation({
    async mutationFn() {
      await api.DELETE('/me');
      await endSession(services, { shouldWipeData: true });
    },
    onSuccess,
  });
}
