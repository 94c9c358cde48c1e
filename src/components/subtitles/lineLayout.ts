import { getTextDirection, isUnspacedLanguage, type TextDirection } from '@/src/utils/languages';

import type { SubtitleToken } from './subtitleTypes';

/** A word, with its index among the line's tokens, or text between words. */
export type Piece = { text: string; tokenIndex: number | null };

/** Consecutive pieces that are written against the direction of their line. */
export type OppositeRun = { direction: TextDirection; pieces: Piece[] };

/** Items that stay together when the line wraps. */
export type Chunk = { items: (Piece | OppositeRun)[]; hasTrailingSpace: boolean };

const RTL_LETTER_PATTERN = /[\u05D0-\u05F2\u0620-\u064A\u066E-\u06D3\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;
const OPENING_MARKS_PATTERN = /^[「『（(［【〈《“‘]+$/;
const SEPARATOR_PATTERN = /(\s+|[「『（(［【〈《“‘]+)/;

export function isOppositeRun(item: Piece | OppositeRun): item is OppositeRun {
  return 'pieces' in item;
}

/** Splits `text` into its words and the text between them, losing no character. */
export function splitIntoPieces(text: string, tokens: readonly SubtitleToken[]): Piece[] {
  const pieces: Piece[] = [];
  let offset = 0;
  const addTextUntil = (end: number) => {
    if (end > offset) pieces.push({ text: text.slice(offset, end), tokenIndex: null });
  };
  tokens.forEach((token, tokenIndex) => {
    addTextUntil(token.start);
    pieces.push({ text: text.slice(token.start, token.end), tokenIndex });
    offset = token.end;
  });
  addTextUntil(text.length);
  return pieces;
}

function splitAtSeparators(piece: Piece): Piece[] {
  if (piece.tokenIndex !== null) return [piece];
  const texts = piece.text.split(SEPARATOR_PATTERN).filter((text) => text !== '');
  return texts.map((text) => ({ text, tokenIndex: null }));
}

function getPieceDirection({ text }: Piece): TextDirection | null {
  if (RTL_LETTER_PATTERN.test(text)) return 'rtl';
  return LETTER_PATTERN.test(text) ? 'ltr' : null;
}

/** A run ends at its last word or number, so the punctuation after it follows the line. */
function groupOppositeRuns(pieces: Piece[], lineDirection: TextDirection): Chunk['items'] {
  const items: Chunk['items'] = [];
  let run: OppositeRun | null = null;
  for (const piece of pieces) {
    const direction = getPieceDirection(piece);
    if (direction === lineDirection) run = null;
    if (run !== null && (direction !== null || piece.tokenIndex !== null)) {
      const neutralItems = items.splice(items.indexOf(run) + 1);
      run.pieces.push(...neutralItems.flatMap((item) => (isOppositeRun(item) ? [] : item)), piece);
    } else if (direction !== null && direction !== lineDirection) {
      run = { direction, pieces: [piece] };
      items.push(run);
    } else {
      items.push(piece);
    }
  }
  return items;
}

/**
 * Divides a line for a wrapping row of views, which has no line-breaking or bidirectional rules
 * of its own: punctuation stays with its word, and a run in the other direction keeps its order.
 */
export function splitIntoChunks(
  text: string,
  tokens: readonly SubtitleToken[],
  lang: string,
): Chunk[] {
  const isUnspaced = isUnspacedLanguage(lang);
  const pieces = splitIntoPieces(text, tokens).flatMap(splitAtSeparators);
  const chunks: Chunk[] = [];
  let isAfterOpeningMark = false;

  for (const item of groupOppositeRuns(pieces, getTextDirection(lang))) {
    const chunk = chunks.at(-1);
    const gapText = isOppositeRun(item) || item.tokenIndex !== null ? null : item.text;
    if (gapText?.trim() === '') {
      if (chunk) chunk.hasTrailingSpace = true;
      continue;
    }
    const isOpeningMark = gapText !== null && OPENING_MARKS_PATTERN.test(gapText);
    const canBreak = isUnspaced && !isAfterOpeningMark && (gapText === null || isOpeningMark);
    if (chunk && !chunk.hasTrailingSpace && !canBreak) chunk.items.push(item);
    else chunks.push({ items: [item], hasTrailingSpace: false });
    isAfterOpeningMark = isOpeningMark;
  }
  return chunks;
}
