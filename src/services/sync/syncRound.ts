import { repairCards } from '@/src/services/scheduler/reviews';
import { applyChanges } from '@/src/storage/changes';
import type { LearnerStore, Transaction } from '@/src/storage/learnerStore';
import {
  archiveRejectedOperation,
  getPendingOperations,
  getSyncState,
  removeOperations,
  updateSyncState,
} from '@/src/storage/outbox';
import type { Changes, Operation } from '@/src/storage/records';
import type { SqlReader } from '@/src/storage/sqlDriver';

const MAX_BATCH_SIZE = 500;
const MAX_BATCH_TEXT_LENGTH = 300_000;

/** A null `cursor` uploads without downloading. */
export type SyncRequest = { cursor: number | null; operations: Operation[] };

export type SyncResponse = {
  /** One per operation, in order. `errorCode` is null unless the operation was rejected. */
  results: { errorCode: string | null }[];
  changes: Changes;
  cursor: number | null;
  hasMore: boolean;
  serverTime: number;
};

export type SyncTransport = (request: SyncRequest) => Promise<SyncResponse>;

async function buildRequest(reader: SqlReader): Promise<SyncRequest> {
  const pendingTexts = await getPendingOperations(reader, MAX_BATCH_SIZE + 1);
  const operations: Operation[] = [];
  let textLength = 0;
  for (const text of pendingTexts) {
    if (operations.length === MAX_BATCH_SIZE || textLength >= MAX_BATCH_TEXT_LENGTH) {
      return { cursor: null, operations };
    }
    operations.push(JSON.parse(text) as Operation);
    textLength += text.length;
  }
  const { cursor } = await getSyncState(reader);
  return { cursor, operations };
}

async function acknowledgeOperations(
  transaction: Transaction,
  { operations }: SyncRequest,
  { results }: SyncResponse,
): Promise<void> {
  if (results.length !== operations.length) {
    throw new Error(`Expected ${operations.length} sync results, received ${results.length}`);
  }
  for (const [index, { id }] of operations.entries()) {
    const errorCode = results[index]?.errorCode;
    if (errorCode) await archiveRejectedOperation(transaction, id, errorCode);
  }
  await removeOperations(
    transaction,
    operations.map(({ id }) => id),
  );
}

/** Uploads one batch and applies one page of changes. Returns whether the device is up to date. */
export async function runSyncRound(
  store: LearnerStore,
  transport: SyncTransport,
): Promise<boolean> {
  const request = await store.read(buildRequest);
  const response = await transport(request);
  const receivedAt = store.clock.now();

  return store.write(async (transaction) => {
    const { cursor, serverTime } = response;
    await acknowledgeOperations(transaction, request, response);
    await updateSyncState(transaction, { clockOffsetMs: serverTime - receivedAt });

    // Only the server merges. A page that predates a local edit is dropped and requested again.
    const remainingOperations = await getPendingOperations(transaction, 1);
    if (cursor === null || remainingOperations.length > 0) return false;

    await applyChanges(transaction, response.changes);
    await updateSyncState(transaction, { cursor, lastTimestamp: serverTime });
    if (response.hasMore) return false;

    await updateSyncState(transaction, { lastSyncedAt: receivedAt });
    await repairCards(transaction);
    return !transaction.change.hasNewOperations;
  });
}

/** Requests the next page while the current one is being stored. */
function addPagePrefetch(transport: SyncTransport): SyncTransport {
  let prefetch: { cursor: number; response: Promise<SyncResponse> } | null = null;
  return async (request) => {
    const matchingPrefetch =
      request.operations.length === 0 && request.cursor === prefetch?.cursor ? prefetch : null;
    prefetch = null;
    const response = await (matchingPrefetch?.response ?? transport(request));
    const { hasMore, cursor } = response;
    if (hasMore && cursor !== null) {
      prefetch = { cursor, response: transport({ cursor, operations: [] }) };
      // The failure is reported to the round that uses the response, if one does.
      prefetch.response.catch(() => undefined);
    }
    return response;
  };
}

/** Runs rounds until the device is up to date. A failure leaves the finished rounds stored. */
export async function syncUntilComplete(
  store: LearnerStore,
  transport: SyncTransport,
): Promise<void> {
  const prefetchingTransport = addPagePrefetch(transport);
  let isComplete = false;
  while (!isComplete) isComplete = await runSyncRound(store, prefetchingTransport);
}
