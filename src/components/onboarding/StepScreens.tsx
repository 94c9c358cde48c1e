import { useTranslation } from 'react-i18next';

import { LevelList } from '@/src/components/languages/LevelList';
import { NativeLanguageList } from '@/src/components/languages/NativeLanguageList';
import { TargetLanguageGrid } from '@/src/components/languages/TargetLanguageGrid';
import { SignInFlow } from '@/src/components/sign-in/SignInFlow';
import { Button, PageHeading, Screen } from '@/src/components/ui';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { getBaseLanguage, TARGET_LANGUAGES } from '@/src/utils/languages';
import type { OnboardingScreenProps } from '@/src/utils/routes';

import { StepHeader } from './StepHeader';

export function TargetLanguageStep({ navigation }: OnboardingScreenProps<'TargetLanguage'>) {
  const { t } = useTranslation();
  const targetLang = useSettings((settings) => settings.targetLang);
  return (
    <Screen
      header={<StepHeader step={1} />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('NativeLanguage')}
        />
      }
    >
      <PageHeading title={t('onboarding.target.title')} message={t('onboarding.target.message')} />
      <TargetLanguageGrid
        languages={TARGET_LANGUAGES}
        value={targetLang}
        onChange={(lang) => updateSettings({ targetLang: lang })}
      />
    </Screen>
  );
}

export function NativeLanguageStep({ navigation }: OnboardingScreenProps<'NativeLanguage'>) {
  const { t } = useTranslation();
  const isSameAsTarget = useSettings(
    (settings) => getBaseLanguage(settings.nativeLang) === settings.targetLang,
  );
  return (
    <Screen
      header={<StepHeader step={2} />}
      footer={
        <Button
          label={t('common.continue')}
          disabled={isSameAsTarget}
          onPress={() => navigation.navigate('Level')}
        />
      }
    >
      <PageHeading title={t('onboarding.native.title')} message={t('onboarding.native.message')} />
      <NativeLanguageList setting="nativeLang" />
    </Screen>
  );
}

export function LevelStep({ navigation }: OnboardingScreenProps<'Level'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StepHeader step={3} />}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('Account')} />
      }
    >
      <PageHeading title={t('onboarding.level.title')} message={t('onboarding.level.message')} />
      <LevelList />
    </Screen>
  );
}

export function AccountStep() {
  return <SignInFlow header={<StepHeader step={4} />} />;
}
