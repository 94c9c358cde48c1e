import { createTestStore, reviewWord, saveWord } from '@/dev/testing/learnerData';
import { DAY_MS } from '@/src/utils/clock';

import { getProgress } from '../progress';
import { createWatchRecorder } from '../watching';
import { deleteWord } from '../words';

async function createStoreWithReviews(isoTimes: string[], timeZone?: string) {
  const { store, clock } = await createTestStore(isoTimes[0], timeZone);
  const { wordId } = await saveWord(store);
  for (const isoTime of isoTimes) {
    clock.setTime(isoTime);
    await reviewWord(store, wordId);
  }
  return { store, clock, wordId };
}

const FIVE_DAYS = [1, 2, 3, 4, 5].map((day) => `2027-03-0${day}T12:00:00Z`);

test('a streak that ended yesterday is current', async () => {
  const { store, clock } = await createStoreWithReviews(FIVE_DAYS);
  clock.advance(DAY_MS);

  expect(await getProgress(store, 'es')).toMatchObject({ currentStreak: 5, bestStreak: 5 });
});

test('a streak that ended the day before yesterday is broken', async () => {
  const { store, clock } = await createStoreWithReviews(FIVE_DAYS);
  clock.advance(2 * DAY_MS);

  expect(await getProgress(store, 'es')).toMatchObject({ currentStreak: 0, bestStreak: 5 });
});

test('a streak survives a change of time zone to an earlier date', async () => {
  const { store, clock } = await createStoreWithReviews(
    ['2027-03-01T08:00:00+09:00', '2027-03-02T23:00:00+09:00', '2027-03-03T08:00:00+09:00'],
    'Asia/Tokyo',
  );

  clock.setTimeZone('America/Los_Angeles');

  expect(await getProgress(store, 'es')).toMatchObject({ today: '2027-03-02', currentStreak: 3 });
});

test('each date around a daylight saving change has its own heatmap cell', async () => {
  const { store } = await createStoreWithReviews(
    ['2027-03-27T12:00:00+01:00', '2027-03-28T12:00:00+02:00', '2027-03-29T00:30:00+02:00'],
    'Europe/Berlin',
  );

  const { days } = await getProgress(store, 'es');

  expect(days).toHaveLength(365);
  expect(days.slice(-3)).toMatchObject([
    { date: '2027-03-27', reviewCount: 1 },
    { date: '2027-03-28', reviewCount: 1 },
    { date: '2027-03-29', reviewCount: 1 },
  ]);
});

test('deleting a word keeps the streak', async () => {
  const { store, wordId } = await createStoreWithReviews(FIVE_DAYS);

  await deleteWord(store, wordId);

  expect(await getProgress(store, 'es')).toMatchObject({ currentStreak: 5, wordCount: 0 });
});

test('the streak covers all languages and the cards only one', async () => {
  const { store } = await createStoreWithReviews(FIVE_DAYS);

  expect(await getProgress(store, 'ja')).toMatchObject({ currentStreak: 5, wordCount: 0 });
});

test('a day counts from five minutes of watching across sessions', async () => {
  const { store } = await createTestStore();
  await createWatchRecorder(store, 'first-video')(299);
  expect((await getProgress(store, 'es')).currentStreak).toBe(0);

  await createWatchRecorder(store, 'other-video')(1);

  expect(await getProgress(store, 'es')).toMatchObject({ currentStreak: 1, minutesWatched: 5 });
});

test('retention is the share of recent ratings of review cards that were not Again', async () => {
  const { store, clock } = await createTestStore();
  const { wordId } = await saveWord(store);
  for (const rating of [3, 1, 3] as const) await reviewWord(store, wordId, rating);
  clock.advance(30 * DAY_MS);

  // The last rating is that of a relearning card.
  for (const rating of [2, 3, 4, 1, 1] as const) await reviewWord(store, wordId, rating);

  expect((await getProgress(store, 'es')).retention).toBe(0.75);
});

test('the week runs from Monday and the forecast from today', async () => {
  const { store } = await createStoreWithReviews(['2027-03-10T12:00:00Z']);
  await saveWord(store, { lemma: 'cumbre' });

  const { week, dueForecast } = await getProgress(store, 'es');

  expect(week.map(({ isActive }) => Number(isActive))).toEqual([0, 0, 1, 0, 0, 0, 0]);
  expect(dueForecast.map(({ dueCount }) => dueCount)).toEqual([1, 0, 1, 0, 0, 0, 0]);
});
