import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card } from '@/src/components/ui';
import { usePaywall } from '@/src/hooks/usePaywall';
import { spacing } from '@/src/theme';
import type { PaywallReason } from '@/src/utils/routes';

type Props = { reason: PaywallReason; message: string; onUnlock: () => void };

/** The paywall within a sheet. It replaces a result that is over the free limit. */
export function PremiumOffer({ reason, message, onUnlock }: Props) {
  const { t } = useTranslation();
  const openPaywall = usePaywall();

  return (
    <Card background="accentSurface" style={styles.card}>
      <AppText role="heading" variant="label" weight={700}>
        {t('paywall.title')}
      </AppText>
      <AppText variant="smallLabel" weight={400}>
        {message}
      </AppText>
      <Button
        isCompact
        icon="sparkles"
        label={t('wordSheet.getPremium')}
        onPress={() => openPaywall(reason, onUnlock)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.xs },
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});
