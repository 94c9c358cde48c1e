import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/src/components/ui';
import { spacing } from '@/src/theme';

type Stat = {
  label: string;
  value: string;
  /** Read by screen readers in place of `value`. */
  spokenValue?: string;
};

/** A row of figures that wraps when their labels do not fit. */
export function StatTiles({ stats }: { stats: readonly Stat[] }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, spokenValue = value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${spokenValue}`}
          style={styles.tile}
        >
          <AppText variant="targetLine" weight={800} style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" weight={400} color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '25%', padding: spacing.md },
  value: { lineHeight: 30 },
});
