import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, BrandMark } from '@/src/components/ui';
import { spacing, useTheme } from '@/src/theme';
import type { PaywallReason } from '@/src/utils/routes';

const FREE_TRANSLATION_LIMIT = 15;

type Props = { reason: PaywallReason; translationLimit?: number | null; hasBrandMark: boolean };

/** Says why the paywall opened. */
export function PaywallHero({ reason, translationLimit, hasBrandMark }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.hero, { backgroundColor: colors.accentSurface }]}>
      {hasBrandMark && (
        <View style={styles.brandMark}>
          <BrandMark />
        </View>
      )}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
        {t('paywall.title')}
      </AppText>
      <AppText>
        {t(`paywall.reasons.${reason}`, { count: translationLimit ?? FREE_TRANSLATION_LIMIT })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    marginHorizontal: -spacing.margin,
    padding: spacing.margin,
    paddingTop: 0,
  },
  brandMark: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { letterSpacing: -0.5 },
});
