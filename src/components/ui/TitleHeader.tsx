import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

type Props = { title: string; trailing?: ReactNode };

/** The large title of a tab. `trailing` wraps below the title when both do not fit. */
export function TitleHeader({ title, trailing }: Props) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1, letterSpacing: -0.5 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
