import type { LearnerStore } from './learnerStore';
import { enqueueOperations } from './outbox';
import type { Setting } from './records';
import { putSettings } from './tables';

/** Returns the JSON text of each synced setting by key. */
export async function getSyncedSettings(store: LearnerStore): Promise<Map<string, string>> {
  const rows = await store.read((reader) => reader.getAll<Setting>('SELECT * FROM settings'));
  return new Map(rows.map(({ key, value }) => [key, value]));
}

export function saveSyncedSettings(
  store: LearnerStore,
  settings: readonly Setting[],
): Promise<void> {
  return store.write(async (transaction) => {
    await enqueueOperations(
      transaction,
      settings.map((setting) => ({ type: 'setSetting', ...setting })),
    );
    await putSettings(transaction, settings);
  });
}
