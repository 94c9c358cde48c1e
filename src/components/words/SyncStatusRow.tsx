import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Button, Icon } from '@/src/components/ui';
import { useSyncStatus } from '@/src/data/learner';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { radii, sizes, spacing, useTheme } from '@/src/theme';

/** Shows changes that cannot be uploaded now. An upload that is simply under way shows nothing. */
export function SyncStatusRow({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount, lastSyncedAt, state, syncNow } = useSyncStatus();
  const isBlocked = !isOnline || state === 'retrying' || state === 'paused';

  function getMessage(): string | null {
    if (isBlocked && pendingCount > 0) return t('words.sync.pending', { count: pendingCount });
    if (isBlocked && lastSyncedAt === null) return t('words.sync.restoring');
    return rejectedCount > 0 ? t('words.sync.rejected', { count: rejectedCount }) : null;
  }

  const message = getMessage();
  if (message === null) return null;

  const action =
    state === 'paused'
      ? { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }
      : { label: t('words.sync.syncNow'), onPress: syncNow };

  return (
    <View style={[styles.row, { backgroundColor: colors.fill }, style]}>
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        size={18}
        color="textSecondary"
      />
      <AppText role="status" variant="detail" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {isBlocked && isOnline && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
