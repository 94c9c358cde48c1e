import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui';
import { radii, spacing, useTheme } from '@/src/theme';

const STEPS = [1, 2, 3, 4];

export function StepHeader({ step }: { step: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step, total: STEPS.length })}
        style={styles.segments}
      >
        {STEPS.map((segmentStep) => (
          <View
            key={segmentStep}
            style={[
              styles.segment,
              { backgroundColor: segmentStep <= step ? colors.accentGraphic : colors.track },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.margin,
    paddingVertical: spacing.xs,
  },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
