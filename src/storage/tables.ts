/** Maps records to rows. Local edits and changes from the server both go through these writers. */
import { getLogChecksum } from './ids';
import type { Transaction } from './learnerStore';
import type {
  Card,
  KnownWord,
  ReviewActivity,
  ReviewLog,
  Setting,
  TranslatedWord,
  WatchSession,
  Word,
  WordContext,
} from './records';
import { upsertRows } from './sql';
import { foldSearchText } from './text';

export type WordRow = Omit<Word, 'card'> & Card;

// prettier-ignore
const WORD_COLUMNS = [
  'language', 'lemma', 'note', 'createdAt', 'state', 'stability', 'difficulty', 'dueAt',
  'lastReviewedAt', 'lastReviewedOn', 'scheduledDays', 'reps', 'lapses', 'logChecksum',
] as const;

// prettier-ignore
const CONTEXT_COLUMNS = [
  'wordId', 'surface', 'sentence', 'surfaceStart', 'surfaceEnd', 'sentenceTranslation', 'meaning',
  'meaningSource', 'phonetic', 'audioUrl', 'videoId', 'videoTitle', 'trackId', 'cueIndex',
  'firstTokenIndex', 'lastTokenIndex', 'timestampMs', 'endTimestampMs', 'thumbnailUrl', 'frameUrl',
  'savedAt',
] as const;

// prettier-ignore
const REVIEW_LOG_COLUMNS = [
  'rating', 'reviewedAt', 'reviewedOn', 'elapsedDays', 'scheduledDays', 'dueAt', 'isRevoked',
] as const;

export const SELECT_WORDS = `SELECT id, ${WORD_COLUMNS.join(', ')} FROM words`;
export const SELECT_CONTEXTS = `SELECT id, ${CONTEXT_COLUMNS.join(', ')} FROM contexts`;
export const SELECT_REVIEW_LOGS = `SELECT id, wordId, ${REVIEW_LOG_COLUMNS.join(', ')} FROM reviewLogs`;

export function parseWordRow({ id, language, lemma, note, createdAt, ...card }: WordRow): Word {
  return { id, language, lemma, note, createdAt, card };
}

export async function putWords(transaction: Transaction, words: readonly Word[]): Promise<void> {
  const rows = words.map(({ card, ...word }) => ({
    ...word,
    ...card,
    searchText: foldSearchText(`${word.lemma}\n${word.note}`),
  }));
  await upsertRows(
    transaction,
    { name: 'words', keyColumns: ['id'], valueColumns: [...WORD_COLUMNS, 'searchText'] },
    rows,
  );
  for (const { language, lemma } of words) {
    transaction.change.topics.add('words');
    transaction.change.lemmas.push({ language, lemma });
  }
}

export async function putContexts(
  transaction: Transaction,
  contexts: readonly WordContext[],
): Promise<void> {
  const rows = contexts.map((context) => ({
    ...context,
    searchText: foldSearchText(`${context.surface}\n${context.meaning}`),
  }));
  await upsertRows(
    transaction,
    { name: 'contexts', keyColumns: ['id'], valueColumns: [...CONTEXT_COLUMNS, 'searchText'] },
    rows,
  );
  if (rows.length > 0) transaction.change.topics.add('words');
}

export async function putReviewLogs(
  transaction: Transaction,
  logs: readonly ReviewLog[],
): Promise<void> {
  await upsertRows(
    transaction,
    {
      name: 'reviewLogs',
      keyColumns: ['wordId', 'id'],
      valueColumns: [...REVIEW_LOG_COLUMNS, 'checksum'],
    },
    logs.map((log) => ({ ...log, checksum: getLogChecksum(log.id) })),
  );
}

export async function putReviewActivities(
  transaction: Transaction,
  activities: readonly ReviewActivity[],
): Promise<void> {
  const valueColumns = ['date', 'language', 'cardState', 'isRecalled', 'isRevoked'] as const;
  await upsertRows(
    transaction,
    { name: 'reviewActivities', keyColumns: ['id'], valueColumns },
    activities,
  );
  if (activities.length > 0) transaction.change.topics.add('activity');
}

export async function putWatchSessions(
  transaction: Transaction,
  sessions: readonly WatchSession[],
): Promise<void> {
  const valueColumns = ['videoId', 'date', 'secondsWatched'] as const;
  await upsertRows(
    transaction,
    { name: 'watchSessions', keyColumns: ['id'], valueColumns },
    sessions,
  );
  if (sessions.length > 0) transaction.change.topics.add('activity');
}

export async function putTranslatedWords(
  transaction: Transaction,
  translatedWords: readonly TranslatedWord[],
): Promise<void> {
  await upsertRows(
    transaction,
    { name: 'translatedWords', keyColumns: ['language', 'lemma'], valueColumns: ['lastAt'] },
    translatedWords,
  );
  for (const word of translatedWords) transaction.change.lemmas.push(word);
}

export async function putKnownWords(
  transaction: Transaction,
  knownWords: readonly KnownWord[],
): Promise<void> {
  await upsertRows(
    transaction,
    { name: 'knownWords', keyColumns: ['language', 'lemma'], valueColumns: ['isKnown'] },
    knownWords,
  );
  for (const word of knownWords) {
    transaction.change.topics.add('knownWords');
    transaction.change.lemmas.push(word);
  }
}

export async function putSettings(
  transaction: Transaction,
  settings: readonly Setting[],
): Promise<void> {
  await upsertRows(
    transaction,
    { name: 'settings', keyColumns: ['key'], valueColumns: ['value'] },
    settings,
  );
  if (settings.length > 0) transaction.change.topics.add('settings');
}
