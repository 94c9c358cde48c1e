import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '@/src/theme';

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
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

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
        direction={direction}
        style={[
          styles.backdrop,
          { backgroundColor: colors.backdrop, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.card }]}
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
