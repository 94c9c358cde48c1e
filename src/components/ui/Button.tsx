import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName } from '@/src/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'fill', content: 'text' },
  tinted: { background: 'accentSurface', content: 'accentText' },
  destructive: { background: 'dangerSurface', content: 'danger' },
  text: { background: null, content: 'accentText' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLoading && styles.loading,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <AppText
        variant={isCompact ? 'smallLabel' : 'button'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
