import type { Transaction } from './learnerStore';
import type { Changes, Tombstone } from './records';
import { IN_JSON_ARRAY } from './sql';
import {
  putContexts,
  putKnownWords,
  putReviewActivities,
  putReviewLogs,
  putSettings,
  putTranslatedWords,
  putWatchSessions,
  putWords,
} from './tables';
import { deleteWordRows } from './words';

/** Returns the ids of the words that lost a log. */
async function applyTombstones(
  transaction: Transaction,
  tombstones: readonly Tombstone[],
): Promise<string[]> {
  if (tombstones.length === 0) return [];

  function getIds(kind: Tombstone['kind']): string[] {
    return tombstones.filter((tombstone) => tombstone.kind === kind).map(({ id }) => id);
  }

  await deleteWordRows(transaction, getIds('word'));
  await transaction.run(`DELETE FROM contexts WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(getIds('context')),
  ]);
  const logIds = getIds('reviewLog');
  if (logIds.length === 0) return [];
  const deletedLogs = await transaction.getAll<{ wordId: string }>(
    `DELETE FROM reviewLogs WHERE id ${IN_JSON_ARRAY} RETURNING wordId`,
    [JSON.stringify(logIds)],
  );
  return deletedLogs.map(({ wordId }) => wordId);
}

/** Overwrites local rows with the server's. The outbox must be empty, or edits would be undone. */
export async function applyChanges(transaction: Transaction, changes: Changes): Promise<void> {
  // Tombstones come first: a record that is on the same page was restored after its deletion.
  const wordIdsOfDeletedLogs = await applyTombstones(transaction, changes.tombstones);
  await putWords(transaction, changes.words);
  await putContexts(transaction, changes.contexts);
  await putReviewLogs(transaction, changes.reviewLogs);
  await putReviewActivities(transaction, changes.reviewActivities);
  await putWatchSessions(transaction, changes.watchSessions);
  await putTranslatedWords(transaction, changes.translatedWords);
  await putKnownWords(transaction, changes.knownWords);
  await putSettings(transaction, changes.settings);

  const unverifiedWordIds = new Set([
    ...wordIdsOfDeletedLogs,
    ...changes.words.map(({ id }) => id),
    ...changes.reviewLogs.map(({ wordId }) => wordId),
  ]);
  await transaction.run('INSERT OR IGNORE INTO unverifiedCards SELECT value FROM json_each(?)', [
    JSON.stringify([...unverifiedWordIds]),
  ]);
}
