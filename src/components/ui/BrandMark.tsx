import { View } from 'react-native';

import { radii, useTheme } from '@/src/theme';

/** Two stacked bars: a line and its translation. */
export function BrandMark({ width = 84 }: { width?: number }) {
  const { colors } = useTheme();
  const bar = {
    height: width * 0.19,
    borderRadius: radii.pill,
    backgroundColor: colors.accentGraphic,
  };
  return (
    <View aria-hidden style={{ width, gap: width * 0.1 }}>
      <View style={bar} />
      <View style={[bar, { width: width * 0.66, opacity: 0.45 }]} />
    </View>
  );
}
