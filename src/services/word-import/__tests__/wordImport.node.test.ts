import type { TargetLanguage } from '@/src/utils/languages';

import { extractWords, getDefaultColumn } from '../wordExtraction';
import { MAX_WORD_COUNT, parseWordTable, readTextFile } from '../wordTable';

function importText(text: string, lang: TargetLanguage = 'es') {
  const table = parseWordTable(text);
  return extractWords(table, getDefaultColumn(table, lang), lang);
}

function readBytes(bytes: Uint8Array, size = bytes.length) {
  return readTextFile({ name: 'words.txt', size, readBytes: async () => bytes });
}

test.each([
  ['lines with CRLF, blanks and capitals', '\ufeffDía \r\n\r\n queso\r\nPAN\r\ndía'],
  ['commas', 'día, queso, pan.'],
  ['commas over uneven lines', 'día, queso,\npan'],
  ['spaces', 'día queso pan'],
  ['numbering and bullets', '1. día\n2) queso\n• pan'],
  ['articles and notes', 'el día (m.)\nel queso\nun pan'],
  ['meanings', 'día - day, daytime\nqueso = cheese\npan: bread'],
  ['decomposed accents', 'di\u0301a\nqueso\npan'],
  ['a spreadsheet', 'My list;\n\nWord;Meaning\ndía;"day; daytime"\nqueso;cheese\n;\npan;bread'],
  ['a titled second column', '```csv\nMeaning,Word\nday,día\ncheese,queso\nbread,pan\n```'],
  ['a numbered table', '1\tdía\tday\n2\tqueso\tcheese\n3\tpan\tbread'],
  [
    'an Anki export',
    [
      '#separator:tab\n#html:true\n#guid column:1\n#deck column:2',
      'aB3\tSpanish\t<b>d&iacute;a</b>[sound:dia.mp3]\tday',
      '"x#9"\tSpanish\t"<div class=""word"">queso</div>\n<div>Me gusta.</div>"\tcheese',
      'k2p\tSpanish\tComo {{c1::pan::food}} cada día.\t',
    ].join('\n'),
  ],
])('%s give the same words', (_, text) => {
  expect(importText(text).lemmas).toEqual(['día', 'queso', 'pan']);
});

test.each([
  ['de', 'der Hund, -e\tdog\nessen\teat', ['Hund', 'essen']],
  ['fr', 'l’eau\naujourd’hui', ['eau', "aujourd'hui"]],
  ['tr', 'IŞIK\nİyi', ['ışık', 'iyi']],
  ['ru', 'молоко\u0301\nчай', ['молоко', 'чай']],
  ['ja', '食[た]べる、お 茶[ちゃ]', ['食べる', 'お茶']],
  ['ar', 'كِتَاب، سوق', ['كتاب', 'سوق']],
] as const)('words in %s are spelled as lemmas', (lang, text, expectedLemmas) => {
  expect(importText(text, lang).lemmas).toEqual(expectedLemmas);
});

test('sentences are counted and left out', () => {
  expect(importText('queso\nHoy voy al mercado con mi abuela')).toEqual({
    lemmas: ['queso'],
    skippedCount: 1,
  });
});

test.each([
  ['queso\n"pan\nsopa', { code: 'unclosedQuote', rowNumber: 2 }],
  ['pan\n'.repeat(MAX_WORD_COUNT + 1), { code: 'tooManyWords' }],
])('unreadable text is refused with its cause (%#)', (text, expectedFields) => {
  expect(() => parseWordTable(text)).toThrow(expect.objectContaining(expectedFields));
});

test.each(['latin1', 'utf16le'] as const)('a file in %s is refused', async (encoding) => {
  await expect(readBytes(Buffer.from('día', encoding))).rejects.toMatchObject({ code: 'notText' });
});

test('a file over the size limit is refused', async () => {
  await expect(readBytes(Buffer.from('día'), 20_000_001)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});
