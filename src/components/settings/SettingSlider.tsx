import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { sizes, useTheme } from '@/src/theme';

type Props = {
  label: string;
  range: { min: number; max: number };
  /** An integer within `range`. */
  value: number;
  onChange: (value: number) => void;
};

export function SettingSlider({ label, range, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={1}
      value={value}
      tapToSeek
      minimumTrackTintColor={colors.accentGraphic}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accentGraphic}
      onValueChange={(nextValue) => onChange(Math.round(nextValue))}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, height: sizes.touchTarget },
});
