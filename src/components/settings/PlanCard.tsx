import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, BrandMark, Card, Icon } from '@/src/components/ui';
import { useAccount } from '@/src/data/account';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSession } from '@/src/services/session/sessionStore';
import { spacing } from '@/src/theme';

export function PlanCard({ hasChevron = false }: { hasChevron?: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entitlement = useAccount().data?.entitlement;
  const email = useSession((session) => session.user?.email);

  return (
    <Card background="accentSurface" style={styles.card}>
      <BrandMark width={40} />
      <View style={styles.texts}>
        <AppText variant="button" color="accentText">
          {entitlement
            ? t(`settings.subscription.tiers.${entitlement.tier}`)
            : t('settings.subscription.title')}
        </AppText>
        {entitlement?.expiresAt && (
          <AppText variant="detail">
            {t('settings.subscription.activeUntil', {
              date: formatDate(new Date(entitlement.expiresAt)),
            })}
          </AppText>
        )}
        <AppText variant="detail" lang="en" numberOfLines={1} style={styles.email}>
          {email}
        </AppText>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="accentText" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  email: { maxWidth: '100%' },
});
