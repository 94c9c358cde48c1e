import { undoReview } from '@/src/services/scheduler/reviews';
import { RATINGS } from '@/src/services/scheduler/scheduler';
import { recordTranslation, setKnownWords } from '@/src/storage/lemmas';
import type { ReviewLog } from '@/src/storage/records';
import { saveSyncedSettings } from '@/src/storage/syncedSettings';
import { createWatchRecorder } from '@/src/storage/watching';
import { getWordPage, type WordDetail } from '@/src/storage/wordQueries';
import {
  deleteWord,
  editMeaning,
  editNote,
  editSentence,
  removeContext,
} from '@/src/storage/words';

import { reviewWord, saveWord } from '../testing/learnerData';
import type { Device } from './device';
import type { Random } from './random';

/** Few words and cues, so that devices conflict often. */
const LEMMAS = ['mercado', 'madrugar', 'cumbre'] as const;
const CUE_COUNT = 3;

export type Deletion = { wordId: string; device: Device; observers: Set<Device> };

/** The deletions of the word that the device had observed when it saved or reviewed it. */
type WordEvent = { wordId: string; observedDeletionCount: number };

/** The committed user actions, recorded independently of the code under test. */
export type History = {
  saves: WordEvent[];
  reviews: (WordEvent & { log: ReviewLog; device: Device; isUndone: boolean })[];
  deletions: Deletion[];
};

type ActionContext = { device: Device; random: Random; history: History };
type WordAction = (context: ActionContext, word: WordDetail) => Promise<unknown>;

function describeEvent({ device, history }: ActionContext, wordId: string): WordEvent {
  const observedDeletions = history.deletions.filter(
    (deletion) => deletion.wordId === wordId && deletion.observers.has(device),
  );
  return { wordId, observedDeletionCount: observedDeletions.length };
}

function recordDeletion({ device, history }: ActionContext, wordId: string): void {
  history.deletions.push({ wordId, device, observers: new Set([device]) });
}

async function saveRandomWord(context: ActionContext): Promise<void> {
  const { device, random } = context;
  const { wordId } = await saveWord(device.store, {
    lemma: random.pick(LEMMAS),
    cueIndex: random.getInteger(CUE_COUNT),
    meaning: random.pick(['', 'first sense']),
  });
  context.history.saves.push(describeEvent(context, wordId));
}

async function rateRandomly(context: ActionContext, word: WordDetail): Promise<void> {
  const { device, random, history } = context;
  const log = await reviewWord(device.store, word.id, random.pick(RATINGS));
  history.reviews.push({ ...describeEvent(context, word.id), log, device, isUndone: false });
}

async function undoLastReview({ device, history }: ActionContext): Promise<void> {
  const review = history.reviews.findLast((item) => item.device === device && !item.isUndone);
  if (!review) return;
  await undoReview(device.store, review.log);
  review.isUndone = true;
}

async function changeOtherRecord({ device: { store }, random }: ActionContext): Promise<void> {
  const lemma = random.pick(LEMMAS);
  const value = String(random.getInteger(100));
  await random.pick<() => Promise<unknown>>([
    () => recordTranslation(store, { language: 'es', lemma }),
    () =>
      setKnownWords(store, { language: 'es', lemmas: [lemma], isKnown: random.getBoolean(0.5) }),
    () => saveSyncedSettings(store, [{ key: 'newCardsPerDay', value }]),
    () => createWatchRecorder(store, 'demo-es-001')(1 + random.getInteger(400)),
  ])();
}

const WEIGHTED_ACTIONS: [weight: number, action: WordAction][] = [
  [5, saveRandomWord],
  [10, rateRandomly],
  [2, undoLastReview],
  [2, changeOtherRecord],
  [
    1,
    ({ device, random }, { id }) => editNote(device.store, { wordId: id, note: random.createId() }),
  ],
  [
    1,
    ({ device, random }, { primaryContext }) =>
      editSentence(device.store, { contextId: primaryContext.id, sentence: random.createId() }),
  ],
  [
    2,
    ({ device, random }, { primaryContext }) =>
      editMeaning(device.store, {
        contextId: primaryContext.id,
        meaning: random.createId(),
        meaningSource: random.pick(['default', 'model', 'chosen', 'typed'] as const),
      }),
  ],
  [
    1,
    async (context, { id, contexts, primaryContext }) => {
      await removeContext(context.device.store, primaryContext.id);
      if (contexts.length === 1) recordDeletion(context, id);
    },
  ],
  [
    1,
    async (context, { id }) => {
      await deleteWord(context.device.store, id);
      recordDeletion(context, id);
    },
  ],
];

const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array<WordAction>(weight).fill(action),
);

export async function performRandomAction(context: ActionContext): Promise<void> {
  const { words } = await getWordPage(context.device.store, { language: 'es' });
  const word = context.random.pickOptional(words);
  const action = context.random.pickOptional(ACTIONS);
  await (word && action ? action(context, word) : saveRandomWord(context));
}
