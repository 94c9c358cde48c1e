import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable, type TouchableProps } from '@/src/components/ui';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  isLabelVisible: boolean;
  isActive: boolean;
  /** The icon or the value. */
  children: ReactNode;
};

/** A study tool beside the transport buttons. */
export function ToolButton({
  label,
  isLabelVisible,
  isActive,
  children,
  ...touchableProps
}: Props) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <View style={styles.symbol}>{children}</View>
      {isLabelVisible && (
        <AppText
          variant="caption"
          color={isActive ? 'text' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 88, alignItems: 'center', justifyContent: 'center' },
  symbol: { height: 26, justifyContent: 'center' },
  label: { maxWidth: '100%', fontSize: 9.5, letterSpacing: -0.2 },
});
