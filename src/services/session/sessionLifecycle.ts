import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { deleteLearnerData } from '@/src/storage/learnerStore';
import type { Settings } from '@/src/storage/settingsSchema';
import { loadSettings } from '@/src/storage/settingsStore';
import { readStoredValue, wipeUserStorage, writeStoredValue } from '@/src/storage/userStorage';
import { matchNativeLanguage } from '@/src/utils/languages';

import type { Services } from '../services';
import { SIGNED_OUT_SESSION, useSession, type SessionUser } from './sessionStore';

const USER_STORAGE_KEY = 'sessionUser';

const sessionUserSchema = z.object({ id: z.string(), email: z.string() });

function getDeviceLanguageSettings(): Partial<Settings> {
  const lang = matchNativeLanguage(getLocales().map((locale) => locale.languageTag));
  return { interfaceLang: lang, nativeLang: lang, targetLang: lang === 'en' ? 'es' : 'en' };
}

/** Loads the stored session and its settings, without a network request. */
export async function restoreSession({ tokenStorage }: Services): Promise<void> {
  const user = await readStoredValue(USER_STORAGE_KEY, sessionUserSchema);
  await loadSettings(user?.id ?? null, getDeviceLanguageSettings());
  if (user === null) {
    // The iOS keychain keeps a token across a reinstall, which removes the rest of the data.
    await tokenStorage.deleteToken();
    useSession.setState(SIGNED_OUT_SESSION);
    return;
  }
  const token = await tokenStorage.readToken();
  useSession.setState({ status: token === null ? 'expired' : 'signedIn', user, token });
}

/** `initialSettings` apply if this device has no settings for the user yet. */
export async function startSession(
  { tokenStorage }: Services,
  { user, token }: { user: SessionUser; token: string },
  initialSettings: Partial<Settings>,
): Promise<void> {
  const sessionUser = sessionUserSchema.parse(user);
  await tokenStorage.writeToken(token);
  await loadSettings(user.id, initialSettings);
  await writeStoredValue(USER_STORAGE_KEY, sessionUser);
  useSession.setState({ status: 'signedIn', user: sessionUser, token });
}

/** Stores a renewed token, unless `userId` has signed out since the renewal was requested. */
export async function replaceToken(
  { tokenStorage }: Services,
  userId: string,
  token: string,
): Promise<void> {
  const session = useSession.getState();
  if (session.user?.id !== userId || session.status !== 'signedIn') return;
  useSession.setState({ ...session, token });
  await tokenStorage.writeToken(token);
}

export function expireSession(): void {
  const session = useSession.getState();
  if (session.status === 'signedIn') useSession.setState({ ...session, status: 'expired' });
}

/**
 * Signs out. Without `shouldWipeData` the user's database stays on the device, so changes that
 * have not been uploaded are sent after the next sign-in.
 */
export async function endSession(
  services: Services,
  { shouldWipeData }: { shouldWipeData: boolean },
): Promise<void> {
  const { user } = useSession.getState();
  if (user === null) return;
  useSession.setState(SIGNED_OUT_SESSION);
  await loadSettings(null, getDeviceLanguageSettings());
  // A failure here must not keep the token or the database on the device.
  await services.notifier.replaceReminders([]).catch(services.reportError);
  await services.files.deleteDownloads().catch(services.reportError);

  if (shouldWipeData) {
    await deleteLearnerData(services.learnerStorage, user.id);
    await wipeUserStorage(user.id);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  }
  // Removed last: after a crash above, the token gets `account_deleted` and the wipe runs again.
  await AsyncStorage.removeItem(USER_STORAGE_KEY);
  await services.tokenStorage.deleteToken();
}
