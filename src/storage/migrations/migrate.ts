import { getRow, runInTransaction } from '../sql';
import type { SqlConnection } from '../sqlDriver';
import { INITIAL_SCHEMA } from './001-initial';

/** The script at index N migrates schema version N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class MigrationError extends Error {
  override name = 'MigrationError';
}

/** Applies all missing migrations in one transaction: on failure the database is unchanged. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const { user_version: currentVersion } = await getRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  const latestVersion = migrations.length;
  if (currentVersion === latestVersion) return;
  if (currentVersion > latestVersion) {
    throw new MigrationError(
      `Schema version ${currentVersion} is newer than the supported version ${latestVersion}`,
    );
  }

  try {
    await runInTransaction(connection, async () => {
      for (const script of migrations.slice(currentVersion)) await connection.runScript(script);
      await connection.run(`PRAGMA user_version = ${latestVersion}`);
    });
  } catch (cause) {
    throw new MigrationError(
      `Migration from schema version ${currentVersion} to ${latestVersion} failed; the data is unchanged`,
      { cause },
    );
  }
}
