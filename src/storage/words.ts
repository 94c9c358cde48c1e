import { createNewCard } from './cards';
import { getContextId, getWordId } from './ids';
import type { LearnerStore, Transaction } from './learnerStore';
import { enqueueOperations } from './outbox';
import type {
  ContextContent,
  ContextDetails,
  LemmaKey,
  Meaning,
  Sentence,
  TokenReference,
  WordContext,
} from './records';
import { IN_JSON_ARRAY } from './sql';
import { putContexts, putWords } from './tables';
import { truncateText, validateText } from './text';
import { findContext, findWord, getContexts } from './wordQueries';

export type NewContext = LemmaKey & ContextContent;

const MEANING_PRIORITIES = { default: 1, model: 2, chosen: 3, typed: 3 } as const;

/** A meaning replaces one of the same or a lower priority. The server applies the same rule. */
function getMeaningPriority({ meaning, meaningSource }: Meaning): number {
  return meaning === '' ? 0 : MEANING_PRIORITIES[meaningSource];
}

function cleanMeaning({ meaning, meaningSource }: Meaning): Meaning {
  const cleanText = meaningSource === 'typed' ? validateText : truncateText;
  return { meaning: cleanText(meaning.trim(), 'meaning'), meaningSource };
}

function cleanDetails(details: Partial<ContextDetails>): ContextDetails {
  const { sentenceTranslation, phonetic, audioUrl } = details;
  return {
    sentenceTranslation: sentenceTranslation ? truncateText(sentenceTranslation, 'sentence') : null,
    phonetic: phonetic ? truncateText(phonetic, 'phonetic') : null,
    audioUrl: audioUrl ? validateText(audioUrl, 'url') : null,
  };
}

/** Locates `surface` in an edited sentence, at the occurrence nearest to its previous offset. */
function locateSurface(sentence: string, { surface, surfaceStart }: WordContext): Sentence {
  const pattern = new RegExp(surface.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'gi');
  const [match] = [...sentence.matchAll(pattern)].sort(
    (left, right) => Math.abs(left.index - surfaceStart) - Math.abs(right.index - surfaceStart),
  );
  if (!match) return { sentence, surfaceStart: 0, surfaceEnd: 0 };
  return { sentence, surfaceStart: match.index, surfaceEnd: match.index + match[0].length };
}

/** Adds a context to its word, creating the word with a new card if necessary. */
export function saveContext(store: LearnerStore, newContext: NewContext): Promise<WordContext> {
  return store.write(async (transaction) => {
    const { language, lemma, ...content } = newContext;
    const wordId = getWordId({ language, lemma: validateText(lemma, 'lemma') });
    const contextId = getContextId(newContext);
    const existingContext = await findContext(transaction, contextId);
    if (existingContext) return existingContext;

    const context: ContextContent = {
      ...content,
      ...cleanMeaning(content),
      ...cleanDetails(content),
      surface: validateText(content.surface, 'lemma'),
      sentence: validateText(content.sentence, 'sentence'),
      videoTitle: truncateText(content.videoTitle, 'title'),
      timestampMs: Math.max(0, Math.round(content.timestampMs)),
      endTimestampMs: Math.max(0, Math.round(content.endTimestampMs)),
    };
    const savedAt = await enqueueOperations(transaction, [
      { type: 'saveContext', language, lemma, contextId, context },
    ]);
    if (!(await findWord(transaction, wordId))) {
      const card = createNewCard(savedAt);
      await putWords(transaction, [
        { id: wordId, language, lemma, note: '', createdAt: savedAt, card },
      ]);
    }
    const savedContext = { ...context, id: contextId, wordId, frameUrl: null, savedAt };
    await putContexts(transaction, [savedContext]);
    return savedContext;
  });
}

/** Removes a context. Removing the last one deletes the word, its card and its logs. */
export function removeContext(store: LearnerStore, contextId: string): Promise<void> {
  return writeContext(store, contextId, async (transaction, { wordId }) => {
    const contexts = await getContexts(transaction, [wordId]);
    if (contexts.length === 1) return removeWord(transaction, wordId);
    await enqueueOperations(transaction, [{ type: 'removeContext', contextId }]);
    await transaction.run('DELETE FROM contexts WHERE id = ?', [contextId]);
    transaction.change.topics.add('words');
  });
}

