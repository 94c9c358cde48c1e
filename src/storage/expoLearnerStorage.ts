import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { LearnerStorage, SqlValue } from './sqlDriver';

/** Every database uses a write-ahead log. `lockingMode` is SQLite's pragma of that name. */
export function createExpoLearnerStorage(
  lockingMode: 'NORMAL' | 'EXCLUSIVE' = 'NORMAL',
): LearnerStorage {
  return {
    createId: randomUUID,

    async openDatabase(name) {
      const database = await openDatabaseAsync(name);
      await database.execAsync(`PRAGMA locking_mode = ${lockingMode}; PRAGMA journal_mode = WAL`);
      return {
        runScript: (script) => database.execAsync(script),
        async run(sql, parameters = []) {
          await database.runAsync(sql, [...parameters]);
        },
        getAll: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          database.getAllAsync<Row>(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },

    async deleteDatabase(name) {
      // deleteDatabaseAsync rejects for a missing file and leaves the write-ahead log of a crashed
      // process behind. Opening creates the former and closing removes the latter.
      const database = await openDatabaseAsync(name);
      await database.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
