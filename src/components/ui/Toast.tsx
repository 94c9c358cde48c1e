import { toast, ToastPosition, Toasts } from '@backpackapp-io/react-native-toast';
import { Dimensions, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme, VIDEO_FREE_WIDTH_RATIO } from '@/src/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
const TAB_BAR_CLEARANCE = 56;

type ToastAction = { label: string; onPress: () => void };

type ToastContentProps = { id: string; message: string; action?: ToastAction; width?: number };

function ToastContent({ id, message, action, width }: ToastContentProps) {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.toast, { width, backgroundColor: colors.text }]}>
      <AppText variant="smallLabel" weight={500} color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            toast.dismiss(id);
            action.onPress();
          }}
        >
          <AppText variant="smallLabel" weight={700} color="background">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Shows `message` at the bottom of the screen, clear of the video, in place of any other toast. */
export function showToast(message: string, action?: ToastAction): void {
  const screen = Dimensions.get('window');
  const placement =
    screen.width > screen.height
      ? { position: ToastPosition.BOTTOM_RIGHT, width: screen.width * VIDEO_FREE_WIDTH_RATIO }
      : { position: ToastPosition.BOTTOM };
  toast.remove();
  toast(message, {
    accessabilityMessage: message,
    ...placement,
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    customToast: ({ id, width }) => (
      <ToastContent id={id} message={message} action={action} width={width} />
    ),
  });
}

export function ToastHost() {
  return <Toasts preventScreenReaderFromHiding extraInsets={{ bottom: TAB_BAR_CLEARANCE }} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
});
