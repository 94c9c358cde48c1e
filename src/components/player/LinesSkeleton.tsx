import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/src/components/ui';
import { spacing } from '@/src/theme';

const ROW_WIDTHS = ['78%', '92%', '64%', '84%'] as const;

export function LinesSkeleton({ lineAreaHeight }: { lineAreaHeight: number }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={[styles.lines, { height: lineAreaHeight }]}>
        <Skeleton width="80%" height={24} />
        <Skeleton width="52%" height={24} />
        <Skeleton width="66%" height={14} />
      </View>
      {ROW_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={28} height={12} />
          <View style={styles.texts}>
            <Skeleton width={width} height={16} />
            <Skeleton width="50%" height={11} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.margin },
  lines: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 6 },
});
