import type { LearnerStore, Transaction } from './learnerStore';
import type { Operation, OperationBody } from './records';
import { getRow, getValues, IN_JSON_ARRAY, upsertRows } from './sql';
import type { SqlReader } from './sqlDriver';

export type SyncState = {
  cursor: number;
  /** Server time minus device time at the last response. */
  clockOffsetMs: number;
  /** No timestamp that this device has written or received is larger. */
  lastTimestamp: number;
  lastSyncedAt: number | null;
};

export type OutboxStatus = {
  pendingCount: number;
  rejectedCount: number;
  /** The device time of the last complete sync, or null before the first one. */
  lastSyncedAt: number | null;
};

export function getSyncState(reader: SqlReader): Promise<SyncState> {
  return getRow(reader, 'SELECT * FROM syncState');
}

/**
 * Queues `bodies` for upload in the transaction that applies them locally, and returns the
 * timestamp of the first one. Timestamps follow the server's clock and increase strictly.
 */
export async function enqueueOperations(
  transaction: Transaction,
  bodies: readonly OperationBody[],
): Promise<number> {
  const { clockOffsetMs, lastTimestamp } = await getSyncState(transaction);
  const firstTimestamp = Math.max(transaction.clock.now() + clockOffsetMs, lastTimestamp + 1);
  const rows = bodies.map((body, index) => {
    const operation: Operation = {
      ...body,
      id: transaction.createId(),
      timestamp: firstTimestamp + index,
    };
    return { id: operation.id, operation: JSON.stringify(operation) };
  });
  await upsertRows(
    transaction,
    { name: 'outbox', keyColumns: ['id'], valueColumns: ['operation'] },
    rows,
  );
  await updateSyncState(transaction, { lastTimestamp: firstTimestamp + rows.length - 1 });
  transaction.change.hasNewOperations = true;
  return firstTimestamp;
}

/** Returns the oldest pending operations as JSON text. */
export function getPendingOperations(reader: SqlReader, limit: number): Promise<string[]> {
  return getValues(reader, 'SELECT operation AS value FROM outbox ORDER BY sequence LIMIT ?', [
    limit,
  ]);
}

export async function removeOperations(
  transaction: Transaction,
  operationIds: readonly string[],
): Promise<void> {
  await transaction.run(`DELETE FROM outbox WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(operationIds),
  ]);
}

/** Keeps a copy of an operation that the server refused, so that its content is not lost. */
export async function archiveRejectedOperation(
  transaction: Transaction,
  operationId: string,
  code: string,
): Promise<void> {
  await transaction.run(
    'INSERT INTO rejectedOperations SELECT id, operation, ? FROM outbox WHERE id = ?',
    [code, operationId],
  );
}

export function getOutboxStatus(store: LearnerStore): Promise<OutboxStatus> {
  return store.read((reader) =>
    getRow(
      reader,
      `SELECT (SELECT count(*) FROM outbox) AS pendingCount,
              (SELECT count(*) FROM rejectedOperations) AS rejectedCount,
              lastSyncedAt
       FROM syncState`,
    ),
  );
}

export async function updateSyncState(
  transaction: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await transaction.run(`UPDATE syncState SET ${assignments.join(', ')}`, Object.values(changes));
  transaction.change.topics.add('syncState');
}
