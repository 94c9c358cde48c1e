import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme, VIDEO_FREE_WIDTH_RATIO } from '@/src/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { DirectionView } from './DirectionView';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Omits the backdrop and keeps clear of the Player's video, over which nothing may be drawn. */
  isBesideVideo?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isBesideVideo = false,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const columnStyle = {
    width: width * VIDEO_FREE_WIDTH_RATIO,
    alignSelf: direction === 'rtl' ? 'flex-start' : 'flex-end',
  } as const;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <DirectionView
        testID="dialog-backdrop"
        direction={direction}
        style={[
          styles.backdrop,
          { paddingBottom: insets.bottom + spacing.md },
          !isBesideVideo && { backgroundColor: colors.backdrop },
        ]}
      >
        <ScrollView
          style={[
            styles.dialog,
            { backgroundColor: colors.card },
            isBesideVideo && { borderWidth: 2, borderColor: colors.track },
            isBesideVideo && width > height && columnStyle,
          ]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </ScrollView>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.md },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 440, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.margin },
  message: { marginBottom: spacing.md },
});
