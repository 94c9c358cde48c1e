import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/src/components/ui';
import { spacing } from '@/src/theme';

type Props = { title: string; caption?: string; children: ReactNode };

export function ChartCard({ title, caption, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" weight={700} style={styles.title}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" weight={400} color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
