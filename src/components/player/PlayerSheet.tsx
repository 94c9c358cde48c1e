import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, spacing, useTheme } from '@/src/theme';

export type SheetProps = {
  /** The space below the video and the line, including the bottom safe area. */
  height: number;
  onClose: () => void;
};

type Props = SheetProps & {
  /** The name of the dialog, read by screen readers. */
  label: string;
  /** Fills the sheet. Scroll it with `BottomSheetScrollView`. */
  children: ReactNode;
};

function SheetHandle({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      hitSlop={spacing.md}
      onPress={onPress}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor: colors.track }]} />
    </Pressable>
  );
}

/** The frame of every sheet in the Player. It is open while mounted and has no backdrop. */
export function PlayerSheet({ label, height, onClose, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={[styles.container, { height }]}>
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        animationConfigs={ANIMATION}
        // By default the sheet is one accessibility element, which hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        onClose={onClose}
      >
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <SheetHandle onPress={onClose} />
          {children}
        </View>
      </BottomSheet>
    </View>
  );
}

const SNAP_POINTS = ['100%'];
const ANIMATION = { duration: motion.normalMs };

const styles = StyleSheet.create({
  container: { position: 'absolute', start: 0, end: 0, bottom: 0, overflow: 'hidden' },
  sheet: { flex: 1, borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    height: 24,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
  indicator: { width: 40, height: 5, borderRadius: radii.pill },
});
