import type { LemmaSets } from '@/src/storage/lemmas';
import type { HighlightCategory, Settings } from '@/src/storage/settingsSchema';
import type { TargetLanguage } from '@/src/utils/languages';
import { isLevelAtOrAbove } from '@/src/utils/levels';

import type { SubtitleToken } from './subtitleTypes';

export type Vocabulary = {
  lang: TargetLanguage;
  lemmaSets: LemmaSets;
  /** The easiest level that the learner does not know, or null when levels are off. */
  levelThreshold: string | null;
};

type Word = Pick<SubtitleToken, 'lemma' | 'level' | 'pos'>;

/** Names and numbers are neither known nor unknown. */
export function isVocabularyWord({ pos }: Word): boolean {
  return pos !== 'name' && pos !== 'number';
}

/** A word is known if it is marked so, has a mature card, or is below the level threshold. */
export function isWordKnown({ lemma, level }: Word, vocabulary: Vocabulary): boolean {
  const { lang, lemmaSets, levelThreshold } = vocabulary;
  if (lemmaSets.known.has(lemma) || lemmaSets.mature.has(lemma)) return true;
  return !!level && levelThreshold !== null && !isLevelAtOrAbove(lang, level, levelThreshold);
}

/** Returns the share of running words that are known, from 0 to 1, or null without words. */
export function computeKnownShare(
  cues: readonly { tokens: readonly Word[] }[],
  vocabulary: Vocabulary,
): number | null {
  let wordCount = 0;
  let knownCount = 0;
  for (const { tokens } of cues) {
    for (const token of tokens) {
      if (!isVocabularyWord(token)) continue;
      wordCount += 1;
      if (isWordKnown(token, vocabulary)) knownCount += 1;
    }
  }
  return wordCount === 0 ? null : knownCount / wordCount;
}

/** Returns the first enabled category that applies. A word marked as known has none. */
export function getHighlightCategory(
  { lemma, level }: Word,
  { lang, lemmaSets, levelThreshold }: Vocabulary,
  enabled: Settings['highlightEnabled'],
): HighlightCategory | null {
  if (lemmaSets.known.has(lemma)) return null;
  if (enabled.saved && lemmaSets.saved.has(lemma)) return 'saved';
  if (enabled.translated && lemmaSets.translated.has(lemma)) return 'translated';
  if (!enabled.level || !level || levelThreshold === null) return null;
  return isLevelAtOrAbove(lang, level, levelThreshold) ? 'level' : null;
}
