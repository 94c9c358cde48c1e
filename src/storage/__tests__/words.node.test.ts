import {
  buildContext,
  createTestStore,
  getWord,
  reviewWord,
  saveWord,
} from '@/dev/testing/learnerData';

import { getWordId } from '../ids';
import type { LearnerStore } from '../learnerStore';
import { getOutboxStatus } from '../outbox';
import { TextTooLongError } from '../text';
import { getWordCounts, getWordPage, WORD_PAGE_SIZE } from '../wordQueries';
import {
  addContextDetails,
  deleteWord,
  editMeaning,
  editNote,
  editSentence,
  getSavedContext,
  removeContext,
} from '../words';

let store: LearnerStore;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

async function searchLemmas(query: Omit<Parameters<typeof getWordPage>[1], 'language'>) {
  const { words } = await getWordPage(store, { language: 'es', ...query });
  return words.map(({ lemma }) => lemma);
}

describe('saving', () => {
  test('derives the same word id as the server', () => {
    expect(getWordId({ language: 'ja', lemma: '図書館' })).toBe(
      '560ce96c-d8a9-56b5-9dc4-2f0ad216fd19',
    );
  });

  test('the same lemma in another sentence adds a context and keeps the card', async () => {
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId);

    await saveWord(store, { cueIndex: 7 });

    expect(await getWord(store, wordId)).toMatchObject({
      card: { reps: 1 },
      contexts: [{ cueIndex: 0 }, { cueIndex: 7 }],
    });
  });

  test('the same token twice stores one context and one operation', async () => {
    await Promise.all([saveWord(store), saveWord(store)]);

    expect((await getSavedContext(store, buildContext())).contextCount).toBe(1);
    expect((await getOutboxStatus(store)).pendingCount).toBe(1);
  });

  test('does not mark the word as saved in another sentence', async () => {
    await saveWord(store);

    expect(await getSavedContext(store, buildContext({ cueIndex: 7 }))).toEqual({
      context: null,
      contextCount: 1,
    });
  });

  test('after a deletion starts a new card', async () => {
    const { wordId } = await saveWord(store);
    await reviewWord(store, wordId);
    await deleteWord(store, wordId);

    await saveWord(store);
    await reviewWord(store, wordId);

    expect((await getWord(store, wordId)).card.reps).toBe(1);
  });
});

describe('removing a context', () => {
  test('keeps a word that has another', async () => {
    const { id, wordId } = await saveWord(store);
    await saveWord(store, { cueIndex: 7 });

    await removeContext(store, id);

    expect((await getWord(store, wordId)).contexts).toMatchObject([{ cueIndex: 7 }]);
  });

  test('deletes a word that has no other', async () => {
    await removeContext(store, (await saveWord(store)).id);

    expect((await getWordCounts(store, { language: 'es' })).all).toBe(0);
  });
});

describe('editing', () => {
  test.each([
    ['default', 'model', 'new'],
    ['model', 'default', 'old'],
    ['chosen', 'model', 'old'],
    ['typed', 'model', 'old'],
    ['typed', 'chosen', 'new'],
  ] as const)(
    'a %s meaning followed by a %s one leaves the %s one',
    async (oldSource, newSource, expected) => {
      const { id, wordId } = await saveWord(store, { meaning: 'old', meaningSource: oldSource });

      await editMeaning(store, { contextId: id, meaning: 'new', meaningSource: newSource });

      expect((await getWord(store, wordId)).primaryContext.meaning).toBe(expected);
    },
  );

  test.each([
    ['😀 Mercado nuevo', 3, 10],
    ['Un mercado y otro mercado', 3, 10],
    ['Sin la palabra', 0, 0],
  ])('the sentence to "%s" relocates the word', async (sentence, surfaceStart, surfaceEnd) => {
    const { id, wordId } = await saveWord(store);

    await editSentence(store, { contextId: id, sentence });

    expect((await getWord(store, wordId)).primaryContext).toMatchObject({
      sentence,
      surfaceStart,
      surfaceEnd,
    });
  });

  test('details of a later lookup keep those that it lacks', async () => {
    const { id, wordId } = await saveWord(store, { sentenceTranslation: 'It opens.' });

    await addContextDetails(store, { contextId: id, phonetic: '/meɾˈkado/' });

    expect((await getWord(store, wordId)).primaryContext).toMatchObject({
      phonetic: '/meɾˈkado/',
      sentenceTranslation: 'It opens.',
    });
  });

  test('a note past the limit is refused', async () => {
    const { wordId } = await saveWord(store);

    await expect(editNote(store, { wordId, note: 'a'.repeat(5001) })).rejects.toThrow(
      TextTooLongError,
    );
  });

  test('a note loses only the characters that the server cannot store', async () => {
    const { wordId } = await saveWord(store);

    await editNote(store, { wordId, note: 'a\0b\ud83d😀' });

    expect((await getWord(store, wordId)).note).toBe('a\ufffdb\ufffd😀');
  });
});

describe('the word list', () => {
  test('pages from the newest word to the oldest', async () => {
    for (let index = 0; index <= WORD_PAGE_SIZE; index += 1)
      await saveWord(store, { lemma: `w${index}` });

    const firstPage = await getWordPage(store, { language: 'es' });
    const lastPage = await getWordPage(store, { language: 'es' }, firstPage.nextCursor);

    expect(firstPage.words[0]?.lemma).toBe(`w${WORD_PAGE_SIZE}`);
    expect(lastPage).toMatchObject({ words: [{ lemma: 'w0' }], nextCursor: null });
  });

  test.each(['ARBOL', 'árboles', ' tree ', 'masculine'])('finds a word by "%s"', async (search) => {
    await saveWord(store);
    const { wordId } = await saveWord(store, {
      lemma: 'árbol',
      surface: 'Árboles',
      meaning: 'tree',
    });
    await editNote(store, { wordId, note: 'Masculine' });

    expect(await searchLemmas({ search })).toEqual(['árbol']);
  });

  test.each(['%', '_', "'", 'がく'])('matches "%s" literally', async (search) => {
    await saveWord(store, { lemma: 'かく' });

    expect(await searchLemmas({ search })).toEqual([]);
  });

  test('filters and counts relearning cards as learning', async () => {
    await saveWord(store);
    const { wordId } = await saveWord(store, { lemma: 'cumbre' });
    await reviewWord(store, wordId, 3);
    await reviewWord(store, wordId, 1);

    expect(await searchLemmas({ state: 'learning' })).toEqual(['cumbre']);
    expect(await getWordCounts(store, { language: 'es' })).toEqual({
      all: 2,
      new: 1,
      learning: 1,
      review: 0,
    });
  });
});
