import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, BrandMark, Icon, type IconName } from '@/src/components/ui';
import type { Account } from '@/src/data/account';
import { spacing, useTheme } from '@/src/theme';
import type { PaywallReason } from '@/src/utils/routes';

const FREE_TRANSLATION_LIMIT = 15;

const BENEFITS = [
  { name: 'translations', icon: 'infinite' },
  { name: 'aiSubtitles', icon: 'mic', feature: 'speechRecognition' },
  { name: 'aiTranslation', icon: 'language', feature: 'languageModel' },
  { name: 'grammar', icon: 'school', feature: 'languageModel' },
] as const satisfies { name: string; icon: IconName; feature?: keyof Account['features'] }[];

type Props = { reason: PaywallReason; account: Account | undefined };

/** Why the paywall opened, and the benefits that this server can deliver. */
export function PaywallHero({ reason, account }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const benefits = BENEFITS.filter(
    (benefit) => !('feature' in benefit) || account?.features[benefit.feature],
  );
  const count = account?.quotas.translations.limit ?? FREE_TRANSLATION_LIMIT;

  return (
    <>
      <View style={[styles.hero, { backgroundColor: colors.accentSurface }]}>
        <BrandMark />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
          {t('paywall.title')}
        </AppText>
        <AppText>{t(`paywall.reasons.${reason}`, { count })}</AppText>
      </View>
      <View style={styles.benefits}>
        {benefits.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon name={icon} color="accentText" />
            <AppText style={styles.benefitText}>{t(`paywall.benefits.${name}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    marginHorizontal: -spacing.margin,
    padding: spacing.margin,
    paddingTop: spacing.xs,
  },
  title: { marginTop: spacing.sm, letterSpacing: -0.5 },
  benefits: { gap: spacing.md, paddingVertical: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
