import { isOppositeRun, splitIntoChunks } from '../lineLayout';

function createTokens(text: string, words: string[]) {
  let end = 0;
  return words.map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { text: word, lemma: word, start, end };
  });
}

/** Returns each chunk's text, with a run in the opposite direction as `<direction:text>`. */
function describeChunks(text: string, words: string, lang: string) {
  return splitIntoChunks(text, createTokens(text, words.split(' ')), lang).map(({ items }) =>
    items
      .map((item) =>
        isOppositeRun(item)
          ? `<${item.direction}:${item.pieces.map((piece) => piece.text).join('')}>`
          : item.text,
      )
      .join(''),
  );
}

test('punctuation and an elided article stay with their word', () => {
  expect(describeChunks('«L’enfant» joue, non?', 'L’ enfant joue non', 'fr')).toEqual([
    '«L’enfant»',
    'joue,',
    'non?',
  ]);
});

test('Japanese can wrap between words, but not after an opening or before a closing mark', () => {
  expect(describeChunks('彼は「はい」と言った。', '彼 は はい と 言った', 'ja')).toEqual([
    '彼',
    'は',
    '「はい」',
    'と',
    '言った。',
  ]);
});

test('characters outside the Basic Multilingual Plane are kept whole', () => {
  expect(describeChunks('𠮷野家で😀食べる', '𠮷野家 で 食べる', 'ja')).toEqual([
    '𠮷野家',
    'で😀',
    '食べる',
  ]);
});

test('Latin words in an Arabic line form one left-to-right run of whole words', () => {
  const text = 'سافرت إلى New York أمس';
  expect(describeChunks(text, text, 'ar')).toEqual(['سافرت', 'إلى', '<ltr:New York>', 'أمس']);
});

test('a number continues a Latin run, and the full stop after it follows the Arabic line', () => {
  expect(describeChunks('اشتريت iPhone 15.', 'اشتريت iPhone 15', 'ar')).toEqual([
    'اشتريت',
    '<ltr:iPhone 15>.',
  ]);
});

test('a line without words keeps its text', () => {
  expect(splitIntoChunks('♪ ♪', [], 'es')).toHaveLength(2);
});
