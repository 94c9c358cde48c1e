import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ProgressBar } from '@/src/components/ui';
import { spacing } from '@/src/theme';

type Props = { answerCount: number; remainingCount: number; onUndo: () => void };

export function SessionHeader({ answerCount, remainingCount, onUndo }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      <ProgressBar
        label={t('review.sessionProgress')}
        progress={answerCount / Math.max(1, answerCount + remainingCount)}
        style={styles.progress}
      />
      {remainingCount > 0 && (
        <AppText variant="detail" weight={600} color="textSecondary" style={styles.remaining}>
          {t('review.remaining', { count: remainingCount })}
        </AppText>
      )}
      <IconButton
        icon="arrow-undo-outline"
        label={t('review.undo')}
        disabled={answerCount === 0}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  progress: { flex: 1 },
  remaining: { marginStart: spacing.sm },
});
