import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '@/src/theme';

type Props = ViewProps & { background?: ColorName };

export function Card({ background = 'card', style, ...viewProps }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
