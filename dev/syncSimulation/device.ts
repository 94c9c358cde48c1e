import { type LearnerStore, deleteLearnerData, openLearnerStore } from '@/src/storage/learnerStore';
import type { LearnerStorage, SqlConnection } from '@/src/storage/sqlDriver';
import type { Clock } from '@/src/utils/clock';

import { createSqlJsStorage } from '../testing/sqlJsStorage';

const USER_ID = 'learner';

// prettier-ignore
const SYNCED_TABLES = [
  'words', 'contexts', 'reviewLogs', 'reviewActivities', 'watchSessions', 'translatedWords',
  'knownWords', 'settings',
] as const;

/** A crash or a network failure that the simulation caused on purpose. */
export class InjectedFault extends Error {}

export type Device = {
  store: LearnerStore;
  /** Device time minus server time. */
  clockSkewMs: number;
  /** Runs `action` with the process dying after `statementCount` statements, then restarts it. */
  runUntilCrash(statementCount: number, action: () => Promise<void>): Promise<void>;
  /** Returns every synced row, in key order. */
  getSnapshot(): Promise<Record<string, unknown[]>>;
  dispose(): Promise<void>;
};

export async function createDevice(
  getServerTime: () => number,
  createId?: () => string,
): Promise<Device> {
  const baseStorage = createSqlJsStorage(createId);
  let remainingStatementCount = Infinity;

  function consumeStatement(): void {
    remainingStatementCount -= 1;
    if (remainingStatementCount < 0) throw new InjectedFault('Crash');
  }

  const storage: LearnerStorage = {
    ...baseStorage,
    async openDatabase(name): Promise<SqlConnection> {
      const connection = await baseStorage.openDatabase(name);
      // Opening a file rolls back the transaction that a crash interrupted, if there is one.
      await connection.run('ROLLBACK').catch(() => undefined);
      return {
        ...connection,
        async run(sql, parameters) {
          consumeStatement();
          await connection.run(sql, parameters);
        },
      };
    },
  };
  const clock: Clock = { now: () => getServerTime() + device.clockSkewMs, getUtcOffsetMs: () => 0 };

  const device: Device = {
    store: await openLearnerStore(storage, USER_ID, clock),
    clockSkewMs: 0,
    async runUntilCrash(statementCount, action) {
      remainingStatementCount = statementCount;
      try {
        await action();
      } finally {
        remainingStatementCount = Infinity;
        device.store = await openLearnerStore(storage, USER_ID, clock);
      }
    },
    getSnapshot: () =>
      device.store.read(async (reader) => {
        const snapshot: Record<string, unknown[]> = {};
        for (const table of SYNCED_TABLES) {
          snapshot[table] = await reader.getAll(`SELECT * FROM ${table} ORDER BY 1, 2`);
        }
        return snapshot;
      }),
    dispose: () => deleteLearnerData(storage, USER_ID),
  };
  return device;
}
