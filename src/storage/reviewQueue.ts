import { addDays, type Clock, getLocalDate, getStartOfDate } from '@/src/utils/clock';
import type { TargetLanguage } from '@/src/utils/languages';

import { HAS_MEANING } from './cards';
import type { Card, CardState } from './records';
import { getRow } from './sql';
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

function selectCards(column: 'id' | 'dueAt', condition: string, limit: number | string): string {
  return `SELECT ${column} FROM words INDEXED BY wordsByDueTime
          WHERE language = ?1 AND ${condition} AND ${HAS_MEANING} ORDER BY dueAt, id LIMIT ${limit}`;
}

function selectIdArray(condition: string, limit: number | string): string {
  return `SELECT json_group_array(id) FROM (${selectCards('id', condition, limit)})`;
}

/** Selects how many more cards of `state` the limit in parameter `dailyLimit` allows today. */
function selectRemainingCount(state: CardState, dailyLimit: string): string {
  return `SELECT max(0, ${dailyLimit} - total(reviewCount)) FROM dailyReviewCounts
          WHERE date = ?2 AND language = ?1 AND cardState = '${state}'`;
}

const SELECT_REMAINING_REVIEWS = selectRemainingCount('review', '?5');
const SELECT_REMAINING_NEW_CARDS = selectRemainingCount('new', '?6');

/**
 * One statement, because each costs several native calls and every rating reads the queue. A limited
 * list has one extra id if the limit holds cards back. The parameters are the language, today's
 * date, the current time, the start of tomorrow, the review limit and the new card limit.
 */
const SELECT_QUEUE = `SELECT
  (${selectIdArray(`${IS_STEP_CARD} AND dueAt <= ?3`, -1)}) AS stepIds,
  (${selectIdArray(`state = 'review' AND dueAt < ?4`, `1 + (${SELECT_REMAINING_REVIEWS})`)}) AS reviewIds,
  (${selectIdArray(`state = 'new'`, `1 + (${SELECT_REMAINING_NEW_CARDS})`)}) AS newIds,
  (${SELECT_REMAINING_REVIEWS}) AS remainingReviewCount,
  (${SELECT_REMAINING_NEW_CARDS}) AS remainingNewCount,
  (${selectCards('dueAt', `${IS_STEP_CARD} AND dueAt > ?3`, 1)}) AS nextStepAt,
  (${selectCards('dueAt', `state = 'review' AND dueAt >= ?4`, 1)}) AS nextReviewAt`;

type QueueRow = Record<'stepIds' | 'reviewIds' | 'newIds', string> &
  Record<'remainingReviewCount' | 'remainingNewCount', number> &
  Record<'nextStepAt' | 'nextReviewAt', number | null>;

function parseIds(json: string, limit = Infinity) {
  const ids = JSON.parse(json) as string[];
  return { ids: ids.slice(0, limit), isHeldBack: ids.length > limit };
}

export async function getReviewQueue(
  reader: SqlReader,
  clock: Clock,
  language: TargetLanguage,
  { reviewLimit, newCardLimit }: DailyLimits,
): Promise<ReviewQueue> {
  const now = clock.now();
  const today = getLocalDate(clock, now);
  const startOfTomorrow = getStartOfDate(clock, addDays(today, 1));
  const parameters = [language, today, now, startOfTomorrow, reviewLimit, newCardLimit];
  const row = await getRow<QueueRow>(reader, SELECT_QUEUE, parameters);

  const steps = parseIds(row.stepIds);
  const reviews = parseIds(row.reviewIds, row.remainingReviewCount);
  const newCards = parseIds(row.newIds, row.remainingNewCount);
  const wordIds = [...steps.ids, ...reviews.ids, ...newCards.ids];
  const isLimitReached = reviews.isHeldBack || newCards.isHeldBack;
  const isReleasedTomorrow =
    (reviews.isHeldBack && reviewLimit > 0) || (newCards.isHeldBack && newCardLimit > 0);
  const dueTimes = [
    row.nextStepAt,
    row.nextReviewAt && getDueTime(clock, { state: 'review', dueAt: row.nextReviewAt }),
    isReleasedTomorrow ? startOfTomorrow : null,
  ].filter((time) => time !== null);

  return {
    wordIds,
    dueCount: wordIds.length,
    dueCounts: { learning: steps.ids.length, review: reviews.ids.length, new: newCards.ids.length },
    isLimitReached,
    nextDueAt: dueTimes.length > 0 ? Math.min(...dueTimes) : null,
    hasCards: wordIds.length > 0 || isLimitReached || dueTimes.length > 0,
  };
}
