import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Divider } from '@/src/components/ui';
import { ContextSentence } from '@/src/components/words/ContextSentence';
import { Headword } from '@/src/components/words/Headword';
import type { ReviewCard } from '@/src/data/learner';
import { spacing } from '@/src/theme';

export function CardFront({ card: { word, context } }: { card: ReviewCard }) {
  const { t } = useTranslation();
  return (
    <View style={styles.front}>
      <View style={styles.badge}>
        <Badge label={t(`words.states.${word.card.state}`)} />
      </View>
      <View style={styles.question}>
        <Headword word={word} />
        <Divider />
        <ContextSentence context={context} lang={word.language} isBlanked isCentered />
      </View>
      <AppText variant="smallLabel" weight={500} color="textSecondary" isCentered>
        {t('review.prompt')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 1, gap: spacing.lg, padding: spacing.margin },
  badge: { alignSelf: 'center' },
  question: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
