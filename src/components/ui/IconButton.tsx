import { StyleSheet } from 'react-native';

import { radii, useTheme, type ColorName } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
};

export function IconButton({
  icon,
  label,
  iconSize = 24,
  color,
  background,
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
