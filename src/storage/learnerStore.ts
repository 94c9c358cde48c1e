import type { Clock } from '@/src/utils/clock';

import { migrateDatabase } from './migrations/migrate';
import type { LemmaKey } from './records';
import { runInTransaction } from './sql';
import type { LearnerStorage, SqlReader, SqlWriter } from './sqlDriver';

/** A group of tables that readers subscribe to. */
export type Topic = 'words' | 'knownWords' | 'activity' | 'videos' | 'settings' | 'syncState';

/** What a committed transaction changed. */
export type StoreChange = {
  topics: Set<Topic>;
  /** The lemmas whose highlight category may have changed. */
  lemmas: LemmaKey[];
  hasNewOperations: boolean;
};

export type Transaction = SqlWriter & {
  clock: Clock;
  createId(): string;
  change: StoreChange;
};

/** One user's database. Calls to `read` and `write` run one at a time, in call order. */
export type LearnerStore = {
  clock: Clock;
  createId(): string;
  read<Result>(action: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Runs `action` in a transaction and notifies the subscribers after the commit. */
  write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Resolves when the calls that are queued now have finished. Never rejects. */
  waitUntilIdle(): Promise<unknown>;
  subscribe(listener: (change: StoreChange) => void): () => void;
  /** Closes the connection after the queued calls. Later calls reject. */
  close(): Promise<void>;
};

export class StoreClosedError extends Error {
  override name = 'StoreClosedError';
}

/** The latest store of each database. expo-sqlite shares one native connection per name. */
const storesByStorage = new WeakMap<LearnerStorage, Map<string, Promise<LearnerStore | null>>>();

function getDatabaseName(userId: string): string {
  return `learner-${userId}.db`;
}

/** Closes the previous store of database `name`, then runs `action`. */
function replaceStore<Store extends LearnerStore | null>(
  storage: LearnerStorage,
  name: string,
  action: () => Promise<Store>,
): Promise<Store> {
  const stores = storesByStorage.get(storage) ?? new Map<string, Promise<LearnerStore | null>>();
  storesByStorage.set(storage, stores);
  const nextStore = Promise.resolve(stores.get(name))
    .then((previousStore) => previousStore?.close())
    .then(action);
  stores.set(
    name,
    nextStore.catch(() => null),
  );
  return nextStore;
}

/** Opens and migrates the user's database. Rejects with `MigrationError` if a migration fails. */
export function openLearnerStore(
  storage: LearnerStorage,
  userId: string,
  clock: Clock,
): Promise<LearnerStore> {
  const name = getDatabaseName(userId);
  return replaceStore(storage, name, () => createStore(storage, name, clock));
}

/** Deletes the user's database, including operations that have not been uploaded. */
export async function deleteLearnerData(storage: LearnerStorage, userId: string): Promise<void> {
  const name = getDatabaseName(userId);
  await replaceStore(storage, name, () => storage.deleteDatabase(name).then(() => null));
}

async function createStore(
  storage: LearnerStorage,
  name: string,
  clock: Clock,
): Promise<LearnerStore> {
  const connection = await storage.openDatabase(name);
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const { createId } = storage;
  const { getAll, run } = connection;
  const listeners = new Set<(change: StoreChange) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | null = null;

  function enqueue<Result>(action: () => Promise<Result>): Promise<Result> {
    if (closing) return Promise.reject(new StoreClosedError('The learner database is closed'));
    const result = queueTail.then(action);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    clock,
    createId,
    read: (action) => enqueue(() => action(connection)),
    async write(action) {
      const change: StoreChange = { topics: new Set(), lemmas: [], hasNewOperations: false };
      const result = await enqueue(() =>
        runInTransaction(connection, () => action({ getAll, run, clock, createId, change })),
      );
      listeners.forEach((listener) => listener(change));
      return result;
    },
    waitUntilIdle: () => queueTail,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      closing ??= enqueue(() => connection.close());
      return closing;
    },
  };
}
