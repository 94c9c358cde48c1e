import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/src/components/about/LegalLinks';
import {
  Button,
  ErrorState,
  NavigationHeader,
  Screen,
  Skeleton,
  SkeletonGroup,
  StateView,
} from '@/src/components/ui';
import { useAccount, useIsPremium } from '@/src/data/account';
import { usePlans } from '@/src/data/purchases';
import { takeInterruptedAction } from '@/src/hooks/usePaywall';
import { radii, sizes, spacing, useTheme } from '@/src/theme';
import type { RootScreenProps } from '@/src/utils/routes';

import { BenefitList } from './BenefitList';
import { CheckoutFooter } from './CheckoutFooter';
import { PaywallHero } from './PaywallHero';
import { PlanOptions } from './PlanOptions';
import { useCheckout } from './useCheckout';

/** In a shorter window the plans come before the benefits, so that the prices are in view. */
const SHORT_WINDOW_HEIGHT = 760;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const account = useAccount();
  const plans = usePlans();
  const checkout = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const isAlreadyPremium = useIsPremium() && checkout.isIdle;

  const offeredPlans = (account.data?.features.purchases && plans.data) || [];
  const selectedPlan = offeredPlans.find(({ id }) => id === selectedPlanId) ?? offeredPlans[0];

  function resumeAction() {
    navigation.goBack();
    takeInterruptedAction()?.();
  }

  function renderOffer() {
    if (isAlreadyPremium) {
      return <StateView isCompact icon="checkmark-circle-outline" title={t('paywall.active')} />;
    }
    if (selectedPlan) {
      return (
        <PlanOptions
          plans={offeredPlans}
          selectedPlan={selectedPlan}
          disabled={checkout.isPending}
          onSelect={({ id }) => setSelectedPlanId(id)}
        />
      );
    }
    const failedQuery = [account, plans].find((query) => query.isLoadingError);
    if (failedQuery)
      return <ErrorState isCompact error={failedQuery.error} onRetry={failedQuery.refetch} />;
    if (account.isPending || plans.isPending) {
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={68} radius={radii.card} />
          <Skeleton height={sizes.button} radius={radii.card} />
        </SkeletonGroup>
      );
    }
    return (
      <StateView
        isCompact
        icon="storefront-outline"
        title={t('paywall.unavailable.title')}
        message={t('paywall.unavailable.message')}
        action={{ label: t('common.continue'), onPress: () => navigation.goBack() }}
      />
    );
  }

  function renderFooter() {
    if (isAlreadyPremium) return <Button label={t('common.continue')} onPress={resumeAction} />;
    return (
      selectedPlan && (
        <CheckoutFooter plan={selectedPlan} checkout={checkout} onUnlock={resumeAction} />
      )
    );
  }

  // The tint extends behind the status bar.
  const headerStyle = {
    backgroundColor: colors.accentSurface,
    marginTop: -insets.top,
    paddingTop: insets.top,
  };

  return (
    <Screen
      header={
        <View style={headerStyle}>
          <NavigationHeader backIcon="close" />
        </View>
      }
      footer={renderFooter()}
    >
      <PaywallHero
        reason={route.params.reason}
        translationLimit={account.data?.quotas.translations.limit}
        hasBrandMark={!isWindowShort}
      />
      {isWindowShort && renderOffer()}
      <BenefitList features={account.data?.features} />
      {!isWindowShort && renderOffer()}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
});
