import { reviewWord, saveWord } from '@/dev/testing/learnerData';
import type { TestClock } from '@/dev/testing/testClock';
import type { LearnerStore } from '@/src/storage/learnerStore';
import type { Rating } from '@/src/storage/records';
import { createWatchRecorder } from '@/src/storage/watching';
import { DAY_MS } from '@/src/utils/clock';

import type { Learner } from './fixtures';
import { getDemoVideoFields, seedLearnerData } from './learnerData';

const HISTORY_DAY_COUNT = 300;
const STREAK_DAY_COUNT = 12;

const REVIEWED_WORDS = {
  camino: 'way, road',
  orilla: 'shore',
  estrella: 'star',
  receta: 'recipe',
  puente: 'bridge',
  barrio: 'neighbourhood',
  sendero: 'path, trail',
  cumbre: 'summit',
  estrenar: 'to use for the first time',
  sobremesa: 'talk after a meal',
  aprovechar: 'to make the most of',
};

export const FEATURED_WORD = {
  ...getDemoVideoFields('demo-es-001'),
  lemma: 'madrugar',
  surface: 'madrugado',
  meaning: 'to get up early',
  phonetic: '/ma.ðɾuˈɣaɾ/',
  sentence: 'Si hubiera sabido que el mercado cerraba, habría madrugado.',
  sentenceTranslation: 'If I had known the market was closing, I would have got up early.',
  timestampMs: 4000,
  endTimestampMs: 7000,
};

async function saveWords(store: LearnerStore, meanings: Record<string, string>): Promise<string[]> {
  const wordIds: string[] = [];
  for (const [index, [lemma, meaning]] of Object.entries(meanings).entries()) {
    const video = getDemoVideoFields(`demo-es-00${2 + (index % 8)}`);
    wordIds.push((await saveWord(store, { ...video, lemma, meaning })).wordId);
  }
  return wordIds;
}

async function practiseForAYear(store: LearnerStore, clock: TestClock): Promise<void> {
  const wordIds = await saveWords(store, REVIEWED_WORDS);
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    // An irregular but repeatable amount of practice.
    const variation = Math.floor(Math.abs(Math.sin(daysAgo) * 1000)) % 10;
    const isInStreak = daysAgo < STREAK_DAY_COUNT;
    const reviewCount = isInStreak ? variation + 2 : variation - (daysAgo > 60 ? 5 : 1);
    for (const [index, wordId] of wordIds.slice(0, Math.max(0, reviewCount)).entries()) {
      const rating: Rating = (daysAgo + index) % 11 === 4 ? 1 : 3;
      if (daysAgo !== STREAK_DAY_COUNT) await reviewWord(store, wordId, rating);
    }
    if (isInStreak) await createWatchRecorder(store, 'demo-es-001')(600 + variation * 240);
    if (daysAgo > 0) clock.advance(DAY_MS);
  }
  await saveWords(store, { abuela: 'grandmother', temprano: 'early' });
  await saveWord(store, FEATURED_WORD);
}

/** Gives the learner most of a year of reviews, a current streak and three new cards. */
export function seedYearOfPractice(learner: Learner): Promise<void> {
  return seedLearnerData(learner, practiseForAYear, HISTORY_DAY_COUNT);
}

/** Gives the learner a review on each of `dayCount` days, the last of them the day before yesterday. */
export function seedBrokenStreak(learner: Learner, dayCount: number): Promise<void> {
  async function practiseDaily(store: LearnerStore, clock: TestClock): Promise<void> {
    const { wordId } = await saveWord(store);
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
      await reviewWord(store, wordId);
      clock.advance(DAY_MS);
    }
  }
  return seedLearnerData(learner, practiseDaily, dayCount + 1);
}
