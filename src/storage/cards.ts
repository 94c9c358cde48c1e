import type { Card, CardState } from './records';

export const CARD_STATES: readonly CardState[] = ['new', 'learning', 'review', 'relearning'];

/** A review card whose interval has reached this many days counts as known. */
export const MATURE_INTERVAL_DAYS = 21;

/** An SQL condition on `words`: a word without any meaning stays out of Review. */
export const HAS_MEANING = `EXISTS (SELECT 1 FROM contexts WHERE wordId = words.id AND meaning > '')`;

export function createNewCard(createdAt: number): Card {
  return {
    state: 'new',
    stability: 0,
    difficulty: 0,
    dueAt: createdAt,
    lastReviewedAt: null,
    lastReviewedOn: null,
    scheduledDays: 0,
    reps: 0,
    lapses: 0,
    logChecksum: 0,
  };
}
