import { StyleSheet, View } from 'react-native';

import { PronunciationButton } from '@/src/components/pronunciation/PronunciationButton';
import { RecordingCredit } from '@/src/components/pronunciation/RecordingCredit';
import { AppText } from '@/src/components/ui';
import type { WordDetail } from '@/src/data/learner';
import { useServices } from '@/src/services/services';
import { IPA, spacing } from '@/src/theme';
import { resolveApiUrl } from '@/src/utils/resolveApiUrl';

/** Returns the route that redirects to a recording's page, with its author and licence. */
function getSourcePath(recordingUrl: string): string {
  return recordingUrl.replace(/\.mp3$/, '/source');
}

/** The phonetic transcription and the play button, from whichever context has them. */
export function WordPronunciation({ word: { lemma, language, contexts } }: { word: WordDetail }) {
  const { apiBaseUrl } = useServices();
  const phonetic = contexts.find((context) => context.phonetic !== null)?.phonetic;
  const recordingUrl = contexts.find((context) => context.audioUrl !== null)?.audioUrl;
  // Japanese is transcribed in kana, which also tells the voice how to read the kanji.
  const isKana = language === 'ja';

  return (
    <View style={styles.pronunciation}>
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
        <RecordingCredit sourceUrl={resolveApiUrl(getSourcePath(recordingUrl), apiBaseUrl)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pronunciation: { alignItems: 'center' },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  phonetic: { flexShrink: 1 },
});
