import { createTestStore, getWord, reviewWord, saveWord } from '@/dev/testing/learnerData';
import type { LearnerStore } from '@/src/storage/learnerStore';
import { getProgress } from '@/src/storage/progress';
import { deleteWord } from '@/src/storage/words';
import { DAY_MS, MINUTE_MS } from '@/src/utils/clock';

import { getReviewStep, rateCard, type ReviewOptions, undoReview } from '../reviews';

const OPTIONS: ReviewOptions = {
  language: 'es',
  newCardLimit: 20,
  reviewLimit: 200,
  desiredRetention: 0.9,
};

async function getQueue(store: LearnerStore, options: Partial<ReviewOptions> = {}) {
  return (await getReviewStep(store, { ...OPTIONS, ...options })).queue;
}

async function getGoodPreview(store: LearnerStore) {
  const preview = (await getReviewStep(store, OPTIONS)).card?.previews[2];
  if (!preview) throw new Error('Expected a due card');
  return preview;
}

describe('rating', () => {
  test('stores the previewed interval when the date changes before the press', async () => {
    const { store, clock } = await createTestStore();
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId);
    clock.setTime('2027-03-12T23:59:50Z');
    const preview = await getGoodPreview(store);
    clock.setTime('2027-03-13T00:00:30Z');
    expect((await getGoodPreview(store)).intervalMs).not.toBe(preview.intervalMs);

    await rateCard(store, wordId, preview);

    const { card } = await getWord(store, wordId);
    expect(card.dueAt - clock.now()).toBe(preview.intervalMs);
    expect(Math.round(card.stability) * DAY_MS).toBe(preview.intervalMs);
  });

  test('is recorded after the clock was set back two days', async () => {
    const { store, clock } = await createTestStore();
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId, 3);
    clock.advance(-2 * DAY_MS);

    await reviewWord(store, wordId, 1);

    const { card } = await getWord(store, wordId);
    expect(card).toMatchObject({
      reps: 2,
      state: 'relearning',
      dueAt: clock.now() + 10 * MINUTE_MS,
    });
  });

  test('Again on a review card starts relearning and counts a lapse', async () => {
    const { store, clock } = await createTestStore();
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId, 3);
    clock.advance(2 * DAY_MS);

    await reviewWord(store, wordId, 1);

    expect((await getWord(store, wordId)).card).toMatchObject({ state: 'relearning', lapses: 1 });
  });

  test('keeps the difficulty at most 10', async () => {
    const { store } = await createTestStore();
    const { wordId } = await saveWord(store);

    for (let count = 0; count < 6; count += 1) await reviewWord(store, wordId, 1);

    expect((await getWord(store, wordId)).card.difficulty).toBe(10);
  });

  test('lands on the intended date across a daylight saving change', async () => {
    const { store } = await createTestStore('2027-03-26T23:30:00+01:00', 'Europe/Berlin');
    const { wordId } = await saveWord(store);

    const { dueAt } = await reviewWord(store, wordId);

    expect(dueAt).toBe(Date.parse('2027-03-28T23:30:00+02:00'));
  });

  test('of a word that was deleted meanwhile stores nothing', async () => {
    const { store } = await createTestStore();
    const { wordId } = await saveWord(store);
    const preview = await getGoodPreview(store);
    await deleteWord(store, wordId);

    expect(await rateCard(store, wordId, preview)).toBeNull();
  });
});

describe('undo', () => {
  test('restores the card, with the due date of its earlier retention', async () => {
    const { store, clock } = await createTestStore();
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId, 3, 0.7);
    const { card: expectedCard } = await getWord(store, wordId);
    clock.advance(9 * DAY_MS);

    await undoReview(store, await reviewWord(store, wordId, 1, 0.97));

    expect((await getWord(store, wordId)).card).toEqual(expectedCard);
  });

  test('removes the review from the statistics and the daily limit', async () => {
    const { store } = await createTestStore();
    const { wordId } = await saveWord(store);

    await undoReview(store, await reviewWord(store, wordId));

    expect((await getProgress(store, 'es')).currentStreak).toBe(0);
    expect((await getQueue(store, { newCardLimit: 1 })).wordIds).toEqual([wordId]);
  });
});

describe('the queue', () => {
  test('holds a new word at once', async () => {
    const { store } = await createTestStore();
    const { wordId } = await saveWord(store);

    expect(await getQueue(store)).toMatchObject({ wordIds: [wordId], dueCount: 1, hasCards: true });
  });

  test('omits words without a meaning and words of other languages', async () => {
    const { store } = await createTestStore();
    await saveWord(store, { meaning: '' });
    await saveWord(store, { language: 'fr' });

    expect(await getQueue(store)).toMatchObject({ dueCount: 0, hasCards: false, nextDueAt: null });
  });

  test('holds a review card from the start of its local date', async () => {
    const { store, clock } = await createTestStore('2027-03-10T20:00:00+09:00', 'Asia/Tokyo');
    await reviewWord(store, (await saveWord(store)).wordId);
    const midnight = '2027-03-12T00:00:00+09:00';
    expect(await getQueue(store)).toMatchObject({ dueCount: 0, nextDueAt: Date.parse(midnight) });

    clock.setTime(midnight);

    expect((await getQueue(store)).dueCount).toBe(1);
  });

  test('holds a step card from its due time', async () => {
    const { store, clock } = await createTestStore();
    const { dueAt } = await reviewWord(store, (await saveWord(store)).wordId, 1);
    expect(await getQueue(store)).toMatchObject({ dueCount: 0, nextDueAt: dueAt });

    clock.advance(10 * MINUTE_MS);

    expect((await getQueue(store)).dueCounts).toEqual({ learning: 1, review: 0, new: 0 });
  });

  test('holds back new cards past the daily limit until tomorrow', async () => {
    const { store } = await createTestStore();
    await reviewWord(store, (await saveWord(store)).wordId);
    await saveWord(store, { lemma: 'cumbre' });

    expect(await getQueue(store, { newCardLimit: 1 })).toMatchObject({
      dueCount: 0,
      isLimitReached: true,
      nextDueAt: Date.parse('2027-03-11T00:00:00Z'),
    });
  });

  test('holds no more review cards than the daily limit', async () => {
    const { store, clock } = await createTestStore();
    for (const lemma of ['uno', 'dos', 'tres']) {
      await reviewWord(store, (await saveWord(store, { lemma })).wordId);
    }
    clock.advance(2 * DAY_MS);

    expect(await getQueue(store, { reviewLimit: 2 })).toMatchObject({
      dueCount: 2,
      isLimitReached: true,
    });
  });
});

test('successive reviews show each sentence with its own meaning', async () => {
  const { store, clock } = await createTestStore();
  const { wordId } = await saveWord(store, { lemma: 'banco', meaning: 'bank' });
  await saveWord(store, { lemma: 'banco', meaning: 'bench', cueIndex: 1 });
  expect((await getReviewStep(store, OPTIONS)).card?.context).toMatchObject({
    cueIndex: 0,
    meaning: 'bank',
  });

  await reviewWord(store, wordId);
  clock.advance(2 * DAY_MS);

  expect((await getReviewStep(store, OPTIONS)).card?.context).toMatchObject({
    cueIndex: 1,
    meaning: 'bench',
  });
});
