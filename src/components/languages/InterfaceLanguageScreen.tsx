import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, Screen } from '@/src/components/ui';
import { LearnerContext } from '@/src/data/learner/learnerContext';
import { reloadForLayoutDirection } from '@/src/i18n/layoutDirection';
import type { NativeLanguage } from '@/src/utils/languages';

import { NativeLanguageList } from './NativeLanguageList';

export function InterfaceLanguageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Null during onboarding.
  const learner = useContext(LearnerContext);

  async function finishSelection(lang: NativeLanguage) {
    navigation.goBack();
    // The synced setting wins at the next start, so its queued write must commit before a reload.
    await learner?.store.waitUntilIdle();
    await reloadForLayoutDirection(lang);
  }

  return (
    <Screen header={<NavigationHeader title={t('settings.languages.interface')} />}>
      <NativeLanguageList setting="interfaceLang" onSelect={finishSelection} />
    </Screen>
  );
}
