import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/src/components/ui';
import type { WordContext, WordDetail } from '@/src/data/learner';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import { ContextSentence } from './ContextSentence';
import { MissingMeaning } from './MissingMeaning';
import { WatchableFrame } from './WatchableFrame';

type Props = { word: WordDetail; context: WordContext; onTypeMeaning: () => void };

export function ContextCard({ word, context, onTypeMeaning }: Props) {
  const navigation = useNavigation();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const { meaning, sentenceTranslation, videoId, videoTitle, timestampMs } = context;

  return (
    <Card style={styles.card}>
      <WatchableFrame
        context={context}
        onWatch={() => navigation.navigate('Player', { videoId, startMs: timestampMs })}
      />
      <View style={styles.texts}>
        {meaning !== '' && (
          <AppText variant="section" color="accentText" lang={nativeLang}>
            {meaning}
          </AppText>
        )}
        <ContextSentence context={context} lang={word.language} />
        {sentenceTranslation !== null && (
          <AppText color="textSecondary" lang={nativeLang}>
            {sentenceTranslation}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" lang={word.language} numberOfLines={1}>
          {videoTitle}
        </AppText>
        {meaning === '' && <MissingMeaning word={word} context={context} onType={onTypeMeaning} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  texts: { gap: 6, padding: spacing.lg },
});
