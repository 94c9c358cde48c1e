import type { Cue, Token } from '@/src/data/tracks';

const WORD_COUNT = 10;

/** A word at its first occurrence. */
export type FrequentWord = { token: Token; cue: Cue; tokenIndex: number; occurrenceCount: number };

/** Returns the most frequent lemmas that satisfy `isIncluded`. Ties keep the video's order. */
export function findFrequentWords(
  cues: readonly Cue[],
  isIncluded: (token: Token) => boolean,
): FrequentWord[] {
  const words = new Map<string, FrequentWord>();
  for (const cue of cues) {
    for (const [tokenIndex, token] of cue.tokens.entries()) {
      if (!isIncluded(token)) continue;
      const word = words.get(token.lemma) ?? { token, cue, tokenIndex, occurrenceCount: 0 };
      word.occurrenceCount += 1;
      words.set(token.lemma, word);
    }
  }
  return [...words.values()]
    .sort((first, second) => second.occurrenceCount - first.occurrenceCount)
    .slice(0, WORD_COUNT);
}
