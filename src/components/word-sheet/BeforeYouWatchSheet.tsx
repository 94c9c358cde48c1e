import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerSheet, type SheetProps } from '@/src/components/player/PlayerSheet';
import type { Cue, WordSelection } from '@/src/components/player/selection';
import { useVocabulary } from '@/src/components/subtitles/useVocabulary';
import { isVocabularyWord, isWordKnown } from '@/src/components/subtitles/wordStatus';
import { AppText, StateView } from '@/src/components/ui';
import type { TargetLanguage } from '@/src/utils/languages';

import { FrequentWordRow } from './FrequentWordRow';
import { findFrequentWords } from './frequentWords';
import { SheetLayout } from './SheetLayout';
import { TranslationsLeft } from './TranslationsLeft';

type Props = SheetProps & {
  lang: TargetLanguage;
  cues: readonly Cue[];
  /** Returns the selection of one token, with its sentence and translation. */
  createSelection: (cue: Cue, tokenIndex: number) => WordSelection;
  /** Opens the Word Sheet. Closing that sheet returns to this one. */
  onLookUp: (selection: WordSelection) => void;
};

export function BeforeYouWatchSheet({ lang, cues, createSelection, onLookUp, ...sheet }: Props) {
  const { t } = useTranslation();
  const vocabulary = useVocabulary(lang);
  // A word that is marked as known here keeps its row, which offers the undo.
  const [markedLemmas, setMarkedLemmas] = useState<readonly string[]>([]);
  const words = findFrequentWords(
    cues,
    (token) =>
      isVocabularyWord(token) &&
      (markedLemmas.includes(token.lemma) || !isWordKnown(token, vocabulary)),
  );

  if (words.length === 0) {
    return (
      <PlayerSheet label={t('player.beforeYouWatch')} {...sheet}>
        <SheetLayout>
          <StateView
            icon="checkmark-done-outline"
            title={t('wordSheet.beforeYouWatch.allKnown')}
            action={{ label: t('wordSheet.beforeYouWatch.watch'), onPress: sheet.onClose }}
          />
        </SheetLayout>
      </PlayerSheet>
    );
  }

  return (
    <PlayerSheet label={t('player.beforeYouWatch')} {...sheet}>
      <SheetLayout footer={<TranslationsLeft />}>
        <View style={styles.heading}>
          <AppText role="heading" variant="section">
            {t('player.beforeYouWatch')}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('wordSheet.beforeYouWatch.intro')}
          </AppText>
        </View>
        {words.map((word) => {
          const selection = createSelection(word.cue, word.tokenIndex);
          return (
            <FrequentWordRow
              key={word.token.lemma}
              word={word}
              selection={selection}
              onLookUp={() => onLookUp(selection)}
              onToggleKnown={() => setMarkedLemmas([...markedLemmas, word.token.lemma])}
            />
          );
        })}
      </SheetLayout>
    </PlayerSheet>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: 2 },
});
