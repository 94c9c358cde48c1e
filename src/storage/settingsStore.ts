import { create } from 'zustand';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settingsSchema';
import { getUserStorageKey, readStoredValue, writeStoredValue } from './userStorage';

let ownerId: string | null = null;

function getStorageKey(userId: string | null): string {
  return userId === null ? 'settings' : getUserStorageKey(userId, 'settings');
}

/** Reads settings. Change them with `updateSettings`, which also stores them. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** Applies `changes` at once; the returned promise resolves when they are stored. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  return writeStoredValue(getStorageKey(ownerId), useSettings.getState());
}

/**
 * Switches the store to the settings of `userId` (null while signed out). `initialValues` replace
 * the defaults when this device has stored no settings for that user.
 */
export async function loadSettings(
  userId: string | null,
  initialValues: Partial<Settings>,
): Promise<void> {
  const storedSettings = await readStoredValue(getStorageKey(userId), settingsSchema);
  ownerId = userId;
  await updateSettings(storedSettings ?? { ...DEFAULT_SETTINGS, ...initialValues });
}

/** Returns whether the store holds the settings of `userId`. */
export function isSettingsOwner(userId: string): boolean {
  return ownerId === userId;
}
