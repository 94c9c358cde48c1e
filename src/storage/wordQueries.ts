import type { TargetLanguage } from '@/src/utils/languages';

import { CARD_STATES } from './cards';
import type { LearnerStore } from './learnerStore';
import type { CardState, Word, WordContext } from './records';
import { findRow, getRow, IN_JSON_ARRAY } from './sql';
import type { SqlReader, SqlValue } from './sqlDriver';
import { parseWordRow, SELECT_CONTEXTS, SELECT_WORDS, type WordRow } from './tables';
import { foldSearchText } from './text';

export const WORD_PAGE_SIZE = 50;

export type WordDetail = Word & {
  /** Oldest first. */
  contexts: WordContext[];
  /** The context that represents the word: the oldest with a meaning, else the oldest. */
  primaryContext: WordContext;
};

/** `learning` includes relearning cards. */
export type StateFilter = 'all' | 'new' | 'learning' | 'review';

export type WordSearch = { language: TargetLanguage; search?: string };

export type WordPageCursor = Pick<Word, 'createdAt' | 'id'>;

export type WordPage = { words: WordDetail[]; nextCursor: WordPageCursor | null };

const STATE_CONDITIONS: Record<StateFilter, string> = {
  all: 'TRUE',
  new: `state = 'new'`,
  learning: `state IN ('learning', 'relearning')`,
  review: `state = 'review'`,
};

export async function findWord(reader: SqlReader, wordId: string): Promise<Word | null> {
  const row = await findRow<WordRow>(reader, `${SELECT_WORDS} WHERE id = ?`, [wordId]);
  return row && parseWordRow(row);
}

export function findContext(reader: SqlReader, contextId: string): Promise<WordContext | null> {
  return findRow(reader, `${SELECT_CONTEXTS} WHERE id = ?`, [contextId]);
}

export function getContexts(reader: SqlReader, wordIds: readonly string[]): Promise<WordContext[]> {
  return reader.getAll(`${SELECT_CONTEXTS} WHERE wordId ${IN_JSON_ARRAY} ORDER BY savedAt, id`, [
    JSON.stringify(wordIds),
  ]);
}

/** Omits a word whose contexts are on a later sync page. */
async function attachContexts(reader: SqlReader, words: readonly Word[]): Promise<WordDetail[]> {
  const wordIds = words.map(({ id }) => id);
  const allContexts = await getContexts(reader, wordIds);
  return words.flatMap((word) => {
    const contexts = allContexts.filter(({ wordId }) => wordId === word.id);
    const primaryContext = contexts.find(({ meaning }) => meaning !== '') ?? contexts[0];
    return primaryContext ? [{ ...word, contexts, primaryContext }] : [];
  });
}

export async function findWordDetail(
  reader: SqlReader,
  wordId: string,
): Promise<WordDetail | null> {
  const word = await findWord(reader, wordId);
  const [detail] = word ? await attachContexts(reader, [word]) : [];
  return detail ?? null;
}

/** Matches the lemma, the note, and the surface form and meaning of each context. */
function buildSearchCondition({ language, search = '' }: WordSearch): [string, SqlValue[]] {
  const searchText = foldSearchText(search).trim();
  if (searchText === '') return ['language = ?', [language]];
  return [
    `language = ? AND (instr(searchText, ?)
       OR +id IN (SELECT wordId FROM contexts WHERE instr(searchText, ?)))`,
    [language, searchText, searchText],
  ];
}

/** Returns the page after `cursor`, newest word first. */
export function getWordPage(
  store: LearnerStore,
  query: WordSearch & { state?: StateFilter },
  cursor: WordPageCursor | null = null,
): Promise<WordPage> {
  const [searchCondition, parameters] = buildSearchCondition(query);
  const { createdAt, id } = cursor ?? { createdAt: Number.MAX_SAFE_INTEGER, id: '' };
  return store.read(async (reader) => {
    const rows = await reader.getAll<WordRow>(
      `${SELECT_WORDS} INDEXED BY wordsByCreation
       WHERE ${searchCondition} AND ${STATE_CONDITIONS[query.state ?? 'all']}
         AND (createdAt, id) < (?, ?)
       ORDER BY createdAt DESC, id DESC LIMIT ${WORD_PAGE_SIZE}`,
      [...parameters, createdAt, id],
    );
    const lastRow = rows[WORD_PAGE_SIZE - 1];
    return {
      words: await attachContexts(reader, rows.map(parseWordRow)),
      nextCursor: lastRow ? { createdAt: lastRow.createdAt, id: lastRow.id } : null,
    };
  });
}

export function countCardsByState(
  reader: SqlReader,
  query: WordSearch,
): Promise<Record<CardState, number>> {
  const [searchCondition, parameters] = buildSearchCondition(query);
  const columns = CARD_STATES.map(
    (state) => `count(*) FILTER (WHERE state = '${state}') AS ${state}`,
  );
  return getRow(
    reader,
    `SELECT ${columns.join(', ')} FROM words WHERE ${searchCondition}`,
    parameters,
  );
}

export async function getWordCounts(
  store: LearnerStore,
  query: WordSearch,
): Promise<Record<StateFilter, number>> {
  const counts = await store.read((reader) => countCardsByState(reader, query));
  const learning = counts.learning + counts.relearning;
  return {
    all: counts.new + learning + counts.review,
    new: counts.new,
    learning,
    review: counts.review,
  };
}
