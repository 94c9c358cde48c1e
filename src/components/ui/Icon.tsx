import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { sizes, useTheme, type ColorName } from '@/src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward|undo|redo)/;

/** A decorative icon: the control around it carries the accessible label. */
export function Icon({ name, size = sizes.icon, color = 'text' }: Props) {
  const { colors, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
