/** Reads a typed list, a spreadsheet's text file or an Anki text export as rows of cells. */
import { parse } from 'papaparse';

import type { PickedFile } from '../files/deviceFiles';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_WORD_COUNT = 50_000;

const ANKI_HEADER = /^#([a-z ]+):(.*)\n?/;
const ANKI_SEPARATORS: Record<string, string> = {
  tab: '\t',
  comma: ',',
  semicolon: ';',
  space: ' ',
  pipe: '|',
  colon: ':',
};
/** Excel's separator hint, and the code fence around a list that was copied from a chat. */
const IGNORED_LINES = /^(?:sep=.|```\w*)$\n?/gm;
const MAX_TITLE_ROW_COUNT = 5;
/** What people type between a word and its meaning. */
const MEANING_SEPARATOR = / +[-–—] +| *(?:->|=>|[=:：→|]) */;
const COLUMN_TITLE = /^(words?|front|lemma|terms?|expression|vocabulary)$/i;

export type WordTable = {
  rows: string[][];
  /** False for a plain list, in which every cell is a word. */
  hasColumns: boolean;
  /** The index of the column whose title says that it holds the words. */
  titledColumn?: number;
};

type ErrorCode = 'tooLarge' | 'tooManyWords' | 'ankiPackage' | 'notText' | 'unclosedQuote';

export class WordImportError extends Error {
  override name = 'WordImportError';
  readonly code: ErrorCode;
  readonly rowNumber?: number;

  constructor(code: ErrorCode, rowNumber?: number) {
    super(`The word list was refused with code=${code}`);
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

export async function readTextFile({ name, size, readBytes }: PickedFile): Promise<string> {
  if (/\.(apkg|colpkg)$/i.test(name)) throw new WordImportError('ankiPackage');
  if (size > MAX_FILE_MEGABYTES * 1_000_000) throw new WordImportError('tooLarge');
  const bytes = await readBytes();
  // UTF-16 without a byte order mark can be valid UTF-8, but it contains zero bytes.
  if (bytes.includes(0)) throw new WordImportError('notText');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new WordImportError('notText');
  }
}

/** Separates Anki's leading `#key:value` lines from the notes. */
function splitAnkiHeaders(text: string): { headers: Map<string, string>; body: string } {
  const headers = new Map<string, string>();
  let body = text;
  for (let match = ANKI_HEADER.exec(body); match; match = ANKI_HEADER.exec(body)) {
    const [line, key = '', value = ''] = match;
    headers.set(key, value);
    body = body.slice(line.length);
  }
  return { headers, body };
}

function parseDelimited(text: string, delimiter: string): string[][] {
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find(({ code }) => code === 'MissingQuotes');
  if (quoteError) throw new WordImportError('unclosedQuote', (quoteError.row ?? 0) + 1);
  return data;
}

function hasContent(row: readonly string[]): boolean {
  return row.some((cell) => cell.trim() !== '');
}

function parseAnkiNotes(body: string, headers: Map<string, string>): string[][] {
  const separator = headers.get('separator') ?? 'tab';
  // Such as `#deck column:3`. These columns hold no fields of the note.
  const metadataIndexes = [...headers]
    .filter(([key]) => key.endsWith(' column'))
    .map(([, columnNumber]) => Number(columnNumber) - 1);
  return parseDelimited(body, ANKI_SEPARATORS[separator.trim().toLowerCase()] ?? separator).map(
    (row) => row.filter((_, index) => !metadataIndexes.includes(index)),
  );
}

function countMatches(lines: readonly string[], pattern: RegExp): number {
  return lines.filter((line) => pattern.test(line)).length;
}

function parseList(text: string): WordTable {
  if (/\S *\t/.test(text)) return { rows: parseDelimited(text, '\t'), hasColumns: true };

  const lines = text.split('\n').filter((line) => /\p{L}/u.test(line));
  const semicolonCount = countMatches(lines, /;/);
  const commaCount = countMatches(lines, /,/);
  const meaningCount = countMatches(lines, MEANING_SEPARATOR);
  if (meaningCount * 2 >= Math.max(semicolonCount, commaCount, 1)) {
    return { rows: lines.map((line) => line.split(MEANING_SEPARATOR)), hasColumns: true };
  }

  const rows = parseDelimited(text, semicolonCount >= commaCount ? ';' : ',').filter(hasContent);
  // Several words on each line and `word,meaning` lines look alike; the preview offers both.
  const lastRowLength = rows.at(-1)?.length ?? 0;
  const fullRowCount = rows.filter((row) => row.length === lastRowLength).length;
  return { rows, hasColumns: lastRowLength > 1 && fullRowCount > Math.max(1, rows.length / 2) };
}

/** Removes a row of column titles and whatever is above it, and notes the column of the words. */
function applyTitleRow(table: WordTable): WordTable {
  for (const [rowIndex, row] of table.rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const titledColumn = row.findIndex((cell) => COLUMN_TITLE.test(cell.trim()));
    if (titledColumn >= 0 && row.length > 1) {
      return { ...table, rows: table.rows.slice(rowIndex + 1), titledColumn };
    }
  }
  return table;
}

export function parseWordTable(text: string): WordTable {
  const cleanText = text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(IGNORED_LINES, '');
  const { headers, body } = splitAnkiHeaders(cleanText);
  const isAnkiExport = headers.has('separator');
  const { rows, hasColumns } = isAnkiExport
    ? { rows: parseAnkiNotes(body, headers), hasColumns: true }
    : parseList(body.replace(/[，、،]/g, ','));

  const table = { rows: rows.filter(hasContent), hasColumns };
  if ((hasColumns ? table.rows : table.rows.flat()).length > MAX_WORD_COUNT) {
    throw new WordImportError('tooManyWords');
  }
  return hasColumns && !isAnkiExport ? applyTitleRow(table) : table;
}
