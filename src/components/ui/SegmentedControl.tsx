import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors, scheme } = useTheme();
  const selectedStyle = { backgroundColor: scheme === 'light' ? colors.card : colors.track };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && selectedStyle]}
        >
          <AppText
            variant="smallLabel"
            color={option.value === value ? 'text' : 'textSecondary'}
            isCentered
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 3,
  },
});