export function deleteWord(store: LearnerStore, wordId: string): Promise<void> {
  return store.write((transaction) => removeWord(transaction, wordId));
}

export async function deleteWordRows(
  transaction: Transaction,
  wordIds: readonly string[],
): Promise<void> {
  const deletedLemmas = await transaction.getAll<LemmaKey>(
    `DELETE FROM words WHERE id ${IN_JSON_ARRAY} RETURNING language, lemma`,
    [JSON.stringify(wordIds)],
  );
  transaction.change.lemmas.push(...deletedLemmas);
  transaction.change.topics.add('words');
}

async function removeWord(transaction: Transaction, wordId: string): Promise<void> {
  await enqueueOperations(transaction, [{ type: 'deleteWord', wordId }]);
  await transaction.run('DELETE FROM contexts WHERE wordId = ?', [wordId]);
  await transaction.run('DELETE FROM reviewLogs WHERE wordId = ?', [wordId]);
  await deleteWordRows(transaction, [wordId]);
}

/** Runs `action` unless the context has been deleted meanwhile: a delete wins over an edit. */
function writeContext(
  store: LearnerStore,
  contextId: string,
  action: (transaction: Transaction, context: WordContext) => Promise<void>,
): Promise<void> {
  return store.write(async (transaction) => {
    const context = await findContext(transaction, contextId);
    if (context) await action(transaction, context);
  });
}

/** Sets a context's meaning, unless the current one has a higher priority. */
export function editMeaning(
  store: LearnerStore,
  { contextId, ...edit }: { contextId: string } & Meaning,
): Promise<void> {
  return writeContext(store, contextId, async (transaction, context) => {
    const meaning = cleanMeaning(edit);
    const isUnchanged =
      meaning.meaning === context.meaning && meaning.meaningSource === context.meaningSource;
    if (isUnchanged || getMeaningPriority(meaning) < getMeaningPriority(context)) return;
    await enqueueOperations(transaction, [{ type: 'editMeaning', contextId, ...meaning }]);
    await putContexts(transaction, [{ ...context, ...meaning }]);
  });
}

export function editSentence(
  store: LearnerStore,
  { contextId, sentence }: { contextId: string; sentence: string },
): Promise<void> {
  return writeContext(store, contextId, async (transaction, context) => {
    const edit = locateSurface(validateText(sentence.trim().normalize(), 'sentence'), context);
    if (edit.sentence === context.sentence) return;
    await enqueueOperations(transaction, [{ type: 'editSentence', contextId, ...edit }]);
    await putContexts(transaction, [{ ...context, ...edit }]);
  });
}

/** Stores the details of a lookup that finished after the save. A null value changes nothing. */
export function addContextDetails(
  store: LearnerStore,
  { contextId, ...edit }: { contextId: string } & Partial<ContextDetails>,
): Promise<void> {
  return writeContext(store, contextId, async (transaction, context) => {
    const details = cleanDetails(edit);
    const changedEntries = Object.entries(details).filter(
      ([field, value]) => value !== null && value !== context[field as keyof ContextDetails],
    );
    if (changedEntries.length === 0) return;
    await enqueueOperations(transaction, [{ type: 'addContextDetails', contextId, ...details }]);
    await putContexts(transaction, [{ ...context, ...Object.fromEntries(changedEntries) }]);
  });
}

export function editNote(
  store: LearnerStore,
  edit: { wordId: string; note: string },
): Promise<void> {
  return store.write(async (transaction) => {
    const note = validateText(edit.note.trim(), 'note');
    const word = await findWord(transaction, edit.wordId);
    if (!word || word.note === note) return;
    await enqueueOperations(transaction, [{ type: 'editNote', wordId: word.id, note }]);
    await putWords(transaction, [{ ...word, note }]);
  });
}

export type SavedContext = {
  /** The context of this token range, or null if only other sentences of the word are saved. */
  context: WordContext | null;
  /** The number of contexts of the word: 0 if it is not saved. */
  contextCount: number;
};

export async function getSavedContext(
  store: LearnerStore,
  key: LemmaKey & TokenReference,
): Promise<SavedContext> {
  const contextId = getContextId(key);
  const contexts = await store.read((reader) => getContexts(reader, [getWordId(key)]));
  return {
    context: contexts.find(({ id }) => id === contextId) ?? null,
    contextCount: contexts.length,
  };
}
