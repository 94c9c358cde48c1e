import { AppText } from '@/src/components/ui';
import type { WordDetail } from '@/src/data/learner';

/** Longer lemmas, such as phrases and compounds, use a smaller size. */
const MAX_DISPLAY_LENGTH = 12;

export function Headword({ word: { lemma, language } }: { word: WordDetail }) {
  return (
    <AppText
      role="heading"
      variant={lemma.length > MAX_DISPLAY_LENGTH ? 'targetLine' : 'display'}
      weight={800}
      lang={language}
      maxFontSizeMultiplier={1.5}
      isCentered
    >
      {lemma}
    </AppText>
  );
}
