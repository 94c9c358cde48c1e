/** Turns the cells of a word table into lemmas, spelled as tokens spell them. */
import { decode } from 'html-entities';

import { isUnspacedLanguage, type TargetLanguage } from '@/src/utils/languages';

import type { WordTable } from './wordTable';

const MAX_WORDS_PER_ENTRY = 4;
const MAX_ENTRY_LENGTH = 50;
const MAX_UNSPACED_ENTRY_LENGTH = 16;
const MAX_COLUMN_COUNT = 12;
const SAMPLE_ROW_COUNT = 20;

/** Learners write these before a dictionary form: `der Hund`, `to eat`, `l'eau`. */
const LEADING_ARTICLES: Partial<Record<TargetLanguage, RegExp>> = {
  en: /^(?:the|an?|to) (?=\S+$)/i,
  es: /^(?:el|la|los|las|una?) (?=\S+$)/i,
  fr: /^(?:(?:le|la|les|une?|se) |[ls]')(?=\S+$)/i,
  it: /^(?:(?:il|lo|la|i|gli|le|un[oa]?) |(?:l|un)')(?=\S+$)/i,
  pt: /^(?:[oa]s?|uma?) (?=\S+$)/i,
  de: /^(?:der|die|das|eine?|sich) (?=\S+$)/i,
  nl: /^(?:de|het|een|zich) (?=\S+$)/i,
  sv: /^(?:en|ett|att) (?=\S+$)/i,
};

/** Invisible characters, Russian stress marks and Arabic vowel marks. */
const OPTIONAL_MARKS = /[\u0300\u0301\u064b-\u0652\u0670\u0640\u00ad\u200b-\u200f\ufeff]/g;
const ANKI_CLOZE = /\{\{c\d+::([^{}]*?)(?:::[^{}]*)?\}\}/;
/** Anki writes furigana as `お 茶[ちゃ]`: the space marks where the base text starts. */
const ANKI_FURIGANA = / ?([^\s[\]]{1,20})\[[^[\]]*\]/g;
const ANNOTATION = /\([^()]*\)|（[^（）]*）|\[[^[\]]*\]|【[^【】]*】/g;

/** A column's index, or every cell. */
export type ColumnChoice = number | 'all';

/** Returns the first line of the text of a field that can contain HTML. */
function getFirstLine(cell: string): string {
  const text = cell
    .replace(/<(style|script|rt|rp)\b[^<>]*>[^<]*<\/\1>/gi, '')
    .replace(/<(?:br|\/?div|\/?p|\/li)\b[^<>]*>/gi, '\n')
    .replace(/<[^<>]*>|\[sound:[^[\]]*\]/g, '');
  return decode(text).trim().split('\n', 1)[0] ?? '';
}

function extractEntry(cell: string, lang: TargetLanguage): string {
  const line = getFirstLine(ANKI_CLOZE.exec(cell)?.[1] ?? cell);
  const [firstForm = ''] = (isUnspacedLanguage(lang) ? line.replace(ANKI_FURIGANA, '$1') : line)
    .replace(ANNOTATION, ' ')
    .split(/[,;/]/, 1);
  const spelling = firstForm
    .normalize('NFC')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[’ʼ]/g, "'")
    .replace(/\s+/g, ' ');
  // From the first letter to the last, which drops numbering, bullets and punctuation.
  const [entry = ''] = /\p{L}(?:.*[\p{L}\p{M}])?/u.exec(spelling) ?? [];
  const word = entry.replace(LEADING_ARTICLES[lang] ?? '', '');
  // Case tells German nouns from verbs.
  return lang === 'de' ? word : word.toLocaleLowerCase(lang);
}

function isWordSized(entry: string, lang: TargetLanguage): boolean {
  const maxLength = isUnspacedLanguage(lang) ? MAX_UNSPACED_ENTRY_LENGTH : MAX_ENTRY_LENGTH;
  return entry.length <= maxLength && entry.split(' ').length <= MAX_WORDS_PER_ENTRY;
}

/** Returns the indexes of the first columns that contain words. */
export function findWordColumns({ rows }: WordTable, lang: TargetLanguage): number[] {
  const sampleRows = rows.slice(-SAMPLE_ROW_COUNT);
  return Array.from({ length: MAX_COLUMN_COUNT }, (_, index) => index).filter((index) => {
    const wordRows = sampleRows.filter((row) => extractEntry(row[index] ?? '', lang) !== '');
    return wordRows.length * 2 >= sampleRows.length && wordRows.length > 0;
  });
}

export function getDefaultColumn(table: WordTable, lang: TargetLanguage): ColumnChoice {
  if (!table.hasColumns) return 'all';
  return table.titledColumn ?? findWordColumns(table, lang)[0] ?? 'all';
}

/** `skippedCount` is the number of entries that are sentences or longer. */
export function extractWords({ rows }: WordTable, column: ColumnChoice, lang: TargetLanguage) {
  const cells = column === 'all' ? rows.flat() : rows.map((row) => row[column] ?? '');
  const cellEntries = cells.map((cell) => extractEntry(cell, lang)).filter((entry) => entry !== '');
  // A list of one line without punctuation has spaces between its words.
  const entries =
    column === 'all' && cellEntries.length === 1
      ? cellEntries.flatMap((entry) => entry.split(' ')).map((word) => extractEntry(word, lang))
      : cellEntries;

  const words = entries.filter((entry) => isWordSized(entry, lang));
  return {
    lemmas: [...new Set(words)].filter((lemma) => lemma !== ''),
    skippedCount: entries.length - words.length,
  };
}
