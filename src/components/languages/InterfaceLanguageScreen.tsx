import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, Screen } from '@/src/components/ui';
import { reloadForLayoutDirection } from '@/src/i18n/layoutDirection';
import type { NativeLanguage } from '@/src/utils/languages';

import { NativeLanguageList } from './NativeLanguageList';

export function InterfaceLanguageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function finishSelection(lang: NativeLanguage) {
    navigation.goBack();
    void reloadForLayoutDirection(lang);
  }

  return (
    <Screen header={<NavigationHeader title={t('settings.languages.interface')} />}>
      <NativeLanguageList setting="interfaceLang" onSelect={finishSelection} />
    </Screen>
  );
}
