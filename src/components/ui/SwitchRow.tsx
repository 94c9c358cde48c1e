import { Platform, Switch } from 'react-native';

import { useTheme } from '@/src/theme';

import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'label' | 'description' | 'icon' | 'leading'> & {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
};

export function SwitchRow({ value, disabled, onValueChange, ...rowProps }: Props) {
  const { colors, scheme } = useTheme();
  const onTrackColor = scheme === 'light' ? colors.accent : colors.accentGraphic;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // React Native passes `aria-label` to a native component untranslated, which ignores it.
          accessibilityLabel={rowProps.label}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          trackColor={{ false: colors.track, true: onTrackColor }}
          thumbColor={colors.onAccent}
          {...Platform.select({ web: { activeThumbColor: colors.onAccent } })}
        />
      }
    />
  );
}
