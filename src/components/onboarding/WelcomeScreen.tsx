import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubtitlePreview } from '@/src/components/settings/SubtitlePreview';
import { AppText, BrandMark, Button, PageHeading, Screen } from '@/src/components/ui';
import { useSettings } from '@/src/storage/settingsStore';
import { radii, spacing } from '@/src/theme';
import { ENDONYMS } from '@/src/utils/languages';
import type { OnboardingScreenProps } from '@/src/utils/routes';

import { SceneIllustration } from './SceneIllustration';

export function WelcomeScreen({ navigation }: OnboardingScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const interfaceLang = useSettings((settings) => settings.interfaceLang);

  const header = (
    <View style={styles.header}>
      <BrandMark width={32} />
      <AppText variant="section" weight={800} lang="en">
        Couplet
      </AppText>
      <Button
        isCompact
        variant="secondary"
        icon="language-outline"
        label={ENDONYMS[interfaceLang]}
        accessibilityHint={t('settings.languages.interface')}
        onPress={() => navigation.navigate('InterfaceLanguage')}
        style={styles.languageButton}
      />
    </View>
  );

  const footer = (
    <>
      <Button
        label={t('onboarding.welcome.start')}
        onPress={() => navigation.navigate('TargetLanguage')}
      />
      <Button
        variant="text"
        label={t('onboarding.welcome.returning')}
        onPress={() => navigation.navigate('Account')}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.hero}>
        <SceneIllustration />
        <SubtitlePreview />
      </View>
      <PageHeading
        title={t('onboarding.welcome.title')}
        message={t('onboarding.welcome.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.md,
  },
  languageButton: { flexShrink: 1, marginStart: 'auto' },
  content: { justifyContent: 'center', paddingBottom: 0 },
  hero: { flexGrow: 1, maxHeight: 460, borderRadius: radii.sheet, overflow: 'hidden' },
});
