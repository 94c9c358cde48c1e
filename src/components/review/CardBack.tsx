import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider } from '@/src/components/ui';
import { ContextSentence } from '@/src/components/words/ContextSentence';
import { Headword } from '@/src/components/words/Headword';
import { WordPronunciation } from '@/src/components/words/WordPronunciation';
import type { ReviewCard } from '@/src/data/learner';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import { CardScene } from './CardScene';

export function CardBack({ card: { word, context } }: { card: ReviewCard }) {
  const nativeLang = useSettings((settings) => settings.nativeLang);
  return (
    <>
      <CardScene context={context} />
      <View style={styles.answer}>
        <Headword word={word} />
        <WordPronunciation word={word} />
        <AppText variant="section" color="accentText" lang={nativeLang} isCentered>
          {context.meaning}
        </AppText>
        <Divider style={styles.divider} />
        <ContextSentence context={context} lang={word.language} isCentered />
        {context.sentenceTranslation !== null && (
          <AppText color="textSecondary" lang={nativeLang} isCentered>
            {context.sentenceTranslation}
          </AppText>
        )}
        {word.note !== '' && (
          <Card background="background" style={styles.note}>
            <AppText variant="smallLabel" weight={400} isCentered>
              {word.note}
            </AppText>
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.margin },
  divider: { marginVertical: spacing.sm },
  note: { marginTop: spacing.sm, padding: spacing.md },
});
