import type { LemmaCategory } from '@/src/storage/lemmas';

import {
  computeKnownShare,
  getHighlightCategory,
  isWordKnown,
  type Vocabulary,
} from '../wordStatus';

const ALL_ENABLED = { saved: true, translated: true, level: true };
const WORD = { lemma: 'madrugar', level: 'B1' };

/** Returns a vocabulary with threshold B1 in which `WORD` is in each of `categories`. */
function createVocabulary(...categories: LemmaCategory[]): Vocabulary {
  const createSet = (category: LemmaCategory) =>
    new Set(categories.includes(category) ? [WORD.lemma] : []);
  const lemmaSets = {
    saved: createSet('saved'),
    translated: createSet('translated'),
    known: createSet('known'),
    mature: createSet('mature'),
  };
  return { lang: 'es', levelThreshold: 'B1', lemmaSets };
}

describe('getHighlightCategory', () => {
  test.each<[LemmaCategory[], string | null]>([
    [['saved', 'translated'], 'saved'],
    [['translated'], 'translated'],
    [[], 'level'],
    [['known', 'saved', 'translated'], null],
  ])('a word at the threshold that is %j gets %s', (categories, expectedCategory) => {
    expect(getHighlightCategory(WORD, createVocabulary(...categories), ALL_ENABLED)).toBe(
      expectedCategory,
    );
  });

  test('a disabled category gives way to the next one', () => {
    const vocabulary = createVocabulary('saved', 'translated');
    expect(getHighlightCategory(WORD, vocabulary, { ...ALL_ENABLED, saved: false })).toBe(
      'translated',
    );
  });

  test('a word below the threshold has no level highlight', () => {
    expect(
      getHighlightCategory({ ...WORD, level: 'A2' }, createVocabulary(), ALL_ENABLED),
    ).toBeNull();
  });

  test('without a framework no word has a level highlight', () => {
    const vocabulary = { ...createVocabulary(), levelThreshold: null };
    expect(getHighlightCategory(WORD, vocabulary, ALL_ENABLED)).toBeNull();
  });
});

describe('isWordKnown', () => {
  test.each<[LemmaCategory, boolean]>([
    ['known', true],
    ['mature', true],
    ['saved', false],
  ])('a %s word at the threshold: %s', (category, isKnown) => {
    expect(isWordKnown(WORD, createVocabulary(category))).toBe(isKnown);
  });

  test('JLPT N5 is below N3', () => {
    const vocabulary: Vocabulary = { ...createVocabulary(), lang: 'ja', levelThreshold: 'N3' };
    expect(isWordKnown({ lemma: '水', level: 'N5' }, vocabulary)).toBe(true);
  });
});

test('the known share counts every occurrence and leaves out names and numbers', () => {
  const easyWord = { lemma: 'el', level: 'A1' };
  const tokens = [
    easyWord,
    easyWord,
    easyWord,
    WORD,
    { lemma: 'Ana', pos: 'name' },
    { lemma: '7', pos: 'number' },
  ];
  expect(computeKnownShare([{ tokens }], createVocabulary())).toBe(0.75);
});
