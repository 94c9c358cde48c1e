import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui';
import type { Progress } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { CARD_STATES } from '@/src/storage/cards';
import { blendColors, radii, spacing, useTheme } from '@/src/theme';

import { ChartCard } from './ChartCard';

export function CardStatesCard({ cardCounts }: Pick<Progress, 'cardCounts'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const stateColors = {
    new: blendColors(colors.accentGraphic, colors.card, 0.25),
    learning: blendColors(colors.accentGraphic, colors.card, 0.55),
    review: colors.accentGraphic,
    relearning: colors.text,
  };
  const presentStates = CARD_STATES.filter((state) => cardCounts[state] > 0);

  return (
    <ChartCard title={t('progress.cardsByState')}>
      <View style={[styles.bar, presentStates.length === 0 && { backgroundColor: colors.fill }]}>
        {presentStates.map((state) => (
          <View
            key={state}
            style={[
              styles.segment,
              { flex: cardCounts[state], backgroundColor: stateColors[state] },
            ]}
          />
        ))}
      </View>
      {CARD_STATES.map((state) => (
        <View key={state} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: stateColors[state] }]} />
          <AppText variant="smallLabel" weight={400} style={styles.legendLabel}>
            {t(`words.states.${state}`)}
          </AppText>
          <AppText variant="smallLabel">{formatNumber(cardCounts[state])}</AppText>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  legendLabel: { marginEnd: 'auto', flexShrink: 1 },
});
