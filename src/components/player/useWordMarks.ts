import type { SubtitleToken } from '@/src/components/subtitles/subtitleTypes';
import { useVocabulary } from '@/src/components/subtitles/useVocabulary';
import { getHighlightCategory, isWordKnown } from '@/src/components/subtitles/wordStatus';
import { useSettings } from '@/src/storage/settingsStore';
import type { TargetLanguage } from '@/src/utils/languages';

/** Returns how each word is marked under the learner's settings and vocabulary. */
export function useWordMarks(lang: TargetLanguage) {
  const vocabulary = useVocabulary(lang);
  const highlightEnabled = useSettings((settings) => settings.highlightEnabled);
  const readingAids = useSettings((settings) => settings.readingAids);
  return {
    getHighlight: (token: SubtitleToken) =>
      getHighlightCategory(token, vocabulary, highlightEnabled),
    isReadingShown: (token: SubtitleToken) =>
      readingAids === 'all' || (readingAids === 'unknown' && !isWordKnown(token, vocabulary)),
  };
}
