import { createNewCard } from '@/src/storage/cards';
import type { Card } from '@/src/storage/records';
import { DAY_MS, MINUTE_MS } from '@/src/utils/clock';

import { previewRatings } from '../scheduler';

const TODAY = '2027-03-10';

function buildReviewCard(stability: number, lastReviewedOn = TODAY): Card {
  return {
    ...createNewCard(0),
    state: 'review',
    stability,
    difficulty: 5,
    reps: 3,
    lastReviewedOn,
  };
}

function getIntervalDays(card: Card, desiredRetention: number): number[] {
  return previewRatings(card, TODAY, desiredRetention).map(({ intervalMs }) => intervalMs / DAY_MS);
}

test.each([
  [0.7, 386],
  [0.9, 100],
  [0.97, 28],
])('at retention %f, stability 100 gives 9·S·(1/r − 1) = %i days', (retention, expectedDays) => {
  // A second review on the same day leaves the stability unchanged.
  expect(getIntervalDays(buildReviewCard(100), retention)[2]).toBe(expectedDays);
});

test.each([
  [0.7, 9],
  [0.9, 2],
  [0.97, 1],
])('at retention %f, a new card answered Good gets %i days', (retention, expectedDays) => {
  expect(getIntervalDays(createNewCard(0), retention)[2]).toBe(expectedDays);
});

test('stability grows with the retrievability (1 + t / (9·S))^-1 after t days', () => {
  const retrievability = 1 / (1 + 30 / (9 * 10));
  const growth =
    Math.exp(1.49) * (11 - 5) * 10 ** -0.14 * (Math.exp(0.94 * (1 - retrievability)) - 1);

  const [, , goodDays] = getIntervalDays(buildReviewCard(10, '2027-02-08'), 0.9);

  expect(goodDays).toBe(Math.round(10 * (1 + growth)));
});

test('Again schedules a ten-minute step', () => {
  expect(previewRatings(buildReviewCard(100), TODAY, 0.9)[0]?.intervalMs).toBe(10 * MINUTE_MS);
});

test('a very stable card has ordered intervals of at most 36,500 days', () => {
  const intervals = getIntervalDays(buildReviewCard(40_000, '2020-01-01'), 0.7);

  expect(intervals).toEqual([...intervals].sort((left, right) => left - right));
  expect(intervals[3]).toBe(36_500);
});
