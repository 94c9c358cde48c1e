import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/src/components/ui';
import type { Account } from '@/src/data/account';
import { spacing } from '@/src/theme';

const BENEFITS = [
  { name: 'translations', icon: 'infinite', feature: null },
  { name: 'aiSubtitles', icon: 'mic', feature: 'speechRecognition' },
  { name: 'aiTranslation', icon: 'language', feature: 'languageModel' },
  { name: 'grammar', icon: 'school', feature: 'languageModel' },
] as const;

/** Lists only the benefits that the server has a provider for. */
export function BenefitList({ features }: { features: Account['features'] | undefined }) {
  const { t } = useTranslation();
  const benefits = BENEFITS.filter(({ feature }) => feature === null || features?.[feature]);

  return (
    <View style={styles.list}>
      {benefits.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} color="accentText" />
          <AppText style={styles.text}>{t(`paywall.benefits.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
