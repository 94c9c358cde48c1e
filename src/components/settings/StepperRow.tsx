import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ListRow } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { radii, spacing, useTheme } from '@/src/theme';

type Props = {
  label: string;
  description: string;
  /** The values that the buttons move through, in ascending order. */
  steps: readonly number[];
  value: number;
  onChange: (value: number) => void;
};

export function StepperRow({ label, description, steps, value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const previousValue = steps.filter((step) => step < value).at(-1);
  const nextValue = steps.find((step) => step > value);

  const stepper = (
    <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
      <IconButton
        icon="remove"
        iconSize={20}
        label={t('settings.review.decrease', { name: label })}
        disabled={previousValue === undefined}
        onPress={() => onChange(previousValue ?? value)}
      />
      <AppText aria-live="polite" variant="label" isCentered style={styles.value}>
        {formatNumber(value)}
      </AppText>
      <IconButton
        icon="add"
        iconSize={20}
        label={t('settings.review.increase', { name: label })}
        disabled={nextValue === undefined}
        onPress={() => onChange(nextValue ?? value)}
      />
    </View>
  );

  return (
    <View style={styles.row}>
      <ListRow label={label} trailing={stepper} />
      <AppText variant="detail" color="textSecondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  value: { minWidth: 36 },
});
