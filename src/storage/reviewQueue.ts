import { addDays, type Clock, getLocalDate, getStartOfDate } from '@/src/utils/clock';
import type { TargetLanguage } from '@/src/utils/languages';

import { HAS_MEANING } from './cards';
import type { Card, CardState } from './records';
import { getRow, getValues } from './sql';
import type { SqlReader } from './sqlDriver';

export type DailyLimits = { newCardLimit: number; reviewLimit: number };

export type ReviewQueue = {
  /** The cards to study now, in order: step cards, review cards, new cards. */
  wordIds: string[];
  dueCount: number;
  dueCounts: { learning: number; review: number; new: number };
  /** Whether a daily limit holds back cards that are due. */
  isLimitReached: boolean;
  /** When the next card enters the queue, or null if none is scheduled. */
  nextDueAt: number | null;
  /** Whether the language has a word that can be reviewed. */
  hasCards: boolean;
};

const IS_STEP_CARD = `state IN ('learning', 'relearning')`;

/** Returns when the card becomes due: a review card at the start of its local date. */
export function getDueTime(clock: Clock, { state, dueAt }: Pick<Card, 'state' | 'dueAt'>): number {
  if (state === 'new') return Math.min(dueAt, clock.now());
  return state === 'review' ? getStartOfDate(clock, getLocalDate(clock, dueAt)) : dueAt;
}

export async function getReviewQueue(
  reader: SqlReader,
  clock: Clock,
  language: TargetLanguage,
  limits: DailyLimits,
): Promise<ReviewQueue> {
  const now = clock.now();
  const today = getLocalDate(clock, now);
  const startOfTomorrow = getStartOfDate(clock, addDays(today, 1));

  function selectCards<Value>(column: 'id' | 'dueAt', condition: string, limit: number) {
    return getValues<Value>(
      reader,
      `SELECT ${column} AS value FROM words INDEXED BY wordsByDueTime
       WHERE language = ? AND ${condition} AND ${HAS_MEANING} ORDER BY dueAt, id LIMIT ?`,
      [language, limit],
    );
  }

  async function selectWithinLimit(state: CardState, condition: string, dailyLimit: number) {
    const { ratedCount } = await getRow<{ ratedCount: number }>(
      reader,
      `SELECT total(reviewCount) AS ratedCount FROM dailyReviewCounts
       WHERE date = ? AND language = ? AND cardState = ?`,
      [today, language, state],
    );
    const remainingCount = Math.max(0, dailyLimit - ratedCount);
    const ids = await selectCards<string>(
      'id',
      `state = '${state}' AND ${condition}`,
      remainingCount + 1,
    );
    const isHeldBack = ids.length > remainingCount;
    return {
      ids: ids.slice(0, remainingCount),
      isHeldBack,
      releaseTime: isHeldBack && dailyLimit > 0 ? startOfTomorrow : undefined,
    };
  }

  const stepIds = await selectCards<string>('id', `${IS_STEP_CARD} AND dueAt <= ${now}`, -1);
  const reviews = await selectWithinLimit(
    'review',
    `dueAt < ${startOfTomorrow}`,
    limits.reviewLimit,
  );
  const newCards = await selectWithinLimit('new', 'TRUE', limits.newCardLimit);
  const [nextStepAt] = await selectCards<number>('dueAt', `${IS_STEP_CARD} AND dueAt > ${now}`, 1);
  const [nextReviewAt] = await selectCards<number>(
    'dueAt',
    `state = 'review' AND dueAt >= ${startOfTomorrow}`,
    1,
  );

  const wordIds = [...stepIds, ...reviews.ids, ...newCards.ids];
  const isLimitReached = reviews.isHeldBack || newCards.isHeldBack;
  const dueTimes = [
    nextStepAt,
    nextReviewAt && getDueTime(clock, { state: 'review', dueAt: nextReviewAt }),
    reviews.releaseTime,
    newCards.releaseTime,
  ].filter((time) => time !== undefined);
  return {
    wordIds,
    dueCount: wordIds.length,
    dueCounts: { learning: stepIds.length, review: reviews.ids.length, new: newCards.ids.length },
    isLimitReached,
    nextDueAt: dueTimes.length > 0 ? Math.min(...dueTimes) : null,
    hasCards: wordIds.length > 0 || isLimitReached || dueTimes.length > 0,
  };
}
