import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LevelList } from '@/src/components/languages/LevelList';
import { NativeLanguageList } from '@/src/components/languages/NativeLanguageList';
import { TargetLanguageGrid } from '@/src/components/languages/TargetLanguageGrid';
import { AppText, NavigationHeader, Screen } from '@/src/components/ui';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { getBaseLanguage, TARGET_LANGUAGES } from '@/src/utils/languages';

export function TargetLanguageSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targetLang = useSettings((settings) => settings.targetLang);
  const nativeLang = useSettings((settings) => settings.nativeLang);

  return (
    <Screen header={<NavigationHeader title={t('settings.languages.target')} />}>
      <AppText color="textSecondary">{t('settings.languages.targetMessage')}</AppText>
      <TargetLanguageGrid
        languages={TARGET_LANGUAGES.filter((lang) => lang !== getBaseLanguage(nativeLang))}
        value={targetLang}
        onChange={(lang) => {
          void updateSettings({ targetLang: lang });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

export function NativeLanguageSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationHeader title={t('settings.languages.native')} />}>
      <AppText color="textSecondary">{t('onboarding.native.message')}</AppText>
      <NativeLanguageList setting="nativeLang" onSelect={() => navigation.goBack()} />
    </Screen>
  );
}

export function LevelSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader title={t('settings.languages.level')} />}>
      <AppText color="textSecondary">{t('onboarding.level.message')}</AppText>
      <LevelList />
    </Screen>
  );
}
