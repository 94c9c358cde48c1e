import { create } from 'zustand';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settingsSchema';
import { getUserStorageKey, readStoredValue, writeStoredValue } from './userStorage';

const SIGNED_OUT_STORAGE_KEY = 'settings';

let storageKey = SIGNED_OUT_STORAGE_KEY;

/** Reads settings. Change them with `updateSettings`, which also stores them. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** Applies `changes` at once; the returned promise resolves when they are stored. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  return writeStoredValue(storageKey, useSettings.getState());
}

/**
 * Switches the store to the settings of `userId` (null while signed out). `initialValues` replace
 * the defaults when this device has stored no settings for that user.
 */
export async function loadSettings(
  userId: string | null,
  initialValues: Partial<Settings>,
): Promise<void> {
  const key = userId === null ? SIGNED_OUT_STORAGE_KEY : getUserStorageKey(userId, 'settings');
  const storedSettings = await readStoredValue(key, settingsSchema);
  storageKey = key;
  await updateSettings(storedSettings ?? { ...DEFAULT_SETTINGS, ...initialValues });
}
