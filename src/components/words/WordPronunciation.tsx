import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PronunciationButton } from '@/src/components/pronunciation/PronunciationButton';
import { AppText } from '@/src/components/ui';
import type { WordDetail } from '@/src/data/learner';
import { IPA, spacing } from '@/src/theme';

/** The phonetic transcription and the play button, from whichever context has them. */
export function WordPronunciation({ word: { lemma, language, contexts } }: { word: WordDetail }) {
  const { t } = useTranslation();
  const phonetic = contexts.find((context) => context.phonetic !== null)?.phonetic;
  const recordingUrl = contexts.find((context) => context.audioUrl !== null)?.audioUrl;
  // Japanese is transcribed in kana, which also tells the voice how to read the kanji.
  const isKana = language === 'ja';

  return (
    <View>
      <View style={styles.row}>
        {phonetic && (
          <AppText color="textSecondary" lang={isKana ? language : IPA} style={styles.phonetic}>
            {phonetic}
          </AppText>
        )}
        <PronunciationButton
          text={(isKana && phonetic) || lemma}
          lang={language}
          recordingUrl={recordingUrl}
        />
      </View>
      {recordingUrl && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('words.pronunciation.credit', { credit: 'Wikimedia Commons' })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  phonetic: { flexShrink: 1 },
});
