import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorState,
  ListRow,
  ListSection,
  NavigationHeader,
  ProgressBar,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/src/components/ui';
import { useAccount } from '@/src/data/account';
import type { Schemas } from '@/src/data/apiClient';
import { usePaywall } from '@/src/hooks/usePaywall';
import { useFormatters } from '@/src/i18n/useFormatters';
import { openWebLink } from '@/src/services/webLinks';
import { radii, spacing } from '@/src/theme';

import { PlanCard } from './PlanCard';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

function QuotaRow({ label, quota }: { label: string; quota: Schemas['Quota'] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { used, limit, resetsAt } = quota;

  if (limit === null) return <ListRow label={label} value={t('settings.subscription.unlimited')} />;
  return (
    <View style={styles.quota}>
      <ListRow
        label={label}
        description={t('settings.subscription.resets', { date: formatDate(new Date(resetsAt)) })}
        value={t('settings.subscription.used', { used: Math.min(used, limit), limit })}
      />
      <ProgressBar label={label} progress={used / limit} />
    </View>
  );
}

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const openPaywall = usePaywall();
  const { data: account, error, refetch } = useAccount();
  const header = <NavigationHeader title={t('settings.subscription.title')} />;

  if (account === undefined) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton height={76} radius={radii.card} />
            <Skeleton height={170} radius={radii.card} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  const footer =
    account.entitlement.tier === 'free' ? (
      <Button label={t('settings.subscription.upgrade')} onPress={() => openPaywall('upgrade')} />
    ) : (
      <Button
        variant="secondary"
        label={t('settings.subscription.manage')}
        onPress={() => openWebLink(STORE_SUBSCRIPTIONS_URL)}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      <PlanCard />
      <ListSection title={t('settings.subscription.usage')}>
        <QuotaRow
          label={t('settings.subscription.translations')}
          quota={account.quotas.translations}
        />
        {account.features.languageModel && (
          <QuotaRow label={t('settings.subscription.grammar')} quota={account.quotas.grammar} />
        )}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quota: { paddingBottom: spacing.lg },
  skeleton: { gap: spacing.xl },
});
