import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { WordDetail } from '@/src/data/learner';
import type { LearnerStore } from '@/src/storage/learnerStore';
import { MAX_TEXT_LENGTHS } from '@/src/storage/text';
import { editMeaning, editNote, editSentence } from '@/src/storage/words';

export function createWordFormSchema(t: TFunction) {
  const createTextSchema = (limit: number) =>
    z.string().trim().max(limit, t('words.edit.tooLong', { limit }));

  const contextSchema = z
    .object({
      meaning: createTextSchema(MAX_TEXT_LENGTHS.meaning),
      sentence: createTextSchema(MAX_TEXT_LENGTHS.sentence).min(
        1,
        t('words.edit.sentenceRequired'),
      ),
      isMeaningRequired: z.boolean(),
    })
    .refine(({ meaning, isMeaningRequired }) => meaning !== '' || !isMeaningRequired, {
      path: ['meaning'],
      message: t('words.edit.meaningRequired'),
    });

  return z.object({
    contexts: z.array(contextSchema),
    note: createTextSchema(MAX_TEXT_LENGTHS.note),
  });
}

export type WordFormValues = z.infer<ReturnType<typeof createWordFormSchema>>;

export function getWordFormValues({ contexts, note }: WordDetail): WordFormValues {
  return {
    contexts: contexts.map(({ meaning, sentence }) => ({
      meaning,
      sentence,
      isMeaningRequired: meaning !== '',
    })),
    note,
  };
}

/** Writes only the fields that differ from `word`, so another device's edits to the rest survive. */
export async function saveWordForm(
  store: LearnerStore,
  word: WordDetail,
  { contexts, note }: WordFormValues,
): Promise<void> {
  for (const [index, original] of word.contexts.entries()) {
    const { meaning, sentence } = contexts[index] ?? original;
    const contextId = original.id;
    if (meaning !== original.meaning) {
      await editMeaning(store, { contextId, meaning, meaningSource: 'typed' });
    }
    if (sentence !== original.sentence) await editSentence(store, { contextId, sentence });
  }
  if (note !== word.note) await editNote(store, { wordId: word.id, note });
}
