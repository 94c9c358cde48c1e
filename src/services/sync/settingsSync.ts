import type { LearnerStore } from '@/src/storage/learnerStore';
import { getOutboxStatus } from '@/src/storage/outbox';
import { type Settings, settingsSchema } from '@/src/storage/settingsSchema';
import { isSettingsOwner, updateSettings, useSettings } from '@/src/storage/settingsStore';
import { getSyncedSettings, saveSyncedSettings } from '@/src/storage/syncedSettings';

/** The other settings belong to one device: its screen size, its permissions, its playback. */
const SYNCED_KEYS = [
  'interfaceLang',
  'targetLang',
  'nativeLang',
  'isLevelFrameworkEnabled',
  'levelThresholds',
  'lineOrder',
  'highlightEnabled',
  'highlightColors',
  'highlightStyle',
  'newCardsPerDay',
  'reviewsPerDay',
  'desiredRetention',
  'readingAids',
] as const satisfies readonly (keyof Settings)[];

type SyncedKey = (typeof SYNCED_KEYS)[number];

/** Keeps the settings store and the synced `settings` table equal. Returns a function that stops. */
export function startSettingsSync(
  store: LearnerStore,
  userId: string,
  onError: (error: unknown) => void,
): () => void {
  let isApplyingTable = false;
  let editCount = 0;
  let hasUploadedMissingKeys = false;

  function uploadKeys(keys: readonly SyncedKey[]): void {
    if (keys.length === 0) return;
    const settings = useSettings.getState();
    const rows = keys.map((key) => ({ key, value: JSON.stringify(settings[key]) }));
    editCount += 1;
    saveSyncedSettings(store, rows).catch(onError);
  }

  async function applyTable(): Promise<void> {
    const initialEditCount = editCount;
    // The status is read first, so that a completed sync implies complete values.
    const { lastSyncedAt } = await getOutboxStatus(store);
    const values = await getSyncedSettings(store);
    // An edit made during the reads is newer than their result, and triggers another call.
    if (editCount !== initialEditCount || !isSettingsOwner(userId)) return;

    // Values from onboarding must not replace the account's, which are known only after a sync.
    if (lastSyncedAt !== null && !hasUploadedMissingKeys) {
      hasUploadedMissingKeys = true;
      uploadKeys(SYNCED_KEYS.filter((key) => !values.has(key)));
    }

    const changedEntries = SYNCED_KEYS.flatMap((key) => {
      const text = values.get(key);
      if (text === undefined) return [];
      const value = settingsSchema.shape[key].parse(JSON.parse(text));
      const isChanged = JSON.stringify(value) !== JSON.stringify(useSettings.getState()[key]);
      return isChanged ? [[key, value] as const] : [];
    });
    if (changedEntries.length === 0) return;
    isApplyingTable = true;
    const storing = updateSettings(Object.fromEntries(changedEntries));
    isApplyingTable = false;
    await storing;
  }

  const unsubscribeFromSettings = useSettings.subscribe((settings, previousSettings) => {
    if (isApplyingTable || !isSettingsOwner(userId)) return;
    uploadKeys(
      SYNCED_KEYS.filter(
        (key) => JSON.stringify(settings[key]) !== JSON.stringify(previousSettings[key]),
      ),
    );
  });
  const unsubscribeFromStore = store.subscribe(({ topics }) => {
    const isFirstSyncPossible = !hasUploadedMissingKeys && topics.has('syncState');
    if (topics.has('settings') || isFirstSyncPossible) applyTable().catch(onError);
  });
  applyTable().catch(onError);

  return () => {
    unsubscribeFromSettings();
    unsubscribeFromStore();
  };
}
