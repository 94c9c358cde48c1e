import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { spacing } from '@/src/theme';

type Props = { label: string; progress: number };

export function JobProgress({ label, progress }: Props) {
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="detail" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail" weight={600}>
          {formatPercent(progress)}
        </AppText>
      </View>
      <ProgressBar label={label} progress={progress} height={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'stretch',
    gap: 6,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
});
