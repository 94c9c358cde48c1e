import type { LearnerStore, Transaction } from '@/src/storage/learnerStore';
import { enqueueOperations } from '@/src/storage/outbox';
import type { Card, ReviewActivity, ReviewLog, Word } from '@/src/storage/records';
import { type DailyLimits, getReviewQueue, type ReviewQueue } from '@/src/storage/reviewQueue';
import { getValues } from '@/src/storage/sql';
import {
  putReviewActivities,
  putReviewLogs,
  putWords,
  SELECT_REVIEW_LOGS,
} from '@/src/storage/tables';
import { findWord, findWordDetail, type WordDetail } from '@/src/storage/wordQueries';
import { addCalendarDays, DAY_MS, getLocalDate } from '@/src/utils/clock';
import type { TargetLanguage } from '@/src/utils/languages';

import { previewRatings, type RatingPreview, replayLogs } from './scheduler';

export type ReviewOptions = DailyLimits & { language: TargetLanguage; desiredRetention: number };

export type ReviewCard = {
  word: WordDetail;
  /** The sentence to show, with its own meaning. Successive reviews cycle through the contexts. */
  context: WordDetail['primaryContext'];
  previews: RatingPreview[];
};

export type ReviewStep = { queue: ReviewQueue; card: ReviewCard | null };

/** Returns the queue and its first card, or the card of `preferredWordId` while that is queued. */
export function getReviewStep(
  store: LearnerStore,
  options: ReviewOptions,
  preferredWordId: string | null = null,
): Promise<ReviewStep> {
  return store.read(async (reader) => {
    const queue = await getReviewQueue(reader, store.clock, options.language, options);
    const wordId = queue.wordIds.find((id) => id === preferredWordId) ?? queue.wordIds[0];
    const word = wordId ? await findWordDetail(reader, wordId) : null;
    if (!word) return { queue, card: null };

    const contexts = word.contexts.filter(({ meaning }) => meaning !== '');
    const context = contexts[word.card.reps % contexts.length] ?? word.primaryContext;
    const previews = previewRatings(word.card, getLocalDate(store.clock), options.desiredRetention);
    return { queue, card: { word, context, previews } };
  });
}

async function rebuildCard(transaction: Transaction, word: Word): Promise<Card> {
  const logs = await transaction.getAll<ReviewLog>(
    `${SELECT_REVIEW_LOGS} WHERE wordId = ? AND isRevoked = 0 ORDER BY reviewedAt, id`,
    [word.id],
  );
  const card = replayLogs(word.createdAt, logs);
  await putWords(transaction, [{ ...word, card }]);
  return card;
}

/** Stores the previewed result and returns its log, or null if the word was deleted meanwhile. */
export function rateCard(
  store: LearnerStore,
  wordId: string,
  { rating, intervalMs, reviewedOn, elapsedDays }: RatingPreview,
): Promise<ReviewLog | null> {
  const { clock } = store;
  return store.write(async (transaction) => {
    const word = await findWord(transaction, wordId);
    if (!word) return null;

    const now = clock.now();
    const scheduledDays = Math.floor(intervalMs / DAY_MS);
    const log: ReviewLog = {
      id: store.createId(),
      wordId,
      rating,
      // The log sorts after the previous one even if the clock has been set back.
      reviewedAt: Math.max(now, (word.card.lastReviewedAt ?? 0) + 1),
      reviewedOn,
      elapsedDays,
      scheduledDays,
      dueAt: scheduledDays > 0 ? addCalendarDays(clock, now, scheduledDays) : now + intervalMs,
      isRevoked: false,
    };
    const activity: ReviewActivity = {
      id: log.id,
      date: getLocalDate(clock, now),
      language: word.language,
      cardState: word.card.state,
      isRecalled: rating > 1,
      isRevoked: false,
    };
    await putReviewLogs(transaction, [log]);
    await putReviewActivities(transaction, [activity]);
    const card = await rebuildCard(transaction, word);
    await enqueueOperations(transaction, [{ type: 'addReview', log, activity, card }]);
    return log;
  });
}

export function undoReview(
  store: LearnerStore,
  { id: logId, wordId }: Pick<ReviewLog, 'id' | 'wordId'>,
): Promise<void> {
  return store.write(async (transaction) => {
    await transaction.run('UPDATE reviewLogs SET isRevoked = 1 WHERE wordId = ? AND id = ?', [
      wordId,
      logId,
    ]);
    await transaction.run('UPDATE reviewActivities SET isRevoked = 1 WHERE id = ?', [logId]);
    transaction.change.topics.add('activity');
    const word = await findWord(transaction, wordId);
    const card = word && (await rebuildCard(transaction, word));
    await enqueueOperations(transaction, [{ type: 'revokeReview', logId, card }]);
  });
}

/**
 * Rebuilds and uploads each synced card that does not correspond to the local logs of its word.
 * Call it only after the last page of a sync, when the logs are complete.
 */
export async function repairCards(transaction: Transaction): Promise<void> {
  const wordIds = await getValues<string>(
    transaction,
    `SELECT id AS value FROM unverifiedCards CROSS JOIN words ON id = wordId
     WHERE logChecksum != (SELECT ifnull(sum(checksum), 0) FROM reviewLogs
                           WHERE wordId = words.id AND isRevoked = 0)`,
  );
  await transaction.run('DELETE FROM unverifiedCards');
  for (const wordId of wordIds) {
    const word = await findWord(transaction, wordId);
    if (!word) continue;
    const card = await rebuildCard(transaction, word);
    await enqueueOperations(transaction, [{ type: 'replaceCard', wordId, card }]);
  }
}
