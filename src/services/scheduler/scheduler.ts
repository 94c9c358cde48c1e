import { dateChrono, defineScheduler, State } from 'ts-fsrs';
import {
  schedulerDesiredRetentionMiddleware,
  schedulerLearningStepsMiddleware,
  schedulerMaximumIntervalMiddleware,
  schedulerScheduledDaysMiddleware,
  schedulerStatsMiddleware,
} from 'ts-fsrs/middlewares';
import { FSRS4_DEFAULT_WEIGHTS, FSRS4Model } from 'ts-fsrs/models/fsrs-4';

import { createNewCard } from '@/src/storage/cards';
import { getLogChecksum } from '@/src/storage/ids';
import type { Card, CardState, Rating, ReviewLog } from '@/src/storage/records';
import { countDaysBetween, DAY_MS, type LocalDate } from '@/src/utils/clock';

export const RATINGS = [1, 2, 3, 4] as const satisfies readonly Rating[];

/** What a rating button shows, and what pressing it stores. */
export type RatingPreview = {
  rating: Rating;
  /** Less than a day for a learning step, otherwise a whole number of days. */
  intervalMs: number;
  reviewedOn: LocalDate;
  elapsedDays: number;
};

const MAXIMUM_INTERVAL_DAYS = 36_500;

/** The retention affects only the interval, and replay takes that from the log. */
const REPLAY_RETENTION = 0.9;

/**
 * ts-fsrs counts elapsed days in UTC and rejects a review dated before the previous one. It is
 * given this fixed origin and an offset in local days instead of the real times.
 */
const TIME_ORIGIN = Date.UTC(2000, 0, 1);

const FSRS_STATES = {
  new: State.New,
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
} as const;

const CARD_STATES: Record<State, CardState> = {
  [State.New]: 'new',
  [State.Learning]: 'learning',
  [State.Review]: 'review',
  [State.Relearning]: 'relearning',
};

const schedulerDefinition = defineScheduler({ model: FSRS4Model, chrono: dateChrono }).use(
  schedulerDesiredRetentionMiddleware,
  schedulerStatsMiddleware,
  schedulerScheduledDaysMiddleware,
  schedulerLearningStepsMiddleware,
  schedulerMaximumIntervalMiddleware,
);

function createScheduler(desiredRetention: number) {
  return schedulerDefinition.create({
    config: {
      weights: [...FSRS4_DEFAULT_WEIGHTS],
      desiredRetention,
      enableShortTerm: true,
      learningSteps: ['10m'],
      relearningSteps: ['10m'],
      maximumInterval: MAXIMUM_INTERVAL_DAYS,
    },
  });
}

function applyRating(
  scheduler: ReturnType<typeof createScheduler>,
  card: Card,
  rating: Rating,
  reviewedOn: LocalDate,
) {
  const { state, stability, difficulty, scheduledDays, reps, lapses, lastReviewedOn } = card;
  const elapsedDays = Math.max(0, countDaysBetween(lastReviewedOn ?? reviewedOn, reviewedOn));
  const now = new Date(TIME_ORIGIN + elapsedDays * DAY_MS);
  const { card: nextCard } = scheduler.review({
    now,
    grade: rating,
    card: {
      stability,
      difficulty,
      scheduledDays,
      reps,
      lapses,
      state: FSRS_STATES[state],
      scheduleStatus: state === 'relearning' ? 'learning' : state,
      learningStep: 0,
      dueAt: now,
      lastReviewAt: state === 'new' ? null : new Date(TIME_ORIGIN),
    },
  });
  return { nextCard, elapsedDays, intervalMs: nextCard.dueAt.getTime() - now.getTime() };
}

/** Returns the results of Again, Hard, Good and Easy, in that order. */
export function previewRatings(
  card: Card,
  reviewedOn: LocalDate,
  desiredRetention: number,
): RatingPreview[] {
  const scheduler = createScheduler(desiredRetention);
  return RATINGS.map((rating) => {
    const { intervalMs, elapsedDays } = applyRating(scheduler, card, rating, reviewedOn);
    return { rating, intervalMs, reviewedOn, elapsedDays };
  });
}

/** Rebuilds a card from its unrevoked `logs`, given in chronological order. */
export function replayLogs(createdAt: number, logs: readonly ReviewLog[]): Card {
  const scheduler = createScheduler(REPLAY_RETENTION);
  return logs.reduce((card, log) => {
    const { nextCard } = applyRating(scheduler, card, log.rating, log.reviewedOn);
    return {
      state: CARD_STATES[nextCard.state],
      stability: nextCard.stability,
      difficulty: nextCard.difficulty,
      dueAt: log.dueAt,
      lastReviewedAt: log.reviewedAt,
      lastReviewedOn: log.reviewedOn,
      scheduledDays: log.scheduledDays,
      reps: nextCard.reps,
      lapses: nextCard.lapses,
      logChecksum: card.logChecksum + getLogChecksum(log.id),
    };
  }, createNewCard(createdAt));
}
