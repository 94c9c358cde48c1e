import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipProps = { label: string; isSelected: boolean; onPress: () => void };

/** One choice of a single-choice filter. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.card }]}>
        <AppText variant="smallLabel" color={isSelected ? 'background' : 'text'} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

type ChipRowProps = { label: string; children: ReactNode };

/** A scrolling row of chips. It spans the screen's width and applies the margin itself. */
export function ChipRow({ label, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.pill },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.margin },
});
