import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/src/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  /** A smaller layout that does not grow, for a sheet or a part of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
};

/** An empty, finished or failed state: an icon, a sentence and one action. */
export function StateView({ icon, title, message, action, isCompact = false, children }: Props) {
  const { colors } = useTheme();
  const iconSize = isCompact ? 26 : 40;

  return (
    <View style={[styles.state, !isCompact && styles.fullSize]}>
      <View
        style={[styles.icon, { padding: iconSize * 0.55, backgroundColor: colors.accentSurface }]}
      >
        <Icon name={icon} size={iconSize} color="accentText" />
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'label' : 'section'}
        isCentered
        style={styles.text}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant={isCompact ? 'detail' : 'body'}
          color="textSecondary"
          isCentered
          style={styles.text}
        >
          {message}
        </AppText>
      )}
      {action && <Button {...action} isCompact={isCompact} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  fullSize: { flexGrow: 1, paddingVertical: spacing.xxl },
  icon: { marginBottom: spacing.sm, borderRadius: radii.pill },
  text: { maxWidth: 340 },
  action: { marginTop: spacing.sm, minWidth: 160 },
});
