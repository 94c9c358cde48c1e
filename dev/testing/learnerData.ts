import { rateCard } from '@/src/services/scheduler/reviews';
import { previewRatings } from '@/src/services/scheduler/scheduler';
import { type LearnerStore, openLearnerStore } from '@/src/storage/learnerStore';
import type { Rating, ReviewLog, WordContext } from '@/src/storage/records';
import { findWordDetail, type WordDetail } from '@/src/storage/wordQueries';
import { type NewContext, saveContext } from '@/src/storage/words';
import { getLocalDate } from '@/src/utils/clock';

import { createSqlJsStorage } from './sqlJsStorage';
import { createTestClock } from './testClock';

export async function createTestStore(isoTime?: string, timeZone?: string) {
  const clock = createTestClock(isoTime, timeZone);
  return { clock, store: await openLearnerStore(createSqlJsStorage(), 'learner', clock) };
}

/** Returns a Spanish context. The sentence and its offsets follow from the fields that are given. */
export function buildContext(fields: Partial<NewContext> = {}): NewContext {
  const lemma = fields.lemma ?? 'mercado';
  const surface = fields.surface ?? lemma;
  const sentence = fields.sentence ?? `El ${surface} abre temprano.`;
  const surfaceStart = sentence.indexOf(surface);
  return {
    language: 'es',
    lemma,
    surface,
    sentence,
    surfaceStart,
    surfaceEnd: surfaceStart + surface.length,
    sentenceTranslation: 'The market opens early.',
    meaning: 'market',
    meaningSource: 'default',
    phonetic: null,
    audioUrl: null,
    videoId: 'demo-es-001',
    videoTitle: 'Un día en el mercado',
    trackId: 'track-1',
    cueIndex: 0,
    firstTokenIndex: 1,
    lastTokenIndex: 1,
    timestampMs: 12_000,
    endTimestampMs: 15_000,
    thumbnailUrl: 'https://api.test/thumbnail.jpg',
    ...fields,
  };
}

export function saveWord(store: LearnerStore, fields?: Partial<NewContext>): Promise<WordContext> {
  return saveContext(store, buildContext(fields));
}

export async function getWord(store: LearnerStore, wordId: string): Promise<WordDetail> {
  const word = await store.read((reader) => findWordDetail(reader, wordId));
  if (!word) throw new Error(`No word has the id ${wordId}`);
  return word;
}

/** Rates the word's card at the clock's current time, whether or not it is due. */
export async function reviewWord(
  store: LearnerStore,
  wordId: string,
  rating: Rating = 3,
  desiredRetention = 0.9,
): Promise<ReviewLog> {
  const { card } = await getWord(store, wordId);
  const preview = previewRatings(card, getLocalDate(store.clock), desiredRetention)[rating - 1];
  const log = preview && (await rateCard(store, wordId, preview));
  if (!log) throw new Error(`Rating ${rating} of word ${wordId} was not stored`);
  return log;
}
