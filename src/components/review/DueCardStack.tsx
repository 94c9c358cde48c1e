import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { blendColors, radii, spacing, useTheme } from '@/src/theme';

/** The cards behind the front one, farthest first. */
const REAR_CARDS = [
  { inset: 36, opacity: 0.2 },
  { inset: 18, opacity: 0.45 },
];
const REAR_CARD_OFFSET = 11;

/** The due count on a stack of cards. */
export function DueCardStack({ dueCount }: { dueCount: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();

  return (
    <View style={styles.stack}>
      {REAR_CARDS.map(({ inset, opacity }, index) => (
        <View
          key={inset}
          style={[
            styles.rearCard,
            {
              top: index * REAR_CARD_OFFSET,
              start: inset,
              end: inset,
              backgroundColor: blendColors(colors.accent, colors.background, opacity),
            },
          ]}
        />
      ))}
      <View accessible testID="due-count" style={[styles.card, { backgroundColor: colors.accent }]}>
        <AppText
          variant="display"
          color="onAccent"
          maxFontSizeMultiplier={1.3}
          style={styles.count}
        >
          {formatNumber(dueCount)}
        </AppText>
        <AppText variant="section" color="onAccent" isCentered>
          {t('review.dueCaption', { count: dueCount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, maxHeight: 300, paddingTop: REAR_CARDS.length * REAR_CARD_OFFSET },
  rearCard: { position: 'absolute', height: 60, borderRadius: radii.sheet },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  count: { fontSize: 76, lineHeight: 92 },
});
