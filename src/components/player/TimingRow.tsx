import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, DirectionView, IconButton, ListRow } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';

const STEP_MS = 250;
const MAX_OFFSET_MS = 30_000;

type Props = { offsetMs: number; onChange: (offsetMs: number) => void };

export function TimingRow({ offsetMs, onChange }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const value = `${offsetMs > 0 ? '+' : ''}${formatNumber(offsetMs / 1000)}`;

  return (
    <ListRow
      label={t('player.options.timing')}
      description={t('player.options.timingHint')}
      trailing={
        <DirectionView direction="ltr" style={styles.stepper}>
          <IconButton
            icon="remove"
            iconSize={20}
            background="fill"
            label={t('player.options.earlier')}
            disabled={offsetMs <= -MAX_OFFSET_MS}
            onPress={() => onChange(offsetMs - STEP_MS)}
          />
          <AppText aria-live="polite" variant="smallLabel" isCentered style={styles.value}>
            {t('player.options.offset', { value })}
          </AppText>
          <IconButton
            icon="add"
            iconSize={20}
            background="fill"
            label={t('player.options.later')}
            disabled={offsetMs >= MAX_OFFSET_MS}
            onPress={() => onChange(offsetMs + STEP_MS)}
          />
        </DirectionView>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 62, fontVariant: ['tabular-nums'] },
});
