import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Touchable } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import type { Plan } from '@/src/services/billing/billing';
import { radii, sizes, spacing, useTheme } from '@/src/theme';

function getMonthlyPrice({ period, price }: Plan): number {
  return period === 'year' ? price / 12 : price;
}

type Props = {
  plans: Plan[];
  selectedPlan: Plan;
  disabled: boolean;
  onSelect: (plan: Plan) => void;
};

export function PlanOptions({ plans, selectedPlan, disabled, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent, formatPrice } = useFormatters();
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));

  return (
    <View role="radiogroup" aria-label={t('paywall.plans.label')} style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlan.id;
        const saving = 1 - getMonthlyPrice(plan) / highestMonthlyPrice;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(plan)}
            style={[
              styles.plan,
              {
                backgroundColor: colors.card,
                borderColor: isSelected ? colors.accentGraphic : colors.card,
              },
            ]}
          >
            <View style={styles.texts}>
              <View style={styles.nameRow}>
                <AppText variant="button">{t(`paywall.plans.${plan.period}`)}</AppText>
                {saving >= 0.01 && (
                  <Badge label={t('paywall.plans.saving', { percent: formatPercent(saving) })} />
                )}
              </View>
              {plan.period === 'year' && (
                <AppText variant="detail" color="textSecondary">
                  {t('paywall.plans.perMonth', {
                    price: formatPrice(getMonthlyPrice(plan), plan.currency),
                  })}
                </AppText>
              )}
            </View>
            <AppText variant="button">{formatPrice(plan.price, plan.currency)}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
