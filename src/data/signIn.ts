import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/services/services';
import { endSession, startSession } from '@/src/services/session/sessionLifecycle';
import { useSession } from '@/src/services/session/sessionStore';
import { useSettings } from '@/src/storage/settingsStore';

import { getData } from './apiClient';
import { convertProfileToSettings, convertSettingsToProfile } from './profile';
import { useApi } from './useApi';

const SIGN_IN_TIMEOUT_MS = 15_000;

/** Emails a code. While the device is offline the mutation is paused, and it resumes by itself. */
export function useRequestCode() {
  const api = useApi(SIGN_IN_TIMEOUT_MS);
  const interfaceLang = useSettings((settings) => settings.interfaceLang);
  return useMutation({
    networkMode: 'online',
    mutationFn: (email: string) =>
      api.POST('/auth/code/request', { body: { email, interfaceLang } }),
  });
}

/** Starts a session. A new account takes the current settings; an existing one keeps its own. */
export function useVerifyCode(email: string) {
  const api = useApi(SIGN_IN_TIMEOUT_MS);
  const services = useServices();
  const queryClient = useQueryClient();
  const settings = useSettings();
  const previousUserId = useSession((session) => session.user?.id);

  return useMutation({
    networkMode: 'online',
    async mutationFn(code: string) {
      const profile = convertSettingsToProfile(settings);
      const signIn = await getData(
        api.POST('/auth/code/verify', { body: { email, code, profile } }),
      );
      // Signing in again gives another id only if the expired session's account has been deleted.
      if (previousUserId !== undefined && previousUserId !== signIn.user.id) {
        await endSession(services, { shouldWipeData: true });
      }
      await startSession(services, signIn, {
        ...convertProfileToSettings(signIn.user),
        interfaceLang: settings.interfaceLang,
      });
      // Repeats the requests that failed while the previous session was expired.
      void queryClient.invalidateQueries();
    },
  });
}
