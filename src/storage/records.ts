/** The learner's data as it is stored and synced. Times are epoch milliseconds. */
import type { LocalDate } from '@/src/utils/clock';
import type { TargetLanguage } from '@/src/utils/languages';

export type CardState = 'new' | 'learning' | 'review' | 'relearning';

/** Again, Hard, Good and Easy. */
export type Rating = 1 | 2 | 3 | 4;

/** The first dictionary sense, the model's meaning, a tapped sense, or the learner's own text. */
export type MeaningSource = 'default' | 'model' | 'chosen' | 'typed';

export type LemmaKey = { language: TargetLanguage; lemma: string };

export type Card = {
  state: CardState;
  stability: number;
  difficulty: number;
  dueAt: number;
  lastReviewedAt: number | null;
  lastReviewedOn: LocalDate | null;
  scheduledDays: number;
  reps: number;
  lapses: number;
  /** Identifies the set of logs that the card was replayed from. */
  logChecksum: number;
};

export type Word = LemmaKey & { id: string; note: string; createdAt: number; card: Card };

/** A token range of a cue. Both indexes are inclusive, and equal for a single word. */
export type TokenReference = {
  trackId: string;
  cueIndex: number;
  firstTokenIndex: number;
  lastTokenIndex: number;
};

/** A sentence and the UTF-16 range of the word in it. The range is empty if the word is absent. */
export type Sentence = { sentence: string; surfaceStart: number; surfaceEnd: number };

/** `meaning` is empty for a word that was saved without a lookup. */
export type Meaning = { meaning: string; meaningSource: MeaningSource };

export type ContextDetails = {
  sentenceTranslation: string | null;
  phonetic: string | null;
  audioUrl: string | null;
};

export type ContextContent = TokenReference &
  Sentence &
  Meaning &
  ContextDetails & {
    surface: string;
    videoId: string;
    videoTitle: string;
    /** The start and the end of the sentence in the video. */
    timestampMs: number;
    endTimestampMs: number;
    thumbnailUrl: string | null;
  };

export type WordContext = ContextContent & {
  id: string;
  wordId: string;
  /** Set by the server once it has captured the frame. Until then the thumbnail is shown. */
  frameUrl: string | null;
  savedAt: number;
};

export type ReviewLog = {
  id: string;
  wordId: string;
  rating: Rating;
  reviewedAt: number;
  /** The local date that the intervals were computed for. */
  reviewedOn: LocalDate;
  elapsedDays: number;
  scheduledDays: number;
  dueAt: number;
  isRevoked: boolean;
};

/** One review, without its word. It shares the id of its log and outlives it. */
export type ReviewActivity = {
  id: string;
  date: LocalDate;
  language: TargetLanguage;
  /** The card's state before the rating. */
  cardState: CardState;
  isRecalled: boolean;
  isRevoked: boolean;
};

export type WatchSession = { id: string; videoId: string; date: LocalDate; secondsWatched: number };

export type TranslatedWord = LemmaKey & { lastAt: number };

export type KnownWord = LemmaKey & { isKnown: boolean };

/** `value` is JSON text. */
export type Setting = { key: string; value: string };

export type Tombstone = { kind: 'word' | 'context' | 'reviewLog'; id: string };

/** One page of the records that changed on the server. */
export type Changes = {
  tombstones: Tombstone[];
  words: Word[];
  contexts: WordContext[];
  reviewLogs: ReviewLog[];
  reviewActivities: ReviewActivity[];
  watchSessions: WatchSession[];
  translatedWords: TranslatedWord[];
  knownWords: KnownWord[];
  settings: Setting[];
};

export type OperationBody =
  | ({ type: 'saveContext'; contextId: string; context: ContextContent } & LemmaKey)
  | { type: 'removeContext'; contextId: string }
  | ({ type: 'editMeaning'; contextId: string } & Meaning)
  | ({ type: 'editSentence'; contextId: string } & Sentence)
  | ({ type: 'addContextDetails'; contextId: string } & ContextDetails)
  | { type: 'editNote'; wordId: string; note: string }
  | { type: 'deleteWord'; wordId: string }
  | { type: 'addReview'; log: ReviewLog; activity: ReviewActivity; card: Card }
  | { type: 'revokeReview'; logId: string; card: Card | null }
  | { type: 'replaceCard'; wordId: string; card: Card }
  | { type: 'recordWatchSession'; session: WatchSession }
  | ({ type: 'recordTranslation' } & LemmaKey)
  | ({ type: 'setKnown' } & KnownWord)
  | ({ type: 'setSetting' } & Setting);

export type Operation = OperationBody & { id: string; timestamp: number };
