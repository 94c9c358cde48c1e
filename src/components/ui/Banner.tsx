import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  message: string;
  tone?: 'info' | 'warning' | 'danger' | 'success';
  style?: StyleProp<ViewStyle>;
};

export function Banner({ icon, message, tone = 'warning', style }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }, style]}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="smallLabel" weight={500} color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
