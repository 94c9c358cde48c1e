import type { TargetLanguage } from '@/src/utils/languages';

import { MATURE_INTERVAL_DAYS } from './cards';
import type { LearnerStore } from './learnerStore';
import { enqueueOperations } from './outbox';
import type { LemmaKey } from './records';
import { getRow, IN_JSON_ARRAY } from './sql';
import type { SqlReader } from './sqlDriver';
import { putKnownWords, putTranslatedWords } from './tables';
import { validateText } from './text';

export const LEMMA_CATEGORIES = ['saved', 'translated', 'known', 'mature'] as const;

export type LemmaCategory = (typeof LEMMA_CATEGORIES)[number];

/** `known` holds the lemmas marked as known; `mature` is the subset of `saved` with mature cards. */
export type LemmaSets = Record<LemmaCategory, ReadonlySet<string>>;

const CATEGORY_SOURCES: Record<LemmaCategory, string> = {
  saved: 'words WHERE TRUE',
  translated: 'translatedWords WHERE TRUE',
  known: 'knownWords WHERE isKnown',
  mature: `words WHERE state = 'review' AND scheduledDays >= ${MATURE_INTERVAL_DAYS}`,
};

async function getLemmaSet(
  reader: SqlReader,
  category: LemmaCategory,
  language: TargetLanguage,
  candidates?: readonly string[],
): Promise<Set<string>> {
  // One JSON value crosses the native bridge much faster than 20,000 rows.
  const { lemmas } = await getRow<{ lemmas: string }>(
    reader,
    `SELECT json_group_array(lemma) AS lemmas FROM ${CATEGORY_SOURCES[category]}
     AND language = ? ${candidates ? `AND lemma ${IN_JSON_ARRAY}` : ''}`,
    candidates ? [language, JSON.stringify(candidates)] : [language],
  );
  return new Set(JSON.parse(lemmas) as string[]);
}

/** Returns each category's lemmas, restricted to `candidates` if given. */
export function getLemmaSets(
  store: LearnerStore,
  language: TargetLanguage,
  candidates?: readonly string[],
): Promise<LemmaSets> {
  return store.read(async (reader) => ({
    saved: await getLemmaSet(reader, 'saved', language, candidates),
    translated: await getLemmaSet(reader, 'translated', language, candidates),
    known: await getLemmaSet(reader, 'known', language, candidates),
    mature: await getLemmaSet(reader, 'mature', language, candidates),
  }));
}

export function recordTranslation(
  store: LearnerStore,
  { language, lemma }: LemmaKey,
): Promise<void> {
  return store.write(async (transaction) => {
    const key = { language, lemma: validateText(lemma, 'lemma') };
    const lastAt = await enqueueOperations(transaction, [{ type: 'recordTranslation', ...key }]);
    await putTranslatedWords(transaction, [{ ...key, lastAt }]);
  });
}

export type KnownWordsEdit = {
  language: TargetLanguage;
  lemmas: readonly string[];
  isKnown: boolean;
};

/** Returns the lemmas whose status changed, which is the list to pass for an undo. */
export function setKnownWords(
  store: LearnerStore,
  { language, lemmas, isKnown }: KnownWordsEdit,
): Promise<string[]> {
  return store.write(async (transaction) => {
    const candidates = [...new Set(lemmas.map((lemma) => validateText(lemma, 'lemma')))];
    const knownLemmas = await getLemmaSet(transaction, 'known', language, candidates);
    const changedLemmas = candidates.filter(
      (lemma) => lemma !== '' && knownLemmas.has(lemma) !== isKnown,
    );
    if (changedLemmas.length === 0) return [];

    const knownWords = changedLemmas.map((lemma) => ({ language, lemma, isKnown }));
    await enqueueOperations(
      transaction,
      knownWords.map((knownWord) => ({ type: 'setKnown', ...knownWord })),
    );
    await putKnownWords(transaction, knownWords);
    return changedLemmas;
  });
}
