import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useTheme, type ColorName } from '@/src/theme';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  height?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  label,
  height = 6,
  color = 'accentGraphic',
  style,
}: Props) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { height, backgroundColor: colors.track }, style]}
    >
      <View
        style={[styles.bar, { height, width: `${percent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill },
});
