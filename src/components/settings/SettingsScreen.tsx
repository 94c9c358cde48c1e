import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, Screen, TitleHeader, Touchable } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { getLevelThreshold } from '@/src/storage/settingsSchema';
import { useSettings } from '@/src/storage/settingsStore';
import { ENDONYMS } from '@/src/utils/languages';
import { formatLevel } from '@/src/utils/levels';

import { AccountSection } from './AccountSection';
import { PlanCard } from './PlanCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();
  const threshold = getLevelThreshold(settings, settings.targetLang);

  return (
    <Screen header={<TitleHeader title={t('common.tabs.settings')} />}>
      <Touchable onPress={() => navigation.navigate('Subscription')}>
        <PlanCard hasChevron />
      </Touchable>

      <ListSection title={t('settings.languages.title')}>
        <ListRow
          icon="school-outline"
          label={t('settings.languages.target')}
          value={formatLanguage(settings.targetLang)}
          onPress={() => navigation.navigate('TargetLanguageSettings')}
        />
        <ListRow
          icon="trending-up-outline"
          label={t('settings.languages.level')}
          value={
            threshold === null
              ? t('settings.languages.levelOff')
              : formatLevel(settings.targetLang, threshold)
          }
          onPress={() => navigation.navigate('LevelSettings')}
        />
        <ListRow
          icon="chatbubble-outline"
          label={t('settings.languages.native')}
          value={formatLanguage(settings.nativeLang)}
          onPress={() => navigation.navigate('NativeLanguageSettings')}
        />
        <ListRow
          icon="language-outline"
          label={t('settings.languages.interface')}
          value={ENDONYMS[settings.interfaceLang]}
          onPress={() => navigation.navigate('InterfaceLanguageSettings')}
        />
      </ListSection>

      <ListSection title={t('settings.study.title')}>
        <ListRow
          icon="text-outline"
          label={t('settings.subtitles.title')}
          description={t('settings.study.subtitlesDescription')}
          onPress={() => navigation.navigate('SubtitleSettings')}
        />
        <ListRow
          icon="albums-outline"
          label={t('settings.review.title')}
          description={t('settings.study.reviewDescription')}
          onPress={() => navigation.navigate('ReviewSettings')}
        />
        <ListRow
          icon="checkmark-done-outline"
          label={t('settings.study.knownWords')}
          description={t('settings.study.knownWordsDescription')}
          onPress={() => navigation.navigate('KnownWords')}
        />
      </ListSection>

      <AccountSection />

      <ListSection>
        <ListRow
          icon="information-circle-outline"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListSection>
    </Screen>
  );
}
