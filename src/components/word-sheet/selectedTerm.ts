import type { WordSelection } from '@/src/components/player/selection';
import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';
import type { NewContext } from '@/src/data/learner';
import type { Term } from '@/src/data/lookups';
import type { Token } from '@/src/data/tracks';
import type { ContextDetails, Meaning, Sentence } from '@/src/storage/records';

/** Returns the selected token, or undefined for a phrase. */
export function getSingleToken(selection: WordSelection): Token | undefined {
  const { cue, firstTokenIndex, lastTokenIndex } = selection;
  return firstTokenIndex === lastTokenIndex ? cue.tokens[firstTokenIndex] : undefined;
}

/** Returns the whole sentence and the range of the selection in it. */
export function locateSelection(selection: WordSelection): Sentence & { surface: string } {
  const { cue, sentence, firstTokenIndex, lastTokenIndex } = selection;
  const surfaceStart = sentence.cueOffset + (cue.tokens[firstTokenIndex]?.start ?? 0);
  const surfaceEnd = sentence.cueOffset + (cue.tokens[lastTokenIndex]?.end ?? 0);
  const surface = sentence.text.slice(surfaceStart, surfaceEnd);
  return { sentence: sentence.text, surface, surfaceStart, surfaceEnd };
}

/** The lemma of a phrase is its text, since only a lookup finds its headword. */
export function getSelectedTerm(selection: WordSelection): Term {
  const { lang, trackId, cue, firstTokenIndex, lastTokenIndex } = selection;
  const lemma = getSingleToken(selection)?.lemma ?? locateSelection(selection).surface;
  return { language: lang, lemma, trackId, cueIndex: cue.index, firstTokenIndex, lastTokenIndex };
}

export type CardContent = Meaning & Omit<ContextDetails, 'sentenceTranslation'>;

export function buildNewContext(
  selection: WordSelection,
  term: Term,
  content: CardContent,
): NewContext {
  const { video, sentence } = selection;
  return {
    ...term,
    ...locateSelection(selection),
    ...content,
    sentenceTranslation: sentence.translation,
    videoId: video.id,
    videoTitle: video.title,
    thumbnailUrl: video.thumbnailUrl,
    timestampMs: sentence.startMs,
    endTimestampMs: sentence.endMs,
  };
}

/** Extends `range` to the token at `index`, or shrinks it to exclude that token. */
export function toggleToken(range: TokenRange, index: number): TokenRange {
  const { firstTokenIndex, lastTokenIndex } = range;
  if (index < firstTokenIndex) return { firstTokenIndex: index, lastTokenIndex };
  if (index > lastTokenIndex) return { firstTokenIndex, lastTokenIndex: index };
  if (index > firstTokenIndex) return { firstTokenIndex, lastTokenIndex: index - 1 };
  return { firstTokenIndex: Math.min(index + 1, lastTokenIndex), lastTokenIndex };
}
