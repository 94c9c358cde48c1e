import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, showToast } from '@/src/components/ui';
import { ApiError, getErrorMessage } from '@/src/data/apiError';
import { useFormatters } from '@/src/i18n/useFormatters';
import type { Plan } from '@/src/services/billing/billing';

import type { CheckoutOutcome, useCheckout } from './useCheckout';

type Props = {
  plan: Plan;
  checkout: ReturnType<typeof useCheckout>;
  onUnlock: () => void;
};

export function CheckoutFooter({ plan, checkout, onUnlock }: Props) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const hasTrial = plan.trialDays > 0;
  const price = formatPrice(plan.price, plan.currency);
  const pendingKind = checkout.isPending ? checkout.variables.kind : null;

  function finishCheckout(outcome: CheckoutOutcome) {
    if (outcome !== 'purchased' && outcome !== 'restored') return;
    showToast(t(`paywall.outcomes.${outcome}`));
    onUnlock();
  }

  function getFailureMessage(error: Error): string {
    if (!(error instanceof ApiError)) return t('paywall.outcomes.failed');
    // The store has the purchase, so the user must not be told to pay again.
    const isServerUnreachable = error.status === 0 || error.status >= 500;
    return isServerUnreachable ? t('paywall.outcomes.unconfirmed') : getErrorMessage(error, t);
  }

  return (
    <>
      {checkout.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={getFailureMessage(checkout.error)}
        />
      )}
      {checkout.data && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t(`paywall.outcomes.${checkout.data}`)}
        />
      )}
      <Button
        label={
          hasTrial ? t('paywall.startTrial', { count: plan.trialDays }) : t('paywall.subscribe')
        }
        disabled={checkout.isPending}
        isLoading={pendingKind === 'purchase'}
        onPress={() =>
          checkout.mutate({ kind: 'purchase', planId: plan.id }, { onSuccess: finishCheckout })
        }
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(`paywall.${hasTrial ? 'trialTerms' : 'terms'}.${plan.period}`, { price })}
      </AppText>
      <Button
        variant="text"
        label={t('paywall.restore')}
        disabled={checkout.isPending}
        isLoading={pendingKind === 'restore'}
        onPress={() => checkout.mutate({ kind: 'restore' }, { onSuccess: finishCheckout })}
      />
    </>
  );
}
