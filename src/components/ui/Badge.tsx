import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '@/src/theme';

import { AppText } from './AppText';

const TONE_COLORS = {
  accent: { background: 'accentSurface', content: 'accentText' },
  neutral: { background: 'divider', content: 'textSecondary' },
  success: { background: 'successSurface', content: 'success' },
  warning: { background: 'warningSurface', content: 'warning' },
  overlay: { background: 'scrim', content: 'onScrim' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type Props = { label: string; tone?: keyof typeof TONE_COLORS };

export function Badge({ label, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="caption" weight={600} color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
});
