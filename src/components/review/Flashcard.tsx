import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui';
import type { Rating, ReviewCard } from '@/src/data/learner';
import { radii, spacing, useTheme } from '@/src/theme';

import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { RATING_BUTTON_HEIGHT, RatingButtons } from './RatingButtons';

type Props = { card: ReviewCard; onRate: (rating: Rating) => void };

/** One card and its controls. Key it by card, so that each one starts on its front. */
export function Flashcard({ card, onRate }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);

  function revealAnswer() {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(card.context.meaning);
  }

  return (
    <View style={styles.flashcard}>
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <ScrollView key={String(isRevealed)} tabIndex={0} contentContainerStyle={styles.content}>
          {isRevealed ? <CardBack card={card} /> : <CardFront card={card} />}
        </ScrollView>
      </View>
      {isRevealed ? (
        <RatingButtons previews={card.previews} onRate={onRate} />
      ) : (
        <Button
          testID="show-answer"
          label={t('review.showAnswer')}
          onPress={revealAnswer}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flashcard: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.lg,
  },
  card: { flex: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  content: { flexGrow: 1 },
  button: { minHeight: RATING_BUTTON_HEIGHT },
});
